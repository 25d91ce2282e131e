import { costTopicIn, expense } from '../cells/topics';
import type { Row } from '../csv/rows';
import { findTable, type Layout, type NamedCells, type Table } from './source';

const SHARED_HEADINGS = { date: 'Date', odometer: 'Odometer', amount: 'Cost', note: 'Notes' };

function fuel(rows: Row[]): Table | undefined {
  const table = findTable(rows, ['FuelConsumed', 'IsFillToFull'], {
    ...SHARED_HEADINGS,
    quantity: 'FuelConsumed',
    full: 'IsFillToFull',
    missed: 'MissedFuelUp',
  });
  return table && { ...table, holds: 'fills' };
}

/** Its users keep insurance and parking under taxes too. */
function translateTax({ title }: NamedCells): NamedCells {
  const topic = costTopicIn(title);
  return { topic: topic?.kind === 'expenses' ? topic : expense('tax') };
}

/** Services, repairs and upgrades share one layout. Taxes have it without the odometer. */
function records(rows: Row[]): Table | undefined {
  const table = findTable(rows, ['Date', 'Description', 'Cost', 'Notes', 'Tags'], {
    ...SHARED_HEADINGS,
    title: 'Description',
  });
  if (!table) return undefined;
  return table.columns.odometer === undefined
    ? { ...table, holds: 'costs', translate: translateTax }
    : { ...table, holds: 'work' };
}

/** Dates and numbers follow the locale of whoever runs it, so nothing is stated. */
export function lubeLogger(rows: Row[]): Layout | undefined {
  const table = fuel(rows) ?? records(rows);
  return table && { source: 'lubeLogger', tables: [table] };
}
