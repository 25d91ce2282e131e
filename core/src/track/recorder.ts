import { Chain, CONVINCING_FIXES } from './chain';
import { storablePoint } from './codec';
import { areDaysApart, inOrder } from './order';
import type { TrackPiece } from './pieces';
import { TRACK_RULES } from './rules';
import { tallyOf, type Tally, type TrackTotals } from './tally';
import type { CheckedTrack, Fix, Point, Segment } from './types';

export function isAccurate({ accuracyM }: Fix): boolean {
  return accuracyM === null || accuracyM <= TRACK_RULES.worstAccuracyM;
}

function isLate(t: number, reached: number | undefined): boolean {
  return reached !== undefined && t <= reached && !areDaysApart(t, reached);
}

/**
 * Turns fixes into a track, one at a time and at constant cost.
 *
 * A fix that disagrees with the current chain starts a rival one. A rival that keeps growing shows
 * that the current chain was the wrong one, which is why a chain settles only once it is convincing.
 */
export class TrackRecorder {
  private tally: Tally;
  private ended: Segment[] = [];
  private open: Point[] = [];
  private current: Chain | null = null;
  private rival: Chain | null = null;
  private closedAt: number | undefined;

  /** Carries on after `earlier`: in its last segment if no fix was missed, or else in a new one. */
  constructor(earlier: readonly Segment[] = [], isUnbroken = false) {
    const last = earlier.at(-1)?.at(-1);
    this.tally = tallyOf(earlier);
    if (last && isUnbroken) this.current = Chain.after(last);
    else {
      this.tally.endSegment();
      this.closedAt = last?.[3];
    }
  }

  /** The points that have become final since the last call. */
  takeSettled(): TrackPiece {
    const piece = [...this.ended, this.open];
    [this.ended, this.open] = [[], []];
    return piece;
  }

  /** Of the settled points. */
  totals(): TrackTotals {
    return this.tally.totals();
  }

  copy(): TrackRecorder {
    const copy = new TrackRecorder();
    copy.tally = this.tally.copy();
    [copy.ended, copy.open] = [[...this.ended], [...this.open]];
    [copy.current, copy.rival] = [this.current?.copy() ?? null, this.rival?.copy() ?? null];
    copy.closedAt = this.closedAt;
    return copy;
  }

  addAll(fixes: readonly Fix[]): void {
    for (const fix of inOrder(fixes, ({ t }) => t)) this.add(fix);
  }

  add(fix: Fix): void {
    const point = isAccurate(fix) ? storablePoint(fix) : null;
    if (point) this.addStorable(point, fix.speedMps);
  }

  addStorable(point: Point, speedMps: number | null): void {
    if (isLate(point[3], this.closedAt) || isLate(point[3], this.current?.lastTime)) return;

    if (!this.current) this.current = new Chain(point);
    else if (this.current.extend(point, speedMps)) this.rival = null;
    else if (this.rival?.extend(point, speedMps)) {
      const needed = Math.min(this.current.fixCount + 2, CONVINCING_FIXES);
      if (this.rival.fixCount >= needed) this.giveWay(this.current, this.rival);
    } else if (!isLate(point[3], this.rival?.lastTime)) this.rival = new Chain(point);

    if (this.current.isConvincing) this.settle(this.current.waiting.splice(0));
  }

  /** A pause or a stop. Whatever happens until the next fix counts as nothing. */
  endSegment(): void {
    const { current, rival } = this;
    if (current && rival && rival.fixCount > 1) {
      if (rival.fixCount > current.fixCount || this.isLaterTrip(rival, current)) this.giveWay(current, rival);
    }
    if (this.current) this.close(this.current);
    this.current = this.rival = null;
  }

  private isLaterTrip(rival: Chain, current: Chain): boolean {
    return current.fixCount > 1 && rival.lastTime - current.lastTime > TRACK_RULES.strayAfterMs;
  }

  private giveWay(current: Chain, rival: Chain): void {
    if (current.isConvincing || this.isLaterTrip(rival, current)) this.close(current);
    this.current = rival;
    this.rival = null;
  }

  private close(chain: Chain): void {
    if (chain.fixCount === 1 && areDaysApart(chain.lastTime, this.closedAt ?? chain.lastTime)) return;
    this.settle(chain.ending());
    this.tally.endSegment();
    this.ended.push(this.open);
    this.open = [];
    this.closedAt = chain.lastTime;
  }

  private settle(points: readonly Point[]): void {
    for (const point of points) {
      this.open.push(point);
      this.tally.add(point);
    }
  }
}

function replay<Stretch>(
  stretches: readonly Stretch[],
  record: (recorder: TrackRecorder, stretch: Stretch) => void,
): Segment[] {
  const recorder = new TrackRecorder();
  for (const stretch of stretches) {
    record(recorder, stretch);
    recorder.endSegment();
  }
  return recorder.takeSettled().filter((segment) => segment.length > 0);
}

/** Puts raw fixes, a list for each stretch between pauses, through the recording rules. */
export function cleanTrack(stretches: readonly (readonly Fix[])[]): Segment[] {
  return replay(stretches, (recorder, fixes) => recorder.addAll(fixes));
}

/** The point itself where rounding changes nothing, so that a long track is not held twice. */
function asStorable(point: Point): Point | null {
  const rounded = storablePoint({ lat: point[0], lon: point[1], alt: point[2], t: point[3] });
  return rounded?.every((value, index) => Object.is(value, point[index])) ? point : rounded;
}

/** Holds a track from elsewhere to the recording rules. One that they made comes back unchanged. */
export function recheckTrack(segments: readonly Segment[]): CheckedTrack {
  return replay(segments, (recorder, segment) => {
    for (const point of inOrder(segment, (each) => each[3]).map(asStorable)) {
      if (point) recorder.addStorable(point, null);
    }
  }) as CheckedTrack;
}
