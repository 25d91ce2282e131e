import { readGpxInSteps, type GpxRoute } from '../gpx';
import type { RouteFigures } from '../model';
import { stage, type Steps } from '../steps';
import { isShortRoute, routeFigures } from '../track';
import type { RowFault } from './messages/faults';

export interface ImportTrack extends GpxRoute {
  figures: RouteFigures;
}

interface LeftOutTrack extends RowFault {
  name: string | null;
}

export interface TrackPlan {
  tracks: ImportTrack[];
  leftOut: LeftOutTrack[];
}

export function* readTracks(text: string): Steps<TrackPlan> {
  const leftOut: LeftOutTrack[] = [];
  const routes = yield* stage(
    0,
    0.9,
    readGpxInSteps(text, (name, reason) => leftOut.push({ name, reason })),
  );
  const tracks: ImportTrack[] = [];
  for (const route of routes) {
    tracks.push({ ...route, figures: routeFigures(route.segments) });
    yield 0.9 + (0.1 * tracks.length) / routes.length;
  }
  return { tracks, leftOut };
}

function sifted(
  read: TrackPlan,
  reasonAgainst: (track: ImportTrack) => RowFault['reason'] | null,
): TrackPlan {
  const plan: TrackPlan = { tracks: [], leftOut: [...read.leftOut] };
  for (const track of read.tracks) {
    const reason = reasonAgainst(track);
    if (reason) plan.leftOut.push({ name: track.name, reason });
    else plan.tracks.push(track);
  }
  return plan;
}

/** A logger makes a scrap of a track each time it is switched on. */
export function withoutShortTracks(read: TrackPlan): TrackPlan {
  return sifted(read, ({ figures }) => (isShortRoute(figures) ? 'shortTrack' : null));
}

type Span = Pick<RouteFigures, 'startedAt' | 'endedAt'>;

// To the second, since many apps drop the fractions when they save a track.
function spanKey({ startedAt, endedAt }: Span): string {
  return [startedAt, endedAt].map((instant) => Math.floor(Date.parse(instant) / 1000)).join();
}

/** Nobody makes two drives at once, so a track with the times of another is that drive again. */
export function withoutKnownTracks(read: TrackPlan, existing: readonly Span[]): TrackPlan {
  const known = new Set(existing.map(spanKey));
  return sifted(read, ({ figures }) => {
    if (known.has(spanKey(figures))) return 'duplicate';
    known.add(spanKey(figures));
    return null;
  });
}
