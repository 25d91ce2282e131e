import type { Handlers } from '../http/handler';
import { answerFriend, listFriendships, removeFriend, requestFriend } from '../services/social/friendships';

export const friendshipHandlers = {
  listFriendships: async (_input, { db, userId }) => ({
    items: await listFriendships(db, userId),
    cursor: null,
  }),
  requestFriend: ({ body }, { db, userId }) => requestFriend(db, userId, body.username),
  answerFriend: ({ params, body }, { db, userId }) => answerFriend(db, userId, params.id, body.status),
  removeFriend: ({ params }, { db, userId }) => removeFriend(db, userId, params.id),
} satisfies Handlers;
