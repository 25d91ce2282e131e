import { randomInt, randomUUID } from 'node:crypto';
import {
  decodeTrack,
  frequentZones,
  viewerRoute,
  zonesAtEnds,
  zonesInReach,
  type Position,
  type Route,
  type RouteEnds,
  type ViewerRoute,
  type Zone,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { RouteViewEntity, ZoneEntity } from '../../entities/route';

// Everything here needs the user's counter locked, or two routes from one driveway could each draw a zone.

export interface Track {
  ends: Position[];
  polyline: string;
}

type Protection = Pick<Route, 'userId' | 'protectionOn' | 'protectionRadiusM'>;

const RANDOM_STEPS = 2 ** 47;

const ZONES = `
  SELECT lat, lon, protection_radius_m AS "protectionRadiusM" FROM protection_zones WHERE user_id = $1`;
const ENDS = `
  SELECT ends, protection_radius_m AS "protectionRadiusM"
  FROM routes JOIN route_tracks ON route_id = id WHERE user_id = $1`;

function unguessable(): number {
  return randomInt(RANDOM_STEPS) / RANDOM_STEPS;
}

/** The zones at a track's ends, drawn and stored where there is none yet, and all of the user's. */
async function ensureZones(
  db: EntityManager,
  { userId, protectionRadiusM }: Protection,
  { ends }: Track,
): Promise<{ own: Zone[]; all: Zone[] }> {
  const stored = await sql<Zone>(db, ZONES, [userId]);
  const { zones, drawn } = zonesAtEnds(stored, { ends, protectionRadiusM }, unguessable);
  for (const zone of drawn) await db.insert(ZoneEntity, { ...zone, id: randomUUID(), userId });
  return { own: zones, all: [...stored, ...drawn] };
}

export async function viewerVersion(
  db: EntityManager,
  route: Protection,
  track: Track,
): Promise<ViewerRoute> {
  const { own, all } = await ensureZones(db, route, track);
  const segments = decodeTrack(track.polyline);
  if (!route.protectionOn) return viewerRoute(segments, []);
  const frequent = frequentZones(zonesInReach(all, segments), await sql<RouteEnds>(db, ENDS, [route.userId]));
  return viewerRoute(segments, [...new Set([...own, ...frequent])]);
}

export function isSharedAlike(a: Route, b: Route): boolean {
  return (
    a.visibility === b.visibility &&
    a.protectionOn === b.protectionOn &&
    a.protectionRadiusM === b.protectionRadiusM
  );
}

/** Brings what others are served in line with a route that is new, or whose sharing has changed. */
export async function shareRoute(db: EntityManager, route: Route, track: Track): Promise<void> {
  const { id: routeId, userId, visibility } = route;
  if (visibility === 'private') {
    // A home from which only private routes start still needs its zone, for the shared ones that pass by.
    await ensureZones(db, route, track);
    await db.delete(RouteViewEntity, { routeId });
    return;
  }
  const view = await viewerVersion(db, route, track);
  // A track dated in the future would otherwise stay at the top of everyone's feed.
  const listedAt = new Date(Math.min(Date.parse(view.startedAt), Date.now())).toISOString();
  await db.upsert(RouteViewEntity, { ...view, routeId, userId, visibility, listedAt }, ['routeId']);
}
