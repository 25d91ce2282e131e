import { describe, expect, test } from 'vitest';
import { cleanTrack, countPoints, decodeTrack, encodeTrack, routeFigures, trackBounds, wholeTrack } from '.';
import { TrackRecorder } from './recorder';

const START = Date.UTC(2026, 4, 1, 8);
const DAY_S = 86_400;
const TWENTY_YEARS_S = 20 * 365 * DAY_S;

const fix = (lat, seconds, others = {}) => ({
  lat,
  lon: 11,
  alt: null,
  t: START + seconds * 1000,
  accuracyM: 5,
  speedMps: null,
  ...others,
});
const fixes = (...pairs) => pairs.map(([lat, seconds]) => fix(lat, seconds));
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
/** 11.1 m every 2 s. */
const northward = (count, lat = 48, seconds = 0) =>
  times(count, (i) => fix(lat + i * 0.0001, seconds + i * 2));
const climbing = (altitudes) => altitudes.map((alt, i) => fix(48 + i * 0.0002, i * 2, { alt }));

/** Feeds the fixes one at a time, in the order given, with a pause after each list. */
function drive(...stretches) {
  const recorder = new TrackRecorder();
  for (const stretch of stretches) {
    stretch.forEach((each) => recorder.add(each));
    recorder.endSegment();
  }
  const track = wholeTrack([recorder.takeSettled()]);
  const figures = routeFigures(track);
  return { ...figures, track, metres: Math.round(figures.distanceM), seconds: figures.movingDurationS };
}

describe('standing still', () => {
  test('drift while parked adds no distance and no moving time', () => {
    expect(drive(times(301, (i) => fix(i % 2 ? 48.00002 : 48, i * 2)))).toMatchObject({
      metres: 0,
      seconds: 0,
    });
  });

  test('wide drift adds none either while the receiver reports no speed', () => {
    const scattered = (speedMps) =>
      times(301, (i) =>
        fix(48 + 0.00009 * Math.sin(i * 2.4), i * 2, { lon: 11 + 0.00013 * Math.cos(i * 2.4), speedMps }),
      );
    expect(drive(scattered(0))).toMatchObject({ metres: 0, seconds: 0 });
    expect(drive(scattered(8)).metres).toBeGreaterThan(1000);
  });

  test.each([
    [60, 60 + 76],
    [62, 76],
    [600, 76],
  ])('a stop of %i s in 76 s of driving gives %i s of moving time', (stopS, seconds) => {
    const stop = times(stopS / 2, (i) => fix(48.0019, 38 + i * 2));
    expect(drive([...northward(19), ...stop, ...northward(20, 48.0019, 38 + stopS)]).seconds).toBe(seconds);
  });

  test('a crawl counts as moving above 1 km/h and not below', () => {
    const crawl = (kmh) => times(301, (i) => fix(48 + (i * 2 * kmh) / 3.6 / 111_195, i * 2));
    expect(drive(crawl(0.6)).seconds).toBe(0);
    expect(drive(crawl(1.5)).seconds).toBe(600);
  });

  test('the route ends at its last fix, even when that one adds no distance', () => {
    expect(drive(fixes([48, 0], [48.001, 10], [48.001, 14])).endedAt).toBe('2026-05-01T08:00:14.000Z');
  });

  test('a recording left running for two days carries on as one line', () => {
    const parked = times(288, (i) => fix(48.0019, 600 * (i + 1)));
    const { track, metres } = drive([...northward(20), ...parked, ...northward(3, 48.002, 2 * DAY_S + 2)]);
    expect([track.length, metres]).toEqual([1, 245]);
  });
});

describe('bad fixes', () => {
  test('accuracy of 30 m is kept, and worse is dropped', () => {
    const detour = (accuracyM) => drive([fix(48, 0), fix(48.002, 10, { accuracyM }), fix(48.001, 20)]).metres;
    expect([detour(30), detour(30.1)]).toEqual([334, 111]);
  });

  test('a jump is dropped above 300 km/h and kept below', () => {
    const jump = (lat) => drive(fixes([48, 0], [48.001, 10], [lat, 20])).metres;
    expect([jump(48.0084), jump(48.0086)]).toEqual([934, 111]);
  });

  test('a bad first fix gives way to those after it', () => {
    const { metres, track } = drive(fixes([49, 0], [48, 2], [48.0005, 4], [48.001, 6]));
    expect([metres, track[0][0][0]]).toEqual([111, 48]);
  });

  test('so does a wrong position that was repeated for minutes', () => {
    const { metres, track } = drive([...times(90, (i) => fix(49, i * 2)), ...northward(21, 48, 180)]);
    expect([metres, track.length]).toEqual([222, 1]);
  });

  test('one wild fix is dropped', () => {
    expect(drive(fixes([48, 0], [10, 2], [48.001, 4])).metres).toBe(111);
  });

  test('a burst of wild fixes in mid-drive is dropped whole', () => {
    const { metres, track } = drive([
      ...northward(20),
      ...northward(8, 10, 40),
      ...northward(13, 48.0028, 56),
    ]);
    expect([metres, track.length]).toEqual([445, 1]);
  });

  test('a drive that goes on somewhere else starts a new line, and the jump counts as nothing', () => {
    const { metres, track } = drive([...northward(21), ...northward(21, 49, 42)]);
    expect([metres, track.length]).toEqual([445, 2]);
  });

  test.each([{ lat: NaN }, { lat: 91 }, { lon: Infinity }, { t: NaN }, { t: -1 }])(
    '%o is no fix at all',
    (broken) => {
      expect(drive([fix(48.5, 0, broken), ...fixes([48, 2], [48.001, 6])]).metres).toBe(111);
    },
  );
});

describe('time', () => {
  test('the same time twice gives finite speeds', () => {
    const { metres, topSpeedKmh } = drive(fixes([48, 0], [48.0005, 2], [48.0006, 2], [48.001, 4]));
    expect([metres, Math.round(topSpeedKmh)]).toEqual([111, 100]);
  });

  test.each([TWENTY_YEARS_S, -TWENTY_YEARS_S])('only a stray date, %i s off, is dropped', (stray) => {
    const received = fixes([48, 0], [48.0005, stray], [48.001, 4], [48.0015, 6], [48.002, 8]);
    expect(drive(received)).toMatchObject({ metres: 222, seconds: 8, track: cleanTrack([received]) });
  });

  test.each([TWENTY_YEARS_S, -TWENTY_YEARS_S])('also when it comes first or last, %i s off', (stray) => {
    const good = fixes([48, 0], [48.001, 4]);
    const { track } = drive(good);
    expect(drive([fix(48, stray), ...good]).track).toEqual(track);
    expect(drive([...good, fix(48.001, stray)]).track).toEqual(track);
    expect(drive(good, [fix(48.001, stray)]).track).toEqual(track);
  });

  test('several lone strays do not add up to a trip', () => {
    const received = northward(30).map((each, i) =>
      i % 7 === 3 ? fix(each.lat, TWENTY_YEARS_S + i * 2) : each,
    );
    expect(routeFigures(cleanTrack([received]))).toMatchObject({ distanceM: 322.5, movingDurationS: 58 });
  });

  test('two trips a week apart, with no pause marked, stay two lines', () => {
    const { metres, seconds, track } = drive([...northward(6), ...northward(6, 49, 7 * DAY_S)]);
    expect([metres, seconds, track.length]).toEqual([111, 20, 2]);
  });

  test('batches that come out of order or twice give the same track', () => {
    const all = northward(40);
    const recorder = new TrackRecorder();
    for (const batch of [all.slice(0, 25).reverse(), all.slice(0, 25), all.slice(20)]) recorder.addAll(batch);
    recorder.endSegment();
    recorder.addAll(all);
    recorder.endSegment();
    expect(wholeTrack([recorder.takeSettled()])).toEqual(drive(all).track);
  });
});

describe('gaps', () => {
  test('a tunnel counts as a straight line', () => {
    expect(drive(fixes([48, 0], [48.018, 100]))).toMatchObject({ metres: 2002, seconds: 100 });
  });

  test('travel while paused counts as nothing, and leaves two lines', () => {
    const { metres, seconds, track } = drive(fixes([48, 0], [48.001, 10]), fixes([48.1, 600], [48.101, 610]));
    expect([metres, seconds, track.length]).toEqual([222, 20, 2]);
  });

  test('the date line is 111 m wide here, and the map stays narrow', () => {
    const { metres, track } = drive([fix(0, 0, { lon: 179.9995 }), fix(0, 5, { lon: -179.9995 })]);
    const { centre, lonSpan } = trackBounds(track);
    expect(metres).toBe(111);
    expect(lonSpan).toBeCloseTo(0.001, 6);
    expect(Math.abs(centre[1])).toBeCloseTo(180, 6);
  });
});

describe('elevation', () => {
  test.each([
    ['missing altitude', [500, null, 500], 0, 0],
    ['noise', [100, 102, 100, 102, 100], 0, 0],
    ['a change of exactly 3 m', [100.1, 103.1, 100.1], 0, 0],
    ['a gentle climb', times(9, (i) => 100 + i), 8, 0],
    ['a hill below sea level', [-20, -10, null, 0, -15], 20, 15],
  ])('%s', (_, altitudes, elevationGainM, elevationLossM) => {
    expect(drive(climbing(altitudes))).toMatchObject({ elevationGainM, elevationLossM });
  });

  test('a climb while paused counts as nothing', () => {
    const later = climbing([900, 900]).map((each) => ({ ...each, t: each.t + 600_000 }));
    expect(drive(climbing([100, 100]), later).elevationGainM).toBe(0);
  });
});

test('a drive of 60,000 points is kept whole, in well under a megabyte', () => {
  const { track, thumbnail, metres } = drive(northward(60_000));
  const text = encodeTrack(track);
  expect([countPoints(decodeTrack(text)), metres]).toEqual([60_000, 667_159]);
  expect(text.length).toBeLessThan(60_000 * 8);
  expect(countPoints(decodeTrack(thumbnail))).toBeLessThanOrEqual(100);
});
