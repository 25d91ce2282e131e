import type { Handlers } from '../http/handler';
import { readVehiclesOf } from '../services/entries/readVehicles';
import { fileReport } from '../services/moderation/reports';
import { blockUser, unblockUser } from '../services/social/blocks';
import { requireVisibleUser, searchUsers } from '../services/social/people';

export const peopleHandlers = {
  async findUsers({ query }, { db, userId }) {
    return { items: await searchUsers(db, userId, query.username), cursor: null };
  },
  async getUser({ params }, { db, userId }) {
    const { user } = await requireVisibleUser(db, userId, params.id);
    return { ...user, vehicles: await readVehiclesOf(db, userId, user.id) };
  },
  blockUser: ({ params }, { db, userId }) => blockUser(db, userId, params.id),
  unblockUser: ({ params }, { db, userId }) => unblockUser(db, userId, params.id),
  report: ({ body }, { db, userId }) => fileReport(db, userId, body),
} satisfies Handlers;
