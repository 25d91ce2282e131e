import PgBoss from 'pg-boss';
import type { Services } from '../serverServices';
import { JOBS } from './jobs';

const RETRY_DELAY_S = 1800;
const STOP_TIMEOUT_MS = 10_000;

async function schedule(boss: PgBoss, services: Services): Promise<void> {
  for (const [name, { cron, run, retryLimit, timeoutMinutes }] of Object.entries(JOBS)) {
    const queue = {
      name,
      policy: 'short',
      retryLimit,
      retryDelay: RETRY_DELAY_S,
      expireInMinutes: timeoutMinutes,
    } as const;
    await boss.createQueue(name, queue);
    await boss.updateQueue(name, queue);
    await boss.schedule(name, cron);
    await boss.work(name, { pollingIntervalSeconds: 10 }, () =>
      run(services).catch((err: unknown) => {
        services.log.error({ err, job: name }, 'job failed');
        // pg-boss stores what is thrown, and a database error holds the values that it was sent.
        throw new Error('See the log.');
      }),
    );
  }
}

/** Every process runs one. PostgreSQL hands each job that falls due to just one of them. */
export async function startScheduler(services: Services): Promise<{ stop(): Promise<void> }> {
  const { settings, log, dataSource } = services;
  const boss = new PgBoss({
    connectionString: settings.databaseUrl,
    application_name: 'odomark jobs',
    max: 2,
  });
  boss.on('error', ({ message }) => log.error({ err: new Error(message) }, 'scheduler failed'));
  // Two processes that create the same queues at once can deadlock.
  await dataSource.transaction(async (db) => {
    await db.query(`SELECT pg_advisory_xact_lock(hashtext('odomark scheduler'))`);
    await schedule(await boss.start(), services);
  });
  return { stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }) };
}
