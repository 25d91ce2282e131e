export { decodeTrack, encodeTrack } from './codec';
export { averageSpeedKmh, currentSpeedKmh, isShortRoute, routeFigures } from './figures';
export * from './geo';
export * from './pieces';
export * from './profile';
export { cleanTrack, isAccurate, TrackRecorder } from './recorder';
export * from './simplify';
export type { TrackTotals } from './tally';
export * from './types';
