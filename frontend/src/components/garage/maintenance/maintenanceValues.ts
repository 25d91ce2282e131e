import {
  Refusal,
  type MaintenanceFields,
  type MaintenanceRecord,
  type MaintenanceType,
  type Vehicle,
} from '@odomark/core';
import type { Format } from '../../../format';
import { today } from '../../../store/clock';
import { newId } from '../../../store/ids';
import { formNumbers } from '../formNumbers';
import { textOrNull } from '../records/draft';

/** Numbers are the text in their fields, in the user's units. */
interface MaintenanceValues {
  type: MaintenanceType;
  description: string;
  date: string;
  odometerKm: string;
  workshop: string;
  cost: string;
  currency: string;
  linked: boolean;
  repeatKm: string;
  repeatMonths: string;
}

/** With `previous`, the same job done again: its reading and its cost are new. */
export function blankMaintenance(
  vehicle: Vehicle,
  previous: MaintenanceRecord | undefined,
): MaintenanceFields {
  return {
    vehicleId: vehicle.id,
    date: today(),
    odometerKm: null,
    cost: null,
    currency: null,
    expenseId: null,
    type: previous?.type ?? 'service',
    description: previous?.description ?? '',
    workshop: previous?.workshop ?? null,
    repeatKm: previous?.repeatKm ?? null,
    repeatMonths: previous?.repeatMonths ?? null,
    previousId: previous?.id ?? null,
  };
}

export function toMaintenanceValues(
  fields: MaintenanceFields,
  usualCurrency: string,
  format: Format,
): MaintenanceValues {
  const { distance, whole, amount } = formNumbers(format);
  const currency = fields.currency ?? usualCurrency;
  return {
    type: fields.type,
    description: fields.description,
    date: fields.date,
    odometerKm: distance.show(fields.odometerKm),
    workshop: fields.workshop ?? '',
    cost: amount(currency).show(fields.cost),
    currency,
    linked: fields.cost === null || fields.expenseId !== null,
    repeatKm: distance.show(fields.repeatKm),
    repeatMonths: whole.show(fields.repeatMonths),
  };
}

export function toMaintenanceFields(
  values: MaintenanceValues,
  before: MaintenanceFields,
  format: Format,
): MaintenanceFields {
  const { type, description, date, currency } = values;
  const { distance, whole, amount } = formNumbers(format);
  const cost = amount(currency).read(values.cost, currency === before.currency ? before.cost : null);
  const odometerKm = distance.read(values.odometerKm, before.odometerKm);
  const repeatKm = distance.read(values.repeatKm, before.repeatKm);
  // Saved without a reading to count from, the repeat would never fall due.
  if (repeatKm !== null && odometerKm === null) throw new Refusal('invalid', { odometerKm: 'required' });

  return {
    ...before,
    type,
    description,
    date,
    odometerKm,
    workshop: textOrNull(values.workshop),
    cost,
    currency: cost === null ? null : currency,
    expenseId: values.linked && cost !== null ? (before.expenseId ?? newId()) : null,
    repeatKm,
    repeatMonths: whole.read(values.repeatMonths),
  };
}
