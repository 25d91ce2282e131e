import { FUEL_TYPES, VEHICLE_KINDS, type Vehicle } from '@odomark/core';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useFormat } from '../../../format';
import { useT } from '../../../i18n';
import { VEHICLE_ICONS } from '../../../theme';
import { ChoiceField, FieldRow, FormSection, NumberField, TextField } from '../../form';
import { formNumbers } from '../formNumbers';
import type { VehicleValues } from './vehicleValues';

interface VehicleFormFieldsProps {
  control: Control<VehicleValues>;
  saved: Vehicle | undefined;
}

const NAMING = { autoCapitalize: 'words', autoCorrect: false } as const;

export function VehicleFormFields({ control, saved }: VehicleFormFieldsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const kinds = VEHICLE_KINDS.map((value) => ({
    value,
    label: t(`common.vehicleKind.${value}`),
    icon: VEHICLE_ICONS[value],
  }));
  const fuels = FUEL_TYPES.map((value) => ({ value, label: t(`common.fuelType.${value}`) }));
  const odometerHint =
    saved && saved.odometerKm > saved.enteredOdometerKm
      ? t('garage.field.odometerHint', { reading: format.odometer(saved.odometerKm).text })
      : undefined;

  return (
    <>
      <FormSection title={t('garage.section.identity')}>
        <ChoiceField control={control} name="kind" label={t('garage.field.kind')} options={kinds} />
        <FieldRow>
          <TextField control={control} name="make" label={t('garage.field.make')} {...NAMING} />
          <TextField control={control} name="model" label={t('garage.field.model')} {...NAMING} />
        </FieldRow>
        <TextField
          control={control}
          name="name"
          label={t('garage.field.name')}
          hint={t('garage.field.nameHint')}
          {...NAMING}
        />
      </FormSection>
      <FormSection title={t('garage.section.details')}>
        <ChoiceField control={control} name="fuelType" label={t('garage.field.fuelType')} options={fuels} />
        <NumberField
          control={control}
          name="odometerKm"
          label={t('garage.field.odometer')}
          hint={odometerHint}
          unit={format.units.distanceUnit}
          decimals={formNumbers(format).distance.decimals}
        />
        <FieldRow>
          <NumberField control={control} name="year" label={t('garage.field.year')} whole />
          <TextField
            control={control}
            name="plate"
            label={t('garage.field.plate')}
            autoCapitalize="characters"
            returnKeyType="done"
            autoCorrect={false}
          />
        </FieldRow>
      </FormSection>
    </>
  );
}
