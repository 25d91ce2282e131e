import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readGpx, readGpxFixes, readGpxInSteps, writeGpx } from '.';
import { cleanTrack, routeFigures } from '../track';

const point = (lat, second) =>
  `<trkpt lat="${lat}" lon="11.5"><ele>500.5</ele><time>2026-05-01T08:00:${second}Z</time></trkpt>`;
const FIRST = `<trkseg>${point(48, 10)}${point(48.001, 20)}</trkseg>`;
const SECOND = `<trkseg>${point(48.1, 40)}${point(48.101, 50)}</trkseg>`;
const gpx = (content) =>
  `<?xml version="1.0"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
const CLEAN = gpx(`<trk><name>Pass road</name>${FIRST}${SECOND}</trk>`);

function refusalOf(text) {
  try {
    return readGpx(text);
  } catch (refusal) {
    return refusal;
  }
}

describe('reading', () => {
  test('a track becomes a route, with a line for each of its segments', () => {
    const [{ name, segments }] = readGpx(CLEAN);
    expect(name).toBe('Pass road');
    expect(segments[0][0]).toEqual([48, 11.5, 500.5, Date.UTC(2026, 4, 1, 8, 0, 10)]);
    expect(routeFigures(segments)).toMatchObject({ distanceM: 222.4, movingDurationS: 20 });
  });

  test.each([
    ['a byte-order mark and blank lines', `\uFEFF\n\n${CLEAN}\n`],
    ['Windows line ends and padded values', CLEAN.replaceAll('>', '>\r\n  ')],
    ['a namespace prefix', CLEAN.replace(/<(\/?)(\w)/g, '<$1g:$2')],
    ['times with an offset', CLEAN.replaceAll('T08', 'T10').replaceAll('Z<', '.000+02:00<')],
    ['times with no zone', CLEAN.replaceAll('T08', ' 08').replaceAll('Z<', '<')],
    ['decimal commas', CLEAN.replace(/(\d\d)\.(\d)/g, '$1,$2')],
    ['a name in CDATA', CLEAN.replace('Pass road', '<![CDATA[Pass road]]>')],
    ['segments out of order', CLEAN.replace(FIRST + SECOND, SECOND + FIRST)],
    [
      'named points and extensions',
      CLEAN.replaceAll('</trkpt>', '<name>P</name><extensions><x:ele>9</x:ele></extensions></trkpt>'),
    ],
    [
      'waypoints beside the track',
      CLEAN.replace('<trk>', '<wpt lat="1" lon="1"><name>Home</name></wpt><trk>'),
    ],
  ])('%s change nothing', (_, text) => {
    expect(text).not.toBe(CLEAN);
    expect(readGpx(text)).toEqual(readGpx(CLEAN));
  });

  test('a missing or empty altitude is none, not zero', () => {
    const [{ segments }] = readGpx(CLEAN.replace('<ele>500.5</ele>', '').replace('500.5', ''));
    expect(segments[0].map(([, , alt]) => alt)).toEqual([null, null]);
  });

  test('the recording rules apply, and the raw fixes can be had too', () => {
    const text = gpx(`<trk><trkseg>${point(48, 10)}${point(10, 12)}${point(48.001, 14)}</trkseg></trk>`);
    expect(readGpx(text)[0].segments[0]).toHaveLength(2);
    expect(readGpxFixes(text)[0]).toHaveLength(3);
  });

  test('a track that cannot be used is named, and the others are read', () => {
    const leftOut = [];
    const untimed = FIRST.replace(/<time>.*?<\/time>/g, '');
    const text = gpx(`<trk>${FIRST}</trk><trk><name>Plan</name>${untimed}</trk><trk>${SECOND}</trk>`);
    expect(readGpx(text, (...reported) => leftOut.push(reported))).toHaveLength(2);
    expect(leftOut).toEqual([['Plan', 'gpxNoTimes']]);
  });

  test('a long file reports its progress', () => {
    const shares = [...readGpxInSteps(CLEAN.replace('<trk>', `<!--${' '.repeat(200_000)}--><trk>`))];
    expect(shares.map((share) => share.toFixed(2))).toEqual(['0.33', '0.65', '0.98', '1.00']);
  });
});

describe('refusing', () => {
  test.each([
    ['an empty file', '', 'gpxUnknown'],
    ['a spreadsheet', 'date,amount\n2026-05-01,40', 'gpxUnknown'],
    ['other XML', '<kml><trk/></kml>', 'gpxUnknown'],
    ['a file that was cut off', CLEAN.slice(0, -40), 'gpxDamaged'],
    [
      'entities of its own',
      `<!DOCTYPE gpx [<!ENTITY a "b">]><gpx><trk><name>&a;</name>${FIRST}</trk></gpx>`,
      'gpxDamaged',
    ],
    ['only waypoints', gpx('<wpt lat="1" lon="1"/>'), 'gpxNoTrack'],
    ['a planned route', gpx('<rte><rtept lat="1" lon="1"/><rtept lat="2" lon="1"/></rte>'), 'gpxNoTrack'],
    ['a track with no times', CLEAN.replace(/<time>.*?<\/time>/g, ''), 'gpxNoTimes'],
    ['a track with one time throughout', CLEAN.replace(/:\d\dZ/g, ':00Z'), 'gpxNoTimes'],
    [
      'a track that never moves',
      gpx(`<trk><trkseg>${point(48, 10)}${point(48, 50)}</trkseg></trk>`),
      'gpxNoMovement',
    ],
  ])('%s', (_, text, cause) => {
    expect(refusalOf(text).problems).toEqual({ file: cause });
  });

  test('the cause is given in the user’s language', () => {
    expect(refusalOf('').toBody('de').fields.file).toBe('Das ist keine GPX-Datei.');
  });
});

describe('writing', () => {
  const step = fc.record({
    north: fc.integer({ min: 0, max: 40 }),
    alt: fc.option(fc.integer({ min: -50, max: 900 })),
    seconds: fc.constantFrom(2, 2, 2.3, 70),
  });

  test('an exported route imports as the same track', () => {
    fc.assert(
      fc.property(
        fc.array(fc.array(step, { minLength: 5, maxLength: 40 }), { minLength: 1, maxLength: 3 }),
        (stretches) => {
          let [lat, t] = [-0.002, Date.UTC(2026, 4, 1)];
          const toFix = ({ north, alt, seconds }) => ({
            lat: (lat += north / 111_000),
            lon: 0,
            alt,
            t: (t += seconds * 1000),
            accuracyM: 5,
            speedMps: north / seconds,
          });
          const segments = cleanTrack(stretches.map((steps) => steps.map(toFix)));
          fc.pre(routeFigures(segments).distanceM > 0);
          expect(readGpx(writeGpx('Drive', segments))).toEqual([{ name: 'Drive', segments }]);
        },
      ),
      { seed: 3, numRuns: 100 },
    );
  });

  test('a title stays text, less the characters that XML forbids', () => {
    const [{ segments }] = readGpx(CLEAN);
    expect(readGpx(writeGpx('</name> & "Col" 🏍\u000b\ud800', segments))[0].name).toBe('</name> & "Col" 🏍');
  });
});
