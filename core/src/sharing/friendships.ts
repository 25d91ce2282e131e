import type { Relation } from '../access';
import { Refusal } from '../messages';
import type { Friendship } from '../model';

/** Two people have at most one, whichever of them asked. */
export type StoredFriendship = Omit<Friendship, 'user'>;

/** For the username typed into a friend request or an invite. A block looks the same as no such user. */
export function requireOtherUser<User extends { relation: Relation }>(user: User | undefined): User {
  if (!user || user.relation === 'blocked') throw new Refusal('invalid', { username: 'unknownUser' });
  if (user.relation === 'owner') throw new Refusal('invalid', { username: 'yourself' });
  return user;
}

/** Asking someone who has already asked you accepts their request. Asking twice changes nothing. */
export function requestedFriendship(
  existing: StoredFriendship | null | undefined,
  request: Omit<StoredFriendship, 'status'>,
): StoredFriendship {
  if (!existing) return { ...request, status: 'pending' };
  if (existing.status === 'declined') return { ...request, id: existing.id, status: 'pending' };
  return existing.addresseeId === request.requesterId ? { ...existing, status: 'accepted' } : existing;
}

export function requireOwnFriendship(
  friendship: StoredFriendship | null | undefined,
  userId: string,
): StoredFriendship {
  if (friendship?.requesterId === userId || friendship?.addresseeId === userId) return friendship;
  throw new Refusal('not_found');
}

export function answeredFriendship(
  existing: StoredFriendship | null | undefined,
  userId: string,
  status: 'accepted' | 'declined',
): StoredFriendship {
  const friendship = requireOwnFriendship(existing, userId);
  const isOpen = friendship.status === 'pending' || friendship.status === status;
  if (friendship.addresseeId !== userId || !isOpen) throw new Refusal('forbidden');
  return { ...friendship, status };
}
