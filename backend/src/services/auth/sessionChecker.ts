import DataLoader from 'dataloader';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';

/**
 * Requests that arrive together share one query. It always starts after they arrived and nothing is kept,
 * so a sign-out on any process refuses the very next request.
 */
export function sessionChecker(db: EntityManager): (sessionId: string) => Promise<boolean> {
  async function areLive(ids: readonly string[]): Promise<boolean[]> {
    const rows = await sql<{ id: string }>(db, 'SELECT id FROM sessions WHERE id = ANY($1)', [
      [...new Set(ids)],
    ]);
    const live = new Set(rows.map(({ id }) => id));
    return ids.map((id) => live.has(id));
  }
  const loader = new DataLoader(areLive, { cache: false, batchScheduleFn: (run) => setImmediate(run) });
  return (sessionId) => loader.load(sessionId);
}
