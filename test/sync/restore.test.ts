import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { siblingUrl } from '../../dev/server/database';
import { retryHeld } from '../../frontend/src/sync/actions/attention';
import { createDatabase, startTestServer, type TestDatabase, type TestServer } from '../support';
import { addMember } from '../support/people';
import {
  CAR,
  type Phone,
  drive,
  entriesOnPhone,
  entriesOnServer,
  expense,
  newDriver,
  newOwner,
  service,
} from './support';

let server: TestServer;
let live: TestDatabase;
let backup: TestDatabase;

beforeEach(async () => {
  [live, backup] = [await createDatabase(), await createDatabase()];
  server = await startTestServer({ databaseUrl: live.url });
});

afterEach(async () => {
  await server.close();
  await Promise.all([live.drop(), backup.drop()]);
});

async function restartOn({ url }: TestDatabase, phone: Phone, meanwhile?: () => Promise<unknown>) {
  await server.close();
  await meanwhile?.();
  server = await startTestServer({ databaseUrl: url });
  phone.moveTo(server);
}

function takeBackup(phone: Phone) {
  return restartOn(live, phone, async () => {
    const [from, to] = [live, backup].map(({ url }) => new URL(url).pathname.slice(1));
    await backup.drop();
    const client = new pg.Client(siblingUrl(live.url, 'postgres'));
    await client.connect();
    await client.query(`CREATE DATABASE ${to} TEMPLATE ${from}`).finally(() => client.end());
  });
}

test('a phone gives a restored server back all that was made since the backup', async () => {
  const { user, phone } = await newDriver(server);
  const hidden = await phone.add('routes', { title: 'Old', visibility: 'public' });
  await takeBackup(phone);
  await phone.edit('routes', hidden, { visibility: 'private' });
  const car = await phone.add('vehicles', CAR);
  const route = await phone.add('routes', { title: 'New', vehicleId: car });
  const [fill, expenseId] = [await phone.add('expenses', expense(car)), randomUUID()];
  const maintenanceId = await phone.add('maintenance', service(car, { expenseId }));
  await phone.edit('expenses', expenseId, { category: 'maintenance' });
  await phone.setOnline(false);
  await phone.edit('expenses', fill, { note: 'Edited during the outage' });

  await restartOn(backup, phone);
  await phone.setOnline(true);
  const served = await entriesOnServer(await server.signIn(user.email));
  expect(served).toMatchObject({
    routes: { [hidden]: { visibility: 'private' }, [route]: { vehicleId: car } },
    expenses: {
      [fill]: { note: 'Edited during the outage' },
      [expenseId]: { maintenanceId, category: 'maintenance' },
    },
  });
  expect(await entriesOnPhone(phone)).toEqual(served);
  expect(await phone.run(({ tracks }) => tracks.load(route))).toEqual(drive());
  expect(phone.engine.queue.all()).toEqual([]);
});

test('what was deleted after the restore is not given back', async () => {
  const { user, phone, car } = await newOwner(server);
  const route = await phone.add('routes', { title: 'Old' });
  await takeBackup(phone);
  await phone.add('expenses', expense(car));
  const kept = await phone.add('routes', { title: 'New', vehicleId: car });

  await restartOn(backup, phone);
  const elsewhere = await server.signIn(user.email);
  await elsewhere.call('deleteRoute', { params: { id: route } });
  await elsewhere.call('deleteVehicle', { params: { id: car } });
  await phone.sync();
  expect(await entriesOnPhone(phone)).toEqual(await entriesOnServer(elsewhere));
  expect(phone.view.state.vehicles).toEqual([]);
  expect(phone.view.list('routes')).toMatchObject([{ id: kept, vehicleId: null }]);
  expect(phone.engine.queue.all()).toEqual([]);
});

test('an entry that was acknowledged, and lost to a restore before any pull, is given back too', async () => {
  const { user, phone, car } = await newOwner(server);
  await takeBackup(phone);
  phone.line.failOnce('pull', 'lostRequest');
  const id = await phone.add('expenses', expense(car));

  await restartOn(backup, phone);
  await phone.launch();
  expect((await entriesOnServer(await server.signIn(user.email))).expenses).toHaveProperty(id);
});

test('an edit that reaches the restored server first does not keep back the earlier ones', async () => {
  const { user, phone } = await newDriver(server);
  const route = await phone.add('routes', { title: 'Old', visibility: 'public' });
  await takeBackup(phone);
  await phone.edit('routes', route, { title: 'Hidden', visibility: 'private' });
  await phone.setOnline(false);
  await phone.edit('routes', route, { title: 'Renamed during the outage' });

  await restartOn(backup, phone);
  await phone.setOnline(true);
  const { routes } = await entriesOnServer(await server.signIn(user.email));
  expect(routes[route]).toMatchObject({ title: 'Renamed during the outage', visibility: 'private' });
});

test('a member whose place a restore undid keeps their records, and sends them when invited again', async () => {
  const [owner, { user, phone }] = [await newOwner(server), await newDriver(server)];
  await takeBackup(phone);
  await addMember(await server.signIn(owner.user.email), { id: owner.car }, await server.signIn(user.email));
  await phone.sync();
  const id = await phone.add('expenses', expense(owner.car));

  await restartOn(backup, phone);
  await phone.sync();
  expect(phone.attention).toMatchObject([{ item: { entryId: id }, hold: { cause: 'missing' } }]);

  const inviter = await server.signIn(owner.user.email);
  await addMember(inviter, { id: owner.car }, await server.signIn(user.email));
  await phone.run((engine) => retryHeld(engine, phone.attention[0].item.id));
  expect((await entriesOnServer(inviter)).expenses).toHaveProperty(id);
});
