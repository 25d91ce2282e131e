import type { EntityManager } from 'typeorm';

/** Runs `work` with the same call, on a transaction of its database. */
export function inTransaction<Call extends { db: EntityManager }, Result>(
  call: Call,
  work: (call: Call) => Promise<Result>,
): Promise<Result> {
  return call.db.transaction((db) => work({ ...call, db }));
}
