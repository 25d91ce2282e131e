import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawZone, findZone, routeEnds, viewerRoute, zonesPassed } from '.';
import { PROTECTION_RADII_M } from '../model';
import {
  cleanTrack,
  decodeTrack,
  distanceM,
  recheckTrack,
  routeFigures,
  travel,
  wrapLongitude,
} from '../track';

const START = Date.UTC(2026, 4, 1, 8, 20);
const HOME = [48, 11];
const RUNS = { seed: 11, numRuns: 200 };

const share = fc.integer({ min: 0, max: 9999 }).map((value) => value / 10_000);
const centreOf = (zone) => [zone.lat, zone.lon];
const zoneAt = ([lat, lon]) => ({ lat, lon, protectionRadiusM: 300 });

function seeded(seed, count = 4) {
  const draws = fc.sample(fc.noBias(share), { seed, numRuns: count });
  return () => draws.pop();
}

/** Each leg is a turn in radians and a length in metres, driven at 72 km/h. */
function route(from, legs) {
  let [place, bearing, t] = [from, 0, START];
  const fixes = [[0, 0], ...legs].map(([turn, metres]) => {
    place = travel(place, (bearing += turn), metres);
    return {
      lat: place[0],
      lon: place[1],
      alt: 400 + (t - START) / 1000,
      t: (t += metres * 50),
      accuracyM: 5,
      speedMps: 20,
    };
  });
  return cleanTrack([fixes]);
}

const straight = (metres) => route(HOME, Array(metres / 40).fill([0, 40]));

/** Places all along the lines that a map would draw, not only their corners. */
function drawn(text) {
  return decodeTrack(text).flatMap((line) =>
    line.flatMap((to, index) => {
      const from = line[index - 1] ?? to;
      const steps = Math.ceil(distanceM(from, to) / 25) || 1;
      return Array.from({ length: steps }, (_, step) => [
        from[0] + ((to[0] - from[0]) * (step + 1)) / steps,
        from[1] + (wrapLongitude(to[1] - from[1]) * (step + 1)) / steps,
      ]);
    }),
  );
}

const nearest = (places, spot) =>
  places.reduce((least, place) => Math.min(least, distanceM(place, spot)), Infinity);

describe('zones', () => {
  test('centres are spread evenly over a disc of 0.35 R', () => {
    const random = seeded(1, 4000);
    const centres = Array.from({ length: 2000 }, () => centreOf(drawZone(HOME, 300, random)));
    const shareOf = (holds) => centres.filter(holds).length / centres.length;
    expect(shareOf((centre) => distanceM(centre, HOME) <= 105)).toBe(1);
    expect(shareOf((centre) => distanceM(centre, HOME) <= 52.5)).toBeCloseTo(0.25, 1);
    expect(shareOf(([lat, lon]) => lat > 48 && lon > 11)).toBeCloseTo(0.25, 1);
  });

  test('twenty routes from one driveway share one zone, whose centre is not the driveway', () => {
    const zones = [];
    for (let day = 0; day < 20; day += 1) {
      const parked = travel(HOME, day, 15);
      if (!findZone(zones, parked, 300)) zones.push(drawZone(parked, 300, seeded(day)));
    }
    expect(zones).toHaveLength(1);
    expect(distanceM(centreOf(zones[0]), HOME)).toBeGreaterThan(20);
  });

  test('a zone is reused within 0.5 R of its centre, and only for its own radius', () => {
    const zone = zoneAt(HOME);
    expect(findZone([zone], travel(HOME, 1, 149), 300)).toBe(zone);
    expect(findZone([zone], travel(HOME, 1, 151), 300)).toBeUndefined();
    expect(findZone([zone], HOME, 500)).toBeUndefined();
  });

  test('a bad first fix does not draw the zone away from the true start', () => {
    const [segment] = straight(2000);
    expect(routeEnds(recheckTrack([[[49, 11, null, START - 2000], ...segment]]))[0]).toEqual(HOME);
  });
});

describe('what a viewer gets', () => {
  const leg = fc.tuple(
    fc.constantFrom(0, 0, 0.1, 0.3, -0.2, 1.6, Math.PI),
    fc.constantFrom(10, 40, 40, 60, 150, 1500),
  );
  const outing = fc.record({
    from: fc.constantFrom(HOME, [0, 179.999], [-16.8, -179.998], [78.2, 15.6]),
    legs: fc.array(leg, { maxLength: 160, size: 'max' }),
    radiusM: fc.constantFrom(...PROTECTION_RADII_M),
    // Up to 0.5 R, as for a zone that an earlier route drew.
    offsets: fc.array(fc.tuple(share, share), { minLength: 2, maxLength: 2 }),
  });

  function protect({ from, legs, radiusM, offsets }) {
    const track = route(from, legs);
    const ends = routeEnds(track);
    const zones = offsets.map(([turn, away], index) => ({
      ...zoneAt(travel(ends[index], turn * 2 * Math.PI, away * 0.5 * radiusM)),
      protectionRadiusM: radiusM,
    }));
    return { track, ends, zones, served: viewerRoute(track, zones) };
  }

  test('no point or line, in the track or its thumbnail, comes within R of an end or into a zone', () => {
    fc.assert(
      fc.property(outing, (given) => {
        const { ends, zones, served } = protect(given);
        const shown = [...drawn(served.polyline), ...drawn(served.thumbnail)];
        for (const end of ends) expect(nearest(shown, end)).toBeGreaterThan(given.radiusM);
        for (const zone of zones)
          expect(nearest(shown, centreOf(zone))).toBeGreaterThan(1.495 * given.radiusM);
      }),
      RUNS,
    );
  });

  test('every leg that stays beyond 2 R of both ends is shown', () => {
    fc.assert(
      fc.property(outing, (given) => {
        const {
          track: [points],
          ends,
          served,
        } = protect(given);
        const shown = new Set(
          decodeTrack(served.polyline)
            .flat()
            .map(([lat, lon]) => `${lat} ${lon}`),
        );
        const clear = points
          .slice(1)
          .filter((to, index) => nearest(ends, to) - distanceM(points[index], to) > 2 * given.radiusM);
        expect(clear.filter(([lat, lon]) => !shown.has(`${lat} ${lon}`))).toEqual([]);
      }),
      RUNS,
    );
  });

  test('the zones that a track passes are just those that would cut it', () => {
    fc.assert(
      fc.property(outing, ({ from, legs }) => {
        const track = route(from, [[0, 40], ...legs]);
        const zones = track[0]
          .filter((_, index) => index % 8 === 0)
          .map((point, index) => zoneAt(travel(point, index, 300 + 40 * index)));
        const { polyline } = viewerRoute(track, []);
        const cutting = zones.filter((zone) => viewerRoute(track, [zone]).polyline !== polyline);
        expect(new Set(zonesPassed(track, zones))).toEqual(new Set(cutting));
      }),
      RUNS,
    );
  });

  test('the figures and times come from the visible part alone, and the points carry no times', () => {
    const track = straight(2000);
    const served = viewerRoute(track, routeEnds(track).map(zoneAt));
    expect(served).toMatchObject({
      startedAt: '2026-05-01T08:20:24.000Z',
      endedAt: '2026-05-01T08:21:16.000Z',
      movingDurationS: 52,
      elevationGainM: 52,
    });
    expect(served.distanceM).toBeCloseTo(1040, -1);
    expect(
      new Set(
        decodeTrack(served.polyline)
          .flat()
          .map((point) => point[3]),
      ),
    ).toEqual(new Set([0]));
  });

  test('two routes that differ only inside a zone look the same', () => {
    const [points] = straight(2000);
    const zones = [zoneAt(HOME)];
    expect(viewerRoute([points.slice(4)], zones)).toEqual(viewerRoute([points], zones));
  });

  test('a pass through a zone in mid-route is cut, with no line across the gap', () => {
    const { polyline, distanceM: shownM } = viewerRoute(straight(4000), [zoneAt(travel(HOME, 0, 2000))]);
    expect(decodeTrack(polyline)).toHaveLength(2);
    expect(shownM).toBeCloseTo(3040, -1);
  });

  test('so is a tunnel under a zone, whose two ends lie outside it', () => {
    const track = route(HOME, [
      [0, 100],
      [0, 2000],
      [0, 100],
    ]);
    expect(viewerRoute(track, [zoneAt(travel(HOME, 0, 1100))]).distanceM).toBeCloseTo(200, -1);
  });

  test('a 2 km loop still shows at 300 m, wherever its zone falls', () => {
    const loop = route(HOME, Array(80).fill([Math.PI / 40, 25]));
    for (let seed = 0; seed < 50; seed += 1) {
      expect(viewerRoute(loop, [drawZone(HOME, 300, seeded(seed))]).distanceM).toBeGreaterThan(500);
    }
  });

  test('a wholly hidden route has no line, no figures, and only the hour of its start', () => {
    const hour = '2026-05-01T08:00:00.000Z';
    expect(viewerRoute(straight(400), [zoneAt(HOME)])).toEqual({
      polyline: '',
      thumbnail: '',
      startedAt: hour,
      endedAt: hour,
      distanceM: 0,
      movingDurationS: 0,
      elevationGainM: 0,
      elevationLossM: 0,
      topSpeedKmh: 0,
    });
  });

  test('without protection the figures are the owner’s, and the points still carry no times', () => {
    const track = straight(2000);
    const { polyline, ...figures } = viewerRoute(track, []);
    expect(figures).toEqual(routeFigures(track));
    expect(decodeTrack(polyline)).toEqual([track[0].map(([lat, lon, alt]) => [lat, lon, alt, 0])]);
  });
});
