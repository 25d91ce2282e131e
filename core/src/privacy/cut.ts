import { distanceM, METRES_PER_DEGREE, offsetM, type Point, type Position, type Segment } from '../track';
import { hiddenRadiusM, type Zone } from './zones';

/** Whether any part of the straight line between two points, its ends included, lies in the zone. */
function touches(zone: Zone, from: Point, to: Point): boolean {
  const radiusM = hiddenRadiusM(zone);
  const reach = radiusM / METRES_PER_DEGREE;
  if (Math.min(from[0], to[0]) > zone.lat + reach || Math.max(from[0], to[0]) < zone.lat - reach)
    return false;

  const centre: Position = [zone.lat, zone.lon];
  if (distanceM(centre, from) <= radiusM || distanceM(centre, to) <= radiusM) return true;

  // The step is measured by itself: two offsets from the centre could fall either side of the map's seam.
  const start = offsetM(centre, from);
  const step = offsetM([zone.lat, from[1]], [zone.lat + to[0] - from[0], to[1]]);
  const along = -(start.x * step.x + start.y * step.y) / (step.x ** 2 + step.y ** 2);
  return along > 0 && along < 1 && Math.hypot(start.x + along * step.x, start.y + along * step.y) <= radiusM;
}

/** Keeps only the legs that stay clear of every zone. Each gap starts a new segment, so no line spans it. */
export function cutZones(segments: readonly Segment[], zones: readonly Zone[]): readonly Segment[] {
  if (zones.length === 0) return segments;
  const pieces: Point[][] = [];
  for (const segment of segments) {
    let piece: Point[] = [];
    for (const point of segment) {
      const previous = piece.at(-1);
      if (previous && zones.some((zone) => touches(zone, previous, point))) piece = [];
      if (piece.push(point) === 2) pieces.push(piece);
    }
  }
  return pieces;
}
