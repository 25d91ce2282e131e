import type { Expense } from '@odomark/core';
import { currentFormat } from '../../../format';

/** That of the last expense entered on the latest day, or else the region's. `expenses` are newest first. */
export function usualCurrency(expenses: readonly Expense[]): string {
  let last: Expense | undefined;
  for (const expense of expenses) {
    if (last && expense.date !== last.date) break;
    if (!last || Date.parse(expense.updatedAt) > Date.parse(last.updatedAt)) last = expense;
  }
  return last?.currency ?? currentFormat().defaultCurrency;
}
