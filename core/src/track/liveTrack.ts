import { inOrder } from './order';
import type { TrackPiece } from './pieces';
import { TrackRecorder } from './recorder';
import type { TrackTotals } from './tally';
import type { Fix, Segment } from './types';

/** Four minutes of fixes. */
const REORDERED_FIXES = 120;

export interface TrackProgress {
  /** What has become final since the last report. */
  settled: TrackPiece;
  /** What follows it for now. Later fixes may still change this part. */
  unsettled: TrackPiece;
  totals: TrackTotals;
}

/** A track while it is being driven. It holds the newest fixes back, so that a late one still finds its place. */
export class LiveTrack {
  private readonly recorder: TrackRecorder;
  /** In the order of arrival. */
  private held: Fix[] = [];

  constructor(earlier: readonly Segment[] = [], isUnbroken = false) {
    this.recorder = new TrackRecorder(earlier, isUnbroken);
  }

  add(fixes: readonly Fix[]): TrackProgress {
    const arrived = this.held.concat(fixes);
    const ordered = inOrder(arrived, (fix) => fix.t);
    const newest = ordered.splice(-REORDERED_FIXES);
    const stillHeld = new Set(newest);
    this.held = arrived.filter((fix) => stillHeld.delete(fix));
    for (const fix of ordered) this.recorder.add(fix);

    const settled = this.recorder.takeSettled();
    const ahead = this.recorder.copy();
    for (const fix of newest) ahead.add(fix);
    ahead.endSegment();
    // Less the break that ending left, since the real segment goes on.
    return { settled, unsettled: ahead.takeSettled().slice(0, -1), totals: ahead.totals() };
  }

  endSegment(): TrackProgress {
    this.recorder.addAll(this.held.splice(0));
    this.recorder.endSegment();
    return this.add([]);
  }
}
