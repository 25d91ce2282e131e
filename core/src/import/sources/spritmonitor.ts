import { expense, work, type Topic } from '../cells/topics';
import type { Row } from '../csv/rows';
import { findTable, type Layout, type NamedCells, type Table } from './source';

/** Nothing before an invalid fill (0) or a first fill (3) can be measured from. */
const FILL_TYPES: Record<number, NamedCells> = {
  0: { full: 'no', missed: 'yes' },
  1: { full: 'yes' },
  2: { full: 'no' },
  3: { full: 'yes', missed: 'yes' },
};

/** The other codes are kinds of petrol and diesel. */
const FUELS: Record<number, string> = {
  12: 'LPG',
  13: 'CNG',
  14: 'CNG',
  19: 'electricity',
  21: 'AdBlue',
  23: 'hydrogen',
  24: 'electricity',
};

const COST_TOPICS: Record<number, Topic> = {
  1: work('service'),
  2: work('repair'),
  3: work('tyres'),
  4: work('service'),
  5: expense('insurance'),
  6: expense('tax'),
  7: work('service'),
  18: expense('parking'),
  20: work('repair'),
};

const SHARED_HEADINGS = {
  date: 'Datum|Date',
  odometer: 'Km-Stand|Tachostand|Odometer',
  amount: 'Kosten|Gesamtpreis|Total price',
  currency: 'Währung|Currency',
  note: 'Bemerkung|Note',
};

function fuelings(rows: Row[]): Table | undefined {
  const table = findTable(rows, ['Teil-Km|Trip', 'Spritmenge|Quantity', 'Tankart|Driving style'], {
    ...SHARED_HEADINGS,
    trip: 'Teil-Km|Trip',
    quantity: 'Spritmenge|Quantity',
    full: 'Tankart|Type',
    fuel: 'Kraftstoff|Fuel',
    place: 'Tankstelle|Company',
  });
  const translate = ({ full = '', fuel = '' }: NamedCells): NamedCells => ({
    ...FILL_TYPES[parseInt(full)],
    fuel: FUELS[parseInt(fuel)] ?? fuel,
  });
  return table && { ...table, holds: 'fills', translate };
}

function costs(rows: Row[]): Table | undefined {
  const category = 'Kostenart|Cost type';
  const table = findTable(rows, [category, SHARED_HEADINGS.amount, SHARED_HEADINGS.currency], {
    ...SHARED_HEADINGS,
    category,
    title: 'Bezeichnung|Title',
  });
  const translate = ({ category: type = '' }: NamedCells): NamedCells =>
    /^\d+$/.test(type) ? { category: '', topic: COST_TOPICS[Number(type)] ?? expense('other') } : {};
  return table && { ...table, holds: 'costs', translate };
}

export function spritmonitor(rows: Row[]): Layout | undefined {
  const table = fuelings(rows) ?? costs(rows);
  // The German heading says km whatever the vehicle counts in.
  return table && { source: 'spritmonitor', tables: [{ ...table, distanceUnit: null }], decimalMark: ',' };
}
