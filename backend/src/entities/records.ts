import type { Expense, MaintenanceRecord, VehicleDocument } from '@odomark/core';
import {
  day,
  flag,
  integer,
  listOf,
  money,
  optional,
  real,
  synced,
  table,
  text,
  uuid,
  type Synced,
} from './columns';

const record = { ...synced, vehicleId: uuid, createdBy: optional(uuid) };

export const ExpenseEntity = table<Synced<Expense>>('expenses', {
  ...record,
  category: text,
  date: day,
  amount: money,
  currency: text,
  odometerKm: optional(real),
  quantity: optional(real),
  quantityUnit: optional(text),
  fullTank: flag,
  missedFill: flag,
  station: optional(text),
  note: optional(text),
  maintenanceId: optional(uuid),
});

export const MaintenanceEntity = table<Synced<MaintenanceRecord>>('maintenance', {
  ...record,
  date: day,
  odometerKm: optional(real),
  type: text,
  description: text,
  cost: optional(money),
  currency: optional(text),
  expenseId: optional(uuid),
  workshop: optional(text),
  repeatKm: optional(real),
  repeatMonths: optional(integer),
  previousId: optional(uuid),
});

export const DocumentEntity = table<Synced<VehicleDocument>>('documents', {
  ...record,
  type: text,
  provider: optional(text),
  number: optional(text),
  startDate: optional(day),
  expiryDate: day,
  reminderDaysBefore: listOf(integer),
  previousId: optional(uuid),
});
