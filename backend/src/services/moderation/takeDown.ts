import { stampFields } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { RouteEntity, RouteViewEntity } from '../../entities/route';
import { VehicleEntity } from '../../entities/vehicle';
import { lockCounters, revise } from '../changes/counters';
import { resendRows } from '../entries/storeRows';

// The owner keeps what is taken down, but no edit of theirs is ever late enough to share it again.
const FOR_GOOD = { at: Number.MAX_SAFE_INTEGER };

/** Makes a route private for good. False if there is no such route. */
export function takeDownRoute(manager: EntityManager, id: string): Promise<boolean> {
  return manager.transaction(async (db) => {
    const found = await db.findOneBy(RouteEntity, { id });
    await lockCounters(db, 'user', found ? [found.userId] : []);
    const route = found && (await db.findOneBy(RouteEntity, { id }));
    if (!route) return false;
    const hidden = { visibility: 'private' } as const;
    await db.update(RouteEntity, { id }, { ...hidden, stamps: stampFields(route.stamps, hidden, FOR_GOOD) });
    await db.delete(RouteViewEntity, { routeId: id });
    await resendRows(db, 'routes', [{ id, holderId: route.userId }]);
    return true;
  });
}

/** Makes a vehicle's profile private for good. False if there is no such vehicle. */
export function takeDownVehicle(manager: EntityManager, id: string): Promise<boolean> {
  return manager.transaction(async (db) => {
    await lockCounters(db, 'vehicle', [id]);
    const vehicle = await db.findOneBy(VehicleEntity, { id });
    if (!vehicle) return false;
    const hidden = { profileVisibility: 'private' } as const;
    await db.update(
      VehicleEntity,
      { id },
      { ...hidden, stamps: stampFields(vehicle.stamps, hidden, FOR_GOOD) },
    );
    await revise(db, 'vehicle', [id]);
    return true;
  });
}
