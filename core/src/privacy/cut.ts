import {
  distanceM,
  offsetM,
  trackBounds,
  wrapLongitude,
  type Bounds,
  type Point,
  type Position,
  type Segment,
} from '../track';
import { hiddenRadiusM, latReach, lonReach, type Zone } from './zones';

const STRETCH_POINTS = 32;

function overlaps(zone: Zone, { centre, latSpan, lonSpan }: Bounds): boolean {
  return (
    Math.abs(zone.lat - centre[0]) <= latSpan / 2 + latReach(zone) &&
    Math.abs(wrapLongitude(zone.lon - centre[1])) <= lonSpan / 2 + lonReach(zone)
  );
}

/** Whether any part of the straight line between two points, its ends included, lies in the zone. */
function touches(zone: Zone, from: Point, to: Point): boolean {
  const radiusM = hiddenRadiusM(zone);
  const centre: Position = [zone.lat, zone.lon];
  if (distanceM(centre, from) <= radiusM || distanceM(centre, to) <= radiusM) return true;

  // The step is measured by itself: two offsets from the centre could fall either side of the map's seam.
  const start = offsetM(centre, from);
  const step = offsetM([zone.lat, from[1]], [zone.lat + to[0] - from[0], to[1]]);
  const along = -(start.x * step.x + start.y * step.y) / (step.x ** 2 + step.y ** 2);
  return along > 0 && along < 1 && Math.hypot(start.x + along * step.x, start.y + along * step.y) <= radiusM;
}

/** Visits each leg with the zones that overlap the bounds of its stretch, as no other can touch it. */
function forEachLeg(
  segment: Segment,
  zones: readonly Zone[],
  visit: (from: Point, to: Point, near: readonly Zone[]) => void,
): void {
  for (let start = 0; start < segment.length - 1; start += STRETCH_POINTS) {
    const stretch = segment.slice(start, start + STRETCH_POINTS + 1);
    const bounds = trackBounds([stretch]) as Bounds;
    const near = zones.filter((zone) => overlaps(zone, bounds));
    let from: Point | undefined;
    for (const to of stretch) {
      if (from) visit(from, to, near);
      from = to;
    }
  }
}

/** The zones that some leg of the track touches. */
export function zonesPassed(segments: readonly Segment[], zones: readonly Zone[]): Zone[] {
  const passed = new Set<Zone>();
  for (const segment of segments) {
    forEachLeg(segment, zones, (from, to, near) => {
      for (const zone of near) if (!passed.has(zone) && touches(zone, from, to)) passed.add(zone);
    });
  }
  return [...passed];
}

/** Keeps only the legs that stay clear of every zone. Each gap starts a new segment, so no line spans it. */
export function cutZones(segments: readonly Segment[], zones: readonly Zone[]): readonly Segment[] {
  if (zones.length === 0) return segments;
  const pieces: Point[][] = [];
  for (const segment of segments) {
    let piece: Point[] | null = null;
    forEachLeg(segment, zones, (from, to, near) => {
      if (near.some((zone) => touches(zone, from, to))) piece = null;
      else if (piece) piece.push(to);
      else pieces.push((piece = [from, to]));
    });
  }
  return pieces;
}
