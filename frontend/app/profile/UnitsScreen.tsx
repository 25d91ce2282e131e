import {
  DISTANCE_UNITS,
  ECONOMY_UNITS,
  ENERGY_ECONOMY_UNITS,
  UNIT_SYSTEMS,
  VOLUME_UNITS,
  unitsForRegion,
} from '@odomark/core';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { Choices, FieldFrame, FormSection } from '../../src/components/form';
import { Banner, Screen, type PickerProps } from '../../src/components/ui';
import { useFormat } from '../../src/format';
import { useT } from '../../src/i18n';
import { editProfile } from '../../src/store/account';

export function UnitsScreen(): ReactElement {
  const t = useT();
  const { units } = useFormat();
  return (
    <Screen back title={t('profile.units.title')}>
      <UnitChoice
        label={t('profile.units.system')}
        hint={t('profile.units.systemHint')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`common.unitSystem.${value}`) }))}
        value={units.units}
        onChange={(preset) => editProfile(unitsForRegion(getLocales()[0].regionCode, preset))}
      />
      <FormSection title={t('profile.units.separately')}>
        <UnitChoice
          label={t('profile.units.distance')}
          options={DISTANCE_UNITS.map((value) => ({ value, label: t(`common.distanceUnit.${value}`) }))}
          value={units.distanceUnit}
          onChange={(distanceUnit) => editProfile({ distanceUnit })}
        />
        <UnitChoice
          label={t('profile.units.volume')}
          options={VOLUME_UNITS.map((value) => ({ value, label: t(`common.volumeUnit.${value}`) }))}
          value={units.volumeUnit}
          onChange={(volumeUnit) => editProfile({ volumeUnit })}
        />
        <UnitChoice
          label={t('profile.units.economy')}
          options={ECONOMY_UNITS.map((value) => ({ value, label: t(`common.economyUnit.${value}`) }))}
          value={units.economyUnit}
          onChange={(economyUnit) => editProfile({ economyUnit })}
        />
        <UnitChoice
          label={t('profile.units.energy')}
          options={ENERGY_ECONOMY_UNITS.map((value) => ({
            value,
            label: t(`common.energyEconomyUnit.${value}`),
          }))}
          value={units.energyEconomyUnit}
          onChange={(energyEconomyUnit) => editProfile({ energyEconomyUnit })}
        />
      </FormSection>
      <Banner tone="neutral" message={t('profile.units.note')} />
    </Screen>
  );
}

function UnitChoice<Value extends string>({
  hint,
  ...picker
}: PickerProps<Value> & { hint?: string }): ReactElement {
  return (
    <FieldFrame label={picker.label} hint={hint}>
      <Choices {...picker} />
    </FieldFrame>
  );
}
