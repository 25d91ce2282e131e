import { FORMULA_LIKE } from '../../export/cells';
import { HEADINGS } from '../../export/headings';
import { DOCUMENT_TYPES, EXPENSE_CATEGORIES, MAINTENANCE_TYPES } from '../../model';
import { expense, work, type Topic } from '../cells/topics';
import { nameOf } from '../cells/words';
import type { Row } from '../csv/rows';
import { UnreadableFile } from '../messages/faults';
import { findTable, type Field, type Layout, type NamedCells } from './source';

const { en: headings } = HEADINGS;
const SHARED = {
  date: headings.date,
  odometer: headings.odometer,
  currency: headings.currency,
  vehicle: headings.vehicle,
};

interface OwnList {
  /** A heading that only this list has. */
  sign: string;
  columns: Partial<Record<Field, string>>;
  topic(word: string): Topic;
}

function choice<Choice extends string>(choices: readonly Choice[], word: string): Choice | 'other' {
  return choices.find((candidate) => candidate === word) ?? 'other';
}

const LISTS: OwnList[] = [
  {
    sign: headings.missedFill,
    columns: {
      category: headings.category,
      amount: headings.amount,
      quantity: headings.quantity,
      unit: headings.unit,
      full: headings.fullTank,
      missed: headings.missedFill,
      place: headings.station,
      note: headings.note,
    },
    topic: (word) => expense(choice(EXPENSE_CATEGORIES, word)),
  },
  {
    sign: headings.linked,
    columns: {
      category: headings.type,
      note: headings.description,
      amount: headings.cost,
      place: headings.workshop,
      linked: headings.linked,
      repeatDistance: headings.repeatDistance,
      repeatMonths: headings.repeatMonths,
    },
    topic: (word) => work(choice(MAINTENANCE_TYPES, word)),
  },
  {
    sign: headings.reminders,
    columns: {
      category: headings.type,
      place: headings.provider,
      note: headings.number,
      startDate: headings.startDate,
      date: headings.expiryDate,
      reminders: headings.reminders,
    },
    topic: (word) => ({ kind: 'documents', type: choice(DOCUMENT_TYPES, word) }),
  },
];

/** Takes off the apostrophe that kept a spreadsheet from running the text. */
function unguarded(text: string | undefined): string | undefined {
  return text?.startsWith("'") && FORMULA_LIKE.test(text) ? text.slice(1) : text;
}

export function odomark(rows: Row[]): Layout | undefined {
  if (findTable(rows, [headings.started, headings.movingTime, headings.visibility])) {
    throw new UnreadableFile('routeList');
  }
  for (const { sign, columns, topic } of LISTS) {
    const table = findTable(rows, [sign], { ...SHARED, ...columns });
    if (!table) continue;
    const translate = ({ category = '', note, place, vehicle }: NamedCells): NamedCells => ({
      topic: topic(nameOf(category)),
      category: undefined,
      note: unguarded(note),
      place: unguarded(place),
      vehicle: unguarded(vehicle),
    });
    return { source: 'odomark', tables: [{ ...table, holds: 'anything', translate }], decimalMark: '.' };
  }
  return undefined;
}
