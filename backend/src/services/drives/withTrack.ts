import { setTimeout as pause } from 'node:timers/promises';
import { decodeTrack, recheckTrack, type CheckedTrack } from '@odomark/core';
import pLimit from 'p-limit';

/** Some five hours of driving. */
const LONG_TRACK_BYTES = 50_000;
/** Long enough for the requests that are waiting to make their trips to the database. */
const PAUSE_MS = 10;

const oneAtATime = pLimit(1);

async function readInSteps(polyline: string): Promise<CheckedTrack> {
  await pause(PAUSE_MS);
  const segments = decodeTrack(polyline);
  await pause(PAUSE_MS);
  const track = recheckTrack(segments);
  await pause(PAUSE_MS);
  return track;
}

/**
 * Lends `work` a track's points. A long track takes megabytes and tens of milliseconds a step, so only one is
 * open at a time, and other requests are served between its steps. `work` must therefore wait for no lock.
 */
export async function withTrack<Result>(
  polyline: string,
  work: (track: CheckedTrack) => Result | Promise<Result>,
): Promise<Result> {
  if (polyline.length < LONG_TRACK_BYTES) return work(recheckTrack(decodeTrack(polyline)));
  return oneAtATime(() => readInSteps(polyline).then(work));
}
