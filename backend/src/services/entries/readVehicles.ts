import { Refusal, may, servedVehicle, type Vehicle } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { selectList } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import { STANDING_FACTS, toStanding, type StandingFacts } from '../access/standingOn';
import { ROW_FIELDS } from './tables';

const FIELDS = selectList({ ...ROW_FIELDS.vehicles, facts: STANDING_FACTS.vehicles });

/** Those that the reader, the first of `values`, may see. */
async function vehiclesWhere(db: EntityManager, condition: string, values: string[]): Promise<Vehicle[]> {
  const statement = `SELECT ${FIELDS} FROM vehicles WHERE ${condition} ORDER BY created_at, id`;
  const rows = await sql<Vehicle & { facts: StandingFacts }>(db, statement, values);
  return rows.flatMap(({ facts, ...vehicle }) => {
    const standing = toStanding(vehicle.id, facts);
    return may('view', standing) ? servedVehicle(vehicle, standing) : [];
  });
}

export async function readVehicle(db: EntityManager, userId: string, id: string): Promise<Vehicle> {
  const [vehicle] = await vehiclesWhere(db, 'id = $2', [userId, id]);
  if (!vehicle) throw new Refusal('not_found');
  return vehicle;
}

/** The user's own vehicles, and those shared with them. */
export function readGarage(db: EntityManager, userId: string): Promise<Vehicle[]> {
  const ids = `
    SELECT id FROM vehicles WHERE owner_id = $1
    UNION ALL SELECT vehicle_id FROM members WHERE user_id = $1 AND status = 'accepted'`;
  return vehiclesWhere(db, `id = ANY(ARRAY(${ids}))`, [userId]);
}

export function readVehiclesOf(db: EntityManager, userId: string, ownerId: string): Promise<Vehicle[]> {
  return vehiclesWhere(db, 'owner_id = $2', [userId, ownerId]);
}
