import type { EconomyUnit, EnergyEconomyUnit, QuantityUnit } from '../model';
import { KM_PER, LITRES_PER } from './convert';
import type { UnitChoices } from './presets';

export type ShownEconomyUnit = EconomyUnit | EnergyEconomyUnit | 'kgPer100Km' | 'miPerKg';

export function economyUnitFor(series: QuantityUnit, choices: UnitChoices): ShownEconomyUnit {
  if (series === 'kg') return choices.distanceUnit === 'mi' ? 'miPerKg' : 'kgPer100Km';
  return series === 'L' ? choices.economyUnit : choices.energyEconomyUnit;
}

export function toEconomy(per100Km: number, unit: ShownEconomyUnit): number {
  const milesPerUnit = 100 / per100Km / KM_PER.mi;
  switch (unit) {
    case 'kmPerL':
      return 100 / per100Km;
    case 'usMpg':
      return milesPerUnit * LITRES_PER.usGal;
    case 'ukMpg':
      return milesPerUnit * LITRES_PER.ukGal;
    case 'miPerKWh':
    case 'miPerKg':
      return milesPerUnit;
    default:
      return per100Km;
  }
}
