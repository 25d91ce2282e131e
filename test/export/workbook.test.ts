import { exportWorkbook, newEntrySchemas, toKm, UNIT_PRESETS } from '@odomark/core';
import JSZip from 'jszip';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';

const vehicleId = '00000000-0000-4000-8000-000000000001';
const entry = (kind, fields) => newEntrySchemas[kind].parse({ vehicleId, ...fields });
const fill = (date, odometerKm, fields) =>
  entry('expenses', {
    category: 'fuel',
    date,
    odometerKm,
    amount: '60.10',
    currency: 'EUR',
    quantity: 35,
    quantityUnit: 'L',
    fullTank: true,
    ...fields,
  });
const day = (text) => new Date(`${text}T00:00:00Z`);

const startedAt = new Date(2025, 2, 9, 12).toISOString();
const DATA = {
  vehicles: [{ id: vehicleId, name: 'Golf <GTI> & "co"' }],
  expenses: [
    fill('2025-03-10', 10_500, { note: '=1+1', station: 'bell\u0007 🚗' }),
    fill('2025-02-20', 10_000),
    entry('expenses', { category: 'parking', date: '2025-03-11', amount: '500', currency: 'JPY' }),
  ],
  maintenance: [
    entry('maintenance', {
      date: '2025-03-05',
      type: 'service',
      description: 'Oil',
      cost: '89.90',
      currency: 'EUR',
    }),
  ],
  documents: [entry('documents', { type: 'insurance', number: '00123', expiryDate: '2026-01-31' })],
  routes: [
    {
      vehicleId,
      title: 'Coast',
      visibility: 'private',
      startedAt,
      endedAt: startedAt,
      distanceM: 42_000,
      movingDurationS: 2700,
      elevationGainM: 310,
      elevationLossM: 290,
      topSpeedKmh: 96,
    },
  ],
};

function workbook({ data = DATA, from = null, language = 'en', units = UNIT_PRESETS.metric } = {}) {
  const words = {
    choiceLabel: (choice) => choice.split('.')[1],
    economyLabel: (series) => `${series}/100 km`,
  };
  return exportWorkbook(data, { vehicleId: null, from, to: null }, { language, units, ...words });
}

async function opened(options) {
  const sheets = await readExcelFile(Buffer.from(await workbook(options)));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

describe('the workbook, opened by an independent reader', () => {
  it('has a summary and a sheet for each kind, named in the user’s language', async () => {
    expect(Object.keys(await opened())).toEqual([
      'Summary',
      'Expenses',
      'Maintenance',
      'Documents',
      'Routes',
    ]);
    expect(Object.keys(await opened({ language: 'de' }))).toEqual([
      'Übersicht',
      'Ausgaben',
      'Wartung',
      'Dokumente',
      'Fahrten',
    ]);
  });

  it('holds real dates and numbers, and text that stays text', async () => {
    const { Expenses, Maintenance, Documents, Routes } = await opened();
    expect(Expenses[2]).toEqual([
      day('2025-03-10'),
      'fuel',
      60.1,
      'EUR',
      10_500,
      35,
      'L',
      'yes',
      'no',
      'bell 🚗',
      '=1+1',
      'Golf <GTI> & "co"',
    ]);
    expect(Maintenance[1].slice(0, 4)).toEqual([day('2025-03-05'), 'service', 'Oil', 89.9]);
    expect(Documents[1].slice(2, 5)).toEqual(['00123', null, day('2026-01-31')]);
    expect(Routes[1].slice(1, 4)).toEqual([new Date('2025-03-09T12:00:00Z'), 'Coast', 42]);
  });

  it('sums each currency apart', async () => {
    const figures = (await opened()).Summary.map((row) => row.slice(1));
    expect(figures).toEqual(
      expect.arrayContaining([
        ['Total spent', 120.2, 'EUR'],
        ['Total spent', 500, 'JPY'],
        ['Running cost', expect.closeTo(0.2404), 'EUR/km'],
        ['Consumption', 7, 'L/100 km'],
        ['Distance', 42, 'km'],
      ]),
    );
  });

  it('measures consumption from a full tank before the range', async () => {
    const { Summary, Expenses } = await opened({ from: '2025-03-01' });
    expect(Expenses).toHaveLength(3);
    expect(Summary.map((row) => row.slice(1, 3))).toEqual(
      expect.arrayContaining([
        ['Total spent', 60.1],
        ['Consumption', 7],
      ]),
    );
  });

  it('is in the user’s units', async () => {
    const data = { ...DATA, expenses: [fill('2025-03-10', toKm(10_001, 'mi'))] };
    const { Expenses } = await opened({ data, units: UNIT_PRESETS.imperial });
    expect(Expenses.map((row) => row.slice(4, 7))).toEqual([
      ['Odometer (mi)', 'Quantity', 'Unit'],
      [10_001, 9.246, 'US gal'],
    ]);
  });

  it('sets widths and freezes the header of every sheet, and holds no formula', async () => {
    const sheets = (await JSZip.loadAsync(await workbook())).file(/worksheets/);
    expect(sheets).toHaveLength(5);
    for (const sheet of sheets) {
      const xml = await sheet.async('string');
      expect(xml).toMatch(/<pane ySplit="1"[^>]* state="frozen"/);
      expect(xml).toMatch(/<col min="1" max="1" width="\d+"/);
      expect(xml).not.toContain('<f>');
    }
  });
});
