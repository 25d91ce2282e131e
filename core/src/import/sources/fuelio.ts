import type { DistanceUnit } from '../../model';
import type { DateOrder } from '../cells/dates';
import { readFlag } from '../cells/flags';
import { costTopicIn, expense, work, type Topic } from '../cells/topics';
import { quantityUnitIn } from '../cells/units';
import type { Row } from '../csv/rows';
import { sectionsOf, type Section } from '../csv/sections';
import { findTable, leftOutTable, type Layout, type Table } from './source';

const DISTANCE_UNITS: DistanceUnit[] = ['km', 'mi'];
const FUEL_UNITS = ['L', 'US gal', 'UK gal', 'kWh', 'kg'];
/** By the hundreds of FuelType. The others are liquids. */
const FUELS: Record<number, string> = { 4: 'LPG', 5: 'CNG', 6: 'electricity' };
const DATE_ORDERS: Record<string, DateOrder> = { d: 'dayFirst', M: 'monthFirst' };

/** The categories that Fuelio comes with. Their names are translated, their ids are not. */
const COST_TOPICS: Record<number, Topic> = {
  1: work('service'),
  2: work('service'),
  4: expense('tax'),
  5: expense('parking'),
  6: expense('other'),
  7: expense('other'),
  8: expense('other'),
  9: expense('other'),
  31: expense('insurance'),
};

/** Sections that describe other rows, and hold no entries themselves. */
const LOOKUPS = ['vehicle', 'costcategories', 'favstations', 'pictures', 'category'];

type Setting = (name: string) => string;

function logTable(rows: Row[], setting: Setting): Table | undefined {
  const table = findTable(rows, ['Data|Date', 'Odo', 'Full'], {
    date: 'Data|Date',
    odometer: 'Odo',
    quantity: 'Fuel|kg|kWh|m3|GGE',
    full: 'Full',
    amount: 'Price',
    unitPrice: 'VolumePrice',
    place: 'City',
    note: 'Notes',
    missed: 'Missed',
  });
  if (!table) return undefined;
  const columns = { quantity: 2, ...table.columns };
  const heading = table.header[columns.quantity];
  const firstTankUnit = quantityUnitIn(heading) ? heading : FUEL_UNITS[parseInt(setting('fuelunit'))];
  const secondTankUnit = FUEL_UNITS[parseInt(setting('fuelunittank2'))];
  return {
    ...table,
    // The heading's unit is the first tank's alone, so each row is given its own.
    header: table.header.map((text, column) => (column === columns.quantity ? '' : text)),
    columns,
    holds: 'fills',
    distanceUnit: DISTANCE_UNITS[parseInt(setting('distunit'))],
    translate: ({ full = '' }, cells) => {
      const isSecondTank = parseInt(table.cell(cells, 'tanknumber')) === 2;
      const fuel = FUELS[Math.floor(parseInt(table.cell(cells, 'fueltype')) / 100)];
      // Besides 0 and 1, Full can be 2, which is no full tank to measure from.
      return {
        fuel,
        full: parseInt(full) === 2 ? 'no' : full,
        tank: isSecondTank ? '2' : '1',
        unit: isSecondTank ? secondTankUnit : firstTankUnit,
      };
    },
  };
}

function categoryNames(rows: Row[]): Map<number, string> {
  const table = findTable(rows, ['CostTypeID', 'Name']);
  return new Map(
    table?.rows.map(({ cells }) => [parseInt(table.cell(cells, 'costtypeid')), table.cell(cells, 'name')]),
  );
}

function costsTable(rows: Row[], categories: Map<number, string>): Table | undefined {
  const table = findTable(rows, ['CostTitle', 'CostTypeID', 'Cost'], {
    title: 'CostTitle',
    date: 'Date|Data',
    odometer: 'Odo',
    note: 'Notes',
    amount: 'Cost',
  });
  if (!table) return undefined;
  return {
    ...table,
    holds: 'costs',
    translate: ({ title }, cells) => {
      if (readFlag(table.cell(cells, 'istemplate'))) return { fault: { reason: 'template' } };
      if (readFlag(table.cell(cells, 'isincome'))) return { fault: { reason: 'income' } };
      const id = parseInt(table.cell(cells, 'costtypeid'));
      const byId = COST_TOPICS[id];
      const byTitle = byId?.kind === 'maintenance' ? costTopicIn(title) : undefined;
      return { category: categories.get(id), topic: byTitle?.kind === 'maintenance' ? byTitle : byId };
    },
  };
}

/** One table can be saved alone, without its marker. */
function fuelioSections(rows: Row[]): Section[] {
  const marked = sectionsOf(rows, /^##/);
  if (marked.length > 0) return marked;
  return [{ name: findTable(rows, ['TankNumber']) ? 'log' : 'costs', rows }];
}

export function fuelio(rows: Row[]): Layout | undefined {
  const sections = fuelioSections(rows);
  const rowsOf = (name: string): Row[] => sections.find((section) => section.name === name)?.rows ?? [];
  const vehicle = findTable(rowsOf('vehicle'), ['DistUnit']);
  const setting: Setting = (name) => vehicle?.cell(vehicle.rows[0]?.cells ?? [], name) ?? '';

  const known = {
    log: logTable(rowsOf('log'), setting),
    costs: costsTable(rowsOf('costs'), categoryNames(rowsOf('costcategories'))),
  };
  if (!vehicle && !known.log && !known.costs) return undefined;
  const tables = sections
    .filter(({ name }) => !LOOKUPS.includes(name))
    .map(({ name, rows: own }) => {
      if (name !== 'log' && name !== 'costs') return leftOutTable(own, 'notARecord');
      // Files that were joined by hand hold further vehicles, each with units of its own.
      return own === rowsOf(name)
        ? (known[name] ?? leftOutTable(own, 'unknownColumns'))
        : leftOutTable(own, 'otherVehicle');
    });
  return {
    source: 'fuelio',
    tables,
    decimalMark: '.',
    dateOrder: DATE_ORDERS[setting('importcsvdateformat').charAt(0)],
  };
}
