import { asWork, costTopicIn } from '../cells/topics';
import { distanceUnitIn } from '../cells/units';
import { nameOf } from '../cells/words';
import type { Row } from '../csv/rows';
import { findTable, type Layout, type NamedCells, type Table } from './source';

function fuelUps(rows: Row[]): Table | undefined {
  const table = findTable(rows, ['fuelup_date'], {
    vehicle: 'car_name',
    date: 'fuelup_date',
    odometer: 'odometer',
    quantity: 'gallons|litres|liters',
    unitPrice: 'price',
    partial: 'partial_fuelup',
    missed: 'missed_fuelup',
    place: 'brand',
    note: 'notes',
  });
  if (!table) return undefined;
  const tripHeading = table.header.find((heading) => /^(miles|km|kilomet\w+)$/.test(nameOf(heading)));
  return { ...table, holds: 'fills', distanceUnit: distanceUnitIn(tripHeading) };
}

function services(rows: Row[]): Table | undefined {
  const table = findTable(rows, ['service_date', 'sub_service_types'], {
    vehicle: 'car_name',
    date: 'service_date',
    odometer: 'odometer',
    amount: 'price',
    category: 'sub_service_types',
    note: 'notes',
  });
  if (!table) return undefined;
  return {
    ...table,
    holds: 'costs',
    translate: ({ category: subtypes = '' }, cells) => {
      const type = nameOf(table.cell(cells, 'servicetype'));
      const words = subtypes.replaceAll('_', ' ').replace(/,\s*/g, ', ') || (type === 'bought' ? type : '');
      const category = words.charAt(0).toUpperCase() + words.slice(1);
      if (type === 'sold') return { fault: { reason: 'income' } };
      return { category, topic: type === 'service' ? asWork(costTopicIn(category)) : undefined };
    },
  };
}

/** The phone app writes fills and services into one table, whose headings change with the units. */
function phoneApp(rows: Row[]): Table | undefined {
  const table = findTable(rows, ['Type', 'Date', 'Time', 'Vehicle', 'Odometer'], {
    date: 'Date',
    odometer: 'Odometer',
    category: 'Services',
    note: 'Notes',
  });
  if (table?.columns.date !== 2 || table.columns.odometer !== 5) return undefined;
  // Older versions keep a service's cost in a second column of the same name.
  const serviceTotal = table.header.map(nameOf).lastIndexOf('totalcost');
  return {
    ...table,
    columns: {
      vehicle: 4,
      full: 6,
      unitPrice: 7,
      quantity: 8,
      amount: 9,
      place: 12,
      category: 17,
      ...table.columns,
    },
    holds: 'fills',
    distanceUnit: distanceUnitIn(table.header[1]),
    translate: ({ amount = '', category, full = '', place }, cells): NamedCells => {
      if (nameOf(table.cell(cells, 'type')) === 'service') {
        return {
          topic: asWork(costTopicIn(category)),
          amount: /[1-9]/.test(amount) ? amount : cells[serviceTotal],
        };
      }
      const station = place || table.cell(cells, 'gasbrand');
      return { place: station, ...(nameOf(full) === 'reset' && { full: 'yes', missed: 'yes' }) };
    },
  };
}

export function fuelly(rows: Row[]): Layout | undefined {
  const table = fuelUps(rows) ?? services(rows) ?? phoneApp(rows);
  return table && { source: 'fuelly', tables: [table], decimalMark: '.' };
}
