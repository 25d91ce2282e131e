import type { ReactElement } from 'react';
import { describeExpense } from '../../src/components/garage/expenses/describeExpense';
import { ExpenseForm } from '../../src/components/garage/expenses/ExpenseForm';
import { blankExpense } from '../../src/components/garage/expenses/expenseValues';
import { RecordScreen } from '../../src/components/garage/records/RecordScreen';
import type { ScreenProps } from '../navigation/params';

export function ExpenseScreen({ route: { params } }: ScreenProps<'ExpenseForm'>): ReactElement {
  return (
    <RecordScreen
      kind="expenses"
      params={params}
      blank={(vehicle, history) => blankExpense(vehicle, history, params.category)}
      describe={describeExpense}
      Form={ExpenseForm}
    />
  );
}
