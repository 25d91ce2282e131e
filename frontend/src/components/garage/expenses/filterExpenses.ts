import { EXPENSE_CATEGORIES, roundAmount, type Expense, type ExpenseCategory } from '@odomark/core';
import { searchable } from '../../../format/searchable';
import type { Translate } from '../../../i18n';

export interface ExpenseFilter {
  category: ExpenseCategory | 'all';
  search: string;
}

export const NO_FILTER: ExpenseFilter = { category: 'all', search: '' };

// Worked out once for each expense, not at every letter typed.
const searchTexts = new WeakMap<Expense, string>();

function searchText(expense: Expense): string {
  const { station, note, amount, currency } = expense;
  const text =
    searchTexts.get(expense) ?? searchable([station, note, roundAmount(amount, currency)].join(' '));
  searchTexts.set(expense, text);
  return text;
}

/** The expenses of the category that hold every word of the search. */
export function filterExpenses(
  expenses: readonly Expense[],
  { category, search }: ExpenseFilter,
  t: Translate,
): readonly Expense[] {
  const inCategory =
    category === 'all' ? expenses : expenses.filter((expense) => expense.category === category);
  const words = searchable(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return inCategory;

  const names = new Map(
    EXPENSE_CATEGORIES.map((name) => [name, searchable(t(`common.expenseCategory.${name}`))]),
  );
  return inCategory.filter((expense) =>
    words.every((word) => names.get(expense.category)?.includes(word) || searchText(expense).includes(word)),
  );
}
