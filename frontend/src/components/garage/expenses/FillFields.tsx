import type { Vehicle } from '@odomark/core';
import { useRef, useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { ChoiceField, CurrencyField, FieldRow, NumberField, SwitchField } from '../../form';
import type { ExpenseValues } from './expenseValues';
import { convertedPrice, figureDecimals, followerOf, workOut, type Figure } from './fillFigures';
import type { FillCategory } from './fills';
import { FreeFillNotice } from './FreeFillNotice';

interface FillFieldsProps {
  form: UseFormReturn<ExpenseValues>;
  category: FillCategory;
  vehicle: Vehicle;
}

const GAS_UNITS = ['L', 'kg'] as const;

export function FillFields({ form, category, vehicle }: FillFieldsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { control } = form;
  const [currency, quantityUnit] = useWatch({ control, name: ['currency', 'quantityUnit'] });
  const workedOut = useRef<Figure | null>(form.getValues('unitPrice') ? 'unitPrice' : null);
  const [priceHint, setPriceHint] = useState<string>();
  const unit = format.quantityLabel(quantityUnit);

  function update(figure: Figure): void {
    const text = workOut(figure, form.getValues(), format);
    if (text !== '' || figure === workedOut.current) {
      workedOut.current = text === '' ? null : figure;
      form.setValue(figure, text, { shouldDirty: true, shouldValidate: true });
    }
    setPriceHint(explainPrice());
  }

  function explainPrice(): string | undefined {
    const converted = workedOut.current !== 'unitPrice' && convertedPrice(form.getValues(), format);
    if (!converted) return undefined;
    const chosen = form.getValues('currency');
    const price = format.money(converted, chosen, figureDecimals('unitPrice', chosen));
    return t('expenses.priceReadAs', { price });
  }

  function follow(edited: Figure): void {
    if (workedOut.current === edited) workedOut.current = null;
    update(followerOf(edited, form.getValues(), workedOut.current));
  }

  function figureField(name: Figure, label: string, suffix?: string): ReactElement {
    const decimals = figureDecimals(name, currency);
    return (
      <NumberField
        control={control}
        name={name}
        label={label}
        unit={suffix}
        decimals={decimals}
        hint={name === 'unitPrice' ? priceHint : undefined}
        onChangeText={() => follow(name)}
      />
    );
  }

  return (
    <>
      <FieldRow>
        {figureField('quantity', t('expenses.field.quantity'), unit)}
        {figureField('amount', t('expenses.field.total'), currency)}
      </FieldRow>
      <FreeFillNotice control={control} category={category} />
      <FieldRow>
        {figureField('unitPrice', t('expenses.field.unitPrice', { unit }))}
        <CurrencyField
          control={control}
          name="currency"
          label={t('garage.record.currency')}
          onChange={() => workedOut.current && update(workedOut.current)}
        />
      </FieldRow>
      {category === 'fuel' &&
        (vehicle.fuelType === 'lpg' || form.formState.defaultValues?.quantityUnit === 'kg') && (
          <ChoiceField
            control={control}
            name="quantityUnit"
            label={t('expenses.field.quantityUnit')}
            options={GAS_UNITS.map((value) => ({ value, label: format.quantityLabel(value) }))}
          />
        )}
      <SwitchField control={control} name="fullTank" label={t(`expenses.${category}.full`)} />
      <SwitchField
        control={control}
        name="missedFill"
        label={t(`expenses.${category}.missed`)}
        hint={t('expenses.missedHint')}
      />
    </>
  );
}
