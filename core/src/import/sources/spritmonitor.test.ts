import { describe, expect, it } from 'vitest';
import { added, asked, consumptionOf, planOf, reasons } from '../testKit';

const GERMAN =
  'Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Reifen;Strecken;Fahrweise;Kraftstoff;Bemerkung;Verbrauch';
const ENGLISH =
  'Date;Odometer;Trip;Quantity;Total price;Currency;Type;Tires;Roads;Driving style;Fuel;Note;Consumption;BC-Consumption;BC-Quantity;BC-Speed;Company;Country';

describe('Spritmonitor', () => {
  it('finds a gap where the odometer went further than the trip, but not in their rounding', () => {
    const plan = planOf(`${GERMAN}
01.09.2025;44000,00;600,00;36,00;60,00;"EUR";1;1;2;2;1;"";6,00
01.04.2025;40500,00;497,60;30,00;52,10;"CHF";1;1;2;2;1;"";6,03
01.03.2025;40000,00;;45,00;75,00;"EUR";3;1;2;2;1;"";`);
    expect(added('expenses', plan)).toMatchObject([
      { date: '2025-09-01', missedFill: true },
      { missedFill: false, currency: 'CHF' },
      { fullTank: true },
    ]);
    expect(consumptionOf(plan)).toEqual({ L: 6 });
    expect(asked(plan)).toEqual(['distanceUnit', 'quantityUnit']);
  });

  it('measures nothing across an invalid fill', () => {
    const plan = planOf(`${GERMAN}
03.03.2025;2000,00;500,00;30,00;50,00;"EUR";1;1;2;2;1;"";
02.03.2025;1500,00;500,00;5,00;9,00;"EUR";0;1;2;2;1;"";
01.03.2025;1000,00;0,00;30,00;50,00;"EUR";3;1;2;2;1;"";`);
    expect(plan.entries).toHaveLength(3);
    expect(consumptionOf(plan)).toEqual({});
  });

  it('reads the English file, and keeps AdBlue, gas and electricity out of the litres', () => {
    const row = (fuel) => `04.03.2025;0,00;0,00;10,00;12,00;"EUR";1;1;2;2;${fuel};"";;;;;"Depot";"D"`;
    expect(added('expenses', planOf([ENGLISH, ...[21, 13, 19, 12].map(row)].join('\n')))).toMatchObject([
      { category: 'other', quantity: null, note: 'AdBlue' },
      { category: 'fuel', quantityUnit: 'kg', station: 'Depot', odometerKm: null },
      { category: 'charging', quantityUnit: 'kWh' },
      { category: 'fuel', quantityUnit: 'L' },
    ]);
  });

  it('reads the costs file, with its backslashes and refunds', () => {
    const plan = planOf(String.raw`Date;Odometer;Cost type;Total price;Currency;Note;Repetition
05.03.2025;1200,00;Change tires;640,00;"EUR";"17\"; with
\"studs\"";0
04.03.2025;;Insurance;-35,00;"EUR";"";12
03.03.2025;;6;110,00;"EUR";"";12`);
    expect(added('maintenance', plan)).toMatchObject([
      { type: 'tyres', description: 'Change tires · 17"; with\n"studs"' },
    ]);
    expect(added('expenses', plan)).toMatchObject([{ category: 'tax', amount: '110.00', note: null }]);
    expect(reasons(plan)).toEqual(['4 income']);
  });
});
