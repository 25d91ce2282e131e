import { instantSchema, servedToViewer, type Page, type SharedRoute } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { instantSql, selectList } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import { BLOCKED_IDS, FRIEND_IDS } from '../access/relations';
import { pageSql, pageValues, toPage, type PageQuery } from '../entries/paging';
import { requireVisibleUser } from '../social/people';
import { ROUTE_JOINS, VIEWER_FIELDS, type WithVehicleStanding } from './sharedRoutes';

type Listed = WithVehicleStanding<SharedRoute> & { listedAt: string };

function newest(source: string, condition: string): string {
  return pageSql(`SELECT route_id, listed_at FROM ${source} WHERE ${condition}`, 'listed_at', 'route_id');
}

/** The page is picked from indexes alone, and only its own rows are then read. */
function listSql(page: string): string {
  return `
    SELECT ${selectList({ ...VIEWER_FIELDS, listedAt: instantSql('page.listed_at') })}
    FROM (${page}) page JOIN route_views USING (route_id) JOIN routes ON routes.id = route_id ${ROUTE_JOINS}
    ORDER BY page.listed_at DESC, route_id DESC`;
}

const PUBLIC = newest('route_views', `visibility = 'public' AND user_id NOT IN (${BLOCKED_IDS})`);
// Nothing older than a whole page of public routes can be on the page.
const END_OF_PUBLIC = `(SELECT CASE WHEN count(*) = $4 THEN min(listed_at) ELSE '-infinity' END FROM (${PUBLIC}) page)`;

function ofFriends(condition: string): string {
  const theirs = newest('route_views', `user_id = friends.id AND ${condition}`);
  return `SELECT theirs.* FROM (${FRIEND_IDS}) friends(id), LATERAL (${theirs}) theirs`;
}

const FEEDS = {
  all: listSql(
    newest(`((${PUBLIC}) UNION ${ofFriends(`listed_at >= ${END_OF_PUBLIC}`)}) candidates`, 'true'),
  ),
  friends: listSql(newest(`(${ofFriends('true')}) candidates`, 'true')),
};
const OF_USER = listSql(newest('route_views', `user_id = $5 AND (visibility = 'public' OR $6)`));

function served(rows: Listed[], query: PageQuery): Page<SharedRoute> {
  const { items, cursor } = toPage(rows, query, (row) => row.listedAt);
  return {
    items: items.map(({ onVehicle, listedAt, ...route }) => servedToViewer(route, onVehicle)),
    cursor,
  };
}

export async function readFeed(
  db: EntityManager,
  userId: string,
  query: PageQuery & { scope: keyof typeof FEEDS },
): Promise<Page<SharedRoute>> {
  return served(await sql(db, FEEDS[query.scope], [userId, ...pageValues(query, instantSchema)]), query);
}

export async function listRoutesOf(
  db: EntityManager,
  userId: string,
  authorId: string,
  query: PageQuery,
): Promise<Page<SharedRoute>> {
  const { relation } = await requireVisibleUser(db, userId, authorId);
  const values = [userId, ...pageValues(query, instantSchema), authorId, relation !== 'stranger'];
  return served(await sql(db, OF_USER, values), query);
}
