import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { plusDays, plusMonths } from '../calendar';
import type { MaintenanceRecord } from '../model';
import { nextServices } from '.';

function oilChange(fields: Partial<MaintenanceRecord> = {}): MaintenanceRecord {
  return {
    id: 'first',
    vehicleId: 'car',
    date: '2025-06-15',
    odometerKm: 40_000,
    type: 'service',
    description: 'Oil change',
    cost: null,
    currency: null,
    expenseId: null,
    workshop: null,
    repeatKm: 15_000,
    repeatMonths: 12,
    previousId: null,
    createdBy: null,
    updatedAt: '2025-06-15T10:00:00Z',
    ...fields,
  };
}

const openIds = (...records: MaintenanceRecord[]) =>
  nextServices(records, 56_000, '2026-07-01').map(({ record }) => record.id);

describe('the next service', () => {
  it.each([
    [45_000, '2025-08-01', { by: 'distance', odometerKm: 55_000, left: 10_000, urgency: 'later' }],
    [54_000, '2025-12-01', { by: 'distance', left: 1000, urgency: 'soon' }],
    [55_200, '2025-12-01', { by: 'distance', left: -200, urgency: 'overdue' }],
    [41_000, '2026-05-16', { by: 'time', day: '2026-06-15', left: 30, urgency: 'soon' }],
    [54_990, '2026-06-16', { by: 'time', left: -1, urgency: 'overdue' }],
  ])('at %i km on %s follows whichever comes first', (km, today, first) => {
    expect(nextServices([oilChange()], km, today)[0]?.limits[0]).toMatchObject(first);
  });

  it('does not exist without a repeat, or for a distance with no reading to count from', () => {
    expect(openIds(oilChange({ repeatKm: null, repeatMonths: null }))).toEqual([]);
    expect(openIds(oilChange({ odometerKm: null, repeatMonths: null }))).toEqual([]);
  });

  it('is not due as soon as a short interval begins', () => {
    const [chain] = nextServices([oilChange({ repeatKm: 500, repeatMonths: 1 })], 40_000, '2025-06-15');
    expect(chain?.limits.map(({ urgency }) => urgency)).toEqual(['later', 'later']);
  });

  it('is due, not overdue, at the very mile', () => {
    const property = fc.property(fc.nat(300_000), fc.integer({ min: 100, max: 60_000 }), (done, every) => {
      const record = oilChange({ odometerKm: done * 1.609344, repeatKm: every * 1.609344 });
      const [next] = nextServices([record], (done + every) * 1.609344, record.date);
      expect(next?.limits[0].urgency).toBe('soon');
    });
    fc.assert(property, { seed: 4 });
  });

  it('counts from the last time that the job was done', () => {
    const again = { id: 'again', date: '2026-06-01', odometerKm: 54_000 };
    const reworded = oilChange({ ...again, description: 'Oil and wipers', previousId: 'first' });
    const older = oilChange({ id: 'older', date: '2024-06-01' });
    expect(openIds(oilChange(), oilChange({ ...again, description: 'oil  CHANGE' }))).toEqual(['again']);
    expect(openIds(older, oilChange(), reworded)).toEqual(['again']);
  });

  it('keeps its interval when the job is logged again without one, unless that record names it', () => {
    const again = { id: 'again', date: '2026-06-01', odometerKm: 54_000, repeatKm: null, repeatMonths: null };
    expect(nextServices([oilChange(again), oilChange()], 56_000, '2026-07-01')).toMatchObject([
      { record: { id: 'again' }, limits: [{ odometerKm: 69_000 }, { day: '2027-06-01' }] },
    ]);
    expect(openIds(oilChange(), oilChange({ ...again, previousId: 'first' }))).toEqual([]);
    expect(openIds(oilChange({ repeatMonths: null }), oilChange({ ...again, odometerKm: null }))).toEqual([
      'first',
    ]);
  });

  it('follows a repeat logged on the same day at the same reading', () => {
    const again = oilChange({ id: 'again', previousId: 'first' });
    expect(openIds(oilChange(), again)).toEqual(['again']);
    expect(openIds(again, oilChange())).toEqual(['again']);
  });

  it('is not reset by another job, and leads when it is the most pressing', () => {
    const belt = oilChange({ id: 'belt', date: '2026-06-01', description: 'Timing belt', repeatKm: 100_000 });
    expect(openIds(belt, oilChange())).toEqual(['first', 'belt']);
  });

  it('is overdue exactly when either limit has passed', () => {
    const repeats = fc.record({
      repeatKm: fc.integer({ min: 1, max: 30_000 }),
      repeatMonths: fc.integer({ min: 1, max: 36 }),
    });
    const property = fc.property(repeats, fc.nat(40_000), fc.nat(1200), (repeat, driven, days) => {
      const record = oilChange(repeat);
      const today = plusDays(record.date, days);
      const passed = driven > repeat.repeatKm || today > plusMonths(record.date, repeat.repeatMonths);
      const [next] = nextServices([record], 40_000 + driven, today);
      expect(next?.limits[0].urgency === 'overdue').toBe(passed);
    });
    fc.assert(property, { seed: 4, numRuns: 300 });
  });
});
