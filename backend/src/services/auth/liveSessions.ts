import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { together } from '../../database/together';

const SESSIONS_PER_QUERY = 64;

async function areLive(db: EntityManager, ids: readonly string[]): Promise<boolean[]> {
  const rows = await sql<{ id: string }>(db, 'SELECT id FROM sessions WHERE id = ANY($1)', [
    [...new Set(ids)],
  ]);
  const live = new Set(rows.map(({ id }) => id));
  return ids.map((id) => live.has(id));
}

/** Always asks the database, so a sign-out on any process refuses the very next request. */
export const isSessionLive = together(areLive, SESSIONS_PER_QUERY);
