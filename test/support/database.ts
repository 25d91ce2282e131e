import { randomBytes } from 'node:crypto';
import { configuredDatabaseUrl, dropDatabase, ensureDatabase, siblingUrl } from '../../dev/server/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the one in DATABASE_URL, which is itself never touched. */
export async function createDatabase(): Promise<TestDatabase> {
  const url = siblingUrl(configuredDatabaseUrl(), `odomark_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
