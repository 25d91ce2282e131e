import { z } from 'zod';
import { DOCUMENT_TYPES, EXPENSE_CATEGORIES, MAINTENANCE_TYPES, QUANTITY_UNITS } from './choices';
import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  instantSchema,
  odometerSchema,
  problem,
  text,
} from './fields';
import { LIMITS } from './limits';

export const expenseFieldsSchema = z.object({
  vehicleId: idSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  date: daySchema,
  amount: amountSchema,
  currency: currencySchema,
  odometerKm: odometerSchema.nullable(),
  quantity: z
    .number()
    .positive(problem('quantityRange'))
    .max(LIMITS.quantity, problem('quantityRange'))
    .nullable(),
  quantityUnit: z.enum(QUANTITY_UNITS).nullable(),
  fullTank: z.boolean(),
  missedFill: z.boolean(),
  station: text().nullable(),
  note: text(LIMITS.noteLength).nullable(),
});

export const maintenanceFieldsSchema = z.object({
  vehicleId: idSchema,
  date: daySchema,
  odometerKm: odometerSchema.nullable(),
  type: z.enum(MAINTENANCE_TYPES),
  description: text(LIMITS.noteLength),
  cost: amountSchema.nullable(),
  currency: currencySchema.nullable(),
  /** A fresh id here asks for a linked expense; null removes it. */
  expenseId: idSchema.nullable(),
  workshop: text().nullable(),
  repeatKm: z
    .number()
    .positive(problem('repeatRange'))
    .max(LIMITS.odometerKm, problem('repeatRange'))
    .nullable(),
  repeatMonths: z
    .int(problem('repeatRange'))
    .positive(problem('repeatRange'))
    .max(600, problem('repeatRange'))
    .nullable(),
  /** The record that this one repeats, which may since have been deleted. */
  previousId: idSchema.nullable(),
});

const leadDaysSchema = z
  .int(problem('leadRange'))
  .min(0, problem('leadRange'))
  .max(LIMITS.reminderLeadDays, problem('leadRange'));

export const documentFieldsSchema = z.object({
  vehicleId: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  provider: text().nullable(),
  number: text().nullable(),
  startDate: daySchema.nullable(),
  expiryDate: daySchema,
  reminderDaysBefore: z.array(leadDaysSchema).max(LIMITS.reminderLeads, problem('tooMany')),
  /** The document that this one renews, which may since have been deleted. */
  previousId: idSchema.nullable(),
});

/** `createdBy` is null once its author's account is deleted. */
const served = { id: idSchema, createdBy: idSchema.nullable(), updatedAt: instantSchema };

export const expenseSchema = expenseFieldsSchema.extend({ ...served, maintenanceId: idSchema.nullable() });
export const maintenanceSchema = maintenanceFieldsSchema.extend(served);
export const documentSchema = documentFieldsSchema.extend(served);

export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;
export type MaintenanceFields = z.infer<typeof maintenanceFieldsSchema>;
export type DocumentFields = z.infer<typeof documentFieldsSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type MaintenanceRecord = z.infer<typeof maintenanceSchema>;
export type VehicleDocument = z.infer<typeof documentSchema>;
