import { hash } from 'node:crypto';
import { groupInto, may, type Membership } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { forEachId } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import { together } from '../../database/together';
import { MEMBER_RIGHTS } from '../access/relations';
import type { Scope } from './counters';

/** How far one counter has got. */
export interface Head {
  scope: Scope;
  id: string;
  seq: number;
  /** The last number given out in each era. */
  eras: Record<string, number>;
}

export interface Heads {
  /** Changes whenever anything in the user's account does. */
  account: string;
  /** The user's own counter, then those of the vehicles whose records they may read. */
  readable: Head[];
}

const USERS_PER_QUERY = 64;

interface Row extends Head {
  userId: string;
  revision: string;
  lapsed: boolean | null;
  /** Null for the user's own, and for an invite that is still pending. */
  membership: Membership | null;
  isOwn: boolean;
}

// A subscription lapses with no write, so whether it has is part of the account's version.
const OF_ONE_USER = `
  SELECT wanted.id AS "userId", scope, id, seq::float8, eras, revision, membership, owner_id = wanted.id AS "isOwn",
    (SELECT plan_expires_at <= $2 FROM users WHERE id = owner_id) AS lapsed
  FROM (
    SELECT 'user' AS scope, wanted.id, NULL::json AS membership
    UNION ALL SELECT 'vehicle', id, NULL FROM vehicles WHERE owner_id = wanted.id
    UNION ALL SELECT 'vehicle', vehicle_id, CASE WHEN status = 'accepted' THEN ${MEMBER_RIGHTS} END
    FROM members WHERE user_id = wanted.id AND status <> 'revoked'
  ) shown JOIN change_counters USING (scope, id)`;

const HEADS = `${forEachId('$1', OF_ONE_USER)} ORDER BY scope, id`;

function toHeads(rows: readonly Row[]): Heads {
  const version = rows.map(({ revision, lapsed }) => revision + lapsed).join();
  return {
    account: hash('sha256', version).slice(0, 16),
    readable: rows.filter(({ isOwn, membership }) =>
      may('readRecords', { relation: isOwn ? 'owner' : 'stranger', visibility: 'private', membership }),
    ),
  };
}

async function readHeadsOfAll(db: EntityManager, userIds: readonly string[]): Promise<Heads[]> {
  const rows = await sql<Row>(db, HEADS, [[...new Set(userIds)], new Date()]);
  const byUser = groupInto(rows, ({ userId }) => userId);
  return userIds.map((userId) => toHeads(byUser.get(userId) ?? []));
}

export const readHeads = together(readHeadsOfAll, USERS_PER_QUERY);
