import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countPoints, decodeTrack, encodeTrack, routeFigures } from '.';
import { LIMITS, routeFiguresSchema } from '../model';

const RUNS = { seed: 7, numRuns: 300 };
const START = Date.UTC(2026, 4, 1);

const whole = (most, scale) => fc.integer({ min: -most, max: most }).map((value) => value / scale);
const point = fc.tuple(
  whole(9e6, 1e5),
  whole(18e6, 1e5),
  fc.option(whole(2e5, 10)),
  fc.nat().map((tenths) => START + tenths * 100),
);
const track = fc.array(
  fc.array(point, { minLength: 1 }).map((points) => points.sort((a, b) => a[3] - b[3])),
  { maxLength: 4 },
);

function problemWith(text) {
  try {
    decodeTrack(text);
    return null;
  } catch (refusal) {
    return refusal.problems.polyline;
  }
}

test('any track comes back exactly, as text that JSON does not have to escape', () => {
  fc.assert(
    fc.property(track, (segments) => {
      const text = encodeTrack(segments);
      expect(decodeTrack(text)).toEqual(segments);
      expect(JSON.stringify(text)).toBe(`"${text}"`);
    }),
    RUNS,
  );
});

test('it rounds to five decimals of a degree, a decimetre and a tenth of a second', () => {
  expect(decodeTrack(encodeTrack([[[48.123456, -0.000001, 512.345, START + 1249]]]))).toEqual([
    [[48.12346, 0, 512.3, START + 1200]],
  ]);
});

test('a noisy drive at 250 km/h with uneven fixes takes at most 8 bytes a point inside JSON', () => {
  const noise = fc.sample(fc.noBias(whole(1000, 1000)), { seed: 1, numRuns: 4000 });
  const points = Array.from({ length: 1000 }, (_, i) => [
    60 + i * 0.0009 + noise.pop() * 0.0001,
    10 + i * 0.0018 + noise.pop() * 0.0002,
    400 + noise.pop() * 15,
    START + i * 2000 + noise.pop() * 700,
  ]);
  expect(JSON.stringify(encodeTrack([points])).length / points.length).toBeLessThanOrEqual(8);
});

test.each([
  ['a cut-off point', encodeTrack([[[48, 11, 0, START]]]).slice(0, -1)],
  ['a foreign character', 'AAéA'],
  ['an empty segment', 'AAAA..AAAA'],
  ['an endless number', '_'.repeat(400)],
  ['a place off the globe', encodeTrack([[[91, 11, 0, START]]])],
  [
    'time that runs backwards',
    encodeTrack([
      [
        [48, 11, 0, START],
        [48, 11, 0, START - 100],
      ],
    ]),
  ],
  ['a date no calendar shows', encodeTrack([[[48, 11, 0, 1e15]]])],
])('%s is refused', (_, text) => {
  expect(problemWith(text)).toBe('badTrack');
});

test('a track is read up to the limit and refused past it', () => {
  const full = 'AAAA'.repeat(LIMITS.trackPoints);
  expect(countPoints(decodeTrack(full))).toBe(LIMITS.trackPoints);
  expect(problemWith(`${full}.AAAA`)).toBe('trackTooLong');
});

test('damaged text is either refused or gives figures that can be stored', () => {
  fc.assert(
    fc.property(track, fc.nat(), fc.string({ minLength: 1, maxLength: 4 }), (segments, where, noise) => {
      const text = encodeTrack(segments);
      const at = where % (text.length + 1);
      const damaged = text.slice(0, at) + noise + text.slice(at + noise.length);
      if (problemWith(damaged) === 'badTrack') return;
      expect(routeFiguresSchema.safeParse(routeFigures(decodeTrack(damaged))).error).toBeUndefined();
    }),
    RUNS,
  );
});
