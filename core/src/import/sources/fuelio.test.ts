import { describe, expect, it } from 'vitest';
import { added, asked, consumptionOf, layoutOf, planOf, reasons } from '../testKit';

const COSTS = `"## CostCategories"
"CostTypeID","Name","priority","color"
"1","Servizio","0",""
"6","Lavaggio","0",
"31","Polizza","0",""
"40","Winterreifen","0",""
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Notes","Cost","isTemplate","isIncome"
"Anno 2025","2025-02-01 08:00","0","31","","380.0","0","0"
"Richiamo","2025-02-02 08:00","7100","1","","0.0","0","0"
"Interni","2025-02-03 08:00","0","6","con cera","14.0","0","0"
"Set","2025-02-04 08:00","0","40","","520.0","0","0"
"Modello","2025-02-05 08:00","0","6","","9.0","1","0"
"Rimborso","2025-02-06 08:00","0","31","","50.0","0","1"`;

describe('Fuelio', () => {
  it('gives each tank its own unit, whatever the heading says', () => {
    const plan = planOf(`"## Vehicle"
"Name","DistUnit","FuelUnit","FuelUnitTank2"
"Panda","0","4","0"
"## Log"
"Data","Odo (km)","kg","Full","Price (optional)","City (optional)","Notes (optional)","Missed","TankNumber","FuelType"
"2025-03-09 10:00","8400.0","8.0","1","15.2",,"","0","2","-1"
"2025-03-08 10:00","8250.0","10.0","1","14.0","Parma","first line
second line","0","1","501"
"2025-03-01 10:05","8000.0","20.0","1","38.0",,"","0","2","110"
"2025-03-01 10:00","8000.0","11.0","1","15.4",,"","0","1","501"
"## FavStations"
"NameBrand","Latitude","Longitude"
"Corner","44.8","10.3"`);
    expect(consumptionOf(plan)).toEqual({ kg: 4, L: 2 });
    expect(added('expenses', plan)[1]).toMatchObject({ station: 'Parma', note: 'first line\nsecond line' });
    expect(asked(plan)).toEqual(['currency']);
    expect(plan.leftOut).toEqual([]);
  });

  it('reads bare markers, blank lines, miles, gallons and columns that it does not know', () => {
    const plan = planOf(`## Vehicle,,
Name,DistUnit,FuelUnit,ImportCSVDateFormat,guid
Pickup,1,1,MM/dd/yyyy,a1

## Log,,
guid,Data,Odo (mi),Fuel (us gallons),Full,Price (optional),Missed
b2,03/04/2025,1300,12,1,40.8,0
b1,03/02/2025,1000,11,1,37.4,1

## TripLog
title,StartDate,distance
Work,03/03/2025,14`);
    expect(added('expenses', plan)).toMatchObject([
      { date: '2025-03-04', odometerKm: 2092.1472, quantity: 45.424941, missedFill: false },
      { date: '2025-03-02', missedFill: true },
    ]);
    expect(reasons(plan)).toEqual(['12 notARecord']);
  });

  it('reads a log that was saved alone, asks for its second tank’s unit, and takes Full = 2 as partial', () => {
    const plan = planOf(
      'Data,Odo (km),kg,Full,Price (optional),TankNumber\n2025-01-05,900,12,1,18,1\n2025-01-06,950,9,2,16,2',
    );
    expect(asked(plan)).toEqual(['quantityUnit', 'currency']);
    expect(added('expenses', plan)).toMatchObject([
      { quantityUnit: 'kg', fullTank: true },
      { quantityUnit: 'L', fullTank: false },
    ]);
  });

  it('takes electricity as charging', () => {
    const plan = planOf(
      `## Log\nData,Odo (km),Fuel (litres),Full,Price (optional),FuelType\n2025-01-05,900,41,1,12.3,601`,
    );
    expect(added('expenses', plan)).toMatchObject([
      { category: 'charging', quantity: 41, quantityUnit: 'kWh' },
    ]);
  });

  it('measures petrol and LPG together, between full tanks of the one that is filled most', () => {
    const plan = planOf(`## Log
Data,Odo (km),Fuel (litres),Full,Price (optional),TankNumber
2025-01-01,1000,40,1,30,2
2025-01-08,1390,10,1,18,1
2025-01-09,1400,38,1,29,2`);
    expect(consumptionOf(plan)).toEqual({ L: 12 });
  });

  it('sorts costs by their id, or by name where the user made the category', () => {
    const plan = planOf(COSTS);
    expect(layoutOf(COSTS).source).toBe('fuelio');
    expect(added('expenses', plan)).toMatchObject([
      { category: 'insurance', amount: '380.00', odometerKm: null },
      { category: 'other', note: 'Lavaggio · Interni · con cera' },
    ]);
    expect(plan.entries.filter(({ kind }) => kind === 'maintenance')).toMatchObject([
      { fields: { type: 'service', cost: null, odometerKm: 7100 }, withExpense: false },
      { fields: { type: 'tyres', cost: '520.00' }, withExpense: true },
    ]);
    expect(reasons(plan)).toEqual(['13 template', '14 income']);
  });

  it('lists the rows of a table whose headings were changed', () => {
    expect(reasons(planOf(`## Log\nData,Reading,Fuel,Full\n2025-01-05,900,41,1\n${COSTS}`))[0]).toBe(
      '3 unknownColumns',
    );
  });
});
