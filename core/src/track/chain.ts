import { HOUR_MS } from '../calendar';
import { distanceM } from './geo';
import { TRACK_RULES } from './rules';
import type { Point } from './types';

/** This many fixes that agree are believed, whatever came before them. */
export const CONVINCING_FIXES = 15;
/** A shorter halt needs no point of its own: the next leg carries its time. */
const NOTED_HALT_MS = 10_000;
/** Keeps a vehicle that is parked for days from looking like a stray date. */
const PARKED_POINT_EVERY_MS = HOUR_MS;

/** Fixes that agree with one another, thinned to the points worth keeping. */
export class Chain {
  /** Kept points that the recorder has not taken yet. */
  readonly waiting: Point[];
  fixCount = 1;
  lastTime: number;
  private hasMoved = false;
  private kept: Point;

  constructor(first: Point) {
    this.waiting = [first];
    this.kept = first;
    this.lastTime = first[3];
  }

  /** Goes on from a point that is already part of the track. */
  static after(settled: Point): Chain {
    const chain = new Chain(settled);
    chain.waiting.pop();
    chain.fixCount = CONVINCING_FIXES;
    chain.hasMoved = true;
    return chain;
  }

  copy(): Chain {
    return Object.assign(new Chain(this.kept), this, { waiting: [...this.waiting] });
  }

  /** A receiver can repeat one wrong position for minutes, so agreeing is not enough without moving. */
  get isConvincing(): boolean {
    return this.hasMoved && this.fixCount >= CONVINCING_FIXES;
  }

  /** Takes the fix in, unless no vehicle could have got there, then, from this chain. */
  extend(point: Point, speedMps: number | null): boolean {
    const t = point[3];
    if (t <= this.lastTime || t - this.kept[3] > TRACK_RULES.strayAfterMs) return false;

    const metres = distanceM(this.kept, point);
    const isParked = speedMps !== null && speedMps < TRACK_RULES.slowestMps;
    if (metres <= (isParked ? TRACK_RULES.parkedWithinM : TRACK_RULES.stillWithinM)) {
      if (t - this.kept[3] >= PARKED_POINT_EVERY_MS) this.keep(this.standingAt(t));
    } else {
      if (metres > (TRACK_RULES.fastestMps * (t - this.lastTime)) / 1000) return false;
      if (this.lastTime - this.kept[3] >= NOTED_HALT_MS) this.keep(this.standingAt(this.lastTime));
      this.keep(point);
      this.hasMoved = true;
    }
    this.lastTime = t;
    this.fixCount += 1;
    return true;
  }

  /** The waiting points, and one that carries the last time if the vehicle has stood since. */
  ending(): Point[] {
    return this.waiting.concat(this.lastTime > this.kept[3] ? [this.standingAt(this.lastTime)] : []);
  }

  private keep(point: Point): void {
    this.waiting.push(point);
    this.kept = point;
  }

  private standingAt(t: number): Point {
    return [this.kept[0], this.kept[1], this.kept[2], t];
  }
}
