import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Environment } from '@odomark/backend';
import ecosystem from '../../backend/ecosystem.config.json' with { type: 'json' };
import { DEV_ENVIRONMENT } from '../../dev/server';

const BACKEND = fileURLToPath(new URL('../../backend', import.meta.url));

const DEPLOYED = ecosystem.apps[0]!;
const NODE_FLAGS = DEPLOYED.node_args.split(' ').filter((flag) => !flag.startsWith('--env-file'));

const run = promisify(execFile);

interface ServerProcess {
  url: string;
  /** Every line that it has printed. */
  output: string[];
  /** Resolves with the exit code once it has gone. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ServerBuild {
  /** Needs DATABASE_URL and SMTP_URL. Rejects with what the server printed if it does not come up. */
  start(environment: Environment): Promise<ServerProcess>;
  operate(words: string[], environment: Environment): Promise<string>;
  /** Also kills whatever is still running. */
  remove(): Promise<void>;
}

/** The production build in a folder of its own. Its processes run with the deployed flags and share their photos. */
export async function buildProductionServer(): Promise<ServerBuild> {
  const folder = join(BACKEND, '.cache', randomUUID());
  await run(process.execPath, ['build.mjs', folder], { cwd: BACKEND });
  const postgresVariables = Object.entries(process.env).filter(([name]) => /^(PG|HOME$|USER$)/.test(name));
  const defaults = {
    ...Object.fromEntries(postgresVariables),
    ...DEV_ENVIRONMENT,
    ...DEPLOYED.env,
    NODE_ENV: 'production' as const,
    PORT: '0',
    LOG_LEVEL: 'info',
    DATABASE_POOL_SIZE: '5',
    PHOTO_DIR: join(folder, 'photos'),
  };
  const kills: ServerProcess['kill'][] = [];

  return {
    start(environment) {
      const child = spawn(process.execPath, [...NODE_FLAGS, join(folder, 'server.js')], {
        env: { ...defaults, ...environment },
      });
      const gone = once(child, 'close').then(([code]) => code);
      const kill: ServerProcess['kill'] = (signal = 'SIGKILL') => {
        child.kill(signal);
        return gone;
      };
      kills.push(kill);
      const output: string[] = [];
      return new Promise((resolve, reject) => {
        for (const input of [child.stdout, child.stderr]) {
          createInterface({ input }).on('line', (line) => {
            output.push(line);
            const url = /listening at (http[^"]+)/.exec(line)?.[1];
            if (url) resolve({ url, output, kill });
          });
        }
        void gone.then(() => reject(new Error(output.join('\n'))));
      });
    },

    async operate(words, environment) {
      const env = { ...defaults, ...environment };
      return (await run(process.execPath, [join(folder, 'operator.js'), ...words], { env })).stdout;
    },

    async remove() {
      await Promise.all(kills.map((kill) => kill()));
      await rm(folder, { recursive: true });
    },
  };
}
