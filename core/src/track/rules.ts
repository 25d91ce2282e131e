import { DAY_MS } from '../calendar';
import { KMH_PER_MPS } from './geo';

/** The thresholds of recording. docs/recording.md explains each. */
export const TRACK_RULES = {
  worstAccuracyM: 30,
  fastestMps: 300 / KMH_PER_MPS,
  slowestMps: 1 / KMH_PER_MPS,
  stillWithinM: 5,
  /** Applies while the receiver itself reports standing still. */
  parkedWithinM: 30,
  longestCountedStopMs: 60_000,
  elevationNoiseM: 3,
  strayAfterMs: DAY_MS,
  shortRouteM: 100,
  shortRouteS: 30,
} as const;
