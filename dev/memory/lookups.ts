import {
  Refusal,
  activePlan,
  type EntryKind,
  type EntryRows,
  type Page,
  type Plan,
  type StoredFriendship,
  type StoredMember,
  type UserSummary,
} from '@odomark/core';
import type { State } from './state';

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Refusal('not_found');
  return value;
}

export function rowOf<Kind extends EntryKind>(
  state: State,
  kind: Kind,
  id: string | null,
): EntryRows[Kind] | undefined {
  return state.entries[kind].get(id ?? '')?.row ?? undefined;
}

/** Those of one user or vehicle, or everyone's. */
export function rowsOf<Kind extends EntryKind>(
  state: State,
  kind: Kind,
  parentId?: string,
): EntryRows[Kind][] {
  return [...state.entries[kind].values()]
    .filter((entry) => parentId === undefined || entry.parentId === parentId)
    .flatMap(({ row }) => (row ? [row] : []));
}

export function summaryOf(state: State, userId: string): UserSummary {
  const { id, username, avatarKey } = found(state.users.get(userId)).profile;
  return { id, username, avatarKey };
}

export function userIdNamed(state: State, username: string): string | undefined {
  return [...state.users.values()].find(
    ({ profile }) => profile.username.toLowerCase() === username.toLowerCase(),
  )?.profile.id;
}

export function planOf(state: State, userId: string): Plan {
  return activePlan(found(state.users.get(userId)).profile, Date.now());
}

export function membersOf(state: State, vehicleId?: string): StoredMember[] {
  return [...state.members.values()].filter(
    (member) => member.status !== 'revoked' && (vehicleId === undefined || member.vehicleId === vehicleId),
  );
}

export function ownerIdOf(state: State, { vehicleId }: StoredMember): string {
  return found(rowOf(state, 'vehicles', vehicleId)).ownerId;
}

export function friendshipsOf(state: State, ...userIds: string[]): StoredFriendship[] {
  return [...state.friendships.values()].filter(({ requesterId, addresseeId }) =>
    userIds.every((id) => id === requesterId || id === addresseeId),
  );
}

/** Pages by key, highest first. */
export function paged<Item extends { id: string }>(
  items: Item[],
  sortedBy: (item: Item) => string,
  { cursor, limit }: { cursor?: string; limit: number },
): Page<Item> {
  const keyOf = (item: Item): string => sortedBy(item) + item.id;
  const rest = items
    .filter((item) => !cursor || keyOf(item) < cursor)
    .sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
  return { items: rest.slice(0, limit), cursor: rest.length > limit ? keyOf(found(rest[limit - 1])) : null };
}
