import { randomInt, randomUUID } from 'node:crypto';
import {
  decodeTrack,
  frequentZones,
  hides,
  viewerRoute,
  zonesAlong,
  zonesAtEnds,
  zonesPassed,
  type Route,
  type ViewerRoute,
  type Zone,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { RouteViewEntity, ZoneEntity } from '../../entities/route';
import { boxesAround } from './boxes';
import { endsNear, readTrack, type Track } from './tracks';
import { withTrack } from './withTrack';

// Everything here needs the user's counter locked, or two routes from one driveway could each draw a zone.

type Sharing = Pick<Route, 'id' | 'userId' | 'visibility' | 'protectionOn' | 'protectionRadiusM'>;

const RANDOM_STEPS = 2 ** 47;

const ZONES = `
  SELECT lat, lon, protection_radius_m AS "protectionRadiusM", was_frequent AS "wasFrequent"
  FROM protection_zones WHERE user_id = $1`;

const PROTECTED_NEAR = `
  SELECT id, user_id AS "userId", visibility, true AS "protectionOn", protection_radius_m AS "protectionRadiusM"
  FROM routes WHERE user_id = $1 AND protection_on AND visibility <> 'private' AND (
    SELECT bool_or(area && ANY(boxes)) FROM route_tracks, unnest($2::box[]) area WHERE route_id = routes.id)`;

const VISIBLE_TRACK = 'SELECT polyline FROM route_views WHERE route_id = $1';

function unguessable(): number {
  return randomInt(RANDOM_STEPS) / RANDOM_STEPS;
}

async function storeZones(db: EntityManager, userId: string, zones: readonly Zone[]): Promise<void> {
  for (const zone of zones) await db.insert(ZoneEntity, { ...zone, id: randomUUID(), userId });
}

/** The user's zones, with one drawn for each end of the track that has none yet. */
async function ensureZones(db: EntityManager, route: Sharing, { ends }: Track): Promise<Zone[]> {
  const stored = await sql<Zone>(db, ZONES, [route.userId]);
  const { drawn } = zonesAtEnds(stored, { ...route, ends }, unguessable);
  await storeZones(db, route.userId, drawn);
  return [...stored, ...drawn];
}

/** Adds any zone that it draws to `stored` as well. */
function cut(
  db: EntityManager,
  route: Sharing,
  { polyline, ends }: Track,
  stored: Zone[],
): Promise<ViewerRoute> {
  return withTrack(polyline, async (points) => {
    if (!route.protectionOn) return viewerRoute(points, []);
    const { zones, drawn, undecided } = zonesAlong(stored, { ...route, ends }, points, unguessable);
    await storeZones(db, route.userId, drawn);
    stored.push(...drawn);
    return viewerRoute(points, [
      ...zones,
      ...frequentZones(undecided, await endsNear(db, route.userId, undecided)),
    ]);
  });
}

export async function viewerVersion(db: EntityManager, route: Sharing, track: Track): Promise<ViewerRoute> {
  return cut(db, route, track, await ensureZones(db, route, track));
}

async function storeView(
  db: EntityManager,
  { id, userId, visibility }: Sharing,
  view: ViewerRoute,
): Promise<void> {
  // A track dated in the future would otherwise stay at the top of everyone's feed.
  const listedAt = new Date(Math.min(Date.parse(view.startedAt), Date.now())).toISOString();
  await db.upsert(RouteViewEntity, { ...view, routeId: id, userId, visibility, listedAt }, ['routeId']);
}

/** Cuts places that have just become frequent from the routes that were shared before. It happens once a place. */
async function hideFromEarlierRoutes(
  db: EntityManager,
  userId: string,
  zones: readonly Zone[],
): Promise<void> {
  for (const { lat, lon } of zones) await db.update(ZoneEntity, { userId, lat, lon }, { wasFrequent: true });
  const stored = await sql<Zone>(db, ZONES, [userId]);
  for (const route of await sql<Sharing>(db, PROTECTED_NEAR, [userId, boxesAround(zones)])) {
    const [visible] = await sql<{ polyline: string }>(db, VISIBLE_TRACK, [route.id]);
    if (zonesPassed(decodeTrack(visible?.polyline ?? ''), zones).length === 0) continue;
    await storeView(db, route, await cut(db, route, await readTrack(db, route.id), stored));
  }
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
  // A home from which only private routes start still needs its zone, for the shared ones that pass by.
  const stored = await ensureZones(db, route, track);
  if (route.visibility === 'private') await db.delete(RouteViewEntity, { routeId: route.id });
  else await storeView(db, route, await cut(db, route, track, stored));

  const visited = stored.filter((zone) => !zone.wasFrequent && track.ends.some((end) => hides(zone, end)));
  const frequent = frequentZones(visited, await endsNear(db, route.userId, visited));
  if (frequent.length > 0) await hideFromEarlierRoutes(db, route.userId, frequent);
}
