import type { Point, Position, Segment } from '../track';
import { TRACK_RULES } from '../track/rules';
import { tallyOf } from '../track/tally';
import { cutZones } from './cut';
import { findZone, hides, type Zone } from './zones';

/**
 * The pauses to hide like a route's ends: those at which the visible line would begin or end, as when Stop is
 * tapped long after getting home, and those at a place that is `known` as the end of another route.
 */
export function tellingPauses(
  track: readonly Segment[],
  atEnds: readonly Zone[],
  known: readonly Zone[],
): Position[] {
  if (track.length === 1) return [];
  const shows = (segment: Segment): boolean =>
    tallyOf(cutZones([segment], atEnds)).totals().distanceM >= TRACK_RULES.shortRouteM;
  const outermost = [track.find(shows)?.[0], track.findLast(shows)?.at(-1)];
  const isKnown = (pause: Point): boolean =>
    known.some((zone) => findZone([zone], pause, zone.protectionRadiusM));

  return track
    .flatMap((segment) => (segment.length > 1 ? ([segment[0], segment.at(-1)] as Point[]) : []))
    .filter(
      (pause) => !atEnds.some((zone) => hides(zone, pause)) && (outermost.includes(pause) || isKnown(pause)),
    )
    .map(([lat, lon]) => [lat, lon]);
}
