import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';
import { CAR, FAULTS, entriesOnServer, expense, failure, newOwner } from './support';

const server = serverForFile();

test.each(FAULTS)('a queue gets through whole and once after the fault %s', async (fault) => {
  const { user, phone, car } = await newOwner(server);
  await phone.setOnline(false);
  const [kept, dropped] = [
    await phone.add('expenses', expense(car)),
    await phone.add('expenses', expense(car)),
  ];
  await phone.edit('expenses', kept, { note: 'First' });
  await phone.edit('expenses', kept, { note: 'Second' });
  await phone.delete('expenses', dropped);

  phone.line.failOnce('sendBatch', fault);
  await phone.setOnline(true);
  phone.line.deliverSlowReplies();
  await phone.wait(1000);
  expect(Object.values((await entriesOnServer(user)).expenses)).toMatchObject([{ id: kept, note: 'Second' }]);
  expect(phone.engine.queue.all()).toEqual([]);
});

test('retries come further and further apart, and at once on reconnecting', async () => {
  const { phone, car } = await newOwner(server);
  phone.line.requests = [];
  phone.line.faultFor = () => '503';
  await phone.add('expenses', expense(car));
  for (let second = 0; second < 40; second += 1) await phone.wait(1000);
  // At once, then after at most 1, 2, 4, 8 and 16 seconds.
  expect(phone.line.requests).toHaveLength(6);
  expect(phone.engine.exchange.store.getState().failing).toBe(true);

  phone.line.faultFor = () => undefined;
  await phone.setOnline(false);
  await phone.setOnline(true);
  expect(phone.engine.queue.unsent).toBe(0);
  expect(phone.engine.exchange.store.getState()).toMatchObject({ failing: false, caughtUp: true });
});

test('a request that is refused as a whole is halved until one write is to blame', async () => {
  const { phone, car } = await newOwner(server);
  await phone.setOnline(false);
  for (const note of ['One', 'Two', 'Huge', 'Four']) await phone.add('expenses', expense(car, { note }));
  phone.line.faultFor = (_, input) => {
    if (JSON.stringify(input).includes('Huge')) throw failure('too_large');
    return undefined;
  };
  await phone.setOnline(true);
  expect(phone.attention).toMatchObject([{ item: { body: { note: 'Huge' } }, hold: { code: 'too_large' } }]);
  expect(phone.view.list('expenses')).toHaveLength(3);
});

test('it pulls on a timer in the foreground only, and on coming back', async () => {
  const { phone } = await newOwner(server);
  phone.line.requests = [];
  await phone.wait(30_000);
  expect(phone.line.sent('pull')).toHaveLength(1);

  phone.sessions.setForeground(false);
  await phone.wait(600_000);
  expect(phone.line.sent('pull')).toHaveLength(1);

  phone.sessions.setForeground(true);
  await phone.wait(0);
  expect(phone.line.sent('pull')).toHaveLength(2);
});

test('an acknowledged write stays on screen until a pull brings it, and is not sent again', async () => {
  const { phone, car } = await newOwner(server);
  phone.line.requests = [];
  phone.line.faultFor = (name) => (name === 'pull' ? 'lostRequest' : undefined);
  const id = await phone.add('expenses', expense(car));
  await phone.launch();
  await phone.sync();
  expect(phone.view.list('expenses')).toMatchObject([{ id }]);
  expect(phone.engine.queue.index.isPending(id)).toBe(false);
  expect(phone.line.sent('sendBatch')).toHaveLength(1);
});

test.each([
  ['made private', (phone, id) => phone.edit('routes', id, { visibility: 'private' })],
  ['deleted', (phone, id) => phone.delete('routes', id)],
  ['protected', (phone, id) => phone.edit('routes', id, { protectionOn: true, protectionRadiusM: 2000 })],
])('a route that is %s before it was sent never shows, wherever the signal drops', async (_, retract) => {
  const [{ user, phone, car }, viewer] = [await newOwner(server), await server.signIn()];
  await phone.setOnline(false);
  const id = await phone.add('routes', { title: 'Home', visibility: 'public', protectionOn: false });
  // A new vehicle ends a request.
  await phone.delete('vehicles', car);
  await phone.add('vehicles', CAR);
  await retract(phone, id);

  phone.line.requests = [];
  phone.line.faultFor = () => (phone.line.sent('sendBatch').length > 1 ? 'lostRequest' : undefined);
  await phone.setOnline(true);
  expect((await user.attempt('getRoute', { params: { id } })).status).toBe(200);
  expect((await viewer.attempt('getRoute', { params: { id } })).body.polyline ?? '').toBe('');
});

test('a rename does not renew an earlier choice to share, which another device has since undone', async () => {
  const { user, phone } = await newOwner(server);
  const id = await phone.add('routes', { title: 'Home', visibility: 'friends' });
  await phone.setOnline(false);
  await phone.edit('routes', id, { visibility: 'public' });
  const updatedAt = new Date(Date.parse(phone.view.row('routes', id).updatedAt) + 1).toISOString();
  await user.call('editRoute', { params: { id }, body: { visibility: 'private', updatedAt } });
  await phone.edit('routes', id, { title: 'Renamed' });
  await phone.setOnline(true);
  expect(await user.call('getRoute', { params: { id } })).toMatchObject({
    title: 'Renamed',
    visibility: 'private',
  });
});
