import { randomUUID } from 'node:crypto';
import {
  answeredFriendship,
  friendshipSchema,
  requestedFriendship,
  requireOwnFriendship,
  type Friendship,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { fieldsOf, selectList } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import { FriendshipEntity } from '../../entities/sharing';
import { userSummarySql } from '../access/relations';
import { lockCounters, revise } from '../changes/counters';
import { lockNamedUser, requireUser } from './people';

const LIST = `
  SELECT ${selectList({ ...fieldsOf(FriendshipEntity, 'friendships', friendshipSchema), user: userSummarySql('users') })}
  FROM friendships JOIN users ON users.id = CASE WHEN requester_id = $1 THEN addressee_id ELSE requester_id END
  WHERE $1 IN (requester_id, addressee_id) AND status <> 'declined'
  ORDER BY friendships.created_at DESC, friendships.id`;

export function between(a: string, b: string): Pick<Friendship, 'requesterId' | 'addresseeId'>[] {
  return [
    { requesterId: a, addresseeId: b },
    { requesterId: b, addresseeId: a },
  ];
}

async function lockBothSides(db: EntityManager, userId: string, id: string): Promise<string[]> {
  const { requesterId, addresseeId } = requireOwnFriendship(
    await db.findOneBy(FriendshipEntity, { id }),
    userId,
  );
  await lockCounters(db, 'user', [requesterId, addresseeId]);
  return [requesterId, addresseeId];
}

/** Friends and open requests, in both directions. */
export function listFriendships(db: EntityManager, userId: string): Promise<Friendship[]> {
  return sql(db, LIST, [userId]);
}

export function requestFriend(manager: EntityManager, userId: string, username: string): Promise<Friendship> {
  return manager.transaction(async (db) => {
    const user = await lockNamedUser(db, userId, username);
    const friendship = requestedFriendship(await db.findOneBy(FriendshipEntity, between(userId, user.id)), {
      id: randomUUID(),
      requesterId: userId,
      addresseeId: user.id,
      createdAt: new Date().toISOString(),
    });
    await db.upsert(FriendshipEntity, friendship, ['id']);
    await revise(db, 'user', [userId, user.id]);
    return { ...friendship, user };
  });
}

export function answerFriend(
  manager: EntityManager,
  userId: string,
  id: string,
  status: 'accepted' | 'declined',
): Promise<Friendship> {
  return manager.transaction(async (db) => {
    const sides = await lockBothSides(db, userId, id);
    const friendship = answeredFriendship(await db.findOneBy(FriendshipEntity, { id }), userId, status);
    await db.update(FriendshipEntity, { id }, { status });
    await revise(db, 'user', sides);
    return { ...friendship, user: (await requireUser(db, userId, friendship.requesterId)).user };
  });
}

export function removeFriend(manager: EntityManager, userId: string, id: string): Promise<void> {
  return manager.transaction(async (db) => {
    const sides = await lockBothSides(db, userId, id);
    await db.delete(FriendshipEntity, { id });
    await revise(db, 'user', sides);
  });
}
