import { Refusal, type SharedRoute } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { selectList } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import { LikeEntity } from '../../entities/sharing';
import { requireRight } from '../access/standingOn';
import { LIKE_FIELDS } from './sharedRoutes';

type Likes = Pick<SharedRoute, 'likeCount' | 'liked'>;

// Selecting the route makes this do nothing if it is being deleted.
const LIKE = `
  INSERT INTO likes (user_id, route_id) SELECT $1, id FROM routes WHERE id = $2 FOR KEY SHARE ON CONFLICT DO NOTHING`;
const COUNT = `SELECT ${selectList(LIKE_FIELDS)} FROM routes WHERE id = $2`;

export async function setLiked(
  db: EntityManager,
  userId: string,
  routeId: string,
  liked: boolean,
): Promise<Likes> {
  await requireRight(db, userId, 'view', { kind: 'routes', id: routeId });
  await (liked ? sql(db, LIKE, [userId, routeId]) : db.delete(LikeEntity, { routeId, userId }));
  const [likes] = await sql<Likes>(db, COUNT, [userId, routeId]);
  if (!likes) throw new Refusal('not_found');
  return likes;
}
