import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../calendar';
import { cleanTrack, LiveTrack, routeFigures, wholeTrack } from '.';

const START = Date.UTC(2026, 4, 1);
const YEAR_MS = 365 * DAY_MS;

/** Hairpins, so that a lost fix would cut a corner, with a long stop in the middle. */
const DRIVE = Array.from({ length: 400 }, (_, index) => {
  const along = index < 200 ? index : Math.max(200, index - 50);
  return {
    lat: 48 + along * 0.0001,
    lon: 11 + 0.001 * Math.sin(along / 2),
    alt: 500 + along,
    t: START + index * 2000,
    accuracyM: 5,
    speedMps: null,
  };
});

/** The track and totals as the live screen has them after the last fix. */
function follow(fixes, live = new LiveTrack()) {
  const reports = fixes.map((fix) => live.add([fix]));
  const { unsettled, totals } = reports.at(-1);
  return { pieces: [...reports.map(({ settled }) => settled), unsettled], totals };
}

test('fixes that come minutes late, twice and in any order give the same track as in order', () => {
  const delays = fc.array(fc.array(fc.nat(100_000), { minLength: 1, maxLength: 2 }), {
    minLength: 400,
    maxLength: 400,
  });
  fc.assert(
    fc.property(delays, (delaysMs) => {
      const arrivals = DRIVE.flatMap((fix, index) =>
        delaysMs[index].map((delay) => ({ fix: { ...fix }, at: fix.t + delay })),
      );
      const { pieces } = follow(arrivals.sort((a, b) => a.at - b.at).map(({ fix }) => fix));
      expect(wholeTrack(pieces)).toEqual(cleanTrack([DRIVE]));
    }),
    { seed: 5, numRuns: 15 },
  );
});

test.each([2, 30, 121, 240, 400])(
  'after %i fixes the live figures are those of the route if it ended there',
  (count) => {
    const fixes = DRIVE.slice(0, count);
    const { recordedS, ...figures } = follow(fixes).totals;
    expect(routeFigures(cleanTrack([fixes]))).toMatchObject(figures);
    expect(recordedS).toBe(2 * (count - 1));
  },
);

test('stray dates here and there are each dropped', () => {
  const isStray = (index) => index % 40 === 20;
  const { pieces } = follow(
    DRIVE.map((fix, index) => (isStray(index) ? { ...fix, t: fix.t + YEAR_MS } : fix)),
  );
  expect(wholeTrack(pieces)).toEqual(cleanTrack([DRIVE.filter((_, index) => !isStray(index))]));
});

test('a track that is taken up again unbroken is the same as one that never stopped', () => {
  const earlier = wholeTrack(follow(DRIVE.slice(0, 150)).pieces);
  const { pieces, totals } = follow(DRIVE.slice(140), new LiveTrack(earlier, true));
  expect(wholeTrack([earlier, ...pieces])).toEqual(cleanTrack([DRIVE]));
  expect(totals).toEqual(follow(DRIVE).totals);
});
