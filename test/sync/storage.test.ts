import { expect, test } from 'vitest';
import { discardHeld } from '../../frontend/src/sync/actions/attention';
import { AccountStorage } from '../../frontend/src/sync/storage/accountStorage';
import { migrate } from '../../frontend/src/sync/storage/format';
import { serverForFile } from '../support/serverForFile';
import { entriesOnPhone, entriesOnServer, expense, insurance, newOwner, newSharedCar } from './support';
import { Disk, Life } from './support/disk';

const server = serverForFile();

test('a full disk refuses a save, still shows what the server sends, and recovers by itself', async () => {
  const { owner, member, car } = await newSharedCar(server);
  const { phone } = owner;
  phone.disk.full = true;
  await phone.launch();
  await expect(phone.add('expenses', expense(car))).rejects.toMatchObject({ code: 'storage_failed' });

  const id = await member.phone.add('expenses', expense(car));
  await phone.sync();
  expect(phone.view.list('expenses')).toMatchObject([{ id }]);
  expect(phone.engine.exchange.store.getState().storageFailing).toBe(true);

  phone.disk.full = false;
  await phone.wait(60_000);
  expect(phone.engine.exchange.store.getState().storageFailing).toBe(false);
  await phone.setOnline(false);
  await phone.launch();
  expect((await entriesOnPhone(phone)).expenses).toHaveProperty(id);
});

test.each(['[{"id":"3f', '', 'null', '[7]'])(
  'whichever stored value becomes %j, the phone ends up whole',
  async (damage) => {
    const { user, phone, car } = await newOwner(server);
    const id = await phone.add('expenses', expense(car));
    await phone.add('routes', { title: 'Home' });
    for (const key of [...phone.disk.values.keys()]) {
      await phone.setOnline(false);
      await phone.edit('expenses', id, { note: key });
      phone.disk.values.set(key, damage);
      await phone.launch();
      await phone.setOnline(true);
      await phone.wait(1000);

      await phone.setOnline(false);
      await phone.launch();
      expect(await entriesOnPhone(phone)).toEqual(await entriesOnServer(user));
      expect(phone.view.row('expenses', id).note).toBe(key);
      expect(phone.engine.cache.damaged).toBe(false);
    }
  },
);

test('offline, a damaged shard is told and costs no other rows', async () => {
  const { phone, car } = await newOwner(server);
  await phone.add('expenses', expense(car, { odometerKm: 5000 }));
  const id = await phone.add('documents', insurance(car));
  await phone.setOnline(false);
  phone.disk.values.set(phone.disk.keysLike(/expenses/)[0], '[{');
  await phone.launch();
  expect(await entriesOnPhone(phone)).toMatchObject({
    documents: { [id]: {} },
    vehicles: { [car]: { odometerKm: 5000 } },
  });
  expect(phone.engine.cache.damaged).toBe(true);
});

test('a damaged write or a missing track goes to Needs attention, and the rest is sent', async () => {
  const { user, phone, car } = await newOwner(server);
  await phone.setOnline(false);
  await phone.add('expenses', expense(car));
  phone.disk.values.set(phone.disk.keysLike(/queue/)[0], '{"method":"PU');
  await phone.add('routes', { title: 'No track' });
  phone.disk.files.clear();
  const id = await phone.add('expenses', expense(car));

  await phone.launch();
  await phone.setOnline(true);
  expect(Object.keys((await entriesOnServer(user)).expenses)).toEqual([id]);
  expect(phone.attention.map(({ item, hold }) => `${item.kind} ${hold.cause}`)).toEqual([
    'unreadable damaged',
    'routes damaged',
  ]);

  for (const { item } of phone.attention) await phone.run((engine) => discardHeld(engine, item.id));
  expect(phone.disk.keysLike(/queue/)).toEqual([]);
});

test('storage from a newer version of the app is left untouched', async () => {
  const { phone } = await newOwner(server);
  phone.disk.values.set(phone.disk.keysLike(/format/)[0], '99');
  const before = phone.disk.everything();
  await phone.launch();
  expect(phone.sessions.store.getState().status).toBe('unreadable');
  expect(phone.disk.everything()).toBe(before);
});

test('migrations run once each, in order, and carry on after a failure', async () => {
  const storage = new AccountStorage(new Disk().servicesFor(new Life()), 'user');
  const ran = [];
  const step = (name: string) => async () => void ran.push(name);
  await migrate(storage, [step('before this install')]);

  const upToThree = [step('before this install'), step('to 3')];
  await expect(migrate(storage, [...upToThree, () => Promise.reject(new Error('Killed'))])).rejects.toThrow();
  await migrate(storage, [...upToThree, step('to 4')]);
  await migrate(storage, [...upToThree, step('to 4')]);
  expect(ran).toEqual(['to 3', 'to 4']);
});
