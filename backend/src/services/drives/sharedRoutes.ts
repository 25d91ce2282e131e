import { routeFiguresSchema, type Standing } from '@odomark/core';
import { fieldsOf, type FieldSql } from '../../database/fieldSql';
import { RouteViewEntity } from '../../entities/route';
import { membershipSql, relationSql, userSummarySql } from '../access/relations';
import { ROW_FIELDS } from '../entries/tables';

// Pieces of SQL for a route with its author, vehicle and likes. $1 is the reader.

export type WithVehicleStanding<Route> = Route & { onVehicle: Standing | null };

export const ROUTE_JOINS = `
  JOIN users ON users.id = routes.user_id LEFT JOIN vehicles ON vehicles.id = routes.vehicle_id`;

export const LIKE_FIELDS: FieldSql = {
  likeCount: '(SELECT count(*)::integer FROM likes WHERE route_id = routes.id)',
  liked: 'coalesce((SELECT true FROM likes WHERE route_id = routes.id AND user_id = $1), false)',
};

export const OWNER_FIELDS: FieldSql = {
  ...ROW_FIELDS.routes,
  ...LIKE_FIELDS,
  author: userSummarySql('users'),
  vehicleName: 'vehicles.name',
  onVehicle: `CASE WHEN vehicles.id IS NOT NULL THEN json_build_object(
    'relation', ${relationSql('vehicles.owner_id')},
    'visibility', vehicles.profile_visibility,
    'membership', ${membershipSql('vehicles.id')}) END`,
};

/** The same fields in the same order, with every figure taken from `route_views`. */
export const VIEWER_FIELDS: FieldSql = {
  ...OWNER_FIELDS,
  ...fieldsOf(RouteViewEntity, 'route_views', routeFiguresSchema),
};
