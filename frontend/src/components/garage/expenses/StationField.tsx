import type { Expense } from '@odomark/core';
import { useMemo, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { useT } from '../../../i18n';
import { TextField } from '../../form';
import { Chips } from '../../ui';
import type { ExpenseValues } from './expenseValues';
import { recentStations, type FillCategory } from './fills';

interface StationFieldProps {
  form: UseFormReturn<ExpenseValues>;
  category: FillCategory;
  history: readonly Expense[];
}

export function StationField({ form, category, history }: StationFieldProps): ReactElement {
  const t = useT();
  const station = useWatch({ control: form.control, name: 'station' });
  const recent = useMemo(() => recentStations(category, history), [category, history]);
  return (
    <View>
      <TextField
        control={form.control}
        name="station"
        label={t(`expenses.${category}.station`)}
        autoCapitalize="words"
        selectTextOnFocus
        optional
      />
      {recent.length > 1 && (
        <Chips
          label={t('expenses.field.recentStations')}
          options={recent.map((name) => ({ value: name, label: name }))}
          value={station}
          onChange={(name) => form.setValue('station', name, { shouldDirty: true, shouldValidate: true })}
          inset={false}
        />
      )}
    </View>
  );
}
