import { Refusal, type UserSummary } from '@odomark/core';
import { Any, type EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { BlockEntity, FriendshipEntity, MemberEntity } from '../../entities/sharing';
import { userSummarySql } from '../access/relations';
import { lockCounters, revise } from '../changes/counters';
import { between } from './friendships';
import { requireUser } from './people';

const LIST = `
  SELECT ${userSummarySql('users')} AS "user" FROM blocks JOIN users ON id = blocked_id
  WHERE blocker_id = $1 ORDER BY lower(username)`;

const MEMBERSHIPS_BETWEEN = `
  SELECT members.id, vehicle_id AS "vehicleId" FROM members JOIN vehicles ON vehicles.id = vehicle_id
  WHERE user_id = ANY($1) AND owner_id = ANY($1) AND status <> 'revoked'`;

export async function listBlocked(db: EntityManager, userId: string): Promise<UserSummary[]> {
  return (await sql<{ user: UserSummary }>(db, LIST, [userId])).map(({ user }) => user);
}

/** Also ends the two users' friendship, and their places on each other's vehicles. */
export function blockUser(manager: EntityManager, blockerId: string, blockedId: string): Promise<void> {
  const both = [blockerId, blockedId];
  return manager.transaction(async (db) => {
    if (blockerId === blockedId) throw new Refusal('invalid', { id: 'yourself' });
    await lockCounters(db, 'user', both);
    await requireUser(db, blockerId, blockedId);
    const members = await sql<{ id: string; vehicleId: string }>(db, MEMBERSHIPS_BETWEEN, [both]);
    const vehicleIds = members.map(({ vehicleId }) => vehicleId);
    await lockCounters(db, 'vehicle', vehicleIds);

    await db
      .createQueryBuilder()
      .insert()
      .into(BlockEntity)
      .values({ blockerId, blockedId })
      .orIgnore()
      .execute();
    await db.delete(FriendshipEntity, between(blockerId, blockedId));
    await db.update(MemberEntity, { id: Any(members.map(({ id }) => id)) }, { status: 'revoked' });
    await revise(db, 'user', both);
    await revise(db, 'vehicle', vehicleIds);
  });
}

export function unblockUser(manager: EntityManager, blockerId: string, blockedId: string): Promise<void> {
  return manager.transaction(async (db) => {
    await revise(db, 'user', [blockerId]);
    await db.delete(BlockEntity, { blockerId, blockedId });
  });
}
