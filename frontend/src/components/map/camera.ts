import {
  METRES_PER_DEGREE,
  offsetM,
  trackBounds,
  wrapLongitude,
  type Place,
  type Position,
  type Segment,
} from '@odomark/core';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Camera {
  centre: Position;
  metresPerPixel: number;
}

const CLOSEST_METRES_PER_PIXEL = 0.25;
const FURTHEST_METRES_PER_PIXEL = 60_000;
const SMALLEST_FRAME_M = 150;
const FURTHEST_LATITUDE = 89;

const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));
const metresPerDegreeEast = (lat: number): number => offsetM([lat, 0], [lat, 1]).x;

/** The camera that fits the whole track into `room`. */
export function frame(segments: readonly Segment[], room: Size): Camera {
  const { centre, latSpan, lonSpan } = trackBounds(segments) ?? { centre: [0, 0], latSpan: 0, lonSpan: 0 };
  const widthM = Math.max(SMALLEST_FRAME_M, lonSpan * metresPerDegreeEast(centre[0]));
  const heightM = Math.max(SMALLEST_FRAME_M, latSpan * METRES_PER_DEGREE);
  return {
    centre,
    metresPerPixel: Math.max(widthM / Math.max(1, room.width), heightM / Math.max(1, room.height)),
  };
}

/** The camera after the map was dragged by `drag` and magnified by `zoom`. */
export function move({ centre: [lat, lon], metresPerPixel }: Camera, drag: Pixel, zoom = 1): Camera {
  return {
    centre: [
      clamp(lat + (drag.y * metresPerPixel) / METRES_PER_DEGREE, -FURTHEST_LATITUDE, FURTHEST_LATITUDE),
      wrapLongitude(lon - (drag.x * metresPerPixel) / metresPerDegreeEast(lat)),
    ],
    metresPerPixel: clamp(metresPerPixel / zoom, CLOSEST_METRES_PER_PIXEL, FURTHEST_METRES_PER_PIXEL),
  };
}

export function projection({ centre, metresPerPixel }: Camera, size: Size): (place: Place) => Pixel {
  const across = metresPerDegreeEast(centre[0]) / metresPerPixel;
  const down = -METRES_PER_DEGREE / metresPerPixel;
  return (place) => ({
    x: size.width / 2 + wrapLongitude(place[1] - centre[1]) * across,
    y: size.height / 2 + (place[0] - centre[0]) * down,
  });
}
