import {
  Refusal,
  answeredFriendship,
  requestedFriendship,
  requireOwnFriendship,
  type Friendship,
  type StoredFriendship,
} from '@odomark/core';
import { found, friendshipsOf, membersOf, ownerIdOf, rowsOf, summaryOf } from '../lookups';
import { accountFor, friendshipFor, vehicleFor } from '../served';
import { hasRight, otherUserId, relationTo, requireRight, requireUserRight } from '../standings';
import type { Call, Handlers } from '../state';

function keep(call: Call, friendship: StoredFriendship): Friendship {
  call.state.friendships.set(friendship.id, friendship);
  return friendshipFor(call, friendship);
}

export const peopleHandlers = {
  listFriendships: (_, call) => ({ items: accountFor(call).friendships, cursor: null }),
  answerFriend: ({ params, body }, call) =>
    keep(call, answeredFriendship(call.state.friendships.get(params.id), call.userId, body.status)),
  removeFriend: ({ params }, { state, userId }) =>
    void state.friendships.delete(requireOwnFriendship(state.friendships.get(params.id), userId).id),
  unblockUser: ({ params }, { state, userId }) => void state.users.get(userId)?.blockedIds.delete(params.id),

  findUsers({ query }, call) {
    const items = [...call.state.users.keys()]
      .filter((id) => ['friend', 'stranger'].includes(relationTo(call, id)))
      .map((id) => summaryOf(call.state, id))
      .filter(({ username }) => username.toLowerCase().startsWith(query.username.toLowerCase()));
    return { items, cursor: null };
  },

  getUser({ params }, call) {
    requireUserRight(call, 'view', params.id);
    const vehicles = rowsOf(call.state, 'vehicles', params.id).filter(({ id }) =>
      hasRight(call, 'view', 'vehicles', id),
    );
    return {
      ...summaryOf(call.state, params.id),
      vehicles: vehicles.map((vehicle) => vehicleFor(call, vehicle)),
    };
  },

  requestFriend({ body }, call) {
    const addresseeId = otherUserId(call, body.username);
    const request = {
      id: crypto.randomUUID(),
      requesterId: call.userId,
      addresseeId,
      createdAt: new Date().toISOString(),
    };
    return keep(call, requestedFriendship(friendshipsOf(call.state, call.userId, addresseeId)[0], request));
  },

  blockUser({ params: { id } }, { state, userId }) {
    if (id === userId) throw new Refusal('invalid', { id: 'yourself' });
    const both: (string | null)[] = [userId, summaryOf(state, id).id];
    found(state.users.get(userId)).blockedIds.add(id);
    for (const friendship of friendshipsOf(state, userId, id)) state.friendships.delete(friendship.id);
    for (const member of membersOf(state)) {
      if (both.includes(member.userId) && both.includes(ownerIdOf(state, member))) member.status = 'revoked';
    }
  },

  report({ body }, call) {
    if (body.subject === 'route') requireRight(call, 'view', 'routes', body.subjectId);
    else found(call.state.users.get(body.subjectId));
    call.state.reports.push(body);
  },
} satisfies Partial<Handlers>;
