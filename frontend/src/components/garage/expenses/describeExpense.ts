import { isFill, type Expense } from '@odomark/core';
import type { Format } from '../../../format';
import type { Translate } from '../../../i18n';
import type { Detail } from '../records/RecordDetails';

function describeFill(expense: Expense, t: Translate, format: Format): Detail[] {
  const { amount, currency, quantity, fullTank, missedFill } = expense;
  const words = expense.category === 'charging' ? 'charging' : 'fuel';
  const unit = expense.quantityUnit ?? 'L';
  return [
    [t('expenses.field.quantity'), quantity !== null && format.quantity(quantity, unit).text],
    [
      t('expenses.field.unitPrice', { unit: format.quantityLabel(unit) }),
      quantity !== null && format.unitPrice(amount, quantity, unit, currency).value,
    ],
    [t(`expenses.${words}.full`), t(fullTank ? 'expenses.yes' : 'expenses.no')],
    [t('expenses.afterMissed'), missedFill && t('expenses.yes')],
    [t(`expenses.${words}.station`), expense.station],
  ];
}

export function describeExpense(expense: Expense, t: Translate, format: Format): Detail[] {
  const payee: Detail = [t('expenses.field.payee'), expense.station];
  return [
    [t('expenses.field.category'), t(`common.expenseCategory.${expense.category}`)],
    [t('garage.record.date'), format.day(expense.date)],
    [t('expenses.field.amount'), format.money(expense.amount, expense.currency)],
    [t('garage.field.odometer'), expense.odometerKm !== null && format.odometer(expense.odometerKm).text],
    ...(isFill(expense) ? describeFill(expense, t, format) : [payee]),
    [t('expenses.field.note'), expense.note],
  ];
}
