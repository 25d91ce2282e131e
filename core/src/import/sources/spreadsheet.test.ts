import { describe, expect, it } from 'vitest';
import { missingField } from '../file';
import { added, asked, layoutOf, planOf, reasons } from '../testKit';

const expensesIn = (text, answers) => added('expenses', planOf(text, answers));

describe('a plain spreadsheet', () => {
  it.each([
    'Date,Mileage (km),Trip (km),Fuel (L),Price per litre,Total cost (€),Full tank?,L/100km,Petrol station,Comments',
    'Date du plein,Kilométrage,Km parcourus,Litres,Prix/L,Montant TTC (€),Plein complet,Conso,Station,Remarques',
    'Tankdatum,Km-Stand,Gefahrene km,Menge (Liter),Literpreis,Betrag in EUR,Vollgetankt,Verbrauch,Tankstelle,Bemerkung',
    'day,odometer_km,distance_km,volume_l,unitPrice,amount_eur,isFull,cost_per_km,location,notes',
  ])('guesses the columns of %s', (header) => {
    const plan = planOf(`${header}\n2025-03-14,52000,610,40,1.75,70,x,6.6,Ring road,rain`);
    expect(added('expenses', plan)).toMatchObject([
      {
        category: 'fuel',
        date: '2025-03-14',
        odometerKm: 52000,
        quantity: 40,
        amount: '70.00',
        fullTank: true,
        station: 'Ring road',
        note: 'rain',
      },
    ]);
    expect(asked(plan)).toEqual([]);
  });

  it('does not take distances between fills for readings', () => {
    expect(expensesIn('Date,Km,Litres,Cost\n2025-01-01,480,30,50\n2025-01-09,510,32,53')).toMatchObject([
      { odometerKm: null },
      { odometerKm: null },
    ]);
  });

  it('knows a new vehicle’s readings, an amount of fuel, and a station called Total', () => {
    const plan = planOf(
      'Date,Km,Amount,Cost,Station\n2025-01-01,10,30,50\n,510,32,53,Total\n2025-01-20,990,31,52',
    );
    expect(reasons(plan)).toEqual(['3 noDate']);
    expect(added('expenses', plan)[1]).toMatchObject({ odometerKm: 990, quantity: 31, missedFill: true });
  });

  it('sorts a mixed table into fills, costs and services', () => {
    const plan = planOf(`Datum;Art;Beschreibung;Menge;Kosten
01.02.2025;Tanken;;38,2;66,00
02.02.2025;Laden;;20;8,00
03.02.2025;Kfz-Steuer;;;120,-
04.02.2025;Wartung;Motoröl;4;55,00
05.02.2025;;Dachbox;;300,00`);
    expect(added('expenses', plan).map(({ category }) => category)).toEqual([
      'fuel',
      'charging',
      'tax',
      'other',
    ]);
    expect(added('maintenance', plan)).toMatchObject([{ type: 'service', cost: '55.00' }]);
  });

  it('works out the third of quantity, unit price and total', () => {
    expect(
      expensesIn('Date,Litres,Pence per litre,Total (£)\n2025-01-01,40,142.9,\n2025-01-02,,150,45'),
    ).toMatchObject([{ amount: '57.16', currency: 'GBP' }, { quantity: 30 }]);
  });

  it('reads a table with no headings once its columns are mapped', () => {
    const layout = layoutOf('61.20,2025-01-05,36,8100');
    const [table] = layout.tables;
    expect(missingField(table.columns)).toBe('amount');
    const columns = { ...table.columns, amount: 0, quantity: 2, odometer: 3 };
    expect(expensesIn({ ...layout, tables: [{ ...table, columns }] })).toMatchObject([
      { date: '2025-01-05', amount: '61.20', quantity: 36, odometerKm: 8100 },
    ]);
  });

  it('takes units from a row beneath the headings, or from beside the numbers', () => {
    const expected = [{ odometerKm: 1609.344, quantity: 45.4609, amount: '60.00', currency: 'GBP' }];
    expect(expensesIn('Date,Odometer,Quantity,Cost\n,miles,UK gal,GBP\n2025-01-05,1000,10,60')).toMatchObject(
      expected,
    );
    expect(expensesIn('Date,Odometer,Quantity,Cost\n2025-01-05,1000 mi,10 imp gal,£60')).toMatchObject(
      expected,
    );
  });

  it('understands a column that marks only the full tanks, or only the others', () => {
    const fullTanks = (mark) =>
      expensesIn(`Date,Litres,Cost,Full\n2025-01-01,9,15,${mark}\n2025-01-02,9,15,`).map(
        ({ fullTank }) => fullTank,
      );
    expect(fullTanks('x')).toEqual([true, false]);
    expect(fullTanks('no')).toEqual([false, true]);
    expect(asked(planOf('Date,Litres,Cost (€)\n2025-01-01,9,15'))).toEqual(['tanks']);
  });

  it('leaves out a row that a bare comma has shifted', () => {
    expect(reasons(planOf('Date,Litres,Cost\n2025-01-01,30,5,52\n2025-01-09,31,53'))).toEqual([
      '2 extraCells',
    ]);
  });
});

describe('what a file leaves open', () => {
  it('asks for the date order only when no date settles it', () => {
    const open = 'Date,Cost\n03/03/2025,5\n01/02/2025,5';
    expect(planOf(open)).toMatchObject({
      unanswered: [{ name: 'dateOrder', line: 3, example: '01/02/2025' }],
      entries: [],
    });
    expect(expensesIn(open, { dateOrder: 'monthFirst' })[1].date).toBe('2025-01-02');
    expect(expensesIn(`${open}\n13/02/2025,5`)[1].date).toBe('2025-02-01');
    expect(asked(planOf(`${open}\n13/02/2025,5\n02/13/2025,5`))).toContain('dateOrder');
  });

  it('asks for the decimal mark only when no number settles it', () => {
    const open = 'Date;Cost\n2025-01-01;1.250';
    expect(planOf(open).unanswered).toEqual([{ name: 'decimalMark', line: 2, example: '1.250' }]);
    expect(expensesIn(open, { decimalMark: '.' })[0].amount).toBe('1.25');
    expect(expensesIn(`${open}\n2025-01-02;9,90`)[0].amount).toBe('1250.00');
    expect(
      expensesIn('Date;Odometer;Litres;Cost\n2025-01-01;84,120;30;¥5,100', { currency: 'JPY' }),
    ).toMatchObject([{ odometerKm: 84120, amount: '5100' }]);
  });

  it('asks what a bare “Price” is, unless it follows the quantity', () => {
    const open = 'Date,Litres,Price\n2025-01-01,12,20\n2025-01-02,11,20\n2025-01-03,13,20';
    expect(planOf(open).unanswered).toMatchObject([{ name: 'price' }]);
    expect(expensesIn(open, { price: 'perUnit' })[0].amount).toBe('240.00');
    expect(
      expensesIn('Date,Litres,Price\n2025-01-01,10,17\n2025-01-02,20,35\n2025-01-03,40,69')[0].amount,
    ).toBe('17.00');
  });

  it('takes a small, steady price for a unit price, and the odometer’s unit from the trips', () => {
    const plan = planOf(
      'date,odometer,miles,gallons,price\n2025-01-01,9000,300,12,3.15\n2025-01-08,9200,200,8,3.1\n2025-01-19,9550,350,14,3.22',
    );
    expect(added('expenses', plan)[0]).toMatchObject({ amount: '37.80', odometerKm: 14484.096 });
  });

  it('asks which currency a dollar sign is', () => {
    expect(asked(planOf('Date,Cost\n2025-01-01,$5.50'))).toEqual(['currency']);
  });
});
