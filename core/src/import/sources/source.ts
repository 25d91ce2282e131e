import type { DistanceUnit } from '../../model';
import type { DecimalMark } from '../../money';
import type { DateOrder } from '../cells/dates';
import type { Topic } from '../cells/topics';
import { nameOf } from '../cells/words';
import type { Row } from '../csv/rows';
import type { RowFault } from '../messages/faults';

/** What a user can map a spreadsheet's columns to. */
export const IMPORT_FIELDS = [
  'date',
  'amount',
  'odometer',
  'quantity',
  'unitPrice',
  'full',
  'partial',
  'missed',
  'category',
  'fuel',
  'title',
  'note',
  'place',
  'currency',
  'unit',
  'vehicle',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];
export type Field =
  ImportField | 'trip' | 'linked' | 'repeatDistance' | 'repeatMonths' | 'startDate' | 'reminders';

/** Which column, counted from 0, holds each field. */
export type ImportColumns = Partial<Record<Field, number>>;

/** A row's cells by field, still as text. A field is undefined where the table has no column for it. */
export interface NamedCells extends Partial<Record<Field, string>> {
  /** Set where the source says outright what the row is. */
  topic?: Topic;
  /** Which of a vehicle's tanks a fill went into. */
  tank?: string;
  fault?: RowFault;
}

export interface Table {
  header: string[];
  rows: Row[];
  columns: ImportColumns;
  /** What its rows are, where their own words do not say. */
  holds: 'fills' | 'work' | 'costs' | 'anything';
  /** For a unit that is stated somewhere other than the odometer's heading. Null where that heading misleads. */
  distanceUnit?: DistanceUnit | null;
  /** Puts a source's codes into the words that any spreadsheet would use. */
  translate?(named: NamedCells, cells: string[]): NamedCells;
}

type SourceName = 'odomark' | 'fuelio' | 'drivvo' | 'fuelly' | 'spritmonitor' | 'lubeLogger' | 'spreadsheet';

/** A file as its source describes it. A stated mark or order gives way to what the values prove. */
export interface Layout {
  source: SourceName;
  tables: Table[];
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
}

/** Describes the rows, or gives undefined when they are not from this source. */
export type Source = (rows: Row[]) => Layout | undefined;

/** How far down a header is looked for, under titles and export details. */
export const HEADER_SEARCH_ROWS = 50;

interface FoundTable extends Pick<Table, 'header' | 'rows' | 'columns'> {
  /** A cell of a column that is no field, by its heading as `nameOf` spells it. */
  cell(cells: string[], name: string): string;
}

/** Finds a table by its headings. A heading may list other spellings after `|`. */
export function findTable(
  rows: readonly Row[],
  required: string[],
  headings: Partial<Record<Field, string>> = {},
): FoundTable | undefined {
  for (const [index, { cells: header }] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const names = header.map(nameOf);
    const columnOf = (heading: string): number => {
      const spellings = heading.split('|').map(nameOf);
      return names.findIndex((name) => spellings.includes(name));
    };
    if (required.some((heading) => columnOf(heading) < 0)) continue;
    const columns = Object.entries(headings).map(([field, heading]) => [field, columnOf(heading)] as const);
    return {
      header,
      rows: rows.slice(index + 1),
      columns: Object.fromEntries(columns.filter(([, column]) => column >= 0)),
      cell: (cells, name) => cells[names.indexOf(name)] ?? '',
    };
  }
  return undefined;
}

/** A section that Odomark has no place for. Its rows are still listed, as left out. */
export function leftOutTable([header, ...rows]: Row[], reason: RowFault['reason']): Table {
  return {
    header: header?.cells ?? [],
    rows,
    columns: {},
    holds: 'costs',
    translate: () => ({ fault: { reason } }),
  };
}
