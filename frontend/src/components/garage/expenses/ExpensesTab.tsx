import {
  consumptionSeries,
  groupInto,
  per100Km,
  totalsByCurrency,
  type ConsumptionInterval,
  type Expense,
  type Vehicle,
} from '@odomark/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { useRecords } from '../../../store/entries';
import { Button, EmptyState } from '../../ui';
import { ListHeading } from '../records/ListHeading';
import { RecordList, type RecordGroup } from '../records/RecordList';
import { ExpenseCard } from './ExpenseCard';
import { ExpenseFilters } from './ExpenseFilters';
import { filterExpenses, NO_FILTER } from './filterExpenses';

interface ExpensesTabProps {
  vehicle: Vehicle;
}

function byMonth(expenses: readonly Expense[]): RecordGroup<Expense>[] {
  return [...groupInto(expenses, ({ date }) => date.slice(0, 7))].map(([id, rows]) => ({ id, rows }));
}

function intervalsByFill(expenses: readonly Expense[]): Map<Expense, ConsumptionInterval> {
  const intervals = consumptionSeries(expenses).flatMap((series) => series.intervals);
  return new Map(intervals.map((interval) => [interval.closedBy, interval]));
}

export function ExpensesTab({ vehicle }: ExpensesTabProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const vehicleId = vehicle.id;
  const expenses = useRecords('expenses', vehicleId);
  const [filter, setFilter] = useState(NO_FILTER);
  const months = useMemo(() => byMonth(filterExpenses(expenses, filter, t)), [expenses, filter, t]);
  const intervals = useMemo(() => intervalsByFill(expenses), [expenses]);

  function add(): void {
    navigation.navigate('ExpenseForm', {
      vehicleId,
      category: filter.category === 'all' ? undefined : filter.category,
    });
    // Or the new expense could be saved and seem to be missing.
    setFilter(NO_FILTER);
  }

  return (
    <RecordList
      kind="expenses"
      vehicle={vehicle}
      icon="wallet-outline"
      groups={months}
      header={<ExpenseFilters expenses={expenses} filter={filter} onChange={setFilter} />}
      noMatch={
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('expenses.noMatch.title')}
          message={t('expenses.noMatch.message')}
          action={{ label: t('expenses.noMatch.action'), onPress: () => setFilter(NO_FILTER) }}
        />
      }
      alternative={
        <Button
          variant="ghost"
          label={t('garage.link.import')}
          onPress={() => navigation.navigate('Import', { vehicleId })}
        />
      }
      renderHeading={({ id, rows }) => (
        <ListHeading title={format.month(`${id}-01`)} total={format.moneyList(totalsByCurrency(rows))} />
      )}
      renderRow={(expense) => {
        const interval = intervals.get(expense);
        return <ExpenseCard expense={expense} consumption={interval ? per100Km([interval]) : null} />;
      }}
      onAdd={add}
    />
  );
}
