import { RECORD_KINDS } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { VehicleEntity } from '../../entities/vehicle';
import { revise } from '../changes/counters';
import { discardPhotosOf } from '../photos/discard';
import { deleteRows, resendRows } from './storeRows';

// No pull reads a deleted vehicle's tombstones, so they need no numbers.
const BURY_RECORDS = `
  INSERT INTO tombstones (kind, id, scope, holder_id, seq)
  ${RECORD_KINDS.map(
    (kind) => `SELECT '${kind}', id, 'vehicle', vehicle_id, 0 FROM ${kind} WHERE vehicle_id = ANY($1)`,
  ).join(' UNION ALL ')}`;

const UNLINK_ROUTES = `
  UPDATE routes SET vehicle_id = NULL WHERE vehicle_id = ANY($1) RETURNING id, user_id AS "holderId"`;

export async function ownedVehicleIds(db: EntityManager, ownerId: string): Promise<string[]> {
  return (await db.findBy(VehicleEntity, { ownerId })).map(({ id }) => id);
}

/** Everyone who may have routes on this owner's vehicles. */
export async function driversOf(db: EntityManager, ownerId: string): Promise<string[]> {
  const statement = `
    SELECT DISTINCT user_id AS id FROM members JOIN vehicles ON vehicles.id = vehicle_id
    WHERE owner_id = $1 AND user_id IS NOT NULL`;
  return [ownerId, ...(await sql<{ id: string }>(db, statement, [ownerId])).map(({ id }) => id)];
}

/**
 * Their records, members and photos go with them. Their routes stay, without the link.
 * The counters of all the owner's drivers and vehicles must be locked.
 */
export async function deleteVehicles(db: EntityManager, ownerId: string, ids: string[]): Promise<void> {
  await resendRows(db, 'routes', await sql(db, UNLINK_ROUTES, [ids]));
  await sql(db, BURY_RECORDS, [ids]);
  await deleteRows(db, 'vehicles', { id: ownerId, revised: true }, ids);
  await discardPhotosOf(db, 'vehicles', ids);
  // After a lapse, the next oldest becomes writable.
  await revise(db, 'vehicle', await ownedVehicleIds(db, ownerId));
}
