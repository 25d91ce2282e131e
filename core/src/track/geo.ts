import type { Place, Position, Segment } from './types';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;
export const KMH_PER_MPS = 3.6;

/** A longitude, or a difference of two, brought between -180 and 180. */
export function wrapLongitude(degrees: number): number {
  return Math.abs(degrees) <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

/** Along the great circle. */
export function distanceM(from: Place, to: Place): number {
  const north = Math.sin(((to[0] - from[0]) * RADIANS) / 2);
  const east = Math.sin(((to[1] - from[1]) * RADIANS) / 2);
  const haversine = north * north + Math.cos(from[0] * RADIANS) * Math.cos(to[0] * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Where one arrives after `metres` on a bearing, in radians clockwise from north. */
export function travel(from: Place, bearing: number, metres: number): Position {
  const arc = metres / EARTH_RADIUS_M;
  const lat = from[0] * RADIANS;
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
  const turn = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return [Math.asin(sinLat) / RADIANS, wrapLongitude(from[1] + turn / RADIANS)];
}

/** Metres east and north of `origin`, on a flat map that is true near it. */
export function offsetM(origin: Place, place: Place): { x: number; y: number } {
  return {
    x: wrapLongitude(place[1] - origin[1]) * METRES_PER_DEGREE * Math.cos(origin[0] * RADIANS),
    y: (place[0] - origin[0]) * METRES_PER_DEGREE,
  };
}

export interface Bounds {
  centre: Position;
  latSpan: number;
  lonSpan: number;
}

/** Follows the track across the date line, so that a short drive there has narrow bounds. */
export function trackBounds(segments: readonly Segment[]): Bounds | null {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  let lon: number | null = null;
  for (const segment of segments) {
    for (const point of segment) {
      lon = lon === null ? point[1] : lon + wrapLongitude(point[1] - lon);
      if (point[0] < south) south = point[0];
      if (point[0] > north) north = point[0];
      if (lon < west) west = lon;
      if (lon > east) east = lon;
    }
  }
  if (lon === null) return null;
  return {
    centre: [(south + north) / 2, wrapLongitude((west + east) / 2)],
    latSpan: north - south,
    lonSpan: Math.min(360, east - west),
  };
}
