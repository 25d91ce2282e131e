import {
  Refusal,
  instantSchema,
  requirePermission,
  servedToViewer,
  withVehicleAsSeen,
  type Page,
  type Relation,
  type Route,
  type RouteDetail,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { selectList } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import type { JsonText } from '../../http/jsonText';
import { readerLookup } from '../access/readerLookup';
import { relationSql } from '../access/relations';
import { jsonRowSql, pageSql, pageValues, toJsonPage, type PageQuery } from '../entries/paging';
import { ROW_FIELDS } from '../entries/tables';
import { OWNER_FIELDS, ROUTE_JOINS, VIEWER_FIELDS, type WithVehicleStanding } from './sharedRoutes';

const OWN_LIST = pageSql(
  `SELECT ${jsonRowSql(ROW_FIELDS.routes, 'startedAt')} FROM routes WHERE user_id = $1`,
  'started_at',
  'id',
);

// The raw track is read only where the reader is the route's owner.
const DETAIL = `
  SELECT ${selectList(OWNER_FIELDS)}, polyline, 'owner' AS relation
  FROM routes JOIN route_tracks ON route_id = routes.id ${ROUTE_JOINS}
  WHERE routes.id = $2 AND routes.user_id = $1
  UNION ALL
  SELECT ${selectList(VIEWER_FIELDS)}, polyline, ${relationSql('routes.user_id')}
  FROM routes JOIN route_views ON route_id = routes.id ${ROUTE_JOINS}
  WHERE routes.id = $2 AND routes.user_id <> $1`;

const findDetail = readerLookup<WithVehicleStanding<RouteDetail> & { relation: Relation }>(DETAIL);

export async function readRoute(db: EntityManager, userId: string, id: string): Promise<RouteDetail> {
  const row = await findDetail(db, [userId, id]);
  if (!row) throw new Refusal('not_found');
  const { relation, onVehicle, ...route } = row;
  requirePermission('view', { relation, visibility: route.visibility });
  return relation === 'owner' ? withVehicleAsSeen(route, onVehicle) : servedToViewer(route, onVehicle);
}

export async function listOwnRoutes(
  db: EntityManager,
  userId: string,
  query: PageQuery,
): Promise<JsonText<Page<Route>>> {
  return toJsonPage(await sql(db, OWN_LIST, [userId, ...pageValues(query, instantSchema)]), query);
}
