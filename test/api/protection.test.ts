import {
  cleanTrack,
  decodeTrack,
  distanceM,
  encodeTrack,
  HOUR_MS,
  PROTECTION_RADII_M,
  routeEnds,
  travel,
} from '@odomark/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { generateDrive, generateLoop } from '../../dev/drives';
import { add, at, EAST, edit, HOME, MORNING, NORTH, straightDrive } from '../support/entries';
import { addMember, befriend } from '../support/people';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
let viewer;

beforeAll(async () => {
  viewer = await server.signIn();
});

const save = (user, segments, fields = {}) =>
  add(user, 'Route', { polyline: encodeTrack(segments), ...fields });
const share = (user, segments, fields = {}) => save(user, segments, { visibility: 'public', ...fields });
const seen = (route) => viewer.call('getRoute', at(route));
const pointsOf = ({ polyline = '', thumbnail }) =>
  [...decodeTrack(polyline), ...decodeTrack(thumbnail)].flat();
const nearestM = (route, place) => Math.min(...pointsOf(route).map((point) => distanceM(point, place)));
const zonesOf = (user) => server.query('SELECT lat, lon FROM protection_zones WHERE user_id = $1', [user.id]);
const pastHome = () => straightDrive({ from: travel(HOME, -EAST, 3000), bearing: EAST, lengthM: 6000 });

const SHAPES = {
  drive: (outing, radiusM) => generateDrive({ ...outing, lengthM: 8 * radiusM }),
  loop: (outing, radiusM) => generateLoop({ ...outing, lengthM: 9 * radiusM }),
  veryShort: (outing) => generateDrive({ ...outing, lengthM: 120 }),
  passingHome(outing, radiusM) {
    const loop = SHAPES.loop(outing, radiusM);
    return [...loop, ...SHAPES.drive({ ...outing, startAt: loop.at(-1).t + 2000 }, radiusM)];
  },
};

describe('a protected route', () => {
  it('gives a viewer no point within the radius of either end, and no hidden time, by any call', async () => {
    const owner = await server.signIn();
    const vehicle = await add(owner, 'Vehicle');
    await befriend(owner, viewer);
    await addMember(owner, vehicle, viewer);
    let pointsChecked = 0;

    const outings = fc.record({
      seed: fc.nat(),
      startAt: fc.constant(MORNING),
      from: fc.constantFrom(HOME, [-16.8, 179.999], [0, -179.9995], [69.65, 18.96], [-33.9, 0]),
    });
    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(SHAPES)),
      outings,
      fc.constantFrom(...PROTECTION_RADII_M),
      async (shape, outing, protectionRadiusM) => {
        const segments = cleanTrack([SHAPES[shape](outing, protectionRadiusM)]);
        const route = await share(owner, segments, { protectionRadiusM, vehicleId: vehicle.id });
        const detail = await seen(route);
        const feed = await viewer.call('feed', { query: { scope: 'friends' } });
        const page = await viewer.call('listUserRoutes', at(owner));
        const pulled = await viewer.call('pull', { query: {} });
        await owner.call('deleteRoute', at(route));

        for (const served of [detail, feed.items[0], page.items[0]]) {
          for (const end of routeEnds(segments))
            expect(nearestM(served, end)).toBeGreaterThan(protectionRadiusM);
          expect(pointsOf(served).filter((point) => point[3] !== 0)).toEqual([]);
          expect(served.distanceM).toBeLessThanOrEqual(Math.max(0, route.distanceM - 2 * protectionRadiusM));
          pointsChecked += pointsOf(served).length;
        }
        for (const time of [route.startedAt, route.endedAt, route.updatedAt]) {
          expect(JSON.stringify([detail, feed, page])).not.toContain(time);
        }
        expect(JSON.stringify(pulled)).not.toContain(route.id);
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 50 });
    expect(pointsChecked).toBeGreaterThan(1000);
  });

  it('is paged by the time that its visible part began', async () => {
    const owner = await server.signIn();
    await Promise.all([share(owner, straightDrive()), share(owner, straightDrive())]);
    const { items, cursor } = await viewer.call('listUserRoutes', { ...at(owner), query: { limit: 1 } });
    expect(cursor).toBe(`${items[0].startedAt}_${items[0].id}`);
  });

  it('still shows the far side of a 2 km loop, and nothing of a drive round the corner', async () => {
    const owner = await server.signIn();
    const corners = [
      HOME,
      travel(HOME, NORTH, 500),
      travel(travel(HOME, NORTH, 500), EAST, 500),
      travel(HOME, EAST, 500),
    ];
    const loop = corners.flatMap(
      (from, side) =>
        straightDrive({ from, bearing: side * EAST, lengthM: 480, startAt: MORNING + side * 50_000 })[0],
    );
    expect((await seen(await share(owner, [loop]))).distanceM).toBeGreaterThan(200);
    const hidden = await seen(await share(owner, straightDrive({ lengthM: 280 })));
    expect(hidden).toMatchObject({ polyline: '', thumbnail: '', distanceM: 0, movingDurationS: 0 });
  });

  it('follows each change of its protection at once', async () => {
    const owner = await server.signIn();
    const route = await share(owner, straightDrive({ lengthM: 6000 }), { protectionOn: false });
    expect(nearestM(await seen(route), HOME)).toBeLessThan(1);
    await edit(owner, 'Route', route, { protectionOn: true });
    expect(nearestM(await seen(route), HOME)).toSatisfy((metres) => metres > 300 && metres < 620);
    await edit(owner, 'Route', route, { protectionRadiusM: 1000 });
    expect(nearestM(await seen(route), HOME)).toSatisfy((metres) => metres > 1000 && metres < 2020);
  });

  it('is previewed exactly as it is then served', async () => {
    const owner = await server.signIn();
    const route = await save(owner, straightDrive({ lengthM: 6000 }), {
      vehicleId: (await add(owner, 'Vehicle')).id,
    });
    const { polyline } = await owner.call('previewRoute', { ...at(route), query: { radiusM: 1000 } });
    await edit(owner, 'Route', route, { visibility: 'public', protectionRadiusM: 1000 });
    expect((await seen(route)).polyline).toBe(polyline);
    expect(await owner.call('previewRoute', at(route))).toEqual(await seen(route));
  });
});

describe('zones', () => {
  it('twenty routes from one driveway share one, whose centre is not the driveway', async () => {
    const owner = await server.signIn();
    const bearings = Array.from({ length: 20 }, (_, step) => (step * Math.PI) / 10);
    const routes = await Promise.all(bearings.map((bearing) => share(owner, straightDrive({ bearing }))));
    await Promise.all(routes.map((route) => owner.call('deleteRoute', at(route))));
    await share(owner, straightDrive());

    const offsets = (await zonesOf(owner))
      .map(({ lat, lon }) => distanceM([lat, lon], HOME))
      .filter((m) => m < 1000);
    expect(offsets).toHaveLength(1);
    expect(offsets[0]).toSatisfy((metres) => metres > 0 && metres <= 0.35 * 300);
  });

  it.each([[[300, 300, 300]], [[500, 300, 1000]]])(
    'a pass by home, old or new, is cut once three routes begin there, private ones with radii %j too',
    async (radii) => {
      const owner = await server.signIn();
      const leaveHome = (protectionRadiusM) => save(owner, straightDrive(), { protectionRadiusM });
      await Promise.all(radii.slice(0, 2).map(leaveHome));
      const before = await share(owner, pastHome());
      expect(nearestM(await seen(before), HOME)).toBeLessThan(20);

      await leaveHome(radii[2]);
      const after = await seen(await share(owner, pastHome()));
      expect(nearestM(after, HOME)).toSatisfy((metres) => metres > 300 && metres < 620);
      expect(decodeTrack(after.polyline)).toHaveLength(2);
      expect(nearestM(await seen(before), HOME)).toBeGreaterThan(300);
      await edit(owner, 'Route', before, { protectionRadiusM: 200 });
      expect(nearestM(await seen(before), HOME)).toBeGreaterThan(300);
    },
  );

  it.each([[[-16.8, 179.999]], [[0, -179.9995]], [[78.2, 15.6]]])(
    'an earlier route that only skirts a home at %j is cut too',
    async (home) => {
      const owner = await server.signIn();
      const skirting = (side) =>
        straightDrive({ from: travel(travel(home, side, 280), Math.PI, 3000), lengthM: 6000 });
      const earlier = await Promise.all([EAST, -EAST].map((side) => share(owner, skirting(side))));
      await Promise.all([1, 2, 3].map(() => save(owner, straightDrive({ from: home, bearing: EAST }))));
      for (const route of earlier) expect(nearestM(await seen(route), home)).toBeGreaterThan(300);
    },
  );

  it('home counts as frequent though a cold GPS finds each start further down the road', async () => {
    const owner = await server.signIn();
    for (const missedM of [200, 500, 900]) {
      const [outward] = straightDrive({ from: travel(HOME, NORTH, missedM), lengthM: 3000 - missedM });
      const back = { from: travel(HOME, NORTH, 3000), bearing: Math.PI, startAt: outward.at(-1)[3] + 2000 };
      expect(
        nearestM(await seen(await share(owner, [[...outward, ...straightDrive(back)[0]]])), HOME),
      ).toBeGreaterThan(300);
    }
    expect(nearestM(await seen(await share(owner, pastHome())), HOME)).toBeGreaterThan(300);
  });

  it('home stays hidden after the routes that began there are deleted', async () => {
    const owner = await server.signIn();
    const commutes = await Promise.all([1, 2, 3].map(() => save(owner, straightDrive())));
    await Promise.all(commutes.map((route) => owner.call('deleteRoute', at(route))));
    expect(nearestM(await seen(await share(owner, pastHome())), HOME)).toBeGreaterThan(300);
  });
});

describe('a pause', () => {
  const SHOP = travel(HOME, -EAST, 3000);
  const later = (hours) => MORNING + hours * HOUR_MS;
  const toHome = straightDrive({ from: SHOP, bearing: EAST, startAt: later(1) });
  const fromHome = straightDrive({ startAt: later(2) });
  const atShop = (hours) => straightDrive({ from: SHOP, lengthM: 20, startAt: later(hours) });

  it.each([
    ['begin', [...atShop(0), ...fromHome]],
    ['end', [...toHome, ...atShop(2)]],
  ])('is hidden where the visible line would otherwise %s', async (_, segments) => {
    const route = await seen(await share(await server.signIn(), segments));
    expect(nearestM(route, HOME)).toSatisfy((metres) => metres > 300 && metres < 620);
  });

  it('in mid-route is hidden where any other route begins or ends', async () => {
    const owner = await server.signIn();
    const lunchAtHome = async () =>
      seen(await share(owner, [...toHome, ...fromHome], { protectionRadiusM: 500 }));
    expect(nearestM(await lunchAtHome(), HOME)).toBeLessThan(20);
    await save(owner, straightDrive());
    expect(nearestM(await lunchAtHome(), HOME)).toSatisfy((metres) => metres > 500 && metres < 1020);
  });
});
