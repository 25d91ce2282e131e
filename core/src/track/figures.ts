import type { RouteFigures } from '../model';
import { badTrack, encodeTrack } from './codec';
import { KMH_PER_MPS } from './geo';
import { recheckTrack } from './recorder';
import { TRACK_RULES } from './rules';
import { simplifyTrack } from './simplify';
import { tallyOf } from './tally';
import type { CheckedTrack, Fix, Point, Segment } from './types';

const THUMBNAIL_POINTS = 100;

type Extent = Pick<RouteFigures, 'distanceM' | 'movingDurationS'>;

export function thumbnailLine(segments: readonly Segment[]): Segment[] {
  return simplifyTrack(segments, THUMBNAIL_POINTS).map((segment) =>
    segment.map(([lat, lon]): Point => [lat, lon, null, 0]),
  );
}

/** The figures of points that have already passed the recording rules. */
export function measureTrack(segments: readonly Segment[]): Omit<RouteFigures, 'thumbnail'> {
  let [first, last] = [Infinity, -Infinity];
  for (const segment of segments) {
    first = Math.min(first, segment[0]?.[3] ?? first);
    last = Math.max(last, segment.at(-1)?.[3] ?? last);
  }
  if (first > last) throw badTrack();
  const { distanceM, movingDurationS, elevationGainM, elevationLossM, topSpeedKmh } =
    tallyOf(segments).totals();
  return {
    startedAt: new Date(first).toISOString(),
    endedAt: new Date(last).toISOString(),
    distanceM,
    movingDurationS,
    elevationGainM,
    elevationLossM,
    topSpeedKmh,
  };
}

export function trackFigures(track: CheckedTrack): RouteFigures {
  return { ...measureTrack(track), thumbnail: encodeTrack(thumbnailLine(track)) };
}

export function routeFigures(segments: readonly Segment[]): RouteFigures {
  return trackFigures(recheckTrack(segments));
}

/** Such a route is more often a slip of the thumb than a drive, so saving it asks first. */
export function isShortRoute({ distanceM, movingDurationS }: Extent): boolean {
  return distanceM < TRACK_RULES.shortRouteM || movingDurationS < TRACK_RULES.shortRouteS;
}

export function averageSpeedKmh({ distanceM, movingDurationS }: Extent): number {
  return movingDurationS > 0 ? (distanceM / movingDurationS) * KMH_PER_MPS : 0;
}

/** The receiver's own figure where it gives one, or else the speed over the segment's last few legs. */
export function currentSpeedKmh(newest: Fix, segment: Segment): number {
  if (newest.speedMps) return newest.speedMps * KMH_PER_MPS;
  const isStanding = tallyOf([segment.slice(-2)]).totals().distanceM === 0;
  return isStanding ? 0 : averageSpeedKmh(tallyOf([segment.slice(-3)]).totals());
}
