import { describe, expect, it } from 'vitest';
import { LANGUAGES, LIMITS } from '../model';
import { readImportFile, requireImportSize } from './file';
import { rowFaultMessage } from './messages/faults';
import { added, afterSaving, consumptionOf, layoutOf, planOf, reasons } from './testKit';

const HEADER = 'Date,Odometer,Litres,Total,Category,Note';
const table = (...rows) => [HEADER, ...rows].join('\n');
const FIRST = '2025-01-01,1000,35,60';
const LATER = ['2025-01-20,2000,35,60', '2025-01-30,2500,35,60'];

describe('rows that are left out', () => {
  const plan = planOf(
    `Car book\n\n${table('2025-01-01,,,5,Parking,"three\nwhole\nlines"', '', '2025-02-30,,,5,Parking', ',,,5,Parking', '2025-01-04,,,about 5,Parking', '2031-01-05,,,5,Parking', '2025-01-06,,,-5,Parking', '2025-01-07,,,1000000,Parking', '2025-01-08,,,0.001,Parking', 'Total,,,35')}`,
  );

  it('each have their true line and a reason', () => {
    expect(reasons(plan)).toEqual([
      '8 badDate',
      '9 noDate',
      '10 badNumber',
      '11 futureDate',
      '12 income',
      '13 amountRange',
      '14 noAmount',
      '15 totals',
    ]);
  });

  it('are explained in each language, with the cell that is to blame', () => {
    expect(LANGUAGES.map((language) => rowFaultMessage(plan.leftOut[2], language))).toEqual([
      '“about 5” is not a number.',
      expect.stringMatching(/about 5.» n’est pas un nombre/),
      '„about 5“ ist keine Zahl.',
    ]);
  });

  it('keep their lines far into a long file', () => {
    const rows = Array.from(
      { length: 4000 },
      (_, index) => `2025-01-01,,,5,Parking,"level ${index}, ""north""\nbay"`,
    );
    const long = planOf(table(...rows, 'soon,,,5'));
    expect(long.entries).toHaveLength(4000);
    expect(reasons(long)).toEqual(['8002 badDate']);
  });
});

describe('a real fill that is left out', () => {
  it.each([
    ['no cost', '2025-01-10,1500,35,0'],
    ['no date', ',1500,35,60'],
    ['a mistyped year', '2052-01-10,1500,35,60'],
    ['an unreadable odometer', '2025-01-10,#REF!,35,60'],
  ])('with %s marks the next, in either order of rows', (_, lost) => {
    const rows = [FIRST, lost, ...LATER];
    for (const plan of [planOf(table(...rows)), planOf(table(...rows.toReversed()))]) {
      expect(added('expenses', plan).filter(({ missedFill }) => missedFill)).toMatchObject([
        { odometerKm: 2000 },
      ]);
      expect(consumptionOf(plan)).toEqual({ L: 7 });
    }
  });

  it('marks the next even when that is in the vehicle already', () => {
    const existing = afterSaving(planOf(table(...LATER)));
    expect(planOf(table(FIRST, '2025-01-10,1500,35,0'), {}, existing).afterGapIds).toEqual([
      existing.expenses[0].id,
    ]);
  });

  it('marks nothing when the same fill was entered again properly', () => {
    const plan = planOf(table(FIRST, '2025-01-10,1500,35,0', '2025-01-10,1500,35,60', ...LATER));
    expect(added('expenses', plan).some(({ missedFill }) => missedFill)).toBe(false);
  });
});

describe('importing again', () => {
  const rows = [
    FIRST,
    '2025-01-02,,,4,Parking',
    '2025-01-02,,,4,Parking',
    '2025-01-03,1100,,90,Service,Oil',
    '2025-01-04,,,,Service,Recall',
  ];
  const existing = afterSaving(planOf(table(...rows)));

  it('adds nothing', () => {
    expect([existing.expenses.length, existing.maintenance.length]).toEqual([4, 2]);
    const again = planOf(table(...rows), {}, existing);
    expect(again.entries).toEqual([]);
    expect(again.leftOut.map(({ reason }) => reason)).toEqual(Array(5).fill('duplicate'));
  });

  it('adds only what the file has gained, and a skipped duplicate marks no gap', () => {
    const plan = planOf(table(...rows, '2025-01-02,,,4,Parking', '2025-01-10,1500,35,60'), {}, existing);
    expect(added('expenses', plan)).toMatchObject([
      { category: 'parking' },
      { odometerKm: 1500, missedFill: false },
    ]);
  });

  it('tells apart equal fees by their words, and knows a fill whatever its note', () => {
    const plan = planOf(table(`${FIRST},,new note`, '2025-01-02,,,4,Parking,Airport'), {}, existing);
    expect(added('expenses', plan)).toMatchObject([{ note: 'Airport' }]);
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['', /no entries/],
    [HEADER, /no entries/],
    ['Dear diary\nnothing happened', /no table/],
    ['PK\u0003\u0004\u0014"\n2025-01-01,3', /ZIP/],
    [table(FIRST, '2025-01-02,,,4,Parking,"north', ...LATER), /line 3/],
    [table('2025-01-02,,,4,Parking,"north', '2025-01-03,,,4,Parking,"south"'), /line 2/],
  ])('is refused with its cause: %j', (text, cause) => {
    expect(() => layoutOf(text)).toThrow(cause);
  });

  it('is refused by its size alone past 20 MB', () => {
    expect(() => requireImportSize(LIMITS.importBytes)).not.toThrow();
    expect(() => requireImportSize(LIMITS.importBytes + 1)).toThrow(/20 MB/);
  });
});

it('reads a long file in steps that only go forward', () => {
  const shares = [...readImportFile(table(...Array(10_000).fill(FIRST)))];
  expect(shares.length).toBeGreaterThan(3);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});
