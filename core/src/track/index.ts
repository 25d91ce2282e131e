export { decodeTrack, encodeTrack } from './codec';
export { averageSpeedKmh, isShortRoute, routeFigures } from './figures';
export * from './geo';
export * from './profile';
export { cleanTrack, isAccurate, TrackRecorder } from './recorder';
export * from './simplify';
export type { TrackTotals } from './tally';
export * from './types';
