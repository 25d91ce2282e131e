import { Refusal, decideWrite, type Stamps, type Vehicle } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { violates } from '../../database/errors';
import { VehicleEntity } from '../../entities/vehicle';
import { lockCounters, lockFoundUsers, revise } from '../changes/counters';
import { deleteVehicles, driversOf, ownedVehicleIds } from './deleteVehicles';
import { readVehicle } from './readVehicles';
import type { SentWrite, Written } from './sentWrite';
import { loadWorkingSet } from './workingSet';

async function storeVehicle(
  db: EntityManager,
  vehicle: Vehicle,
  stamps: Stamps,
  isNew: boolean,
): Promise<void> {
  const { id, owner, odometerKm, membership, readOnly, createdAt, ...columns } = vehicle;
  if (isNew) {
    // Age decides which vehicle stays writable after a lapse, so it is not taken from a phone's clock.
    await db
      .insert(VehicleEntity, { ...columns, id, stamps, createdAt: new Date().toISOString() })
      .catch((error) => {
        throw violates(error, 'vehicles_pkey') ? new Refusal('not_found') : error;
      });
    await revise(db, 'user', [owner.id]);
  } else {
    await db.update(VehicleEntity, { id }, { ...columns, stamps });
    await revise(db, 'vehicle', [id]);
  }
}

async function lockVehicle(db: EntityManager, userId: string, id: string): Promise<void> {
  await lockCounters(db, 'user', [userId]);
  await lockCounters(db, 'vehicle', [id]);
}

async function lockGarage(db: EntityManager, userId: string): Promise<void> {
  await lockFoundUsers(db, () => driversOf(db, userId));
  await lockCounters(db, 'vehicle', await ownedVehicleIds(db, userId));
}

/** Gives null for a deletion. */
export function writeVehicle(
  manager: EntityManager,
  { userId, write, stamp }: SentWrite<'vehicles'>,
): Promise<Written<'vehicles'> | null> {
  const { id, method } = write;
  return manager.transaction(async (db) => {
    await (method === 'DELETE' ? lockGarage(db, userId) : lockVehicle(db, userId, id));
    const held = await loadWorkingSet(db, userId, ['vehicles'], [id]);
    const { changes, lostFields } = decideWrite(write, stamp, held, Date.now());
    for (const { row, stamps } of changes) {
      if (row) await storeVehicle(db, row as Vehicle, stamps, !held.rowOf('vehicles', id));
      else await deleteVehicles(db, userId, [id]);
    }
    return method === 'DELETE' ? null : { ...(await readVehicle(db, userId, id)), lostFields };
  });
}
