import {
  KM_PER,
  currencyDecimals,
  economyUnitFor,
  fillUnitPrice,
  fromKm,
  fromStoredQuantity,
  toEconomy,
  type QuantityUnit,
  type ShownEconomyUnit,
  type UnitChoices,
} from '@odomark/core';
import type { NumberFormats } from './numbers';

export interface Measure {
  value: string;
  unit: string;
  text: string;
}

/** Each takes the stored unit and shows the user's. */
export interface MeasureFormats {
  distance(metres: number, decimals?: number): Measure;
  odometer(km: number): Measure;
  speed(kmh: number): Measure;
  elevation(metres: number): Measure;
  quantityLabel(unit: QuantityUnit): string;
  quantity(stored: number, unit: QuantityUnit): Measure;
  economy(per100Km: number | null, unit: QuantityUnit): Measure;
  costPerDistance(perKm: number, currency: string): Measure;
  unitPrice(amount: string, stored: number, unit: QuantityUnit, currency: string): Measure;
}

const NO_FIGURE = '—';
const METRES_PER_FOOT = 0.3048;

const ECONOMY_SYMBOLS: Record<ShownEconomyUnit, string> = {
  lPer100Km: 'L/100 km',
  kmPerL: 'km/L',
  usMpg: 'mpg',
  ukMpg: 'mpg',
  kWhPer100Km: 'kWh/100 km',
  miPerKWh: 'mi/kWh',
  kgPer100Km: 'kg/100 km',
  miPerKg: 'mi/kg',
};

function measure(value: string, unit: string): Measure {
  return { value, unit, text: value === NO_FIGURE ? value : `${value} ${unit}` };
}

function rate(price: string, per: string): Measure {
  return { value: price, unit: `/${per}`, text: `${price}/${per}` };
}

export function measureFormats({ number, money }: NumberFormats, choices: UnitChoices): MeasureFormats {
  const { distanceUnit, volumeUnit } = choices;
  const inMiles = distanceUnit === 'mi';
  const quantityLabel = (unit: QuantityUnit): string => (unit === 'L' && volumeUnit !== 'L' ? 'gal' : unit);

  return {
    quantityLabel,
    odometer: (km) => measure(number(fromKm(km, distanceUnit), 1), distanceUnit),
    speed: (kmh) => measure(number(fromKm(kmh, distanceUnit)), inMiles ? 'mph' : 'km/h'),
    elevation: (metres) => measure(number(inMiles ? metres / METRES_PER_FOOT : metres), inMiles ? 'ft' : 'm'),
    quantity: (stored, unit) =>
      measure(number(fromStoredQuantity(stored, unit, volumeUnit), 3), quantityLabel(unit)),

    distance(metres, decimals = metres < 1_000_000 ? 1 : 0) {
      return measure(number(fromKm(metres / 1000, distanceUnit), decimals, decimals), distanceUnit);
    },

    economy(per100Km, unit) {
      const shown = economyUnitFor(unit, choices);
      return measure(
        per100Km === null ? NO_FIGURE : number(toEconomy(per100Km, shown), 1, 1),
        ECONOMY_SYMBOLS[shown],
      );
    },

    costPerDistance(perKm, currency) {
      const cost = perKm * KM_PER[distanceUnit];
      const decimals = currencyDecimals(currency);
      const hasOneDigit = cost * 10 ** decimals < 10;
      return rate(money(cost, currency, hasOneDigit ? decimals + 1 : decimals), distanceUnit);
    },

    unitPrice(amount, stored, unit, currency) {
      const price = fillUnitPrice(amount, fromStoredQuantity(stored, unit, volumeUnit) || stored, currency);
      return rate(money(price, currency, currencyDecimals(currency) + 1), quantityLabel(unit));
    },
  };
}
