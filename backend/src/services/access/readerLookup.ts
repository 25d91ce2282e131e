import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { together } from '../../database/together';

const LOOKUPS_PER_QUERY = 16;

type Asked = [readerId: string, id: string];

export type ReaderLookup<Row> = (db: EntityManager, asked: Asked) => Promise<Row | undefined>;

/**
 * Runs a statement that finds at most one row for reader $1 and id $2. Starting a statement that works out a
 * reader's rights costs more than running it, so lookups that arrive together share one. Nothing is kept.
 */
export function readerLookup<Row>(statement: string): ReaderLookup<Row> {
  const forOne = statement.replaceAll('$1', 'asked.reader').replaceAll('$2', 'asked.target');
  const forAll = `
    SELECT turn::integer, found.*
    FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[])) WITH ORDINALITY asked(reader, target, turn),
      LATERAL (${forOne} OFFSET 0) found`;

  return together(async (db, asked: readonly Asked[]) => {
    const values = [asked.map(([readerId]) => readerId), asked.map(([, id]) => id)];
    const rows = await sql<Row & { turn: number }>(db, forAll, values);
    const byTurn = new Map(rows.map(({ turn, ...row }) => [turn, row as Row]));
    return asked.map((_, index) => byTurn.get(index + 1));
  }, LOOKUPS_PER_QUERY);
}
