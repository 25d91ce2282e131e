import type { Handlers } from '../http/handler';
import { listRoutesOf, readFeed } from '../services/drives/feed';
import { setLiked } from '../services/drives/likes';
import { previewRoute } from '../services/drives/previewRoute';
import { listOwnRoutes, readRoute } from '../services/drives/readRoutes';
import { writeRoute } from '../services/drives/writeRoute';
import { entryWrites } from './entryWrites';

const writes = entryWrites('routes', writeRoute);

export const driveHandlers = {
  putRoute: writes.put,
  editRoute: writes.edit,
  deleteRoute: writes.remove,
  getRoute: ({ params }, { db, userId }) => readRoute(db, userId, params.id),
  listRoutes: ({ query }, { db, userId }) => listOwnRoutes(db, userId, query),
  previewRoute: ({ params, query }, { db, userId }) => previewRoute(db, userId, params.id, query.radiusM),
  likeRoute: ({ params }, { db, userId }) => setLiked(db, userId, params.id, true),
  unlikeRoute: ({ params }, { db, userId }) => setLiked(db, userId, params.id, false),
  feed: ({ query }, { db, userId }) => readFeed(db, userId, query),
  listUserRoutes: ({ params, query }, { db, userId }) => listRoutesOf(db, userId, params.id, query),
} satisfies Handlers;
