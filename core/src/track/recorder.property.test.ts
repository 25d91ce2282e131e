import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeTrack, distanceM, encodeTrack, routeFigures, wholeTrack, wrapLongitude } from '.';
import { recheckTrack, TrackRecorder } from './recorder';

const RUNS = { seed: 20_260_501, numRuns: 300 };

const mostly = (usual, ...rare) => fc.oneof({ arbitrary: usual, weight: 12 }, ...rare);
const metres = mostly(
  fc.integer({ min: -40, max: 40 }),
  { arbitrary: fc.integer({ min: -3, max: 3 }), weight: 12 },
  fc.integer({ min: -90_000, max: 90_000 }),
);
const step = fc.record({
  north: metres,
  east: metres,
  ms: mostly(
    fc.integer({ min: 900, max: 2500 }),
    fc.integer({ min: -5000, max: 200 }),
    { arbitrary: fc.integer({ min: 5000, max: 90_000 }), weight: 3 },
    fc.integer({ min: -2e8, max: 2e8 }),
  ),
  alt: fc.option(fc.double({ min: -100, max: 3000, noNaN: true })),
  accuracyM: mostly(fc.constant(5), fc.constant(null), fc.constant(80)),
  speedMps: fc.constantFrom(null, 0, 12),
  lasts: fc.boolean(),
  pauses: fc.integer({ min: 0, max: 30 }).map((draw) => draw === 17),
});
const session = fc.tuple(
  fc.constantFrom([48, 11], [0, 179.999], [-78, -0.001]),
  fc.array(step, { maxLength: 120, size: 'max' }),
);

/** A step that does not last is a single stray fix: the next one goes on from before it. */
function record([[startLat, startLon], steps]) {
  const recorder = new TrackRecorder();
  const pieces = [];
  let at = { lat: startLat, lon: startLon, t: Date.UTC(2026, 4, 1) };
  for (const { north, east, ms, lasts, pauses, ...reading } of steps) {
    const next = { lat: at.lat + north / 111_000, lon: wrapLongitude(at.lon + east / 111_000), t: at.t + ms };
    const isWild = Math.abs(north) > 40 || Math.abs(east) > 40 || Math.abs(ms) > 90_000;
    if (lasts || !isWild) at = next;
    recorder.add({ ...next, ...reading });
    if (pauses) recorder.endSegment();
    pieces.push(recorder.takeSettled());
  }
  recorder.endSegment();
  return { track: wholeTrack([...pieces, recorder.takeSettled()]), totals: recorder.totals() };
}

test('a kept track runs forward in time and never faster than 300 km/h', () => {
  fc.assert(
    fc.property(session, (given) => {
      for (const segment of record(given).track) {
        segment.slice(1).forEach((point, index) => {
          const seconds = (point[3] - segment[index][3]) / 1000;
          expect(seconds).toBeGreaterThan(0);
          expect((distanceM(segment[index], point) / seconds) * 3.6).toBeLessThan(300.001);
        });
      }
    }),
    RUNS,
  );
});

test('a kept track passes through the codec and the rules again unchanged', () => {
  fc.assert(
    fc.property(session, (given) => {
      const { track } = record(given);
      expect(recheckTrack(decodeTrack(encodeTrack(track)))).toEqual(track);
    }),
    RUNS,
  );
});

test('the figures are the same live, after recovery and on the server', () => {
  fc.assert(
    fc.property(session, (given) => {
      const { track, totals } = record(given);
      fc.pre(track.length > 0);
      const stored = decodeTrack(encodeTrack(track));
      const { recordedS, ...figures } = totals;
      expect(new TrackRecorder(stored).totals()).toEqual(totals);
      expect(routeFigures(stored)).toMatchObject(figures);
      expect(figures.movingDurationS).toBeLessThanOrEqual(recordedS);
    }),
    RUNS,
  );
});
