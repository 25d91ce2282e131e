import { averageSpeedKmh, cleanTrack, distanceM, routeFigures } from '@odomark/core';
import { expect, test } from 'vitest';
import { generateDrive, generateLoop } from '.';

const startAt = Date.UTC(2026, 4, 1);
const figuresOf = (fixes) => routeFigures(cleanTrack([fixes]));
const placeOf = ({ lat, lon }) => [lat, lon];

test('a seed always gives the same drive, and another seed another', () => {
  expect(generateDrive({ seed: 1, startAt })).toEqual(generateDrive({ seed: 1, startAt }));
  expect(generateDrive({ seed: 2, startAt })).not.toEqual(generateDrive({ seed: 1, startAt }));
});

test.each([1, 2, 3, 4, 5])('loop %i measures its length, climbs, and ends where it began', (seed) => {
  const fixes = generateLoop({ seed, startAt, lengthM: 2000 });
  expect(Math.abs(figuresOf(fixes).distanceM - 2000)).toBeLessThan(40);
  expect(figuresOf(fixes).elevationGainM).toBeGreaterThan(5);
  expect(distanceM(placeOf(fixes[0]), placeOf(fixes.at(-1)))).toBeLessThan(10);
});

test.each([
  ['town', 20, 45],
  ['mountain', 40, 65],
  ['country', 55, 85],
  ['motorway', 100, 130],
])('a %s drive averages %i to %i km/h', (kind, slowest, fastest) => {
  const figures = figuresOf(generateDrive({ seed: 1, startAt, kind, lengthM: 30_000 }));
  expect(Math.abs(figures.distanceM - 30_000)).toBeLessThan(300);
  expect(averageSpeedKmh(figures)).toBeGreaterThan(slowest);
  expect(averageSpeedKmh(figures)).toBeLessThan(fastest);
});

test('a drive can be given its goal or its number of fixes', () => {
  const to = [46.7, 7.2];
  expect(distanceM(placeOf(generateDrive({ seed: 1, startAt, to }).at(-1)), to)).toBeLessThan(10);
  expect(generateDrive({ seed: 1, startAt, kind: 'motorway', fixes: 500 })).toHaveLength(500);
});
