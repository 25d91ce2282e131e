import { randomInt, randomUUID } from 'node:crypto';
import {
  frequentZones,
  viewerRoute,
  zonesAtEnds,
  zonesPassed,
  type Route,
  type ViewerRoute,
  type Zone,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { RouteViewEntity, ZoneEntity } from '../../entities/route';
import { endsNear, type Track } from './tracks';
import { withTrack } from './withTrack';

// Everything here needs the user's counter locked, or two routes from one driveway could each draw a zone.

type Protection = Pick<Route, 'userId' | 'protectionOn' | 'protectionRadiusM'>;

const RANDOM_STEPS = 2 ** 47;

const ZONES = `
  SELECT lat, lon, protection_radius_m AS "protectionRadiusM" FROM protection_zones WHERE user_id = $1`;

function unguessable(): number {
  return randomInt(RANDOM_STEPS) / RANDOM_STEPS;
}

/** The zones at a track's ends, drawn and stored where there is none yet, and the user's others. */
async function ensureZones(
  db: EntityManager,
  { userId, protectionRadiusM }: Protection,
  { ends }: Track,
): Promise<{ own: Zone[]; others: Zone[] }> {
  const stored = await sql<Zone>(db, ZONES, [userId]);
  const { zones, drawn } = zonesAtEnds(stored, { ends, protectionRadiusM }, unguessable);
  for (const zone of drawn) await db.insert(ZoneEntity, { ...zone, id: randomUUID(), userId });
  return { own: zones, others: stored.filter((zone) => !zones.includes(zone)) };
}

export async function viewerVersion(
  db: EntityManager,
  route: Protection,
  track: Track,
): Promise<ViewerRoute> {
  const { own, others } = await ensureZones(db, route, track);
  return withTrack(track.polyline, async (points) => {
    if (!route.protectionOn) return viewerRoute(points, []);
    const passed = zonesPassed(points, others);
    return viewerRoute(points, [...own, ...frequentZones(passed, await endsNear(db, route.userId, passed))]);
  });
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
