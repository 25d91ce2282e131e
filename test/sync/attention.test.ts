import { randomUUID } from 'node:crypto';
import { DAY_MS, localDay } from '@odomark/core';
import { expect, test } from 'vitest';
import { discardHeld, intendedFields, retryHeld } from '../../frontend/src/sync/actions/attention';
import { addPhotos } from '../../frontend/src/sync/actions/photos';
import { editProfile } from '../../frontend/src/sync/actions/profile';
import { serverForFile } from '../support/serverForFile';
import { CAR, PHOTO, Phone, entriesOnServer, expense, newDriver, newSharedCar, service } from './support';

const server = serverForFile();

const retry = (phone: Phone) => phone.run((engine) => retryHeld(engine, phone.attention[0].item.id));
const discard = (phone: Phone) => phone.run((engine) => discardHeld(engine, phone.attention[0].item.id));

/** A free user's second car, made offline with an expense, a route and a photo, and then refused. */
async function refusedCar() {
  const { user, phone } = await newDriver(server);
  await phone.setOnline(false);
  const car = await phone.add('vehicles', { ...CAR, name: 'Second' });
  await phone.add('expenses', expense(car));
  const route = await phone.add('routes', { title: 'First drive', vehicleId: car });
  await phone.run((engine) => addPhotos(engine, { kind: 'vehicles', id: car }, [PHOTO]));
  await (await Phone.signedIn(server, user.email)).add('vehicles', CAR);
  await phone.setOnline(true);
  return { user, phone, car, route };
}

test('online, a refusal goes to the form and not to the list', async () => {
  const { member, car, setAccess } = await newSharedCar(server);
  await setAccess('view');
  await expect(member.phone.add('expenses', expense(car))).rejects.toMatchObject({
    status: 403,
    message: 'You do not have permission to do this.',
  });
  expect(member.phone.engine.queue.all()).toEqual([]);
  expect(member.phone.view.list('expenses')).toEqual([]);
});

test('a refusal that takes over a second goes to the list', async () => {
  const { member, car, setAccess } = await newSharedCar(server);
  await setAccess('view');
  member.phone.line.failOnce('sendBatch', 'slowReply');
  await member.phone.add('expenses', expense(car));
  member.phone.line.deliverSlowReplies();
  await member.phone.wait(0);
  expect(member.phone.attention).toMatchObject([{ hold: { cause: 'refused', code: 'forbidden' } }]);
});

test('a refused edit keeps its whole entry, though the vehicle has left the phone', async () => {
  const { member, car, revoke } = await newSharedCar(server);
  const { phone } = member;
  const id = await phone.add('expenses', expense(car));
  await phone.setOnline(false);
  await phone.edit('expenses', id, { note: 'Airport' });
  await revoke();
  await phone.setOnline(true);
  await phone.launch();

  expect(phone.view.state.vehicles).toEqual([]);
  await expect(retry(phone)).rejects.toMatchObject({ code: 'not_found' });
  expect(intendedFields(phone.view, phone.attention[0])).toMatchObject({ amount: '4.50', note: 'Airport' });
});

test('a refused deletion brings the entry back, and can be retried', async () => {
  const { member, car, setAccess } = await newSharedCar(server);
  const { phone } = member;
  const id = await phone.add('expenses', expense(car));
  await phone.setOnline(false);
  await phone.delete('expenses', id);
  await setAccess('view');
  await phone.setOnline(true);
  expect(phone.view.list('expenses')).toMatchObject([{ id }]);

  await setAccess('edit');
  await retry(phone);
  expect((await entriesOnServer(member.user)).expenses).toEqual({});
});

test('an entry made and deleted offline needs no attention when both writes are refused', async () => {
  const { member, car, setAccess } = await newSharedCar(server);
  await member.phone.setOnline(false);
  await member.phone.delete('expenses', await member.phone.add('expenses', expense(car)));
  await setAccess('view');
  await member.phone.setOnline(true);
  expect(member.phone.engine.queue.all()).toEqual([]);
});

test('what depends on a refused vehicle waits with it, and follows it on a retry', async () => {
  const { user, phone, car, route } = await refusedCar();
  await phone.launch();
  const dependants = [{ kind: 'expenses' }, { kind: 'routes' }, { kind: 'photos' }];
  expect(phone.attention).toMatchObject([{ hold: { code: 'vehicle_limit' }, dependants }]);

  await server.grantPlan(user.email);
  await retry(phone);
  const { vehicles, routes, expenses } = await entriesOnServer(user);
  expect(vehicles[car].photoKeys).toHaveLength(1);
  expect(routes[route].vehicleId).toBe(car);
  expect(Object.values(expenses)).toMatchObject([{ vehicleId: car }]);
  expect(phone.attention).toEqual([]);
});

test('discarding a refused vehicle takes its records and photos along, and keeps its drives', async () => {
  const { user, phone, route } = await refusedCar();
  await discard(phone);
  const { routes, expenses } = await entriesOnServer(user);
  expect(routes[route]).toMatchObject({ title: 'First drive', vehicleId: null });
  expect(expenses).toEqual({});
  expect(phone.engine.queue.all()).toEqual([]);
  expect(phone.disk.everything()).not.toContain(PHOTO);
});

test('a corrected form resolves a refused creation, over the edits that waited behind it', async () => {
  const { member, car, setAccess } = await newSharedCar(server);
  const { phone } = member;
  await phone.setOnline(false);
  const id = await phone.add('expenses', expense(car));
  await phone.edit('expenses', id, { note: 'Edited', station: 'Harbour' });
  await setAccess('view');
  await phone.setOnline(true);
  const attentionId = phone.attention[0].item.id;

  await expect(phone.edit('expenses', id, { amount: '6.00' }, { attentionId })).rejects.toMatchObject({
    status: 403,
  });
  await setAccess('edit');
  await phone.edit('expenses', id, { note: 'Corrected' }, { attentionId });
  expect(await member.user.call('getExpense', { params: { id } })).toMatchObject({
    amount: '6.00',
    note: 'Corrected',
    station: 'Harbour',
  });
  expect(phone.engine.queue.all()).toEqual([]);
});

test('correcting a refused service keeps the order of its edits and those of its linked expense', async () => {
  const { member, car, setAccess } = await newSharedCar(server);
  const { phone } = member;
  await phone.setOnline(false);
  const expenseId = randomUUID();
  const id = await phone.add('maintenance', service(car, { expenseId }));
  await phone.edit('maintenance', id, { workshop: 'Earlier' });
  await phone.edit('expenses', expenseId, { station: 'Later' });
  await setAccess('view');
  await phone.setOnline(true);

  await setAccess('edit');
  await phone.edit('maintenance', id, { description: 'Brakes' }, { attentionId: phone.attention[0].item.id });
  expect(await member.user.call('getMaintenance', { params: { id } })).toMatchObject({
    workshop: 'Later',
    description: 'Brakes',
  });
});

test('an entry that a wrong clock dated in the future can be corrected', async () => {
  const { user, phone } = await newDriver(server);
  await phone.setOnline(false);
  phone.clockErrorMs = 30 * DAY_MS;
  const date = localDay(phone.sessions.clock.now());
  const id = await phone.add('expenses', expense(await phone.add('vehicles', CAR), { date }));
  await phone.setOnline(true);
  const [{ item, hold }] = phone.attention;
  expect(hold.problems).toEqual({ date: 'This date cannot be in the future.' });

  await phone.edit('expenses', id, { date: '2024-05-02' }, { attentionId: item.id });
  expect(await user.call('getExpense', { params: { id } })).toMatchObject({ date: '2024-05-02' });
});

test('a creation that arrived with its reply lost needs no attention when its repeat is refused', async () => {
  const { member, car, setAccess } = await newSharedCar(server);
  member.phone.line.failOnce('sendBatch', 'lostReply');
  const id = await member.phone.add('expenses', expense(car));
  await setAccess('view');
  await member.phone.sync();
  expect(member.phone.view.list('expenses')).toMatchObject([{ id }]);
  expect(member.phone.attention).toEqual([]);
});

test('the author of a losing edit is told which field lost, and can have it back', async () => {
  const { owner, member, car } = await newSharedCar(server);
  const id = await member.phone.add('expenses', expense(car));
  await member.phone.setOnline(false);
  member.phone.clockErrorMs = -60_000;
  await member.phone.edit('expenses', id, { note: 'Earlier', station: 'Harbour' });
  await owner.phone.sync();
  await owner.phone.edit('expenses', id, { note: 'Later' });

  await member.phone.setOnline(true);
  expect(member.phone.view.row('expenses', id)).toMatchObject({ note: 'Later', station: 'Harbour' });
  expect(member.phone.attention.map(({ item, hold }) => [item.body, hold.cause])).toEqual([
    [{ note: 'Earlier' }, 'conflict'],
  ]);

  await retry(member.phone);
  expect(await owner.user.call('getExpense', { params: { id } })).toMatchObject({ note: 'Earlier' });
});

test('an edit of what another device deleted is told, and the entry stays deleted', async () => {
  const { owner, member, car } = await newSharedCar(server);
  const id = await member.phone.add('expenses', expense(car));
  await member.phone.setOnline(false);
  await owner.user.call('deleteExpense', { params: { id } });
  await member.phone.edit('expenses', id, { note: 'Too late' });
  await member.phone.setOnline(true);
  expect(member.phone.attention).toMatchObject([{ hold: { code: 'deleted' } }]);
  expect(member.phone.view.list('expenses')).toEqual([]);
});

test('a username chosen offline and taken meanwhile is told by field, and can be corrected', async () => {
  const [{ phone }, other] = await Promise.all([newDriver(server), server.signIn()]);
  await phone.setOnline(false);
  await phone.run((engine) => editProfile(engine, { username: other.username }));
  await phone.setOnline(true);
  expect(phone.attention[0].hold.problems).toEqual({ username: 'That username is taken.' });

  await phone.run((engine) => editProfile(engine, { username: 'still.free' }, phone.attention[0].item.id));
  expect(phone.engine.cache.account.profile.username).toBe('still.free');
  expect(phone.attention).toEqual([]);
});

test.each(['blockUser', 'deleteAccount'] as const)(
  'a member who was offline during the owner’s %s keeps their drive, and is told of their expense',
  async (parting) => {
    const { owner, member, car } = await newSharedCar(server);
    await owner.phone.add('expenses', expense(car, { note: 'The owner’s own' }));
    await member.phone.sync();
    await member.phone.setOnline(false);
    const refused = await member.phone.add('expenses', expense(car));
    const route = await member.phone.add('routes', { title: 'Last drive', vehicleId: car });

    await owner.user.call(parting, { params: { id: member.user.id } });
    await server.runJob('erase-accounts');
    await member.phone.setOnline(true);
    expect(await member.user.call('getRoute', { params: { id: route } })).toMatchObject({ vehicleId: null });
    expect(member.phone.attention).toMatchObject([{ item: { entryId: refused } }]);
    expect(member.phone.disk.everything()).not.toContain('The owner’s own');
  },
);
