import { EXPENSE_CATEGORIES, roundAmount, type Expense, type ExpenseCategory } from '@odomark/core';
import type { Translate } from '../../../i18n';

export interface ExpenseFilter {
  category: ExpenseCategory | 'all';
  search: string;
}

export const NO_FILTER: ExpenseFilter = { category: 'all', search: '' };

/** Letter case, accents and the kind of decimal mark make no difference to a search. */
function plain(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll(',', '.').toLowerCase();
}

// Worked out once for each expense, not at every letter typed.
const searchTexts = new WeakMap<Expense, string>();

function searchText(expense: Expense): string {
  const { station, note, amount, currency } = expense;
  const text = searchTexts.get(expense) ?? plain([station, note, roundAmount(amount, currency)].join(' '));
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
  const words = plain(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return inCategory;

  const names = new Map(EXPENSE_CATEGORIES.map((name) => [name, plain(t(`common.expenseCategory.${name}`))]));
  return inCategory.filter((expense) =>
    words.every((word) => names.get(expense.category)?.includes(word) || searchText(expense).includes(word)),
  );
}
