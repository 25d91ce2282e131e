import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/odomark';

const NO_SUCH_DATABASE = '3D000';

export function configuredDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** The address of another database on the same PostgreSQL server. */
export function siblingUrl(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

function quotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function run(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates the database if it is missing. Fails with a message that says what to set. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await run(databaseUrl, 'SELECT 1').catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return run(siblingUrl(databaseUrl, 'postgres'), `CREATE DATABASE ${quotedName(databaseUrl)}`);
    });
  } catch (cause) {
    const { message, code } = cause as pg.DatabaseError;
    throw new Error(
      `Could not use PostgreSQL (${message || code}).\n` +
        'Start it, or set DATABASE_URL to its address, such as postgres://user:password@localhost:5432/odomark.',
      { cause },
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await run(
    siblingUrl(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${quotedName(databaseUrl)} WITH (FORCE)`,
  );
}
