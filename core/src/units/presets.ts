import type { ProfileFields, UnitSystem } from '../model';

export type UnitChoices = Pick<
  ProfileFields,
  'units' | 'distanceUnit' | 'volumeUnit' | 'economyUnit' | 'energyEconomyUnit'
>;

export const UNIT_PRESETS: Record<UnitSystem, UnitChoices> = {
  metric: {
    units: 'metric',
    distanceUnit: 'km',
    volumeUnit: 'L',
    economyUnit: 'lPer100Km',
    energyEconomyUnit: 'kWhPer100Km',
  },
  imperial: {
    units: 'imperial',
    distanceUnit: 'mi',
    volumeUnit: 'usGal',
    economyUnit: 'usMpg',
    energyEconomyUnit: 'miPerKWh',
  },
};

// Britain drives in miles, buys fuel by the litre and compares it in imperial mpg.
const BRITISH: UnitChoices = { ...UNIT_PRESETS.imperial, volumeUnit: 'L', economyUnit: 'ukMpg' };

/** What a preset means in a region (ISO 3166 code). Without a preset, what drivers there use. */
export function unitsForRegion(region: string | null, preset?: UnitSystem): UnitChoices {
  const units = preset ?? (region === 'US' || region === 'GB' ? 'imperial' : 'metric');
  return units === 'imperial' && region === 'GB' ? BRITISH : UNIT_PRESETS[units];
}
