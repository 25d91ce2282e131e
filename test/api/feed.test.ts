import { encodeTrack, HOUR_MS } from '@odomark/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { add, at, edit, ids, MORNING, straightDrive } from '../support/entries';
import { befriend } from '../support/people';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const drive = (user, visibility, startAt) =>
  add(user, 'Route', { visibility, polyline: encodeTrack(straightDrive({ startAt })) });
let reader, friend, stranger;

async function wholeFeed(query = {}) {
  const { items, cursor } = await reader.call('feed', { query: { ...query, limit: 2 } });
  return cursor ? [...items, ...(await wholeFeed({ ...query, cursor }))] : items;
}

beforeEach(async () => {
  await server.query('DELETE FROM routes');
  [reader, friend, stranger] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
  await befriend(reader, friend);
});

describe('the feed', () => {
  it('holds friends’ shared routes and everyone’s public ones, newest first, each once', async () => {
    const names = new Map();
    for (const [who, user] of Object.entries({ friend, stranger, reader })) {
      for (const visibility of ['private', 'friends', 'public']) {
        names.set((await drive(user, visibility, MORNING - names.size * HOUR_MS)).id, `${who} ${visibility}`);
      }
    }
    const listed = async (scope) => (await wholeFeed({ scope })).map(({ id }) => names.get(id));
    expect(await listed('all')).toEqual([
      'friend friends',
      'friend public',
      'stranger public',
      'reader public',
    ]);
    expect(await listed('friends')).toEqual(['friend friends', 'friend public']);
  });

  it('leaves out even the public routes of someone blocked, whichever of the two blocked', async () => {
    await Promise.all([friend, stranger].map((user) => drive(user, 'public', MORNING)));
    await reader.call('blockUser', at(friend));
    await stranger.call('blockUser', at(reader));
    expect(await wholeFeed()).toEqual([]);
  });

  it('pages through routes that began at the same moment', async () => {
    const routes = await Promise.all(Array.from({ length: 5 }, () => drive(friend, 'public', MORNING)));
    expect(ids(await wholeFeed()).sort()).toEqual(ids(routes).sort());
  });

  it('does not keep a route dated in the future at the top', async () => {
    await drive(friend, 'public', MORNING);
    await drive(stranger, 'public', Date.UTC(2900, 0));
    const { cursor } = await reader.call('feed', { query: { limit: 1 } });
    expect(Date.parse(cursor.split('_')[0])).toBeLessThanOrEqual(Date.now());
  });

  it('names a route’s vehicle only to those who may see the vehicle', async () => {
    const vehicle = await add(friend, 'Vehicle');
    await add(friend, 'Route', { visibility: 'public', vehicleId: vehicle.id });
    expect(await wholeFeed()).toMatchObject([
      { vehicleId: null, vehicleName: null, author: { id: friend.id } },
    ]);
    await edit(friend, 'Vehicle', vehicle, { profileVisibility: 'friends' });
    expect(await wholeFeed()).toMatchObject([{ vehicleId: vehicle.id, vehicleName: 'Estate' }]);
    expect((await stranger.call('feed', {})).items).toMatchObject([{ vehicleId: null, vehicleName: null }]);
  });

  it('counts one like for each person', async () => {
    const route = await drive(friend, 'public', MORNING);
    await Promise.all([reader, reader, stranger].map((user) => user.call('likeRoute', at(route))));
    expect(await wholeFeed()).toMatchObject([{ likeCount: 2, liked: true }]);
    expect(await reader.call('unlikeRoute', at(route))).toEqual({ likeCount: 1, liked: false });
  });
});
