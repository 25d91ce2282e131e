import { hash } from 'node:crypto';
import { may, type Membership } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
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

interface Row extends Head {
  revision: string;
  lapsed: boolean | null;
  /** Null for the user's own, and for an invite that is still pending. */
  membership: Membership | null;
  isOwn: boolean;
}

// A subscription lapses with no write, so whether it has is part of the account's version.
const HEADS = `
  SELECT scope, counters.id, seq::float8, eras, revision, membership, owner_id = $1 AS "isOwn",
    (SELECT plan_expires_at <= $2 FROM users WHERE id = owner_id) AS lapsed
  FROM (
    SELECT 'user' AS scope, $1::uuid AS id, NULL::json AS membership
    UNION ALL SELECT 'vehicle', id, NULL FROM vehicles WHERE owner_id = $1
    UNION ALL SELECT 'vehicle', vehicle_id, CASE WHEN status = 'accepted'
      THEN json_build_object('canRoute', can_route, 'recordsAccess', records_access) END
    FROM members WHERE user_id = $1 AND status <> 'revoked'
  ) shown JOIN change_counters counters USING (scope, id)
  ORDER BY scope, id`;

export async function readHeads(db: EntityManager, userId: string): Promise<Heads> {
  const rows = await sql<Row>(db, HEADS, [userId, new Date()]);
  const version = rows.map(({ revision, lapsed }) => revision + lapsed).join();
  return {
    account: hash('sha256', version).slice(0, 16),
    readable: rows.filter(({ isOwn, membership }) =>
      may('readRecords', { relation: isOwn ? 'owner' : 'stranger', visibility: 'private', membership }),
    ),
  };
}
