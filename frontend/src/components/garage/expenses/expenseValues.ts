import {
  isFill,
  type Expense,
  type ExpenseCategory,
  type ExpenseFields,
  type QuantityUnit,
  type Vehicle,
} from '@odomark/core';
import type { Format } from '../../../format';
import { today } from '../../../store/clock';
import { formNumbers } from '../formNumbers';
import { textOrNull, type Draft } from '../records/draft';
import { usualCurrency } from '../records/usualCurrency';
import { workOut } from './fillFigures';
import { recentStations, usualFill, usualUnit } from './fills';

/** Numbers are the text in their fields, in the user's units. */
export interface ExpenseValues {
  category: ExpenseCategory;
  date: string;
  odometerKm: string;
  quantity: string;
  quantityUnit: QuantityUnit;
  unitPrice: string;
  amount: string;
  currency: string;
  fullTank: boolean;
  missedFill: boolean;
  station: string;
  note: string;
}

type FillFields = Pick<ExpenseFields, 'quantity' | 'quantityUnit' | 'fullTank' | 'missedFill'>;

const NO_FILL: FillFields = { quantity: null, quantityUnit: null, fullTank: false, missedFill: false };

export function rememberedStation(category: ExpenseCategory, history: readonly Expense[]): string {
  return (isFill({ category }) && recentStations(category, history)[0]) || '';
}

export function blankExpense(
  vehicle: Vehicle,
  history: readonly Expense[],
  category: ExpenseCategory = usualFill(vehicle),
): ExpenseFields {
  return {
    ...NO_FILL,
    vehicleId: vehicle.id,
    category,
    date: today(),
    amount: '',
    currency: usualCurrency(history),
    odometerKm: null,
    fullTank: isFill({ category }),
    station: rememberedStation(category, history),
    note: null,
  };
}

export function toExpenseValues({ fields, history }: Draft<'expenses'>, format: Format): ExpenseValues {
  const { category, date, currency, missedFill } = fields;
  const numbers = formNumbers(format);
  const quantityUnit = fields.quantityUnit ?? usualUnit(category, history);
  const values = {
    category,
    date,
    odometerKm: numbers.distance.show(fields.odometerKm),
    quantity: numbers.quantity(quantityUnit).show(fields.quantity),
    quantityUnit,
    unitPrice: '',
    amount: numbers.amount(currency).show(fields.amount),
    currency,
    // Should another expense be turned into a fill, it starts as a full one too.
    fullTank: fields.fullTank || !isFill(fields),
    missedFill,
    station: fields.station ?? '',
    note: fields.note ?? '',
  };
  return { ...values, unitPrice: workOut('unitPrice', values, format) };
}

function toFillFields(values: ExpenseValues, before: ExpenseFields, format: Format): FillFields {
  if (!isFill(values)) return isFill(before) ? NO_FILL : before;
  const { quantityUnit, fullTank, missedFill } = values;
  const quantity = formNumbers(format).quantity(quantityUnit).read(values.quantity, before.quantity);
  const hasUnit = quantity !== null || (before.quantity === null && before.quantityUnit !== null);
  return { quantity, quantityUnit: hasUnit ? quantityUnit : null, fullTank, missedFill };
}

export function toExpenseFields(values: ExpenseValues, before: ExpenseFields, format: Format): ExpenseFields {
  const { category, date, currency } = values;
  const numbers = formNumbers(format);
  return {
    ...toFillFields(values, before, format),
    vehicleId: before.vehicleId,
    category,
    date,
    amount:
      numbers.amount(currency).read(values.amount, currency === before.currency ? before.amount : null) ?? '',
    currency,
    odometerKm: numbers.distance.read(values.odometerKm, before.odometerKm),
    station: textOrNull(values.station),
    note: textOrNull(values.note),
  };
}
