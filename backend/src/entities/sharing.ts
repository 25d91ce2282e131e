import type { ReportReason, StoredFriendship, StoredMember } from '@odomark/core';
import { flag, instant, key, optional, table, text, uuid } from './columns';

export const FriendshipEntity = table<StoredFriendship>('friendships', {
  id: key,
  requesterId: uuid,
  addresseeId: uuid,
  status: text,
  createdAt: instant,
});

export const BlockEntity = table<{ blockerId: string; blockedId: string }>('blocks', {
  blockerId: key,
  blockedId: key,
});

export const LikeEntity = table<{ routeId: string; userId: string }>('likes', { routeId: key, userId: key });

/** Revoked rows stay, since they name everyone who may have routes or records on the vehicle. */
export const MemberEntity = table<StoredMember>('members', {
  id: key,
  vehicleId: uuid,
  userId: optional(uuid),
  inviteCode: optional(text),
  canRoute: flag,
  recordsAccess: text,
  status: text,
  expiresAt: instant,
  createdAt: instant,
});

interface Report {
  id: string;
  reporterId: string;
  /** Who is reported, or whose route. */
  userId: string;
  routeId: string | null;
  reason: ReportReason;
  note: string;
  createdAt: string;
  resolvedAt: string | null;
}

export const ReportEntity = table<Report>('reports', {
  id: key,
  reporterId: uuid,
  userId: uuid,
  routeId: optional(uuid),
  reason: text,
  note: text,
  createdAt: instant,
  resolvedAt: optional(instant),
});
