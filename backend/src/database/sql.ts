import pg from 'pg';
import type { EntityManager } from 'typeorm';

// A calendar day has no time zone, so it stays text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (day) => day);

const statementNames = new Map<string, string>();

/**
 * Runs a prepared statement on the manager's connection, and so inside its transaction if it has one.
 * PostgreSQL keeps each distinct `text` for the life of the connection: values belong in `values`.
 */
export async function sql<Row = unknown>(
  db: EntityManager,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  const runner = db.queryRunner ?? db.dataSource.createQueryRunner();
  try {
    const connection: pg.PoolClient = await runner.connect();
    return (await connection.query({ name, text, values, types })).rows;
  } finally {
    if (!db.queryRunner) await runner.release();
  }
}
