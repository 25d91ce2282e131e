import { describe, expect, test } from 'vitest';
import {
  averageSpeedKmh,
  countPoints,
  currentSpeedKmh,
  decodeTrack,
  elevationProfile,
  isShortRoute,
  routeFigures,
} from '.';

const START = Date.UTC(2026, 4, 1);
const line = (count, at) => Array.from({ length: count }, (_, i) => [...at(i), START + i * 2000]);

describe('speeds', () => {
  // 40 km/h, then 100 km/h from the 60th fix.
  const steady = line(80, (i) => [48 + i * 0.0002 + Math.max(0, i - 60) * 0.0003, 11, null]);

  test('top speed is the fastest that was held', () => {
    expect(routeFigures([steady]).topSpeedKmh).toBeCloseTo(100, 0);
  });

  test('one noisy fix cannot raise it, wherever it falls', () => {
    steady.forEach((_, noisy) => {
      const track = steady.map(([lat, lon, alt, t], i) => [lat, i === noisy ? lon + 0.0015 : lon, alt, t]);
      expect(routeFigures([track]).topSpeedKmh).toBeCloseTo(100, 0);
    });
  });

  test('average speed is distance over moving time, and zero without any', () => {
    expect(averageSpeedKmh({ distanceM: 30_000, movingDurationS: 1800 })).toBeCloseTo(60);
    expect(averageSpeedKmh({ distanceM: 12, movingDurationS: 0 })).toBe(0);
  });

  test('the live speed is the receiver’s, or else worked out from the last legs', () => {
    const standing = [...steady, [...steady.at(-1).slice(0, 3), START + 200_000]];
    expect(currentSpeedKmh({ speedMps: 10 }, steady)).toBe(36);
    expect(currentSpeedKmh({ speedMps: null }, steady)).toBeCloseTo(100, 0);
    expect(currentSpeedKmh({ speedMps: 0 }, standing)).toBe(0);
    expect(currentSpeedKmh({ speedMps: null }, [])).toBe(0);
  });
});

test.each([
  [100, 30, false],
  [99.9, 600, true],
  [5000, 29, true],
])('a route of %f m in %i s is short: %s', (distanceM, movingDurationS, isShort) => {
  expect(isShortRoute({ distanceM, movingDurationS })).toBe(isShort);
});

test('a track with no point is refused', () => {
  expect(() => routeFigures([[]])).toThrow(expect.objectContaining({ problems: { polyline: 'badTrack' } }));
});

describe('the thumbnail', () => {
  const winding = line(6000, (i) => [48 + i * 0.0002, 11 + 0.01 * Math.sin(i / 60), 500]);
  const thumbnailOf = (track) => decodeTrack(routeFigures(track).thumbnail);

  test('keeps the shape and both ends in at most 100 points, without times or altitudes', () => {
    const [points] = thumbnailOf([winding]);
    expect(points.length).toBeGreaterThan(30);
    expect(points.length).toBeLessThanOrEqual(100);
    expect([points[0][0], points.at(-1)[0]]).toEqual([48, 49.1998]);
    expect(points.every(([, , alt, t]) => alt === null && t === 0)).toBe(true);
  });

  test('holds to 100 points with a thousand pauses', () => {
    const pieces = Array.from({ length: 1000 }, (_, i) => winding.slice(i * 6, i * 6 + 6));
    expect(countPoints(thumbnailOf(pieces))).toBe(100);
  });
});

describe('the elevation profile', () => {
  test('fits a chart however long the route, and keeps the true extremes', () => {
    const track = [line(18_001, (i) => [48 + i * 0.0002, 11, 1000 - Math.abs(i - 9000) / 10])];
    const { samples, lengthM, lowestM, highestM } = elevationProfile(track);
    expect([samples.length, lowestM, highestM]).toEqual([120, 100, 1000]);
    expect(lengthM).toBeCloseTo(routeFigures(track).distanceM, 0);
    expect(samples[30].altitudeM).toBeCloseTo(100 + (1800 * samples[30].distanceM) / lengthM, 0);
  });

  test('skips missing altitudes and the way travelled while paused', () => {
    const before = line(3, (i) => [48 + i * 0.001, 11, i === 1 ? null : 500]);
    const profile = elevationProfile([before, line(2, (i) => [49 + i * 0.001, 11, 600])]);
    expect([Math.round(profile.lengthM), profile.lowestM]).toEqual([334, 500]);
  });

  test('is missing without altitudes or without distance', () => {
    expect(elevationProfile([line(9, (i) => [48 + i * 0.001, 11, null])])).toBeNull();
    expect(elevationProfile([line(2, () => [48, 11, 500])])).toBeNull();
  });
});
