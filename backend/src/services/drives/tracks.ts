import { latReach, type Position, type Route, type RouteEnds, type Zone } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';

export interface Track {
  ends: Position[];
  polyline: string;
}

export interface NewTrack extends Track {
  boxes: string;
}

const STORE = `
  WITH track AS (INSERT INTO route_tracks (route_id, polyline, boxes) VALUES ($1, $3, $8))
  INSERT INTO route_ends (route_id, user_id, place, lat, lon) VALUES ($1, $2, 1, $4, $5), ($1, $2, 2, $6, $7)`;

const READ = `
  SELECT polyline, (SELECT json_agg(ARRAY[lat, lon] ORDER BY place) FROM route_ends WHERE route_id = $1) AS ends
  FROM route_tracks WHERE route_id = $1`;

// The sine measures from a zone's centre to an end's meridian, so it holds at the date line and the poles.
const ENDS_NEAR = `
  SELECT json_agg(ARRAY[lat, lon]) AS ends,
    (SELECT protection_radius_m FROM routes WHERE id = route_id) AS "protectionRadiusM"
  FROM (
    SELECT DISTINCT near.* FROM json_to_recordset($2) AS zone(lat float8, lon float8, reach float8), LATERAL (
      SELECT route_id, lat, lon FROM route_ends
      WHERE user_id = $1 AND lat BETWEEN zone.lat - reach AND zone.lat + reach
        AND abs(sind(lon - zone.lon)) * cosd(zone.lat) <= radians(reach)
      OFFSET 0
    ) near
  ) ends GROUP BY route_id`;

export async function storeTrack(
  db: EntityManager,
  route: Route,
  { polyline, ends, boxes }: NewTrack,
): Promise<void> {
  await sql(db, STORE, [route.id, route.userId, polyline, ...ends.flat(), boxes]);
}

/** Of a route that is known to exist. */
export async function readTrack(db: EntityManager, routeId: string): Promise<Track> {
  return (await sql<Track>(db, READ, [routeId]))[0] as Track;
}

/** The ends of a user's routes that lie in a square around any of these zones. */
export async function endsNear(
  db: EntityManager,
  userId: string,
  zones: readonly Zone[],
): Promise<RouteEnds[]> {
  if (zones.length === 0) return [];
  const squares = zones.map((zone) => ({ ...zone, reach: latReach(zone) }));
  return sql(db, ENDS_NEAR, [userId, JSON.stringify(squares)]);
}
