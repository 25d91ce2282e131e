import { describe, expect, it } from 'vitest';
import { added, asked, planOf } from '../testKit';

describe('LubeLogger', () => {
  const fuel = `Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp,StartingSoc,EndingSoc,Notes,Tags,extrafield_Pump
2/3/2025,0,31.125,9.34,0,False,True,20,60,,,4
2/17/2025,7400,44.5,13.35,5.1,True,False,10,80,home,,`;

  it('asks for every unit, and takes the date order from the whole file', () => {
    const plan = planOf(fuel, { quantityUnit: 'kWh' });
    expect(asked(plan)).toEqual(['distanceUnit', 'quantityUnit', 'currency']);
    expect(added('expenses', plan)).toMatchObject([
      {
        category: 'charging',
        date: '2025-02-03',
        odometerKm: null,
        quantity: 31.125,
        fullTank: false,
        missedFill: true,
      },
      { odometerKm: 7400, fullTank: true, note: 'home' },
    ]);
  });

  it('reads services whose cost has a sign and grouping', () => {
    const plan = planOf(
      'Date,Description,Cost,Notes,Odometer,Tags\n14.03.2025,Zahnriemen,"1.240,50 €",,91000,',
    );
    expect(added('maintenance', plan)).toMatchObject([
      { description: 'Zahnriemen', cost: '1240.50', currency: 'EUR' },
    ]);
    expect(asked(plan)).toEqual(['distanceUnit']);
  });

  it('reads taxes as expenses', () => {
    const plan = planOf(
      'Date,Description,Cost,Notes,Tags\n2025-03-14,Plates,£190.00,,\n2025-03-15,Insurance,"£1,020.00",,',
    );
    expect(added('expenses', plan)).toMatchObject([
      { category: 'tax', amount: '190.00', currency: 'GBP' },
      { category: 'insurance', amount: '1020.00' },
    ]);
  });
});
