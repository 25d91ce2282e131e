import { expect, test } from 'vitest';
import { addPhotos } from '../../frontend/src/sync/actions/photos';
import { serverForFile } from '../support/serverForFile';
import { Killed, PHOTO, entriesOnServer, expense, newOwner } from './support';

const server = serverForFile();

test('calls that meet a 401 together share one refresh, whose tokens outlive a kill', async () => {
  const { phone } = await newOwner(server);
  const faults = ['401', '401', '401'] as const;
  phone.line.requests = [];
  phone.line.faultFor = () => faults[phone.line.requests.length - 1];
  await phone.run(({ connection }) => Promise.all(faults.map(() => connection.call('getProfile', {}))));
  expect(phone.line.sent('refresh')).toHaveLength(1);

  await phone.launch();
  expect(phone.engine.connection.store.getState().refreshToken).not.toBe(
    phone.line.sent('refresh')[0].body.refreshToken,
  );
});

test.each(['lostReply', '503', '429'] as const)(
  'a refresh that meets the fault %s signs nobody out',
  async (fault) => {
    const { phone, car } = await newOwner(server);
    phone.line.faultFor = (name) => (name === 'refresh' ? fault : '401');
    await phone.add('expenses', expense(car));
    phone.line.failOnce('sendBatch', '401');
    await phone.wait(1000);
    expect(phone.engine.queue.all()).toEqual([]);
  },
);

test('a sign-in that ends returns to Sign-in with the queue kept, and the next one sends it', async () => {
  const { user, phone, car } = await newOwner(server);
  await server.endSignIns(user.email);
  const id = await phone.add('expenses', expense(car));
  await phone.launch();
  expect(phone.sessions.store.getState()).toMatchObject({
    status: 'signedOut',
    expired: { email: user.email, unsent: 1 },
  });

  await phone.signIn(user.email);
  expect((await entriesOnServer(await server.signIn(user.email))).expenses).toHaveProperty(id);
});

test('signing out ends the sign-in and leaves nothing of the account on the phone', async () => {
  const { user, phone, car } = await newOwner(server);
  await phone.add('routes', { title: 'Home', vehicleId: car });
  const { refreshToken } = phone.engine.connection.store.getState();
  await phone.signOut();
  expect(phone.disk.everything()).not.toContain(user.id);
  expect(await server.guest.attempt('refresh', { body: { refreshToken } })).toMatchObject({ status: 401 });
});

test('a sign-out that is killed at any write has either not happened or is finished by the next launch', async () => {
  const { user, phone, car } = await newOwner(server);
  await phone.add('routes', { title: 'Home', vehicleId: car });
  for (let writes = 0, killed = true; killed; writes += 1) {
    await phone.setOnline(false);
    phone.disk.writesUntilKill = writes;
    killed = (await phone.signOut().catch((error) => error)) instanceof Killed;
    phone.disk.writesUntilKill = Infinity;
    await phone.launch();
    expect(phone.disk.everything().includes(user.id)).toBe(phone.engine !== null);
    await phone.setOnline(true);
    await phone.run(() => phone.sessions.signIn(user.session));
  }
});

test('a pull that answers after sign-out writes nothing', async () => {
  const { user, phone, car } = await newOwner(server);
  phone.line.failOnce('pull', 'slowReply');
  await phone.add('expenses', expense(car));
  await phone.signOut();
  phone.line.deliverSlowReplies();
  await phone.wait(60_000);
  expect(phone.disk.everything()).not.toContain(user.id);
});

test('unsent work waits for its own account, and another never sees or sends it', async () => {
  const [{ user, phone, car }, other] = await Promise.all([newOwner(server), server.signIn()]);
  const synced = await phone.add('routes', { title: 'Synced' });
  await phone.setOnline(false);
  const route = await phone.add('routes', { title: 'Unsent', vehicleId: car });
  await phone.run((engine) => addPhotos(engine, { kind: 'routes', id: route }, [PHOTO]));
  expect(phone.engine.queue.unsent).toBe(2);
  await phone.signOut();
  expect(phone.disk.everything()).not.toContain(synced);

  await phone.setOnline(true);
  phone.line.requests = [];
  await phone.signIn(other.email);
  expect(phone.view.list('routes')).toEqual([]);
  expect(phone.line.requests.map(({ name }) => name)).toEqual(['pull']);

  await phone.signOut();
  await phone.signIn(user.email);
  expect((await entriesOnServer(user)).routes[route]).toMatchObject({
    vehicleId: car,
    photoKeys: [expect.any(String)],
  });
});

test('after a sign-in has ended, another account’s sign-in removes the first one’s synced data', async () => {
  const [{ user, phone }, other] = await Promise.all([newOwner(server), server.signIn()]);
  await server.endSignIns(user.email);
  await phone.wait(30_000);
  await phone.signIn(other.email);
  expect(phone.disk.everything()).not.toContain(user.id);
});

test('deleting the account needs the server, and then removes unsent work too', async () => {
  const { user, phone } = await newOwner(server);
  const deleteAccount = () => phone.run((engine) => phone.sessions.deleteAccount(engine));
  phone.line.faultFor = () => 'lostRequest';
  await phone.add('routes', { title: 'Unsent' });
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'no_answer' });
  expect(phone.engine.queue.unsent).toBe(1);

  phone.line.faultFor = () => undefined;
  await deleteAccount();
  expect(phone.disk.everything()).not.toContain(user.id);
});
