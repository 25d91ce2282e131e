import { PROTECTION_RADII_M } from '@odomark/core';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useFormat } from '../../format';
import { useT } from '../../i18n';
import { useVehicles, useVehiclesThatAllow } from '../../store/vehicles';
import {
  ChoiceField,
  FormSection,
  NO_VEHICLE,
  SelectField,
  SwitchField,
  TextField,
  vehicleOption,
  VisibilityField,
} from '../form';
import { Banner } from '../ui';
import { radiusLabel } from './radiusLabel';
import type { RouteValues } from './routeValues';

interface FieldsProps {
  control: Control<RouteValues>;
}

export function RouteFormFields({ control }: FieldsProps): ReactElement {
  const t = useT();
  const vehicleId = useWatch({ control, name: 'vehicleId' });
  const usable = useVehiclesThatAllow('recordRoute');
  const vehicles = useVehicles().filter(
    ({ id }) => id === vehicleId || usable.some((other) => other.id === id),
  );
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('routes.form.title')}
        returnKeyType="done"
        selectTextOnFocus
      />
      <SelectField
        control={control}
        name="vehicleId"
        label={t('record.vehicle')}
        options={[
          ...vehicles.map(vehicleOption),
          { value: NO_VEHICLE, label: t('routes.noVehicle'), icon: 'remove-circle-outline' },
        ]}
      />
      <FormSection title={t('routes.sharing')}>
        <VisibilityField control={control} name="visibility" />
        <ProtectionFields control={control} />
      </FormSection>
    </>
  );
}

function ProtectionFields({ control }: FieldsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [visibility, isOn, radiusM] = useWatch({
    control,
    name: ['visibility', 'protectionOn', 'protectionRadiusM'],
  });
  return (
    <>
      <SwitchField
        control={control}
        name="protectionOn"
        label={t('routes.protection.label')}
        hint={t('routes.protection.hint')}
      />
      {isOn && (
        <ChoiceField
          scroll
          control={control}
          name="protectionRadiusM"
          label={t('routes.protection.radius')}
          hint={t('routes.protection.hides', { radius: radiusLabel(radiusM, format) })}
          options={PROTECTION_RADII_M.map((value) => ({ value, label: radiusLabel(value, format) }))}
        />
      )}
      {!isOn && visibility !== 'private' && <Banner message={t('routes.protection.exposed')} />}
    </>
  );
}
