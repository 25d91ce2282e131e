import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { lockCounters, lockFoundUsers, revise } from './counters';

async function idsOf(db: EntityManager, statement: string, userId: string): Promise<string[]> {
  return (await sql<{ id: string }>(db, statement, [userId])).map(({ id }) => id);
}

/** The user, and everyone who lists them as a friend, in a request or as blocked. */
export function usersShowing(db: EntityManager, userId: string): Promise<string[]> {
  const statement = `
    SELECT $1::uuid AS id
    UNION SELECT addressee_id FROM friendships WHERE requester_id = $1
    UNION SELECT requester_id FROM friendships WHERE addressee_id = $1
    UNION SELECT blocker_id FROM blocks WHERE blocked_id = $1`;
  return idsOf(db, statement, userId);
}

/** The user's own vehicles, and those to which they have ever been invited. */
export function vehiclesShowing(db: EntityManager, userId: string): Promise<string[]> {
  const statement = `
    SELECT id FROM vehicles WHERE owner_id = $1 UNION SELECT vehicle_id FROM members WHERE user_id = $1`;
  return idsOf(db, statement, userId);
}

/** Call it last in the transaction that changed a user's profile, avatar or plan. */
export async function accountChanged(db: EntityManager, userId: string): Promise<void> {
  await revise(db, 'user', await lockFoundUsers(db, () => usersShowing(db, userId)));
  const vehicleIds = await vehiclesShowing(db, userId);
  await lockCounters(db, 'vehicle', vehicleIds);
  await revise(db, 'vehicle', vehicleIds);
}
