import type { ProblemCode } from '../messages';
import { LIMITS } from '../model';
import { finishSteps, type Steps } from '../steps';
import { cleanTrack, countPoints, type Fix, type Segment } from '../track';
import { tallyOf } from '../track/tally';
import { badFile, parseGpx, type GpxTrack } from './parse';

export interface GpxRoute {
  name: string | null;
  segments: Segment[];
}

/** Hears of each track that cannot become a route, in a file where others may. */
type OnTrackLeftOut = (name: string | null, problem: ProblemCode) => void;

/** The track's timed fixes, with its stretches in the order in which they were driven. */
function timedStretches(track: GpxTrack): Fix[][] {
  return track.stretches
    .map((fixes) => fixes.filter((fix) => fix.t > 0))
    .filter((fixes) => fixes.length > 0)
    .sort((a, b) => (a[0]?.t ?? 0) - (b[0]?.t ?? 0));
}

function toRoute(track: GpxTrack): GpxRoute | ProblemCode {
  const timed = timedStretches(track);
  const segments = cleanTrack(timed);
  if (countPoints(segments) > LIMITS.trackPoints) return 'trackTooLong';
  if (tallyOf(segments).totals().distanceM > 0) return { name: track.name, segments };
  const times = new Set(timed.flat().map((fix) => fix.t));
  return countPoints(track.stretches) > 1 && times.size < 2 ? 'gpxNoTimes' : 'gpxNoMovement';
}

export function* readGpxInSteps(text: string, onLeftOut?: OnTrackLeftOut): Steps<GpxRoute[]> {
  const routes: GpxRoute[] = [];
  let firstProblem: ProblemCode | undefined;
  for (const { done, tracks } of parseGpx(text)) {
    for (const track of tracks) {
      const result = toRoute(track);
      if (typeof result === 'string') {
        firstProblem ??= result;
        onLeftOut?.(track.name, result);
      } else routes.push(result);
    }
    yield done;
  }
  if (routes.length === 0) throw badFile(firstProblem ?? 'gpxNoTrack');
  return routes;
}

/** A route for each track, by the recording rules. A refusal names its cause in `problems.file`. */
export function readGpx(text: string, onLeftOut?: OnTrackLeftOut): GpxRoute[] {
  return finishSteps(readGpxInSteps(text, onLeftOut));
}

/** The file's fixes as the receiver gave them, a list for each stretch. */
export function readGpxFixes(text: string): Fix[][] {
  const tracks = [...parseGpx(text)].flatMap((slice) => slice.tracks);
  const stretches = tracks.flatMap(timedStretches);
  if (stretches.length === 0) throw badFile(tracks.length > 0 ? 'gpxNoTimes' : 'gpxNoTrack');
  return stretches;
}
