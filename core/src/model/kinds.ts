import { z } from 'zod';
import { DEFAULT_PROTECTION_RADIUS_M } from './limits';
import {
  documentFieldsSchema,
  expenseFieldsSchema,
  maintenanceFieldsSchema,
  type DocumentFields,
  type Expense,
  type ExpenseFields,
  type MaintenanceFields,
  type MaintenanceRecord,
  type VehicleDocument,
} from './records';
import { routeFieldsSchema, type Route, type RouteFields } from './route';
import { vehicleFieldsSchema, type Vehicle, type VehicleFields } from './vehicle';

/** A vehicle's management records. Each name is also its path in the API. */
export const RECORD_KINDS = ['expenses', 'maintenance', 'documents'] as const;
/** Everything that is made on the phone and travels through the write queue. */
export const ENTRY_KINDS = ['vehicles', 'routes', ...RECORD_KINDS] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];

export interface EntryRows {
  vehicles: Vehicle;
  routes: Route;
  expenses: Expense;
  maintenance: MaintenanceRecord;
  documents: VehicleDocument;
}

export interface EntryFields {
  vehicles: VehicleFields;
  routes: RouteFields;
  expenses: ExpenseFields;
  maintenance: MaintenanceFields;
  documents: DocumentFields;
}

type Shape = Record<string, z.ZodType>;
type Defaulted<Fields extends Shape, Name> = z.ZodObject<{
  [Key in keyof Fields]: Key extends Name ? z.ZodDefault<Fields[Key]> : Fields[Key];
}>;

// Defaults stay out of the field schemas, or a PATCH would reset every field that it leaves out.
function withDefaults<Fields extends Shape, Name extends keyof Fields>(
  schema: z.ZodObject<Fields>,
  defaults: { [Key in Name]: z.output<Fields[Key]> },
): Defaulted<Fields, Name> {
  const fields = Object.entries(schema.shape).map(([name, field]) => [
    name,
    name in defaults ? field.default(defaults[name as Name]) : field,
  ]);
  return z.object(Object.fromEntries(fields)) as Defaulted<Fields, Name>;
}

/** The fields of a new entry, with what applies when one is left out. */
export const newEntrySchemas = {
  vehicles: withDefaults(vehicleFieldsSchema, {
    make: '',
    model: '',
    year: null,
    plate: null,
    odometerKm: 0,
    profileVisibility: 'private',
  }),
  routes: withDefaults(routeFieldsSchema, {
    vehicleId: null,
    visibility: 'private',
    protectionOn: true,
    protectionRadiusM: DEFAULT_PROTECTION_RADIUS_M,
  }),
  expenses: withDefaults(expenseFieldsSchema, {
    odometerKm: null,
    quantity: null,
    quantityUnit: null,
    fullTank: false,
    missedFill: false,
    station: null,
    note: null,
  }),
  maintenance: withDefaults(maintenanceFieldsSchema, {
    odometerKm: null,
    description: '',
    cost: null,
    currency: null,
    expenseId: null,
    workshop: null,
    repeatKm: null,
    repeatMonths: null,
    previousId: null,
  }),
  documents: withDefaults(documentFieldsSchema, {
    provider: null,
    number: null,
    startDate: null,
    reminderDaysBefore: [30, 7],
    previousId: null,
  }),
};

/** The fields that an edit may carry. A record never moves to another vehicle. */
export const entryEditSchemas = {
  vehicles: vehicleFieldsSchema.partial(),
  routes: routeFieldsSchema.partial(),
  expenses: expenseFieldsSchema.omit({ vehicleId: true }).partial(),
  maintenance: maintenanceFieldsSchema.omit({ vehicleId: true }).partial(),
  documents: documentFieldsSchema.omit({ vehicleId: true }).partial(),
};
