import {
  documentSchema,
  expenseSchema,
  maintenanceSchema,
  routeSchema,
  vehicleSchema,
  type EntryKind,
  type RecordKind,
} from '@odomark/core';
import type { EntitySchema } from 'typeorm';
import { fieldsOf, type FieldSql } from '../../database/fieldSql';
import { DocumentEntity, ExpenseEntity, MaintenanceEntity } from '../../entities/records';
import { RouteEntity } from '../../entities/route';
import { VehicleEntity } from '../../entities/vehicle';
import { userSummarySql } from '../access/relations';
import type { Scope } from '../changes/counters';

/** The kinds that the pull delivers row by row. Each has a table of its name, with a `user_id` or `vehicle_id`. */
export type NumberedKind = RecordKind | 'routes';

export const NUMBERED: Record<NumberedKind, { entity: EntitySchema; scope: Scope }> = {
  routes: { entity: RouteEntity, scope: 'user' },
  expenses: { entity: ExpenseEntity, scope: 'vehicle' },
  maintenance: { entity: MaintenanceEntity, scope: 'vehicle' },
  documents: { entity: DocumentEntity, scope: 'vehicle' },
};

/** Each kind's row as its owner is served it, read from the table of its name. */
export const ROW_FIELDS: Record<EntryKind, FieldSql> = {
  routes: fieldsOf(RouteEntity, 'routes', routeSchema),
  expenses: fieldsOf(ExpenseEntity, 'expenses', expenseSchema),
  maintenance: fieldsOf(MaintenanceEntity, 'maintenance', maintenanceSchema),
  documents: fieldsOf(DocumentEntity, 'documents', documentSchema),
  vehicles: {
    ...fieldsOf(VehicleEntity, 'vehicles', vehicleSchema),
    owner: `(SELECT ${userSummarySql('users')} FROM users WHERE id = vehicles.owner_id)`,
    odometerKm: `greatest(vehicles.entered_odometer_km,
      (SELECT max(odometer_km) FROM expenses WHERE vehicle_id = vehicles.id),
      (SELECT max(odometer_km) FROM maintenance WHERE vehicle_id = vehicles.id))`,
  },
};
