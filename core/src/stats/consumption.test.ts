import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { plusDays } from '../calendar';
import { consumptionSeries, per100Km } from './consumption';

const fill = (odometerKm, quantity, more = {}) => ({
  category: 'fuel',
  odometerKm,
  quantity,
  quantityUnit: quantity === null ? null : 'L',
  fullTank: true,
  missedFill: false,
  ...more,
});
const daily = (...fills) => fills.map((entry, index) => ({ date: plusDays('2026-03-01', index), ...entry }));
const sameDay = (...fills) => fills.map((entry) => ({ date: '2026-03-01', ...entry }));
const average = (fills) => per100Km(consumptionSeries(fills)[0].intervals);
const each = (fills) => consumptionSeries(fills)[0].intervals.map((interval) => per100Km([interval]));

describe('full-to-full consumption', () => {
  it('leaves out the opening fill', () => {
    expect(average(daily(fill(10_000, 40), fill(10_500, 35)))).toBe(7);
  });

  it('has no figure with fewer than two full tanks', () => {
    expect(average(daily(fill(1000, 40), fill(1200, 10, { fullTank: false })))).toBeNull();
  });

  it('divides total quantity by total distance, and takes no mean of ratios', () => {
    expect(average(daily(fill(0, 30), fill(100, 10), fill(1000, 45)))).toBe(5.5);
  });

  it('counts a partial fill', () => {
    expect(each(daily(fill(1000, 40), fill(1200, 10, { fullTank: false }), fill(1500, 25)))).toEqual([7]);
  });

  it('voids only the interval with a missed fill', () => {
    expect(
      each(daily(fill(1000, 35), fill(1500, 35), fill(2500, 35, { missedFill: true }), fill(3000, 35))),
    ).toEqual([7, 7]);
  });

  it.each([daily, sameDay])('counts a fill with no reading (%o)', (dated) => {
    expect(each(dated(fill(1000, 40), fill(null, 20), fill(1600, 22)))).toEqual([7]);
  });

  it('orders one day by reading, however it was entered', () => {
    expect(each(sameDay(fill(1000, 40), fill(1800, 24), fill(1400, 28)))).toEqual([7, 6]);
  });

  it('voids an interval with an unmeasured fill, whose full tank still opens the next', () => {
    expect(each(daily(fill(1000, 40), fill(1500, null), fill(2000, 30)))).toEqual([6]);
  });

  it('does not guess which of two tanks an unmeasured fill filled', () => {
    const fills = daily(
      fill(900, 9, { quantityUnit: 'kg' }),
      fill(1000, 40),
      fill(1500, null),
      fill(2000, 30),
    );
    expect(each(fills)).toEqual([]);
  });

  it('adds a top-up at the same reading to the interval that it ends', () => {
    expect(each(daily(fill(1000, 40), fill(1500, 30), fill(1500, 5), fill(2000, 30)))).toEqual([7, 6]);
  });

  it('carries the fuel of a reading that slipped backwards into the next interval', () => {
    expect(each(daily(fill(1000, 40), fill(150, 35), fill(2000, 35)))).toEqual([7]);
  });

  it('passes over a reading that slipped forwards, once two later ones show it', () => {
    const fills = [139_200, 139_700, 410_200, 140_700, 141_200].map((km) => fill(km, 35));
    expect(each(daily(...fills))).toEqual([7, 7, 7]);
  });

  it('starts again after a replaced odometer', () => {
    expect(each(daily(fill(90_000, 40), fill(90_500, 35), fill(100, 33), fill(600, 30)))).toEqual([7, 6]);
  });

  it('keeps the litres and kWh of a plug-in hybrid apart', () => {
    const charge = (km, kWh) => fill(km, kWh, { category: 'charging', quantityUnit: 'kWh' });
    const series = consumptionSeries(
      daily(fill(1000, 30), charge(1100, 9), charge(1200, 12), fill(2000, 25)),
    );
    expect(series.map(({ unit, intervals }) => [unit, per100Km(intervals)])).toEqual([
      ['L', 2.5],
      ['kWh', 12],
    ]);
  });

  it('finds the true rate of a steady car, whatever is partial, unread, missed or out of order', () => {
    const stop = fc.record({
      km: fc.integer({ min: 50, max: 900 }),
      kind: fc.constantFrom('full', 'full', 'partial', 'unread', 'missed'),
      order: fc.nat(),
    });
    fc.assert(
      fc.property(fc.array(stop, { maxLength: 30 }), fc.integer({ min: 3, max: 20 }), (stops, rate) => {
        let [km, owed, missedFill] = [0, 0, false];
        const full = { km: 400, kind: 'full', order: 0 };
        const fills = [full, full, ...stops].flatMap(({ kind, order, ...leg }) => {
          km += leg.km;
          owed += (leg.km * rate) / 100;
          const quantity = kind === 'partial' ? owed / 2 : owed;
          owed -= quantity;
          const entry = fill(kind === 'unread' ? null : km, quantity, {
            fullTank: kind !== 'partial',
            missedFill,
            order,
          });
          missedFill = kind === 'missed';
          return missedFill ? [] : [entry];
        });
        const rates = each(daily(...fills).sort((a, b) => a.order - b.order));
        expect(rates.length).toBeGreaterThan(0);
        for (const found of rates) expect(found).toBeCloseTo(rate, 9);
      }),
      { seed: 31 },
    );
  });
});
