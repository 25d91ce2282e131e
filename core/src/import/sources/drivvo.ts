import { splitDate } from '../cells/dates';
import { readFlag } from '../cells/flags';
import { quantityUnitIn } from '../cells/units';
import { wordsOf } from '../cells/words';
import type { Row } from '../csv/rows';
import { sectionsOf, type Section } from '../csv/sections';
import { leftOutTable, type ImportColumns, type Layout, type NamedCells, type Table } from './source';

// Headings are translated and repeat, so the first columns go by position. The later ones have moved between
// versions: they go by name in the languages that we know, and otherwise by the table's width.
const LATE_HEADINGS = {
  place: /station|tankstelle|posto|gasolinera|estacion|distributore|азс/,
  note: /^(not[aei]|observa|remarque|anmerkung|bemerkung|примечан|заметк)/,
  title: /^(tit[lreuo]|заголов|назван)/,
  vehicle: /^(nom\w* d\w )?(veh?ic|fahrzeug|транспорт|автомобил)/,
};
const FUEL_COLUMNS = [2, 7, 12];
const THIRD_VOLUME = 15;
const THIRD_FULL = 16;
const CONSUMPTION = 17;

type Body = Pick<Table, 'header' | 'rows'>;

function bodyOf(rows: Row[]): Body {
  const headerAt = rows.findIndex(({ cells }) => cells[0] && cells[1] && cells[2]);
  const header = rows[headerAt]?.cells ?? [];
  return splitDate(header[1] ?? '')
    ? { header: header.map(() => ''), rows }
    : { header, rows: rows.slice(headerAt + 1) };
}

function lateColumns(header: string[], firstLate: number, byWidth: ImportColumns): ImportColumns {
  const words = header.map(wordsOf);
  const found = Object.entries(LATE_HEADINGS).map(
    ([field, name]) =>
      [field, words.findIndex((text, column) => column >= firstLate && name.test(text))] as const,
  );
  return { ...byWidth, ...Object.fromEntries(found.filter(([, column]) => column >= 0)) };
}

function fillColumnsByWidth(width: number): ImportColumns {
  if (width >= 28) return { place: 23, note: 27, ...(width === 30 && { vehicle: 29 }) };
  return width >= 24 ? { place: 19, note: 23 } : { place: 18, note: 20 };
}

function isUsed(cell: string = ''): boolean {
  return /[1-9]/.test(cell);
}

/** An unused third fuel is never full, which gives away the word for no in any language. */
function translateFull(full: string = '', cells: string[]): string {
  const no = isUsed(cells[THIRD_VOLUME]) ? undefined : cells[THIRD_FULL];
  if (!no || readFlag(full) !== undefined) return full;
  return full === no ? 'no' : 'yes';
}

/** The heading says litres for every fuel. Only the consumption names another unit. */
function unitOfFirstFuel(cells: string[]): string | undefined {
  const unit = quantityUnitIn(cells[CONSUMPTION]);
  return unit === 'kWh' || unit === 'kg' || unit === 'm³' ? unit : undefined;
}

/** A row holds up to three fuels, each of which is a fill of its own. */
function fillTables({ header, rows }: Body): Table[] {
  const shared = { odometer: 0, date: 1, ...lateColumns(header, 7, fillColumnsByWidth(header.length)) };
  const fuelColumns = header.length > THIRD_FULL ? FUEL_COLUMNS : FUEL_COLUMNS.slice(0, 1);
  return fuelColumns.map((fuel, index) => ({
    header,
    rows: index === 0 ? rows : rows.filter(({ cells }) => isUsed(cells[fuel + 2]) || isUsed(cells[fuel + 3])),
    columns: { ...shared, fuel, unitPrice: fuel + 1, amount: fuel + 2, quantity: fuel + 3, full: fuel + 4 },
    holds: 'fills',
    translate: ({ full }, cells): NamedCells => ({
      full: translateFull(full, cells),
      unit: index === 0 ? unitOfFirstFuel(cells) : undefined,
    }),
  }));
}

/** `oldWidth` is the table's width in 2019, when the note came last. Four columns have been added since. */
function costTable({ header, rows }: Body, holds: Table['holds'], oldWidth: number): Table {
  const byWidth =
    header.length < oldWidth + 2
      ? { note: oldWidth - 1 }
      : { note: oldWidth + 1, title: oldWidth + 2, ...(header[oldWidth + 4] && { vehicle: oldWidth + 4 }) };
  const columns = {
    ...lateColumns(header, 5, byWidth),
    odometer: 0,
    date: 1,
    amount: 2,
    category: 3,
    place: 4,
  };
  return { header, rows, columns, holds };
}

/** Positions mean nothing once a spreadsheet has moved or dropped a column. */
function isInPlace({ rows, columns }: Table): boolean {
  const fits = ({ cells }: Row): boolean =>
    splitDate(cells[1] ?? '') !== undefined &&
    (columns.full === undefined || /^(\D+|[01])$/.test(cells[columns.full] ?? ''));
  return rows.length === 0 || rows.some(fits);
}

function knownTables({ name, rows }: Section): Table[] | undefined {
  if (/^(refuel|reabastec|abastec)/.test(name)) return fillTables(bodyOf(rows));
  if (/^(expense|gasto|despesa)/.test(name)) return [costTable(bodyOf(rows), 'costs', 7)];
  return name.startsWith('servic') ? [costTable(bodyOf(rows), 'work', 6)] : undefined;
}

export function drivvo(rows: Row[]): Layout | undefined {
  const sections = sectionsOf(rows, /^(## ?|#)[^\s#\d/!?]+$/).map((section) => ({
    ...section,
    known: knownTables(section),
  }));
  if (!sections.some(({ name, known }) => name === 'refuelling' || known?.every(isInPlace))) return undefined;
  const tables = sections.flatMap(({ name, rows: own, known }) => {
    if (known) return known.every(isInPlace) ? known : leftOutTable(own, 'unknownColumns');
    if (/^veh?ic/.test(name)) return [];
    return leftOutTable(own, /^(income|ingreso|receita)/.test(name) ? 'income' : 'notARecord');
  });
  return { source: 'drivvo', tables, decimalMark: '.' };
}
