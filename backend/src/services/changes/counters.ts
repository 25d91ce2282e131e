import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';

/**
 * Every user and every vehicle has a counter that numbers its changes: a user's routes, a vehicle's records.
 * A counter stays locked until commit, so numbers become visible in order and a pull can skip none.
 * The same lock guards whatever the user or vehicle holds, such as rights and limits.
 */
export type Scope = 'user' | 'vehicle';

// Any restore gives the table a new file or the database server a new start, and so begins a new era.
const ERA = `left(md5(pg_postmaster_start_time() || pg_relation_filepath('change_counters')), 8)`;

/**
 * SQL that takes `count` numbers from the counters of `scope` that match `which`, returning each one's number
 * `before` that. A new revision tells the pull that the accounts which show this user or vehicle have changed.
 */
export function advanceSql(scope: Scope, which: string, count: string, revises: string): string {
  return `
    UPDATE change_counters SET
      seq = seq + ${count},
      eras = eras || jsonb_build_object(${ERA}, seq + ${count}),
      revision = CASE WHEN ${revises} THEN gen_random_uuid() ELSE revision END
    WHERE scope = '${scope}' AND ${which}
    RETURNING seq - ${count} AS before`;
}

/** To rule out deadlocks, a transaction locks all its users in one call, then all its vehicles in one. */
export async function lockCounters(db: EntityManager, scope: Scope, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const lock = 'SELECT FROM change_counters WHERE scope = $1 AND id = ANY($2) ORDER BY id FOR NO KEY UPDATE';
  await sql(db, lock, [scope, ids]);
}

/** Locks a set of users that may grow during the wait, in which case it lets go and starts again. */
export async function lockFoundUsers(db: EntityManager, find: () => Promise<string[]>): Promise<string[]> {
  await db.query('SAVEPOINT found_users');
  for (let ids = await find(); ;) {
    await lockCounters(db, 'user', ids);
    const locked = new Set(ids);
    ids = await find();
    if (ids.every((id) => locked.has(id))) return ids;
    await db.query('ROLLBACK TO SAVEPOINT found_users');
  }
}

/** Has the account sent again to these users, or to the owners, members and invitees of these vehicles. */
export async function revise(db: EntityManager, scope: Scope, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await sql(db, advanceSql(scope, 'id = ANY($1)', '1', 'true'), [ids]);
}
