import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { JOBS } from '@odomark/backend';
import { startDevServer, type DevServer, type DevServerOptions } from '../../dev/server';
import { createClient, signIn, type Client, type TestUser } from './client';
import { createDatabase } from './database';

export interface TestServer extends DevServer {
  databaseUrl: string;
  photoDir: string;
  /** Signed out. */
  guest: Client;
  signIn(email?: string): Promise<TestUser>;
  /** No job runs by itself here. */
  runJob(name: keyof typeof JOBS): Promise<void>;
  query<Row = Record<string, unknown>>(text: string, values?: unknown[]): Promise<Row[]>;
}

/** The dev server in this process. A database or photo folder that is not given is made, and removed on `close`. */
export async function startTestServer(options: Partial<DevServerOptions> = {}): Promise<TestServer> {
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: undefined }
    : await createDatabase();
  const photoDir = options.photoDir ?? (await mkdtemp(join(tmpdir(), 'odomark-photos-')));

  async function cleanUp(): Promise<void> {
    await database.drop?.();
    if (!options.photoDir) await rm(photoDir, { recursive: true, force: true });
  }

  const server = await startDevServer({
    port: 0,
    jobs: false,
    ...options,
    databaseUrl: database.url,
    photoDir,
    environment: { DATABASE_POOL_SIZE: '5', ...options.environment },
  }).catch(async (error: unknown) => {
    await cleanUp();
    throw error;
  });
  return {
    ...server,
    databaseUrl: database.url,
    photoDir,
    guest: createClient(server.url),
    signIn: (email) => signIn(server, email),
    runJob: (name) => JOBS[name].run(server.services),
    query: (text, values) => server.services.dataSource.query(text, values),
    close: () => server.close().finally(cleanUp),
  };
}
