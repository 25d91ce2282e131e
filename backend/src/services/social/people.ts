import { Refusal, requireOtherUser, type Relation, type UserSummary } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { BLOCKED_IDS, relationSql, userSummarySql } from '../access/relations';
import { lockCounters } from '../changes/counters';

interface Person {
  user: UserSummary;
  relation: Relation;
}

const SEARCH_RESULTS = 20;

const PEOPLE = `
  SELECT ${userSummarySql('users')} AS "user", ${relationSql('users.id')} AS relation
  FROM users WHERE deleted_at IS NULL`;

// A tilde sorts after every character that a username may hold.
const BY_PREFIX = `${PEOPLE}
  AND lower(username) ~>=~ $2 AND lower(username) ~<~ ($2 || '~') AND id <> $1 AND id NOT IN (${BLOCKED_IDS})
  ORDER BY lower(username) USING ~<~ LIMIT ${SEARCH_RESULTS}`;

/** Finds a user even across a block. */
export async function requireUser(db: EntityManager, userId: string, id: string): Promise<Person> {
  const [person] = await sql<Person>(db, `${PEOPLE} AND id = $2`, [userId, id]);
  if (!person) throw new Refusal('not_found');
  return person;
}

export async function requireVisibleUser(db: EntityManager, userId: string, id: string): Promise<Person> {
  const person = await requireUser(db, userId, id);
  if (person.relation === 'blocked') throw new Refusal('not_found');
  return person;
}

/** Usernames that begin with the text, so an exact match comes first. */
export async function searchUsers(db: EntityManager, userId: string, text: string): Promise<UserSummary[]> {
  return (await sql<Person>(db, BY_PREFIX, [userId, text.toLowerCase()])).map(({ user }) => user);
}

/** Locks the caller and the user whom they named, so that neither can block the other or leave meanwhile. */
export async function lockNamedUser(
  db: EntityManager,
  userId: string,
  username: string,
): Promise<UserSummary> {
  const [named] = await sql<Person>(db, `${PEOPLE} AND lower(username) = $2`, [
    userId,
    username.toLowerCase(),
  ]);
  const { id } = requireOtherUser(named).user;
  await lockCounters(db, 'user', [userId, id]);
  await requireUser(db, userId, userId);
  return requireOtherUser(await requireUser(db, userId, id)).user;
}
