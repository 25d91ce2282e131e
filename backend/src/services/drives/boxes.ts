import { latReach, lonReach, type Segment, type Zone } from '@odomark/core';

// Values of PostgreSQL's type box[], in degrees. A track can pass a zone only where their boxes overlap.

const MOST_BOXES = 32;
const FEWEST_POINTS = 32;

/** One that crosses the date line goes all the way round. */
function box(south: number, north: number, west: number, east: number): string {
  const wraps = west < -180 || east > 180 || east - west >= 180;
  return `(${wraps ? -180 : west},${south}),(${wraps ? 180 : east},${north})`;
}

export function boxesAlong(track: readonly Segment[]): string {
  const points = track.flat();
  const step = Math.max(FEWEST_POINTS, Math.ceil(points.length / MOST_BOXES));
  const boxes: string[] = [];
  for (let start = 0; start < points.length; start += step) {
    const stretch = points.slice(start, start + step + 1);
    const [lats, lons] = [stretch.map((point) => point[0]), stretch.map((point) => point[1])];
    boxes.push(box(Math.min(...lats), Math.max(...lats), Math.min(...lons), Math.max(...lons)));
  }
  return `{${boxes.join(';')}}`;
}

export function boxesAround(zones: readonly Zone[]): string {
  const boxes = zones.map((zone) => {
    const [reach, sideways] = [latReach(zone), lonReach(zone)];
    return box(zone.lat - reach, zone.lat + reach, zone.lon - sideways, zone.lon + sideways);
  });
  return `{${boxes.join(';')}}`;
}
