export { zonesPassed } from './cut';
export * from './viewerRoute';
export { drawZone, findZone, hiddenRadiusM, hides, routeEnds, type Zone } from './zones';
