import {
  may,
  readOnlyVehicleIds,
  requireOtherUser,
  requirePermission,
  type Action,
  type Relation,
  type Standing,
} from '@odomark/core';
import { found, friendshipsOf, membersOf, planOf, rowOf, rowsOf, userIdNamed } from './lookups';
import type { Call } from './state';

type Guarded = 'vehicles' | 'routes';

export function relationTo({ state, userId }: Call, otherId: string): Relation {
  if (userId === otherId) return 'owner';
  const other = state.users.get(otherId);
  if (!other || other.blockedIds.has(userId) || state.users.get(userId)?.blockedIds.has(otherId))
    return 'blocked';
  return friendshipsOf(state, userId, otherId)[0]?.status === 'accepted' ? 'friend' : 'stranger';
}

export function standingOn(call: Call, kind: Guarded, id: string | null): Standing | undefined {
  const { state, userId } = call;
  const row = rowOf(state, kind, id);
  if (!row) return undefined;
  if ('userId' in row) return { relation: relationTo(call, row.userId), visibility: row.visibility };
  const member = membersOf(state, row.id).find(
    (each) => each.userId === userId && each.status === 'accepted',
  );
  return {
    relation: relationTo(call, row.ownerId),
    visibility: row.profileVisibility,
    membership: member ? { canRoute: member.canRoute, recordsAccess: member.recordsAccess } : null,
    readOnly: readOnlyVehicleIds(rowsOf(state, 'vehicles', row.ownerId), planOf(state, row.ownerId)).has(
      row.id,
    ),
  };
}

export function hasRight(call: Call, action: Action, kind: Guarded, id: string): boolean {
  return may(action, found(standingOn(call, kind, id)));
}

export function requireRight(call: Call, action: Action, kind: Guarded, id: string): void {
  requirePermission(action, found(standingOn(call, kind, id)));
}

export function requireUserRight(call: Call, action: Action, userId: string): void {
  requirePermission(action, { relation: relationTo(call, userId), visibility: 'public' });
}

export function otherUserId(call: Call, username: string): string {
  const id = userIdNamed(call.state, username);
  return requireOtherUser(id === undefined ? undefined : { id, relation: relationTo(call, id) }).id;
}
