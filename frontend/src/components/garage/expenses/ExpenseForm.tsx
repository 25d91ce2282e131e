import {
  currencyDecimals,
  EXPENSE_CATEGORIES,
  isFill,
  type ExpenseCategory,
  type Vehicle,
} from '@odomark/core';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { ChoiceField, CurrencyField, FieldRow, NumberField, TextField } from '../../form';
import { Banner } from '../../ui';
import type { DraftProps } from '../records/draft';
import { ReadingFields } from '../records/ReadingFields';
import { RecordForm } from '../records/RecordForm';
import { categoryOptions } from './categoryOptions';
import { rememberedStation, toExpenseFields, toExpenseValues } from './expenseValues';
import { FillFields } from './FillFields';
import { consumptionText, usualFill, usualUnit } from './fills';
import { StationField } from './StationField';

/** Every category, with the kind of fill that this vehicle does not take at the end. */
function categoriesFor(vehicle: Vehicle): ExpenseCategory[] {
  const rank = (category: ExpenseCategory): number =>
    Number(isFill({ category }) && category !== usualFill(vehicle) && vehicle.fuelType !== 'hybrid');
  return [...EXPENSE_CATEGORIES].sort((a, b) => rank(a) - rank(b));
}

export function ExpenseForm({ draft }: DraftProps<'expenses'>): ReactElement {
  const { id, vehicle, saved, fields, history } = draft;
  const t = useT();
  const format = useFormat();
  const [defaultValues] = useState(() => toExpenseValues(draft, format));
  const form = useForm({ defaultValues });
  const { control } = form;
  const [category, currency] = useWatch({ control, name: ['category', 'currency'] });
  const fill = category === 'fuel' || category === 'charging' ? category : null;
  const isBlank = fields.amount === '';

  function adaptTo(chosen: ExpenseCategory): void {
    if (chosen === category) return;
    form.setValue(
      'quantityUnit',
      chosen === fields.category ? defaultValues.quantityUnit : usualUnit(chosen, history),
    );
    if (isBlank && form.getValues('station') === rememberedStation(category, history)) {
      form.setValue('station', rememberedStation(chosen, history));
    }
  }

  return (
    <RecordForm
      draft={draft}
      form={form}
      toFields={(values) => toExpenseFields(values, fields, format)}
      resultOf={(expense) =>
        consumptionText(
          expense,
          history.filter((other) => other.id !== id),
          format,
        )
      }
    >
      {saved?.maintenanceId ? <Banner tone="blue" icon="link" message={t('expenses.linked')} /> : null}
      <ChoiceField
        control={control}
        name="category"
        label={t('expenses.field.category')}
        options={categoryOptions(categoriesFor(vehicle), t)}
        onChange={adaptTo}
        scroll
      />
      {!fill && (
        <FieldRow>
          <NumberField
            control={control}
            name="amount"
            label={t('expenses.field.amount')}
            decimals={currencyDecimals(currency)}
            onChangeText={() => form.setValue('unitPrice', '')}
            autoFocus={isBlank}
          />
          <CurrencyField control={control} name="currency" label={t('garage.record.currency')} />
        </FieldRow>
      )}
      <ReadingFields
        control={control}
        vehicle={vehicle}
        id={id}
        twinId={saved?.maintenanceId ?? null}
        autoFocus={isBlank && isFill(fields)}
      />
      {fill ? (
        <>
          <FillFields form={form} category={fill} vehicle={vehicle} />
          <StationField form={form} category={fill} history={history} />
        </>
      ) : (
        <TextField
          control={control}
          name="station"
          label={t('expenses.field.payee')}
          autoCapitalize="words"
          optional
        />
      )}
      <TextField control={control} name="note" label={t('expenses.field.note')} multiline optional />
    </RecordForm>
  );
}
