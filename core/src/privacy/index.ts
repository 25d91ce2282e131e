export { zonesPassed } from './cut';
export * from './viewerRoute';
export {
  drawZone,
  findZone,
  FREQUENT_ZONE_ROUTES,
  hiddenRadiusM,
  hides,
  routeEnds,
  type Zone,
} from './zones';
