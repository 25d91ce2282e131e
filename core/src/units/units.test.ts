import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DISTANCE_UNITS, VOLUME_UNITS } from '../model';
import { economyUnitFor, fromKm, fromLitres, toEconomy, toKm, toLitres, unitsForRegion } from '.';

function economyIn(region, distance, volume) {
  const choices = unitsForRegion(region);
  const per100Km = (toLitres(volume, choices.volumeUnit) * 100) / toKm(distance, choices.distanceUnit);
  return toEconomy(per100Km, economyUnitFor('L', choices));
}

describe('units', () => {
  it('follow British habits: miles, litres and imperial mpg', () => {
    expect(economyIn('GB', 400, 45.4609)).toBeCloseTo(40, 6);
  });

  it('use the US gallon in the US', () => {
    expect(economyIn('US', 300, 12)).toBeCloseTo(25, 5);
  });

  it('turn kWh/100 km into mi/kWh', () => {
    expect(toEconomy(2500 / toKm(100, 'mi'), economyUnitFor('kWh', unitsForRegion('GB')))).toBeCloseTo(4, 6);
  });

  it.each(DISTANCE_UNITS)('keep 10,001 %s through ten rounds of opening and saving', (unit) => {
    let shown = 10_001;
    for (let round = 0; round < 10; round += 1) shown = fromKm(toKm(shown, unit), unit);
    expect(shown).toBe(10_001);
  });

  it('give back whatever was typed', () => {
    fc.assert(
      fc.property(fc.nat(2_000_000_000), fc.constantFrom(...VOLUME_UNITS), (thousandths, unit) => {
        const typed = thousandths / 1000;
        expect([fromKm(toKm(typed, 'mi'), 'mi'), fromLitres(toLitres(typed, unit), unit)]).toEqual([
          typed,
          typed,
        ]);
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});
