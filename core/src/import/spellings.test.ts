import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../calendar';
import { UnreadableFile } from './messages/faults';
import { added, planOf } from './testKit';

const RUNS = { seed: 6, numRuns: 150 };
const two = (number) => String(number).padStart(2, '0');
const ENGLISH = 'Jan Feb Mar Apr May Jun Jul Aug Sept Oct Nov Dec'.split(' ');
const FRENCH = 'janv. février mars avril mai juin juillet août sept. oct. nov. déc.'.split(' ');
const GERMAN = 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(
  ' ',
);

const DATE_SPELLINGS = [
  (y, m, d) => `${y}-${two(m)}-${two(d)}`,
  (y, m, d) => `${y}-${two(m)}-${two(d)}T23:30:00-05:00`,
  (y, m, d) => `${y}/${m}/${d} 7:05`,
  (y, m, d) => `${y}${two(m)}${two(d)}`,
  (y, m, d) => `${two(d)}.${two(m)}.${y}`,
  (y, m, d) => `${two(d)}/${two(m)}/${y}`,
  (y, m, d) => `${m}/${d}/${y % 100} 9:15 PM`,
  (y, m, d) => `${d}-${ENGLISH[m - 1]}-${y % 100}`,
  (y, m, d) => `Monday, ${ENGLISH[m - 1]} ${d}th, ${y}`,
  (y, m, d) => `${d} ${FRENCH[m - 1]} ${y}`,
  (y, m, d) => `${d}. ${GERMAN[m - 1]} ${y}`,
  (y, m, d) => String(Date.UTC(y, m - 1, d) / DAY_MS + 25_569),
];

const fills = fc.array(
  fc.record({
    date: fc.tuple(
      fc.integer({ min: 2010, max: 2025 }),
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 1, max: 28 }),
    ),
    km: fc.integer({ min: 1, max: 2_000_000 }),
    millilitres: fc.integer({ min: 500, max: 120_000 }),
    cents: fc.integer({ min: 100, max: 9_000_000 }),
    full: fc.boolean(),
    note: fc.constantFrom('', 'a, b', 'c; d', 'said, "hi"', 'two\nlines', 'Grüße | 東京'),
  }),
  { minLength: 1, maxLength: 6 },
);

const CLEAN = {
  separator: ',',
  lineEnd: '\n',
  recase: (text) => text,
  date: DATE_SPELLINGS[0],
  marks: ['', '.'],
  titles: [],
  quoteAll: false,
};
const habits = fc.record({
  separator: fc.constantFrom(',', ';', '\t', '|', ', ', '; '),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  recase: fc.constantFrom(
    CLEAN.recase,
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
  ),
  date: fc.constantFrom(...DATE_SPELLINGS),
  marks: fc.constantFrom(['', '.'], ['', ','], [',', '.'], ['.', ','], ['\u202f', ','], ['’', '.']),
  titles: fc.subarray([
    '\uFEFFsep=;',
    'Fuel, oil and other costs; 2025',
    '',
    '# Exported 2025-12-01',
    'Date printed,2025-12-01',
  ]),
  quoteAll: fc.boolean(),
});

function written(rows, { separator, lineEnd, recase, date, marks: [group, decimal], titles, quoteAll }) {
  const number = (value, decimals) => {
    const [whole, fraction] = value.toFixed(decimals).split('.');
    return whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction ? decimal + fraction : '');
  };
  const quote = (cell) =>
    quoteAll || /["\n]/.test(cell) || cell.includes(separator[0]) ? `"${cell.replaceAll('"', '""')}"` : cell;
  const table = [
    ['Date', 'Odometer (km)', 'Litres', 'Total', 'Full', 'Note'].map(recase),
    ...rows.map((row) => [
      recase(date(...row.date)),
      number(row.km, 0),
      number(row.millilitres / 1000, 3),
      number(row.cents / 100, 2),
      recase(row.full ? 'Yes' : 'No'),
      row.note,
    ]),
  ];
  return [...titles, ...table.map((cells) => cells.map(quote).join(separator))]
    .join('\n')
    .replaceAll('\n', lineEnd);
}

describe('the same table, saved with other habits', () => {
  it('gives the same entries, or asks whether the day comes first', () => {
    fc.assert(
      fc.property(fills, habits, (rows, habit) => {
        const expected = added('expenses', planOf(written(rows, CLEAN)));
        expect(expected[0]).toMatchObject({ odometerKm: rows[0].km, quantity: rows[0].millilitres / 1000 });
        const text = written(rows, habit);
        const plan = planOf(text);
        if (plan.unanswered.length === 0) return void expect(added('expenses', plan)).toEqual(expected);

        expect(rows.every(({ date }) => date[2] <= 12)).toBe(true);
        const readings = ['dayFirst', 'monthFirst'].map((dateOrder) =>
          added('expenses', planOf(text, { dateOrder })),
        );
        expect(readings).toContainEqual(expected);
      }),
      RUNS,
    );
  });

  it('is read or refused, and never crashes, however it is damaged', () => {
    const damage = fc.array(
      fc.tuple(
        fc.nat(300),
        fc.nat(8),
        fc.string({ unit: fc.constantFrom(...'",;\n#.-e09 x\0'), maxLength: 5 }),
      ),
      { maxLength: 6 },
    );
    fc.assert(
      fc.property(fills, habits, damage, (rows, habit, edits) => {
        const text = edits.reduce(
          (whole, [at, cut, put]) => whole.slice(0, at) + put + whole.slice(at + cut),
          written(rows, habit),
        );
        try {
          planOf(text, { dateOrder: 'dayFirst', decimalMark: '.' });
        } catch (error) {
          expect(error).toBeInstanceOf(UnreadableFile);
        }
      }),
      RUNS,
    );
  });
});
