import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@odomark/core';
import { expect, test } from 'vitest';
import { saveRoute } from '../../frontend/src/sync/actions/entries';
import { editProfile } from '../../frontend/src/sync/actions/profile';
import { serverForFile } from '../support/serverForFile';
import {
  CAR,
  Phone,
  drive,
  entriesOnPhone,
  entriesOnServer,
  expense,
  newDriver,
  newOwner,
  newSharedCar,
  service,
} from './support';

const server = serverForFile();

test('what is made offline shows at once, survives a kill, and is what the server later holds', async () => {
  const { user, phone } = await newDriver(server);
  await phone.setOnline(false);
  const car = await phone.add('vehicles', CAR);
  const fill = await phone.add('expenses', expense(car, { odometerKm: 12_000 }));
  const route = await phone.add('routes', { title: 'To work', vehicleId: car });
  const made = await entriesOnPhone(phone);

  await phone.launch();
  expect(await entriesOnPhone(phone)).toEqual(made);
  expect([car, fill, route].map((id) => phone.engine.queue.index.isPending(id))).toEqual([true, true, true]);
  expect(await phone.run(({ tracks }) => tracks.load(route))).toEqual(drive());

  await phone.setOnline(true);
  const served = await entriesOnServer(user);
  expect(await entriesOnPhone(phone)).toEqual(served);
  expect(served).toMatchObject({ expenses: made.expenses, routes: made.routes });
  expect(phone.engine.queue.index.isPending(fill)).toBe(false);
  expect(phone.disk.keysLike(/queue/)).toEqual([]);
});

test('an edit carries only what changed, and an unchanged form queues nothing', async () => {
  const { phone, car } = await newOwner(server);
  const id = await phone.add('expenses', expense(car));
  await phone.setOnline(false);
  await phone.edit('expenses', id, expense(car));
  await phone.edit('expenses', id, expense(car, { amount: '9.00' }));
  expect(phone.engine.queue.all().map(({ body }) => body)).toEqual([{ amount: '9.00', currency: 'EUR' }]);
});

test('saving the same route twice adds it once', async () => {
  const { phone } = await newDriver(server);
  await phone.setOnline(false);
  const id = await phone.add('routes', { title: 'Once' });
  await phone.run((engine) => saveRoute(engine, id, { title: 'Once' }, drive()));
  expect(phone.engine.queue.unsent).toBe(1);
});

test('a pull never hides an unsent edit, nor does a failing write keep the pull away', async () => {
  const { owner, member, car } = await newSharedCar(server);
  const id = await member.phone.add('expenses', expense(car));
  await owner.phone.sync();
  await member.phone.edit('expenses', id, { station: 'Harbour' });

  owner.phone.line.faultFor = (name) => (name === 'sendBatch' ? '500' : undefined);
  await owner.phone.edit('expenses', id, { note: 'Unsent' });
  expect(owner.phone.view.row('expenses', id)).toMatchObject({ station: 'Harbour', note: 'Unsent' });
});

test('a form that was open during another device’s edit does not write the old value back', async () => {
  const { user, phone } = await newDriver(server);
  const openedWith = { title: 'Ride', visibility: 'public' };
  const id = await phone.add('routes', openedWith);
  const tablet = await Phone.signedIn(server, user.email);
  await tablet.edit('routes', id, { visibility: 'private' });
  await phone.sync();

  await phone.edit('routes', id, { ...openedWith, title: 'Sunday ride' }, { openedWith });
  expect(await user.call('getRoute', { params: { id } })).toMatchObject({
    title: 'Sunday ride',
    visibility: 'private',
  });
});

test('a service and its linked expense stay in step offline, with one write for each change', async () => {
  const { phone, car } = await newOwner(server);
  await phone.setOnline(false);
  const expenseId = randomUUID();
  const id = await phone.add('maintenance', service(car, { expenseId }));
  await phone.edit('expenses', expenseId, { amount: '200.00' });
  expect(phone.view.row('maintenance', id).cost).toBe('200.00');

  await phone.delete('maintenance', id);
  expect(phone.view.list('expenses')).toEqual([]);
  expect(phone.engine.queue.unsent).toBe(3);
});

test('a corrected odometer typo corrects the vehicle, offline and from the first screen after a launch', async () => {
  const { phone, car } = await newOwner(server);
  const id = await phone.add('expenses', expense(car, { odometerKm: 410_200 }));
  await phone.setOnline(false);
  await phone.launch();
  expect(phone.view.row('vehicles', car).odometerKm).toBe(410_200);

  await phone.edit('expenses', id, { odometerKm: 140_200 });
  await phone.launch();
  expect(phone.view.row('vehicles', car).odometerKm).toBe(140_200);
});

test('deleting a vehicle offline removes its records and unlinks its routes', async () => {
  const { user, phone, car } = await newOwner(server);
  await phone.add('expenses', expense(car));
  await phone.add('routes', { title: 'Last drive', vehicleId: car });
  await phone.setOnline(false);
  await phone.delete('vehicles', car);
  expect(phone.view.list('expenses')).toEqual([]);
  expect(phone.view.list('routes')).toMatchObject([{ vehicleId: null }]);

  await phone.setOnline(true);
  expect(await entriesOnPhone(phone)).toEqual(await entriesOnServer(user));
});

test('bad input and the plan’s limit are refused offline, and nothing is queued', async () => {
  const { phone, car } = await newOwner(server);
  await phone.setOnline(false);
  await expect(phone.add('vehicles', CAR)).rejects.toMatchObject({ code: 'vehicle_limit' });
  await expect(phone.add('expenses', expense(car, { amount: '0' }))).rejects.toMatchObject({
    problems: { amount: 'amountRange' },
  });
  await expect(phone.run((engine) => editProfile(engine, { username: 'x' }))).rejects.toMatchObject({
    problems: { username: 'badUsername' },
  });
  expect(phone.engine.queue.unsent).toBe(0);
});

test('a subscription lapses offline: the second vehicle can only be hidden or deleted', async () => {
  const { user, phone } = await newOwner(server);
  await server.query(`UPDATE users SET plan = 'gtr', plan_expires_at = now() + '1 day' WHERE id = $1`, [
    user.id,
  ]);
  await phone.run((engine) => editProfile(engine, { units: 'imperial' }));
  const second = await phone.add('vehicles', { ...CAR, profileVisibility: 'public' });

  await phone.setOnline(false);
  phone.clockErrorMs = 2 * DAY_MS;
  await phone.wait(30_000);
  expect(phone.view.state).toMatchObject({
    plan: 'free',
    vehicles: [{ readOnly: false }, { readOnly: true }],
  });
  await expect(phone.add('expenses', expense(second))).rejects.toMatchObject({ code: 'vehicle_read_only' });
  await phone.edit('vehicles', second, { profileVisibility: 'private' });
  await phone.delete('vehicles', second);
  expect(phone.engine.queue.unsent).toBe(2);
});

test('the clock is corrected by the server’s, and stays so after an offline launch', async () => {
  const { phone } = await newDriver(server);
  phone.clockErrorMs = -DAY_MS;
  await phone.sync();
  await phone.setOnline(false);
  await phone.launch();
  expect((phone.sessions.clock.now() - Date.now()) / DAY_MS).toBeCloseTo(0, 2);
});

test('gaining access brings a vehicle’s history, and losing it removes that from the disk', async () => {
  const { owner, member, car, setAccess } = await newSharedCar(server);
  await owner.phone.add('expenses', expense(car, { note: 'Private matter' }));
  await member.phone.sync();
  expect(member.phone.disk.everything()).toContain('Private matter');

  await setAccess('none');
  await member.phone.launch();
  expect(member.phone.disk.everything()).not.toContain('Private matter');

  await setAccess('view');
  await member.phone.sync();
  expect(member.phone.view.list('expenses', car)).toMatchObject([{ note: 'Private matter' }]);
});
