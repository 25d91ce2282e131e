import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../calendar';
import { added, afterSaving, layoutOf, planOf, TODAY, VEHICLE_ID } from '../import/testKit';
import { checkEntry, EXPENSE_CATEGORIES, QUANTITY_UNITS } from '../model';
import { currencyDecimals } from '../money';
import { toKm, toLitres, UNIT_PRESETS } from '../units';
import { exportCsv } from './csv';

const OTHER_ID = '00000000-0000-4000-8000-000000000002';
const EVERYTHING = { vehicleId: null, from: null, to: null };

const entry = (kind, fields) => checkEntry(kind, { vehicleId: VEHICLE_ID, ...fields }, TODAY).fields;
const expense = (fields) =>
  entry('expenses', { category: 'parking', date: '2025-03-01', amount: '4.00', currency: 'EUR', ...fields });

function csv(contents, rows, { scope = EVERYTHING, units = UNIT_PRESETS.metric } = {}) {
  const vehicles = [
    { id: VEHICLE_ID, name: 'Golf' },
    { id: OTHER_ID, name: 'golf' },
  ];
  return exportCsv(
    { vehicles, expenses: [], maintenance: [], documents: [], routes: [], [contents]: rows },
    scope,
    contents,
    units,
  );
}

const linesOf = (text) => text.trim().split('\r\n');

describe('a CSV export', () => {
  it('lists expenses oldest first, after a byte-order mark', () => {
    const fill = expense({
      category: 'fuel',
      date: '2025-02-01',
      amount: '61.2',
      odometerKm: 10500,
      quantity: 35,
      quantityUnit: 'L',
      fullTank: true,
    });
    expect(csv('expenses', [expense({ amount: '500', currency: 'JPY' }), fill])).toBe(
      '\uFEFFDate,Category,Amount,Currency,Odometer (km),Quantity,Unit,Full tank,Missed fill-up before,Station,Note,Vehicle\r\n' +
        '2025-02-01,fuel,61.20,EUR,10500,35,L,yes,no,,,Golf\r\n' +
        '2025-03-01,parking,500,JPY,,,,,,,,Golf\r\n',
    );
  });

  it('adds what was typed in miles and gallons', () => {
    const fill = expense({
      category: 'fuel',
      odometerKm: toKm(10001, 'mi'),
      quantity: toLitres(12, 'usGal'),
      quantityUnit: 'L',
    });
    const [header, row] = linesOf(csv('expenses', [fill], { units: UNIT_PRESETS.imperial }));
    expect(header).toContain('Odometer (km),Odometer (mi),Quantity,Unit,Volume (US gal)');
    expect(row).toContain('16095.049344,10001,45.424941,L,12,');
  });

  it('keeps to the vehicle and the days chosen, both ends included', () => {
    const rows = ['2025-02-28', '2025-03-01', '2025-03-31', '2025-04-01'].map((date) => expense({ date }));
    const scope = { vehicleId: VEHICLE_ID, from: '2025-03-01', to: '2025-03-31' };
    const [, ...lines] = linesOf(csv('expenses', [...rows, expense({ vehicleId: OTHER_ID })], { scope }));
    expect(lines.map((line) => line.slice(0, 10))).toEqual(['2025-03-01', '2025-03-31']);
  });

  it.each(['=1+1', '+49 30', '-x', '@home', '＝SUM(A1)', '=A1\nmore'])('keeps %j from being run', (note) => {
    expect(csv('expenses', [expense({ note })])).toContain(`,"'${note}",`);
  });

  it('lists a route’s figures, which are not enough to import it', () => {
    const startedAt = new Date(2025, 4, 4, 9, 30).toISOString();
    const route = {
      vehicleId: null,
      title: 'Coast',
      visibility: 'private',
      startedAt,
      endedAt: startedAt,
      distanceM: 12345.6,
      movingDurationS: 3725,
      elevationGainM: 80.4,
      elevationLossM: 60,
      topSpeedKmh: 99.6,
    };
    const text = csv('routes', [route]);
    expect(linesOf(text)[1]).toBe(
      '2025-05-04 09:30:00,2025-05-04 09:30:00,Coast,12.346,1:02:05,100,80,60,private,',
    );
    expect(() => layoutOf(text)).toThrow(/GPX/);
  });
});

describe('export, then import', () => {
  const piece = fc.oneof(
    fc.constantFrom(...'"\',;\t\n\\|=+-@# ', '" 2,', '" 3,', '## Log', ';Teil-Km;', 'Total'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const words = fc.string({ unit: piece, maxLength: 8 }).map((text) => text.trim() || null);
  const expenses = fc
    .record({
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      date: fc
        .integer({ min: 0, max: 20_000 })
        .map((day) => new Date(day * DAY_MS).toISOString().slice(0, 10)),
      minorUnits: fc.integer({ min: 1, max: 999_999 }),
      currency: fc.constantFrom('EUR', 'JPY', 'KWD', 'XCD'),
      odometerKm: fc.option(
        fc.oneof(
          fc.nat(999_999).map((metres) => metres / 1000),
          fc.double({ min: 0, max: 1e7, noNaN: true }).map((km) => toKm(km, 'km')),
        ),
      ),
      quantity: fc.option(fc.integer({ min: 1, max: 99_999_999 }).map((millionths) => millionths / 1e6)),
      quantityUnit: fc.constantFrom(...QUANTITY_UNITS),
      fullTank: fc.boolean(),
      missedFill: fc.boolean(),
      station: words,
      note: words,
    })
    .map(({ minorUnits, ...fields }) => {
      const decimals = currencyDecimals(fields.currency);
      return expense({ ...fields, amount: (minorUnits / 10 ** decimals).toFixed(decimals) });
    });
  const inAnyOrder = (rows) => rows.map((row) => JSON.stringify(row, Object.keys(row).sort())).sort();

  it('gives the same expenses, equal ones included, and adds nothing to the vehicle that they came from', () => {
    fc.assert(
      fc.property(
        fc.array(expenses, { minLength: 1, maxLength: 6 }),
        fc.constantFrom(...Object.values(UNIT_PRESETS)),
        (distinct, units) => {
          const rows = [...distinct, distinct[0]];
          const text = csv('expenses', rows, { units });
          const plan = planOf(text);
          expect(plan.questions).toEqual([]);
          expect(inAnyOrder(added('expenses', plan))).toEqual(inAnyOrder(rows));
          expect(planOf(text, {}, afterSaving(plan)).entries).toEqual([]);
        },
      ),
      { seed: 11, numRuns: 200 },
    );
  });

  it('gives the same maintenance and documents', () => {
    const services = [
      entry('maintenance', {
        date: '2025-01-01',
        type: 'tyres',
        description: '-10% offer',
        cost: '400.00',
        currency: 'CHF',
        workshop: 'Corner',
      }),
      entry('maintenance', {
        date: '2025-02-01',
        type: 'service',
        odometerKm: 0,
        repeatKm: 15000,
        repeatMonths: 12,
      }),
    ];
    const documents = [
      entry('documents', {
        type: 'insurance',
        provider: 'Mutual',
        number: '0042',
        startDate: '2025-06-01',
        expiryDate: '2026-05-31',
      }),
      entry('documents', { type: 'other', expiryDate: '2040-01-01', reminderDaysBefore: [] }),
    ];
    const plan = planOf(csv('maintenance', services));
    expect(added('maintenance', plan)).toEqual(services);
    expect(afterSaving(plan).expenses).toEqual([]);
    expect(added('documents', planOf(csv('documents', documents)))).toEqual(documents);
  });

  it('counts a service’s cost once, whichever file comes first', () => {
    const service = entry('maintenance', {
      date: '2025-03-01',
      type: 'repair',
      description: 'Clutch',
      cost: '900.00',
      currency: 'EUR',
      expenseId: OTHER_ID,
    });
    const files = [
      csv('maintenance', [service]),
      csv('expenses', [expense({ category: 'maintenance', amount: '900.00', note: 'Clutch' })]),
    ];
    for (const [first, second] of [files, files.toReversed()]) {
      const between = afterSaving(planOf(first));
      expect(afterSaving(planOf(second, {}, between), between)).toMatchObject({
        expenses: [{ amount: '900.00' }],
        maintenance: [{ cost: '900.00' }],
      });
    }
  });

  it('keeps two vehicles of one name apart', () => {
    expect(planOf(csv('expenses', [expense(), expense({ vehicleId: OTHER_ID })])).vehicles).toEqual([
      'Golf',
      'golf (2)',
    ]);
  });
});
