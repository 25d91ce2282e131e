import { servedToViewer, type ProtectionRadius, type RouteDetail, type ViewerRoute } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { RouteViewEntity } from '../../entities/route';
import { VehicleEntity } from '../../entities/vehicle';
import { requireRight } from '../access/standingOn';
import { lockCounters } from '../changes/counters';
import { viewerVersion } from './protection';
import { readRoute } from './readRoutes';
import { readTrack } from './tracks';

async function viewOf(
  db: EntityManager,
  route: RouteDetail,
  radiusM?: ProtectionRadius,
): Promise<ViewerRoute> {
  const isAsSaved = !radiusM || (route.protectionOn && radiusM === route.protectionRadiusM);
  const stored = isAsSaved && (await db.findOneBy(RouteViewEntity, { routeId: route.id }));
  if (stored) {
    const { routeId, userId, visibility, listedAt, ...view } = stored;
    return view;
  }
  // Zones drawn here are kept, so that sharing at this radius later gives just what was previewed.
  const protection = radiusM ? { ...route, protectionOn: true, protectionRadiusM: radiusM } : route;
  return viewerVersion(db, protection, await readTrack(db, route.id));
}

/** The user's own route as its widest audience is served it: strangers if it is public, otherwise friends. */
export function previewRoute(
  manager: EntityManager,
  userId: string,
  id: string,
  radiusM?: ProtectionRadius,
): Promise<RouteDetail> {
  return manager.transaction(async (db) => {
    await lockCounters(db, 'user', [userId]);
    await requireRight(db, userId, 'viewRawTrack', { kind: 'routes', id });
    const route = await readRoute(db, userId, id);
    const vehicle = route.vehicleId ? await db.findOneBy(VehicleEntity, { id: route.vehicleId }) : null;
    const relation = route.visibility !== 'public' && vehicle?.ownerId === userId ? 'friend' : 'stranger';
    const view = await viewOf(db, route, radiusM);
    return servedToViewer(
      { ...route, ...view },
      vehicle && { relation, visibility: vehicle.profileVisibility },
    );
  });
}
