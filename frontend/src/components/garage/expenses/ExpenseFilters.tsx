import { EXPENSE_CATEGORIES, type Expense } from '@odomark/core';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../../i18n';
import { space } from '../../../theme';
import { Chips, SearchBox } from '../../ui';
import { categoryOptions } from './categoryOptions';
import type { ExpenseFilter } from './filterExpenses';

interface ExpenseFiltersProps {
  expenses: readonly Expense[];
  filter: ExpenseFilter;
  onChange(filter: ExpenseFilter): void;
}

export function ExpenseFilters({ expenses, filter, onChange }: ExpenseFiltersProps): ReactElement {
  const t = useT();
  const used = useMemo(() => new Set(expenses.map(({ category }) => category)), [expenses]);
  const offered = EXPENSE_CATEGORIES.filter((category) => used.has(category) || category === filter.category);
  return (
    <View style={styles.filters}>
      <SearchBox
        label={t('expenses.search')}
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
      />
      <Chips<ExpenseFilter['category']>
        label={t('expenses.field.category')}
        options={[{ value: 'all', label: t('common.all') }, ...categoryOptions(offered, t)]}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
        inset={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: space.xs } });
