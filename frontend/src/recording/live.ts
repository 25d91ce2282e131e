import type { DriveView } from './state';

const LOST_AFTER_MS = 10_000;

type Signal = 'searching' | 'good' | 'weak' | 'lost';

export function signalAt({ reading }: DriveView, now: number): Signal {
  if (!reading) return 'searching';
  if (now - reading.at > LOST_AFTER_MS) return 'lost';
  return reading.isAccurate ? 'good' : 'weak';
}

/** Runs on between fixes and through a tunnel, whose time the next fix will add. */
export function elapsedSecondsAt({ totals, countedAt }: DriveView, now: number): number {
  return totals.recordedS + Math.floor(Math.max(0, now - (countedAt ?? now)) / 1000);
}
