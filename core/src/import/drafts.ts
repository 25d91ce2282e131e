import type { DistanceUnit } from '../model';
import { mapInSteps, type Steps } from '../steps';
import { currencyIn } from './cells/currencies';
import { splitDate } from './cells/dates';
import { readFlag } from './cells/flags';
import { asWork, costTopicIn, expense, fuelIn, type Fuel, type Topic } from './cells/topics';
import { distanceUnitIn, quantityUnitIn, type WrittenUnit } from './cells/units';
import { wordsOf } from './cells/words';
import type { Row } from './csv/rows';
import type { RowFault } from './messages/faults';
import { headingWords, isBarePrice } from './sources/guessColumns';
import type { Field, Layout, NamedCells, Table } from './sources/source';

/** What a table's headings and columns say about all of its rows. */
interface TableFacts {
  distanceUnit: DistanceUnit | undefined;
  quantityUnit: WrittenUnit | undefined;
  currency: string | undefined;
  priceIsInCents: boolean;
  amountMayBeUnitPrice: boolean;
  /** Some people mark the full tanks, and some only the others. Undefined where nothing is marked. */
  unmarkedIsFull: boolean | undefined;
}

/** A row whose meaning is known, and whose values are still text. */
export interface Draft extends NamedCells {
  line: number;
  topic: Topic;
  fuelKind: Fuel | undefined;
  facts: TableFacts;
}

const CENTS = /\b(p|ppl|pence|cents?|cts?|centimes)\b/;
const TOTALS = /^(grand |sub ?|sous )?(tota|sum|somme|gesamt|average|moyenne|durchschnitt)/;

function hasNoFigure({ cells }: Row): boolean {
  return !cells.some((cell) => /^\W*\d/.test(cell) || splitDate(cell));
}

function unmarkedIsFull({ rows, columns }: Table): boolean | undefined {
  if (columns.partial !== undefined) return true;
  const marks = new Set(rows.map(({ cells }) => cells[columns.full ?? -1] ?? ''));
  const flags = [...marks].map(readFlag);
  if (flags.includes(true)) return false;
  return flags.includes(false) ? true : undefined;
}

function factsOf(table: Table, unitsRow: Row | undefined, isSpreadsheet: boolean): TableFacts {
  const heading = (field: Field): string => {
    const column = table.columns[field] ?? -1;
    return `${table.header[column] ?? ''} ${unitsRow?.cells[column] ?? ''}`;
  };
  const words = (field: Field): string => headingWords(heading(field));
  return {
    distanceUnit:
      table.distanceUnit === null ? undefined : (distanceUnitIn(words('odometer')) ?? table.distanceUnit),
    quantityUnit: quantityUnitIn(words('quantity')) ?? quantityUnitIn(words('unitPrice')),
    currency: currencyIn(heading('amount')) ?? currencyIn(heading('unitPrice')),
    priceIsInCents: CENTS.test(words('unitPrice')),
    amountMayBeUnitPrice:
      isSpreadsheet && table.columns.unitPrice === undefined && isBarePrice(heading('amount')),
    unmarkedIsFull: unmarkedIsFull(table),
  };
}

/** In a table of anything, a row with a quantity is a fill unless its words name something else. */
function spreadsheetTopic(named: NamedCells, fuel: Fuel | undefined, facts: TableFacts): Topic {
  const { category, title, note, quantity } = named;
  const byCategory = costTopicIn(category);
  if (byCategory) return byCategory;
  if (fuel) return expense('fuel');
  if (/[1-9]/.test(quantity ?? ''))
    return (facts.quantityUnit ? undefined : costTopicIn(title)) ?? expense('fuel');
  const isFuel = fuelIn(title) !== undefined || (quantity !== undefined && !category && !title);
  return (
    costTopicIn(title) ?? (category ? undefined : costTopicIn(note)) ?? expense(isFuel ? 'fuel' : 'other')
  );
}

function topicOf(named: NamedCells, holds: Table['holds'], fuel: Fuel | undefined, facts: TableFacts): Topic {
  if (fuel === 'adBlue') return expense('other');
  if (holds === 'fills') return expense('fuel');
  if (holds === 'anything') return spreadsheetTopic(named, fuel, facts);
  const topic = costTopicIn(named.category) ?? costTopicIn(named.title);
  return holds === 'work' ? asWork(topic) : (topic ?? expense('other'));
}

function shapeFault({ cells }: Row, named: NamedCells, widest: number): RowFault | undefined {
  if (cells.slice(widest).some(Boolean)) return { reason: 'extraCells' };
  // Only a row's first word counts, since Total is also a filling station.
  const isTotals = TOTALS.test(wordsOf(cells.find(Boolean) ?? '')) && !splitDate(named.date ?? '');
  return isTotals ? { reason: 'totals' } : undefined;
}

function drafter(table: Table, isSpreadsheet: boolean): (row: Row) => Draft | undefined {
  const [firstRow] = table.rows;
  const unitsRow = firstRow && hasNoFigure(firstRow) ? firstRow : undefined;
  const facts = factsOf(table, unitsRow, isSpreadsheet);
  const columns = Object.entries(table.columns) as [Field, number][];
  // Apps add columns without naming them. In a hand-made file, a cell too many means that the rest have shifted.
  const widest = isSpreadsheet ? table.header.length : Infinity;

  return (row) => {
    const repeatsHeader = row.cells.every((cell, column) => cell === table.header[column]);
    const isAside = columns.every(([, column]) => !row.cells[column]) && hasNoFigure(row);
    if (row === unitsRow || repeatsHeader || isAside) return undefined;
    const named: NamedCells = {};
    for (const [field, column] of columns) named[field] = row.cells[column] ?? '';
    Object.assign(named, table.translate?.(named, row.cells));
    const namesFuel = table.holds === 'anything' && !named.topic && !costTopicIn(named.category);
    const fuelKind = fuelIn(named.fuel) ?? (namesFuel ? fuelIn(named.category) : undefined);
    if (fuelKind === 'adBlue') named.category = 'AdBlue';
    named.fault ??= shapeFault(row, named, widest);
    const topic = named.topic ?? topicOf(named, table.holds, fuelKind, facts);
    return Object.assign(named, { line: row.line, topic, fuelKind, facts });
  };
}

export function* draftsOf({ source, tables }: Layout): Steps<Draft[]> {
  const rows = tables.flatMap((table) => {
    const draft = drafter(table, source === 'spreadsheet');
    return table.rows.map((row) => ({ row, draft }));
  });
  const drafts = yield* mapInSteps(rows, ({ row, draft }) => draft(row));
  return drafts.filter((draft) => draft !== undefined).sort((a, b) => a.line - b.line);
}
