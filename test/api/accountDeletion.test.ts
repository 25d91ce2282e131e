import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { photoPath } from '@odomark/core';
import { expect, it } from 'vitest';
import { uploadPhoto } from '../support';
import { add, answer, at, creation, edit } from '../support/entries';
import { addMember, befriend } from '../support/people';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

/** A user who has left a trace wherever one can be left, and a friend with whom they share both ways. */
async function livedInAccount() {
  const [user, friend, foe] = [await server.signIn(), await server.signIn(), await server.signIn()];
  const [words, device] = [randomUUID(), randomUUID()];
  const fromDevice = { 'x-device-id': device, 'x-sequence': '1' };
  const [car, friendsCar] = [await add(user, 'Vehicle', { name: words }), await add(friend, 'Vehicle')];
  await befriend(user, friend);
  await addMember(user, car, friend);
  await addMember(friend, friendsCar, user);

  const route = await add(user, 'Route', { title: words, vehicleId: friendsCar.id, visibility: 'public' });
  const records = [];
  for (const name of ['Expense', 'Expense', 'Maintenance', 'Document'])
    records.push(await add(user, name, { vehicleId: car.id }));
  await user.call('deleteExpense', at(records[0]));
  const photos = [
    await uploadPhoto(user, { kind: 'avatar' }),
    await uploadPhoto(user, { kind: 'routes', id: route.id }),
    await uploadPhoto(user, { kind: 'vehicles', id: car.id }),
  ];

  const friendsRoute = await add(friend, 'Route', { vehicleId: car.id, visibility: 'public' });
  const contributed = await user.call(
    'putExpense',
    creation('Expense', { vehicleId: friendsCar.id }),
    fromDevice,
  );
  await edit(
    user,
    'Document',
    await add(friend, 'Document', { vehicleId: friendsCar.id }),
    { number: '7' },
    fromDevice,
  );
  await user.call('likeRoute', at(friendsRoute));
  await friend.call('likeRoute', at(route));
  await foe.call('report', { body: { subject: 'route', subjectId: route.id, reason: 'spam' } });
  await user.call('report', { body: { subject: 'user', subjectId: foe.id, reason: 'spam', note: words } });
  await user.call('blockUser', at(foe));
  const { platform, receipt } = server.stores.buy({ accountId: user.id });
  await user.call('reportPurchase', { body: { platform, receipt } });

  const ids = [user, car, route, ...records].map(({ id }) => id);
  const traces = [...ids, ...photos, user.email, user.username, words, device, receipt];
  return { user, friend, car, route, photos, friendsRoute, contributed, traces };
}

/** The tables, in any schema, and the files in which any of these texts appears. */
async function placesHolding(traces: string[]) {
  const pattern = traces.join('|');
  const tables = await server.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const places = (await readdir(server.photoDir, { recursive: true })).filter((path) => path.match(pattern));
  for (const { name } of tables) {
    if ((await server.query(`SELECT FROM ${name} t WHERE t::text ~ $1`, [pattern])).length > 0)
      places.push(name);
  }
  return places;
}

it('ends sign-ins and hides the content at once', async () => {
  const { user, friend, car, route, photos } = await livedInAccount();
  const tablet = await server.signIn(user.email);
  await user.call('deleteAccount');

  expect(await answer(tablet.attempt('pull'))).toBe('401 unauthorized');
  expect(await answer(server.guest.attempt('refresh', { body: tablet.session }))).toBe('401 unauthorized');
  const reads = [
    friend.attempt('getUser', at(user)),
    friend.attempt('getVehicle', at(car)),
    friend.attempt('getRoute', at(route)),
    ...photos.map((key) => friend.fetch(photoPath(key, 'thumbnail'))),
  ];
  expect((await Promise.all(reads)).map(({ status }) => status)).toEqual(reads.map(() => 404));
});

it('leaves nothing of the user in any table or in the photo folder once the job has run', async () => {
  const { user, friend, friendsRoute, contributed, traces } = await livedInAccount();
  expect((await placesHolding(traces)).length).toBeGreaterThan(20);
  await user.call('deleteAccount');
  await server.runJob('erase-accounts');

  expect(await placesHolding(traces)).toEqual([]);
  expect(await friend.call('getRoute', at(friendsRoute))).toMatchObject({ vehicleId: null, likeCount: 0 });
  expect(await friend.call('getExpense', at(contributed))).toMatchObject({
    amount: '40.50',
    createdBy: null,
  });
});

it('gives the same address a fresh account, which the job leaves alone', async () => {
  const before = await server.signIn();
  await add(before, 'Vehicle');
  await before.call('deleteAccount');
  const after = await server.signIn(before.email);
  await after.call('editProfile', { body: { username: before.username } });
  await server.runJob('erase-accounts');
  expect((await after.call('listVehicles')).items).toEqual([]);
});
