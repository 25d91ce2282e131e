import { currencyDecimals, MAINTENANCE_TYPES } from '@odomark/core';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { useRecords } from '../../../store/entries';
import {
  ChoiceField,
  CurrencyField,
  FieldFrame,
  FieldRow,
  FormSection,
  NumberField,
  SwitchField,
  TextField,
} from '../../form';
import { formNumbers } from '../formNumbers';
import type { DraftProps } from '../records/draft';
import { ReadingFields } from '../records/ReadingFields';
import { RecordForm } from '../records/RecordForm';
import { usualCurrency } from '../records/usualCurrency';
import { MAINTENANCE_LOOKS } from './looks';
import { toMaintenanceFields, toMaintenanceValues } from './maintenanceValues';

export function MaintenanceForm({ draft }: DraftProps<'maintenance'>): ReactElement {
  const { id, vehicle, fields } = draft;
  const t = useT();
  const format = useFormat();
  const expenses = useRecords('expenses', vehicle.id);
  const form = useForm({ defaultValues: toMaintenanceValues(fields, usualCurrency(expenses), format) });
  const { control } = form;
  const [cost, currency] = useWatch({ control, name: ['cost', 'currency'] });
  const types = MAINTENANCE_TYPES.map((value) => ({
    value,
    label: t(`common.maintenanceType.${value}`),
    icon: MAINTENANCE_LOOKS[value].icon,
  }));

  return (
    <RecordForm draft={draft} form={form} toFields={(values) => toMaintenanceFields(values, fields, format)}>
      <ChoiceField control={control} name="type" label={t('garage.record.type')} options={types} />
      <ReadingFields control={control} vehicle={vehicle} id={id} twinId={fields.expenseId} />
      <TextField
        control={control}
        name="description"
        label={t('maintenance.field.description')}
        placeholder={t('maintenance.field.descriptionExample')}
        multiline
        optional
      />
      <TextField
        control={control}
        name="workshop"
        label={t('maintenance.field.workshop')}
        autoCapitalize="words"
        optional
      />
      <FormSection title={t('maintenance.section.payment')}>
        <FieldRow>
          <NumberField
            control={control}
            name="cost"
            label={t('maintenance.field.cost')}
            decimals={currencyDecimals(currency)}
            optional
          />
          <CurrencyField control={control} name="currency" label={t('garage.record.currency')} />
        </FieldRow>
        {cost !== '' && (
          <SwitchField
            control={control}
            name="linked"
            label={t('maintenance.field.linked')}
            hint={t('maintenance.field.linkedHint')}
          />
        )}
      </FormSection>
      <FormSection title={t('maintenance.section.repeat')}>
        <FieldFrame hint={t('maintenance.repeatHint')}>
          <FieldRow>
            <NumberField
              control={control}
              name="repeatKm"
              label={t('maintenance.field.repeatDistance')}
              unit={format.units.distanceUnit}
              decimals={formNumbers(format).distance.decimals}
            />
            <NumberField
              control={control}
              name="repeatMonths"
              label={t('maintenance.field.repeatMonths')}
              unit={t('maintenance.field.monthsUnit')}
              returnKeyType="done"
              whole
            />
          </FieldRow>
        </FieldFrame>
      </FormSection>
    </RecordForm>
  );
}
