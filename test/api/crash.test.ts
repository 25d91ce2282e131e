import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { DEVICE_HEADER } from '@odomark/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { buildProductionServer, createClient, startRelay } from '../support';
import { add, BODIES, ids, now } from '../support/entries';
import { addMember } from '../support/people';
import { Replica, replicaOf } from '../support/replica';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

it('loses no acknowledged write and skips no row when the server is killed or cut off in mid-write', async () => {
  const [owner, member] = await Promise.all([server.signIn(), server.signIn()]);
  const vehicle = await add(owner, 'Vehicle');
  await addMember(owner, vehicle, member);

  const [build, relay] = await Promise.all([buildProductionServer(), startRelay(server.databaseUrl)]);
  onTestFinished(() => Promise.all([build.remove(), relay.close()]));
  const start = () => build.start({ DATABASE_URL: relay.url, SMTP_URL: server.mail.url });
  let running = await start();
  let interrupted = 0;
  let isWriting = true;
  let isOver = false;
  onTestFinished(() => void (isOver = true));

  const persistent = (user) => ({
    async call(...request) {
      for (;;) {
        try {
          return await createClient(running.url, user.session.accessToken).call(...request);
        } catch (error) {
          if (isOver || !(error instanceof TypeError || error.status === 503)) throw error;
          interrupted += 1;
          await setTimeout(25);
        }
      }
    },
  });

  const acknowledged = [];
  async function write(user) {
    const device = { [DEVICE_HEADER]: randomUUID() };
    for (let sequence = 0; isWriting; sequence += 2) {
      const path = `/maintenance/${randomUUID()}`;
      const body = {
        ...BODIES.Maintenance,
        vehicleId: vehicle.id,
        cost: '1',
        currency: 'EUR',
        expenseId: randomUUID(),
      };
      const items = [
        { method: 'PUT', path, body, updatedAt: now(), sequence },
        { method: 'PATCH', path, body: { cost: '2' }, updatedAt: now(), sequence: sequence + 1 },
      ];
      acknowledged.push(
        (await persistent(user).call('sendBatch', { body: { items } }, device)).items[1].body,
      );
    }
  }
  const phone = new Replica(persistent(member));
  async function pull() {
    while (isWriting) await phone.pull();
  }
  const traffic = Promise.all([pull(), ...[owner, member, owner, member].map(write)]);

  const until = (holds) => Promise.race([traffic, vi.waitUntil(holds, { timeout: 60_000, interval: 5 })]);
  async function kill() {
    await running.kill();
    running = await start();
  }
  async function cut() {
    const before = interrupted;
    relay.cut();
    await until(() => interrupted > before);
    relay.mend();
  }
  for (const strike of [kill, cut, kill, cut, () => (isWriting = false)]) {
    const before = acknowledged.length;
    await until(() => acknowledged.length >= before + 25);
    await strike();
  }
  await traffic;
  await phone.pull();

  expect(ids(phone.list('maintenance')).sort()).toEqual(ids(acknowledged).sort());
  expect(phone.list('expenses').map(({ amount }) => amount)).toEqual(acknowledged.map(() => '2'));
  expect(Object.fromEntries(phone.rows)).toEqual(Object.fromEntries((await replicaOf(member)).rows));
  expect(phone.resets).toBe(0);
}, 180_000);
