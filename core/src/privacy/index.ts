export { zonesPassed } from './cut';
export * from './viewerRoute';
export { drawZone, findZone, hides, latReach, lonReach, routeEnds, type Zone } from './zones';
