import { randomUUID } from 'node:crypto';
import { LIMITS, plusDays } from '@odomark/core';
import { expect, test } from 'vitest';
import { saveEntries, type NewEntry } from '../../frontend/src/sync/actions/entries';
import { serverForFile } from '../support/serverForFile';
import { CAR, Phone, expense, newDriver, newOwner } from './support';

const server = serverForFile();

function expenses(count: number, car: string, fields = {}): NewEntry[] {
  return Array.from({ length: count }, (_, index) => ({
    kind: 'expenses',
    id: randomUUID(),
    fields: expense(car, { date: plusDays('2010-01-01', index), odometerKm: index * 50, ...fields }),
  }));
}

test('5,000 rows take few requests to import, and then make no launch or save do more work', async () => {
  const { user, phone, car } = await newOwner(server);
  await phone.launch();
  const readsAtLaunch = async () => {
    phone.disk.reads = [];
    await phone.launch();
    return phone.disk.reads;
  };
  const readsWhenEmpty = await readsAtLaunch();

  const rows = expenses(5000, car);
  const progress = [];
  [phone.line.requests, phone.disk.writes] = [[], []];
  await phone.run((engine) => saveEntries(engine, rows, (done) => progress.push(done)));
  expect(progress).toEqual([500, 1000, 1500, 2000, 2500, 3000, 3500, 4000, 4500, 5000]);
  expect(phone.line.sent('sendBatch')).toHaveLength(10);
  // Each row is queued, marked as sent and removed, and each shard is written once.
  expect(phone.disk.writes.length).toBeLessThan(5000 * 3.1);

  expect(await readsAtLaunch()).toEqual(readsWhenEmpty);
  expect(phone.view.row('vehicles', car).odometerKm).toBe(4999 * 50);

  await phone.sync();
  const before = phone.view.list('expenses', car);
  phone.disk.writes = [];
  await phone.edit('expenses', rows[2500].id, { note: 'Edited' });
  expect(phone.disk.writes.filter((key) => key.includes('/expenses/'))).toHaveLength(1);
  expect(phone.view.list('expenses', car).filter((row, index) => row !== before[index])).toMatchObject([
    { note: 'Edited' },
  ]);

  // A new phone shows the garage after the first page.
  const tablet = new Phone(server);
  tablet.line.faultFor = (_, { query }) => (query.cursor ? 'lostRequest' : undefined);
  await tablet.launch();
  await tablet.signIn(user.email);
  expect(tablet.view.state.vehicles).toMatchObject([{ odometerKm: 4999 * 50 }]);
  tablet.line.faultFor = () => undefined;
  await tablet.wait(1000);
  expect(tablet.view.list('expenses')).toEqual(phone.view.list('expenses'));
});

test('the longest notes keep every stored value and request far from the limits', async () => {
  const { phone, car } = await newOwner(server);
  const note = '\u0001'.repeat(LIMITS.noteLength);
  await phone.run((engine) => saveEntries(engine, expenses(200, car, { note })));
  expect(phone.engine.cache.shards.expenses.rows.size).toBe(200);
  const texts = [
    ...phone.disk.values.values(),
    ...phone.line.sent('sendBatch').map((input) => JSON.stringify(input)),
  ];
  expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThan(550_000);
});

test('a bulk save checks every row before it saves any, and may bring its own vehicle', async () => {
  const { phone } = await newDriver(server);
  const car: NewEntry = { kind: 'vehicles', id: randomUUID(), fields: CAR };
  const good = [car, ...expenses(3, car.id)];
  const save = (entries: NewEntry[]) => phone.run((engine) => saveEntries(engine, entries));
  await expect(save([...good, ...expenses(1, car.id, { amount: '0' })])).rejects.toMatchObject({
    code: 'invalid',
  });
  await expect(save([...good, { ...car, id: randomUUID() }])).rejects.toMatchObject({
    code: 'vehicle_limit',
  });
  expect(phone.view.state.vehicles).toEqual([]);

  await save(good);
  await save(good);
  expect(phone.engine.cache.shards.expenses.rows.size).toBe(3);
});
