import { describe, expect, it } from 'vitest';
import { inspectReport } from './report';

const inspect = (text, answers = {}) => inspectReport(text, answers, '2026-01-01');

describe('inspect', () => {
  it('takes km, US gallons and euros where the app would ask', () => {
    const report = inspect(
      'Date,Odometer,Gallons,Cost,Category\n2025-01-01,1000,9,30\n2025-01-09,1500,10,33.5\n2025-01-10,,,80,Repair\nlater,,,4,Parking',
    );
    expect(report).toMatchObject({
      fills: 2,
      fuelCost: '63.50',
      otherCost: '80.00',
      per100Km: { L: 7.571 },
      skipped: [{ line: 5, reason: '“later” is not a date.' }],
      records: [{ currency: 'EUR' }, { odometerKm: 1500 }, { kind: 'maintenance' }],
    });
  });

  it('never adds currencies together', () => {
    expect(inspect('Date,Cost\n2025-01-01,€5\n2025-01-02,£7')).toMatchObject({
      otherCost: { EUR: '5.00', GBP: '7.00' },
    });
  });

  it('refuses a question with no default until it is answered', () => {
    const text = 'Date,Cost\n01/02/2025,5';
    expect(() => inspect(text)).toThrow(/“01\/02\/2025” on line 2.*--dateOrder/);
    expect(inspect(text, { dateOrder: 'dayFirst' })).toMatchObject({ records: [{ date: '2025-02-01' }] });
  });
});
