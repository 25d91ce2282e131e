import type { ReactElement } from 'react';
import { describeExpense } from '../../src/components/garage/expenses/describeExpense';
import { ExpenseForm } from '../../src/components/garage/expenses/ExpenseForm';
import { blankExpense } from '../../src/components/garage/expenses/expenseValues';
import { VehicleRecord } from '../../src/components/garage/records/VehicleRecord';
import type { ScreenProps } from '../navigation/params';

export function ExpenseScreen({ route: { params } }: ScreenProps<'ExpenseForm'>): ReactElement {
  return (
    <VehicleRecord
      kind="expenses"
      params={params}
      blank={(vehicle, history) => blankExpense(vehicle, history, params.category)}
      describe={describeExpense}
      Form={ExpenseForm}
    />
  );
}
