import { userSummarySchema } from '@odomark/core';
import { fieldsOf, jsonObject } from '../../database/fieldSql';
import { UserEntity } from '../../entities/user';

// Pieces of SQL in which $1 is the reader.

export const FRIEND_IDS = `
  SELECT addressee_id FROM friendships WHERE requester_id = $1 AND status = 'accepted'
  UNION ALL SELECT requester_id FROM friendships WHERE addressee_id = $1 AND status = 'accepted'`;

export const BLOCKED_IDS = `
  SELECT blocked_id FROM blocks WHERE blocker_id = $1
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1`;

export const MEMBER_RIGHTS = `json_build_object('canRoute', can_route, 'recordsAccess', records_access)`;

/** Gives core's `Relation`. */
export function relationSql(userId: string): string {
  return `CASE WHEN ${userId} = $1 THEN 'owner' WHEN ${userId} IN (${BLOCKED_IDS}) THEN 'blocked'
    WHEN ${userId} IN (${FRIEND_IDS}) THEN 'friend' ELSE 'stranger' END`;
}

export function membershipSql(vehicleId: string): string {
  return `(SELECT ${MEMBER_RIGHTS} FROM members
    WHERE user_id = $1 AND vehicle_id = ${vehicleId} AND status = 'accepted')`;
}

export function userSummarySql(alias: string): string {
  return jsonObject(fieldsOf(UserEntity, alias, userSummarySchema));
}
