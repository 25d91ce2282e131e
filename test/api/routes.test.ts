import { cleanTrack, encodeTrack, HOUR_MS, routeFigures } from '@odomark/core';
import { describe, expect, it } from 'vitest';
import { generateDrive } from '../../dev/drives';
import { add, answer, at, BODIES, creation, edit, ids, MORNING, straightDrive } from '../support/entries';
import { addMember } from '../support/people';
import { replicaOf } from '../support/replica';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

describe('a route', () => {
  it('starts private and protected, with figures from its track and not from the body', async () => {
    const user = await server.signIn();
    const route = await add(user, 'Route', { distanceM: 1, movingDurationS: 1 });
    expect(route).toMatchObject({ visibility: 'private', protectionOn: true, protectionRadiusM: 300 });
    expect(route).toMatchObject({ distanceM: expect.closeTo(3000, -1), movingDurationS: 300 });
    expect(await user.call('getRoute', at(route))).toMatchObject({
      ...route,
      polyline: BODIES.Route.polyline,
    });
    expect((await replicaOf(user)).list('routes')).toEqual([route]);
  });

  it.each(['', 'not a track', BODIES.Route.polyline.slice(0, -1)])(
    'is refused with the track %#',
    async (polyline) => {
      const user = await server.signIn();
      const { status, body } = await user.attempt('putRoute', creation('Route', { polyline }));
      expect([status, Object.keys(body.fields)]).toEqual([422, ['polyline']]);
    },
  );

  it('keeps its first track when it is put again', async () => {
    const user = await server.signIn();
    const route = await add(user, 'Route');
    const polyline = encodeTrack(straightDrive({ lengthM: 200 }));
    await user.call('putRoute', creation('Route', { title: 'Renamed', polyline }, route.id));
    const kept = { title: 'Renamed', distanceM: route.distanceM, polyline: BODIES.Route.polyline };
    expect(await user.call('getRoute', at(route))).toMatchObject(kept);
  });

  it('of 60,000 points is saved, shared and reopened', async () => {
    const user = await server.signIn();
    const segments = cleanTrack([
      generateDrive({ seed: 1, startAt: MORNING, fixes: 60_000, kind: 'motorway' }),
    ]);
    const polyline = encodeTrack(segments);
    const route = await add(user, 'Route', { polyline, visibility: 'friends' });
    expect(await user.call('getRoute', at(route))).toMatchObject({ ...routeFigures(segments), polyline });
  });

  it('is listed newest first, and leaves nothing of its track once deleted', async () => {
    const user = await server.signIn();
    const later = await add(user, 'Route', {
      polyline: encodeTrack(straightDrive({ startAt: MORNING + HOUR_MS })),
    });
    const earlier = await add(user, 'Route', { visibility: 'friends' });
    const first = await user.call('listRoutes', { query: { limit: 1 } });
    const second = await user.call('listRoutes', { query: { limit: 1, cursor: first.cursor } });
    expect([ids(first.items), ids(second.items), second.cursor]).toEqual([[later.id], [earlier.id], null]);

    await user.call('deleteRoute', at(earlier));
    expect(await answer(user.attempt('deleteRoute', at(earlier)))).toBe('204');
    expect(await answer(user.attempt('putRoute', creation('Route', {}, earlier.id)))).toBe('404 deleted');
    for (const table of ['route_tracks', 'route_ends', 'route_views']) {
      expect(await server.query(`SELECT route_id FROM ${table} WHERE route_id = $1`, [earlier.id])).toEqual(
        [],
      );
    }
  });
});

describe('a collaborator’s drive', () => {
  async function sharedVehicle() {
    const [owner, member] = await Promise.all([server.signIn(), server.signIn()]);
    const vehicle = await add(owner, 'Vehicle');
    return { owner, member, vehicle, membership: await addMember(owner, vehicle, member) };
  }

  it('belongs to them, and stays private from the vehicle’s owner', async () => {
    const { owner, member, vehicle } = await sharedVehicle();
    const phone = await replicaOf(owner);
    const { cursor } = phone;
    const route = await add(member, 'Route', { vehicleId: vehicle.id });
    expect(route).toMatchObject({ userId: member.id, vehicleId: vehicle.id });
    expect(await answer(owner.attempt('getRoute', at(route)))).toBe('404 not_found');
    expect([await phone.pull(), phone.cursor]).toEqual([[], cursor]);
  });

  it.each([
    ['revoked them', ({ owner, membership }) => owner.call('removeMember', at(membership))],
    [
      'took routes away',
      ({ owner, membership }) => owner.call('editMember', { ...at(membership), body: { canRoute: false } }),
    ],
    ['deleted the vehicle', ({ owner, vehicle }) => owner.call('deleteVehicle', at(vehicle))],
  ])('is kept without the link if the owner has since %s', async (_, act) => {
    const shared = await sharedVehicle();
    await act(shared);
    expect((await add(shared.member, 'Route', { vehicleId: shared.vehicle.id })).vehicleId).toBeNull();
  });

  it('no longer tells them the vehicle’s name once they are revoked', async () => {
    const { owner, member, vehicle, membership } = await sharedVehicle();
    const route = await add(member, 'Route', { vehicleId: vehicle.id });
    expect((await member.call('getRoute', at(route))).vehicleName).toBe('Estate');
    await owner.call('removeMember', at(membership));
    expect((await member.call('getRoute', at(route))).vehicleName).toBeNull();
    expect(await edit(member, 'Route', route, { title: 'Mine' })).toMatchObject({
      title: 'Mine',
      vehicleId: vehicle.id,
    });
  });
});
