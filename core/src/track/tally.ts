import { distanceM, KMH_PER_MPS } from './geo';
import { TRACK_RULES } from './rules';
import type { Point, Segment } from './types';

export interface TrackTotals {
  distanceM: number;
  movingDurationS: number;
  /** Stops included, pauses not. */
  recordedS: number;
  elevationGainM: number;
  elevationLossM: number;
  topSpeedKmh: number;
}

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** Adds up kept points, one at a time. Every figure of every route comes from here. */
export class Tally {
  private last: Point | null = null;
  private metres = 0;
  private recordedMs = 0;
  private stoppedMs = 0;
  private slowMs = 0;
  private stoodMs = 0;
  private countedAltitude: number | null = null;
  private gainM = 0;
  private lossM = 0;
  private lastMps = 0;
  private secondLastMps = 0;
  private topMps = 0;

  copy(): Tally {
    return Object.assign(new Tally(), this);
  }

  add(point: Point): void {
    if (this.last) this.addLeg(distanceM(this.last, point), point[3] - this.last[3]);
    if (point[2] !== null) this.addAltitude(point[2]);
    this.last = point;
  }

  endSegment(): void {
    this.endSlowStretch();
    this.last = this.countedAltitude = null;
    this.stoodMs = this.lastMps = this.secondLastMps = 0;
  }

  totals(): TrackTotals {
    const movingS = (this.recordedMs - this.stoppedMs - this.longStopMs()) / 1000;
    const averageMps = movingS > 0 ? this.metres / movingS : 0;
    return {
      distanceM: tenths(this.metres),
      movingDurationS: Math.round(movingS),
      recordedS: Math.round(this.recordedMs / 1000),
      elevationGainM: tenths(this.gainM),
      elevationLossM: tenths(this.lossM),
      topSpeedKmh: tenths(Math.max(this.topMps, Math.min(averageMps, TRACK_RULES.fastestMps)) * KMH_PER_MPS),
    };
  }

  private addLeg(metres: number, ms: number): void {
    this.metres += metres;
    this.recordedMs += ms;

    // A crawl is stored as standing and short steps in turn, so such a step took the standing time too.
    const tookMs = metres < 2 * TRACK_RULES.stillWithinM ? ms + this.stoodMs : ms;
    if (metres < (TRACK_RULES.slowestMps * tookMs) / 1000) this.slowMs += ms;
    else this.endSlowStretch();
    this.stoodMs = metres === 0 ? tookMs : 0;

    // A misplaced fix lengthens the two legs that meet at it, never three in a row.
    const mps = ms > 0 ? (metres * 1000) / ms : 0;
    this.topMps = Math.max(this.topMps, Math.min(mps, this.lastMps, this.secondLastMps));
    this.secondLastMps = this.lastMps;
    this.lastMps = mps;
  }

  private addAltitude(altitude: number): void {
    this.countedAltitude ??= altitude;
    const change = tenths(altitude - this.countedAltitude);
    if (Math.abs(change) <= TRACK_RULES.elevationNoiseM) return;
    if (change > 0) this.gainM += change;
    else this.lossM -= change;
    this.countedAltitude = altitude;
  }

  private longStopMs(): number {
    return this.slowMs > TRACK_RULES.longestCountedStopMs ? this.slowMs : 0;
  }

  private endSlowStretch(): void {
    this.stoppedMs += this.longStopMs();
    this.slowMs = 0;
  }
}

export function tallyOf(segments: readonly Segment[]): Tally {
  const tally = new Tally();
  for (const segment of segments) {
    tally.endSegment();
    for (const point of segment) tally.add(point);
  }
  return tally;
}
