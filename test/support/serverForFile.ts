import { afterAll, beforeAll } from 'vitest';
import type { DevServerOptions } from '../../dev/server';
import { startTestServer, type TestServer } from './server';

/** One server for a Vitest file, filled in before its first test. The journeys load index.ts, so it stays out of that. */
export function serverForFile(options?: Partial<DevServerOptions>) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}
