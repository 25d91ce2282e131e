export * from './viewerRoute';
export { drawZone, findZone, FREQUENT_ZONE_ROUTES, routeEnds, type Zone } from './zones';
