import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer';
import { isPassingFailure } from './database/errors';
import { exitWith } from './exitWith';
import { startScheduler } from './jobs/scheduler';
import { createLogger } from './logger';
import { openServices } from './serverServices';
import { readSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLogger(settings.logLevel);
  const services = await openServices(settings, log);
  const scheduler = await startScheduler(services);
  const app = await buildServer(services);

  // pg-boss does not await the query that marks a job as done, so an outage at that moment surfaces here.
  process.on('unhandledRejection', (err) => {
    if (!isPassingFailure(err)) throw err;
    log.error({ err }, 'unavailable');
  });
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: log, skip: ['unhandledRejection'] },
    async ({ err, signal }) => {
      log[err ? 'fatal' : 'info']({ err, signal }, 'stopping');
      await Promise.all([app.close(), scheduler.stop()]);
      await services.dataSource.destroy();
    },
  );
  await app.listen({ host: settings.host, port: settings.port });
  // PM2 waits for this before it restarts the next process.
  process.send?.('ready');
}

await serve().catch(exitWith);
