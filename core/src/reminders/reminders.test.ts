import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { daysBetween, localDay, plusDays } from '../calendar';
import { entryProblems, type VehicleDocument } from '../model';
import { openRenewals, reminderSchedule, renewalOf } from '.';

const TODAY = '2026-03-10';
const ZONES = ['UTC', 'Europe/Berlin', 'America/Chicago', 'Pacific/Auckland', 'Australia/Lord_Howe'];

function policy(id: string, expiryDate: string, fields: Partial<VehicleDocument> = {}): VehicleDocument {
  return {
    id,
    vehicleId: 'car',
    type: 'insurance',
    provider: null,
    number: null,
    startDate: null,
    expiryDate,
    reminderDaysBefore: [30, 7],
    previousId: null,
    createdBy: null,
    updatedAt: '2026-01-01T00:00:00Z',
    ...fields,
  };
}

const local = (time: string) => new Date(time).getTime();
const openIds = (...documents: VehicleDocument[]) =>
  openRenewals(documents, TODAY).map(({ document }) => document.id);

afterEach(() => vi.unstubAllEnvs());

describe('the reminder schedule', () => {
  it('is tomorrow at 09:00 for an expiry in 8 days with a 7-day lead', () => {
    const schedule = reminderSchedule([policy('a', '2026-03-18')], local('2026-03-10T15:00'));
    expect(schedule).toMatchObject([{ id: 'a:7', at: local('2026-03-11T09:00') }]);
  });

  it("holds today's reminder until 09:00 and never after", () => {
    const documents = [policy('a', TODAY, { reminderDaysBefore: [0] })];
    expect(reminderSchedule(documents, local('2026-03-10T08:59'))).toHaveLength(1);
    expect(reminderSchedule(documents, local('2026-03-10T09:00'))).toEqual([]);
  });

  it('stops for a renewed document', () => {
    const documents = [policy('old', '2026-03-25'), policy('new', '2027-03-25', { previousId: 'old' })];
    const schedule = reminderSchedule(documents, local('2026-03-10T15:00'));
    expect(schedule.map(({ id }) => id)).toEqual(['new:30', 'new:7']);
  });

  it('is the soonest 60 lead days, each once, at 09:00, in any time zone', () => {
    const leads = fc.array(fc.nat(365), { maxLength: 10 });
    const plans = fc.array(fc.tuple(fc.integer({ min: -20, max: 800 }), leads), {
      maxLength: 40,
      size: 'max',
    });
    const property = fc.property(fc.constantFrom(...ZONES), plans, (zone, planned) => {
      vi.stubEnv('TZ', zone);
      const documents = planned.map(([inDays, reminderDaysBefore], index) =>
        policy(`d${index}`, plusDays(TODAY, inDays), { reminderDaysBefore }),
      );
      const daysAhead = planned
        .flatMap(([inDays, days]) => [...new Set(days)].map((lead) => inDays - lead))
        .filter((ahead) => ahead > 0)
        .sort((a, b) => a - b);

      const schedule = reminderSchedule(documents, local(`${TODAY}T15:00`));

      expect(schedule.map(({ at }) => daysBetween(TODAY, localDay(at)))).toEqual(daysAhead.slice(0, 60));
      expect(schedule.filter(({ at }) => !new Date(at).toTimeString().startsWith('09:00:00'))).toEqual([]);
      expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
    });
    fc.assert(property, { seed: 10, numRuns: 60 });
  });
});

describe('what is due', () => {
  it.each([
    [-1, 'overdue'],
    [0, 'soon'],
    [30, 'soon'],
    [31, 'later'],
  ])('an expiry %i days away is %s', (daysLeft, urgency) => {
    expect(openRenewals([policy('a', plusDays(TODAY, daysLeft))], TODAY)).toMatchObject([
      { daysLeft, urgency },
    ]);
  });

  it('keeps both of two policies that run side by side', () => {
    const breakdown = policy('breakdown', '2026-09-01', { startDate: '2025-09-02' });
    expect(openIds(breakdown, policy('liability', '2026-03-20'))).toEqual(['liability', 'breakdown']);
  });

  it('takes a policy that starts where another ended as its renewal', () => {
    const next = policy('new', '2027-02-28', { startDate: '2026-03-01' });
    expect(openIds(policy('old', '2026-02-28'), next)).toEqual(['new']);
    expect(openIds(policy('old', '2026-02-28', { vehicleId: 'bike' }), next)).toEqual(['old', 'new']);
    expect(openIds(policy('old', '2026-02-28', { type: 'other' }), { ...next, type: 'other' })).toHaveLength(
      2,
    );
  });

  it('is not silenced by a renewal that ends no later', () => {
    const mistyped = policy('new', '2025-03-25', { previousId: 'old' });
    expect(openIds(policy('old', '2026-03-25'), mistyped)).toContain('old');
  });
});

describe('Renew', () => {
  it.each([
    ['early, with no start date', '2025-04-01', '2026-03-31', null, '2027-03-31'],
    ['late, with no gap in cover', '2025-03-01', '2026-02-28', '2026-03-01', '2027-02-28'],
    ['from today after a long lapse', '2022-01-01', '2022-12-31', TODAY, '2027-03-09'],
    ['for a year when the term is unknown', null, '2026-03-20', null, '2027-03-20'],
    ['for two years after a two-year term', '2024-03-20', '2026-03-20', null, '2028-03-20'],
    ['to the end of the month', '2025-11-01', '2026-04-30', null, '2026-10-31'],
    ['for ten days after a ten-day pass', '2026-02-28', '2026-03-09', TODAY, '2026-03-19'],
  ])('%s', (_, start, expiry, startDate, expiryDate) => {
    const renewal = renewalOf(policy('old', expiry, { startDate: start }), [], TODAY);
    expect(renewal).toMatchObject({ startDate, expiryDate, previousId: 'old' });
  });

  it('loses no day of a term that begins on 29 February', () => {
    expect(renewalOf(policy('old', '2028-02-28'), [], TODAY).expiryDate).toBe('2029-02-28');
  });

  it('remembers the term through an early renewal', () => {
    const second = policy('second', '2026-03-20', { previousId: 'first' });
    expect(renewalOf(second, [policy('first', '2024-03-20'), second], TODAY).expiryDate).toBe('2028-03-20');
  });

  it('always offers a valid, unexpired document that replaces the old one', () => {
    const terms = fc.option(fc.nat(1500));
    const property = fc.property(fc.integer({ min: -2000, max: 800 }), terms, (inDays, term) => {
      const startDate = term === null ? null : plusDays(TODAY, inDays - term);
      const old = policy('old', plusDays(TODAY, inDays), { startDate });

      const fields = renewalOf(old, [old], TODAY);

      expect(entryProblems('documents', fields, TODAY)).toEqual({});
      expect(fields.expiryDate >= TODAY).toBe(true);
      expect(openIds(old, policy('new', fields.expiryDate, fields))).toEqual(['new']);
    });
    fc.assert(property, { seed: 10, numRuns: 300 });
  });
});
