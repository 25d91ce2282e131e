import { describe, expect, it } from 'vitest';
import { drivingTotals } from './driving';
import { periodOf, periodSlices, shiftPeriod } from './period';
import { estimatedDriveCost, spendingIn } from './spending';

const cost = (date, amount, odometerKm, more = {}) => ({
  date,
  amount,
  odometerKm,
  currency: 'EUR',
  category: 'fuel',
  ...more,
});
const march = periodOf('2026-03-15', 'month');

describe('periods', () => {
  it('step across a year end and know leap years', () => {
    expect(shiftPeriod(periodOf('2023-12-31', 'month'), 2)).toEqual({
      unit: 'month',
      from: '2024-02-01',
      to: '2024-02-29',
    });
  });

  it('slice without a gap or an overhang', () => {
    expect(periodSlices(march).map(({ from, to }) => `${from.slice(8)}-${to.slice(8)}`)).toEqual([
      '01-07',
      '08-14',
      '15-21',
      '22-28',
      '29-31',
    ]);
    expect(periodSlices(periodOf('2026-03-15', 'year'))).toHaveLength(12);
  });
});

describe('spending', () => {
  it('divides the period’s expenses by the span of its readings', () => {
    const expenses = [
      cost('2026-02-28', '999', 500),
      cost('2026-03-01', '40.50', 1000),
      cost('2026-03-09', '79.25', null, { category: 'tax' }),
      cost('2026-03-31', '30.25', 1500),
    ];
    const [spending] = spendingIn({ expenses, maintenance: [] }, march);
    expect(spending).toMatchObject({
      amount: '150.00',
      perKm: 0.3,
      byCategory: [
        { category: 'tax', amount: '79.25' },
        { category: 'fuel', amount: '70.75' },
      ],
    });
    expect(spending.overTime.map((slice) => slice.amount)).toEqual([
      '40.50',
      '79.25',
      '0.00',
      '0.00',
      '30.25',
    ]);
  });

  it('has no cost per km when the distance is 0', () => {
    expect(
      spendingIn({ expenses: [cost('2026-03-01', '40', 1000)], maintenance: [] }, march)[0].perKm,
    ).toBeNull();
  });

  it('gives two currencies two totals and two costs per km, and yen no decimals', () => {
    const expenses = [cost('2026-03-01', '50', 1000), cost('2026-03-02', '5000', 1500, { currency: 'JPY' })];
    expect(spendingIn({ expenses, maintenance: [] }, march)).toMatchObject([
      { currency: 'EUR', amount: '50.00', perKm: 0.1 },
      { currency: 'JPY', amount: '5000', perKm: 10 },
    ]);
  });

  it('counts a service and its linked expense once', () => {
    const maintenance = [{ date: '2026-03-02', odometerKm: 2000, cost: '200' }];
    const expenses = [
      cost('2026-03-01', '50', 1000),
      cost('2026-03-02', '200', 2000, { category: 'repair' }),
    ];
    expect(spendingIn({ expenses, maintenance }, march)).toMatchObject([{ amount: '250.00', perKm: 0.25 }]);
  });

  it('prices a drive by the last twelve months alone', () => {
    const expenses = [
      cost('2025-03-15', '5000', 0),
      cost('2025-03-16', '100', 1000),
      cost('2026-03-15', '200', 2000),
    ];
    expect(estimatedDriveCost({ expenses, maintenance: [] }, 12_500, '2026-03-15')).toEqual([
      { currency: 'EUR', amount: '3.75' },
    ]);
    expect(estimatedDriveCost({ expenses, maintenance: [] }, 12_500, '2026-09-01')).toEqual([]);
  });
});

describe('driving totals', () => {
  it('take a drive on the local day that it began', () => {
    const drive = (...time) => ({
      startedAt: new Date(...time).toISOString(),
      distanceM: 1000,
      movingDurationS: 60,
    });
    const routes = [
      drive(2026, 1, 28, 23, 59),
      drive(2026, 2, 1, 0, 0),
      drive(2026, 2, 31, 23, 59),
      drive(2026, 3, 1, 0, 0),
    ];
    expect(drivingTotals(routes, march)).toEqual({ distanceM: 2000, movingDurationS: 120, trips: 2 });
  });
});
