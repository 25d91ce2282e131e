import {
  consumptionSeries,
  per100Km,
  type Expense,
  type ExpenseCategory,
  type ExpenseFields,
  type QuantityUnit,
  type Vehicle,
} from '@odomark/core';
import type { Format } from '../../../format';

export type FillCategory = Extract<ExpenseCategory, 'fuel' | 'charging'>;

const RECENT_FILLS = 30;
const OFFERED_STATIONS = 4;

export function usualFill({ fuelType }: Vehicle): FillCategory {
  return fuelType === 'electric' ? 'charging' : 'fuel';
}

/** Gas is sold by the litre in some places and by the kilogram in others, so fuel keeps its last unit. */
export function usualUnit(category: ExpenseCategory, history: readonly Expense[]): QuantityUnit {
  if (category === 'charging') return 'kWh';
  const last = history.find((expense) => expense.category === 'fuel' && expense.quantityUnit !== null);
  return last?.quantityUnit === 'kg' ? 'kg' : 'L';
}

/** Where the latest expenses of a category were paid, newest first. */
export function recentStations(category: ExpenseCategory, history: readonly ExpenseFields[]): string[] {
  const recent = history.filter((expense) => expense.category === category).slice(0, RECENT_FILLS);
  return [...new Set(recent.flatMap(({ station }) => station ?? []))].slice(0, OFFERED_STATIONS);
}

/** The consumption of the stretch that a fill ends, if it ends one. */
export function consumptionText(
  fill: ExpenseFields,
  others: readonly Expense[],
  format: Format,
): string | null {
  const interval = consumptionSeries([fill, ...others])
    .flatMap(({ intervals }) => intervals)
    .find(({ closedBy }) => closedBy === fill);
  return interval && fill.quantityUnit ? format.economy(per100Km([interval]), fill.quantityUnit).text : null;
}
