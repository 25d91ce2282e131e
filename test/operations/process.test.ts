import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  buildProductionServer,
  createClient,
  createDatabase,
  signIn,
  startRelay,
  type ServerBuild,
} from '../support';
import { add, answer, creation } from '../support/entries';
import { serverForFile } from '../support/serverForFile';

const PATIENTLY = { timeout: 30_000 };

const server = serverForFile();
let build: ServerBuild;
beforeAll(async () => void (build = await buildProductionServer()));
afterAll(() => build.remove());

async function start(environment = {}) {
  const started = await build.start({
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.mail.url,
    ...environment,
  });
  onTestFinished(async () => void (await started.kill()));
  return { ...started, guest: createClient(started.url), mail: server.mail };
}

/** Keeps the user's next edit of their profile waiting inside its transaction, until `release` is called. */
async function holdUp<Result>(userId: string, edit: () => Promise<Result>) {
  const runner = server.services.dataSource.createQueryRunner();
  await runner.startTransaction();
  await runner.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
  const pending = edit();
  const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await server.query(waiting)).length > 0, PATIENTLY);
  return { pending, release: () => runner.rollbackTransaction().then(() => runner.release()) };
}

describe('the production server', () => {
  it('does not start without a secret, or without PostgreSQL', async () => {
    await expect(start({ SESSION_SECRET: '' })).rejects.toThrow('SESSION_SECRET: is required');
    const relay = await startRelay(server.databaseUrl);
    onTestFinished(relay.close);
    relay.cut();
    await expect(start({ DATABASE_URL: relay.url })).rejects.toThrow(
      /^Could not use PostgreSQL at DATABASE_URL/,
    );
  });

  it('migrates an empty database while another process does the same, and has no dev controls', async () => {
    const database = await createDatabase();
    onTestFinished(database.drop);
    for (const { guest, url } of await Promise.all([1, 2].map(() => start({ DATABASE_URL: database.url })))) {
      expect(await answer(guest.attempt('health'))).toBe('204');
      expect((await fetch(`${url}/dev/code`)).status).toBe(404);
    }
  });

  it('finishes the requests under way before it stops', async () => {
    const running = await start();
    const user = await signIn(running);
    const edit = await holdUp(user.id, () => user.call('editProfile', { body: { language: 'de' } }));
    const exitCode = running.kill('SIGTERM');
    await vi.waitFor(() => expect(running.guest.call('health')).rejects.toThrow('fetch failed'), PATIENTLY);
    await edit.release();
    expect([(await edit.pending).language, await exitCode]).toEqual(['de', 0]);
  });

  it('answers 503 while PostgreSQL is away, and recovers with no restart', async () => {
    const relay = await startRelay(server.databaseUrl);
    onTestFinished(relay.close);
    const running = await start({ DATABASE_URL: relay.url });
    const user = await signIn(running);
    const edit = await holdUp(user.id, () => user.attempt('editProfile', { body: { language: 'de' } }));

    relay.cut();
    const attempts = [
      edit.pending,
      user.attempt('health'),
      user.attempt('putVehicle', creation('Vehicle')),
      user.attempt('refresh', { body: user.session }),
      user.attempt('requestCode', { body: { email: user.email } }),
    ];
    expect(await Promise.all(attempts.map(answer))).toEqual(attempts.map(() => '503 unavailable'));

    await edit.release();
    relay.mend();
    expect(await add(user, 'Vehicle')).toMatchObject({ ownerId: user.id });
    expect((await user.call('getProfile')).language).toBeNull();
  });

  it('says when mail cannot be sent, and holds those tries against nobody', async () => {
    const relay = await startRelay(server.mail.url);
    onTestFinished(relay.close);
    const running = await start({ SMTP_URL: relay.url, CODES_PER_ADDRESS: '1' });
    const body = { email: 'patient@example.com' };

    relay.cut();
    for (let tries = 0; tries < 4; tries++) {
      expect(await answer(running.guest.attempt('requestCode', { body }))).toBe('503 mail_unavailable');
    }
    expect(await answer(running.guest.attempt('health'))).toBe('204');
    relay.mend();
    expect((await signIn(running, body.email)).session.user).toMatchObject(body);
  });
});
