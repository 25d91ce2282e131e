import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { plusDays } from '../calendar';
import { kmDrivenSince, leapsAhead, previousReading, runsBackwards } from '.';

const instant = (localTime: string) => new Date(localTime).toISOString();
const NO_READING = { enteredOdometerKm: 0, updatedAt: instant('2026-01-01T12:00') };

function entry<Km extends number | null>(date: string, odometerKm: Km, id = `${date} ${odometerKm}`) {
  return { id, date, odometerKm, updatedAt: instant(`${date}T12:00`) };
}

function warns(
  saved: ReturnType<typeof entry<number | null>>[],
  typed: ReturnType<typeof entry<number>>,
  vehicle = NO_READING,
) {
  return runsBackwards(typed.odometerKm, previousReading(vehicle, saved, typed));
}

it.each([
  ['a digit too many, two weeks on', '2026-01-25', 58_000, true],
  ['a tank later', '2026-01-25', 5800, false],
  ['a day across Europe', '2026-01-11', 6900, false],
  ['a year with nothing logged', '2027-01-11', 65_000, false],
])('whether a reading leaps ahead: %s', (_case, date, odometerKm, expected) => {
  expect(leapsAhead(odometerKm, date, entry('2026-01-11', 5200))).toBe(expected);
});

describe('the odometer warning', () => {
  const saved = [entry('2026-01-12', null), entry('2026-01-11', 5200), entry('2026-01-02', 4800)];

  it.each([
    ["lower than the previous entry's", '2026-01-13', 5100, true],
    ['lower than an entry of the same day', '2026-01-11', 5100, true],
    ["equal to the previous entry's", '2026-01-13', 5200, false],
    ['back-dated: 5,200 on 11 January, then 5,100 on 10 January', '2026-01-10', 5100, false],
    ['back-dated and lower than the entry before it', '2026-01-10', 4700, true],
    ['the earliest of all', '2025-12-01', 10, false],
  ])('%s', (_, date, km, expected) => {
    expect(warns(saved, entry(date, km))).toBe(expected);
  });

  it('does not hold an entry against itself, or against a later one of its day', () => {
    const morning = entry('2026-01-11', 5000, 'morning');
    expect(warns([...saved, morning], { ...morning, odometerKm: 4900 })).toBe(false);
    expect(warns([...saved, morning], { ...morning, odometerKm: 4700 })).toBe(true);
  });

  it('does not outlive an old typo', () => {
    expect(warns([...saved, entry('2026-01-05', 410_200)], entry('2026-01-13', 5300))).toBe(false);
  });

  it("counts the vehicle's own reading, but not against history entered afterwards", () => {
    const vehicle = { enteredOdometerKm: 50_000, updatedAt: instant('2026-02-01T12:00') };
    expect(warns([], entry('2026-02-01', 49_000), vehicle)).toBe(true);
    expect(warns([], entry('2026-01-20', 49_000), vehicle)).toBe(false);
  });

  it('never shows for a true history, in whatever order it is entered', () => {
    const days = fc.uniqueArray(fc.nat(2000), { maxLength: 30 });
    const property = fc.property(days, (order) => {
      const entries = order.map((day) => entry(plusDays('2020-01-01', day), day * 37));
      expect(entries.filter((typed, index) => warns(entries.slice(0, index), typed))).toEqual([]);
    });
    fc.assert(property, { seed: 7 });
  });
});

describe('the drives since a reading', () => {
  const drives = [
    { startedAt: instant('2026-01-11T08:00'), distanceM: 1000 },
    { startedAt: instant('2026-01-11T18:00'), distanceM: 20_000 },
    { startedAt: instant('2026-01-12T23:30'), distanceM: 300_000 },
    { startedAt: instant('2026-01-13T00:30'), distanceM: 4_000_000 },
  ];

  it("run from the moment that it was logged to the end of the entry's day", () => {
    expect(kmDrivenSince(entry('2026-01-11', 5200), drives, '2026-01-12')).toBe(320);
  });

  it('leave out its own day when it was logged later', () => {
    const reading = { ...entry('2026-01-11', 5200), updatedAt: instant('2026-01-20T10:00') };
    expect(kmDrivenSince(reading, drives, '2026-01-12')).toBe(300);
  });
});
