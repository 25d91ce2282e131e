import { randomUUID } from 'node:crypto';
import { photoPath } from '@odomark/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { buildProductionServer, sendPhoto, signIn } from '../support';
import { add, creation, ids } from '../support/entries';
import { Replica } from '../support/replica';
import { serverForFile } from '../support/serverForFile';
import { startNginx } from './nginx';
import { startBucket } from './seaweed';

const WRITERS = 6;
const WRITES_EACH = 60;

const server = serverForFile();

/** Repeats a request until it is acknowledged, as the app's queue does. Only 503 may stand in the way. */
async function untilAcknowledged(send: () => Promise<{ status: number }>) {
  let status;
  do ({ status } = await send());
  while (status === 503);
  expect(status).toBe(200);
}

it('loses no acknowledged write when one of two processes behind nginx is killed', async () => {
  const [bucket, build] = await Promise.all([startBucket(), buildProductionServer()]);
  onTestFinished(build.remove);
  const environment = {
    ...bucket.environment,
    PHOTO_DIR: '',
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.mail.url,
  };
  const [doomed, survivor] = await Promise.all([build.start(environment), build.start(environment)]);
  const nginx = await startNginx([doomed, survivor]);

  const user = await signIn({ url: nginx.url, mail: server.mail });
  const vehicle = { kind: 'vehicles' as const, id: (await add(user, 'Vehicle')).id };
  const expenses: string[] = [];
  const photos: string[] = [];

  async function write() {
    for (let count = 1; count <= WRITES_EACH; count++) {
      const expense = creation('Expense', { vehicleId: vehicle.id });
      await untilAcknowledged(() => user.attempt('putExpense', expense));
      const total = expenses.push(expense.params.id);
      if (total === (WRITERS * WRITES_EACH) / 2 + 2) void doomed.kill();
      if (total % 20 > 0) continue;
      const key = randomUUID();
      await untilAcknowledged(() => sendPhoto(user, vehicle, { key }));
      photos.push(key);
    }
  }

  const tablet = new Replica(user);
  async function follow() {
    while (expenses.length < WRITERS * WRITES_EACH) await tablet.pull();
  }
  await Promise.all([follow(), ...Array.from({ length: WRITERS }, write)]);
  await tablet.pull();

  for (const { output } of [doomed, survivor]) expect(output.join()).toContain('/api/expenses/:id');
  expect(ids(tablet.list('expenses')).sort()).toEqual(expenses.sort());
  expect(tablet.account.vehicles[0].photoKeys.sort()).toEqual(photos.sort());
  for (const key of photos) {
    const response = await user.fetch(photoPath(key, 'full'));
    expect(Buffer.from(await response.arrayBuffer()).toString('hex', 0, 2)).toBe('ffd8');
  }

  // The survivor also runs the jobs, on their own schedule.
  expect(await bucket.list()).toContain(`${photos[0]}/full.jpg`);
  await user.call('deleteAccount');
  await vi.waitUntil(async () => (await server.query('SELECT FROM users')).length === 0, {
    timeout: 200_000,
    interval: 500,
  });
  expect(await bucket.list()).not.toContain('.jpg');

  await survivor.kill();
  const orphaned = await user.attempt('getInvite', { params: { code: 'secret-code' } });
  expect(orphaned).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect(await nginx.logs()).toContain('GET /api/invites/ 503');
  expect(await nginx.logs()).not.toContain('secret-code');
});
