import type Big from 'big.js';
import {
  LIMITS,
  type DocumentType,
  type EntryFields,
  type ExpenseCategory,
  type MaintenanceType,
  type RecordKind,
} from '../model';
import { roundAmount } from '../money';
import { isFill } from '../stats';
import { nameOf } from './cells/words';
import type { Draft } from './drafts';
import { fillFigures, isFullTank, measureOf } from './fills';
import type { RowReader } from './rowReader';

export type ImportEntry<Kind extends RecordKind = RecordKind> = {
  [Name in Kind]: {
    kind: Name;
    fields: EntryFields[Name];
    /** Set on a maintenance record whose cost is to become its linked expense. */
    withExpense?: boolean;
  };
}[Kind];

export interface EntryOptions {
  vehicleId: string;
  /** Our own export means each cell as written. Other apps write 0 for no reading, and fill unused columns. */
  isExact: boolean;
}

function odometerOf(reader: RowReader, { isExact }: EntryOptions): number | null {
  const km = reader.km('odometer');
  return km === 0 && !isExact ? null : km;
}

/** Keeps all of a row's words. A place too long for its field goes into the note. */
function textsOf(
  { title, note, place = '' }: Draft,
  lead: string | undefined,
): { place: string | null; note: string } {
  const placeFits = place.length <= LIMITS.nameLength;
  const parts = new Set([lead, title, placeFits ? '' : place, note].filter(Boolean));
  return { place: placeFits && place ? place : null, note: [...parts].join(' · ') };
}

/** The source's word for the row is worth keeping where it says more than ours. */
function categoryBeyond(ours: string, { category }: Draft): string | undefined {
  return category && nameOf(category) !== ours ? category : undefined;
}

function moneyOf(
  reader: RowReader,
  total: Big.BigSource | null,
): { amount: string; currency: string } | null {
  if (total === null || Number(total) === 0) return null;
  if (Number(total) < 0) return reader.fail('income');
  const currency = reader.currency();
  const amount = roundAmount(total, currency);
  return Number(amount) > 0 ? { amount, currency } : null;
}

function expenseOf(
  reader: RowReader,
  category: ExpenseCategory,
  options: EntryOptions,
): ImportEntry<'expenses'> {
  const { draft } = reader;
  const { vehicleId, isExact } = options;
  const fills = isFill({ category });
  const date = reader.day('date') ?? '';
  const odometerKm = odometerOf(reader, options);
  const figures = fills || isExact ? fillFigures(reader) : null;
  const { quantity, quantityUnit, inWords } = figures
    ? measureOf(reader, figures.quantity)
    : { quantity: null, quantityUnit: null };
  const money = moneyOf(reader, figures ? figures.total : reader.number('amount')) ?? reader.fail('noAmount');
  const { place, note } = textsOf(draft, fills ? inWords : categoryBeyond(category, draft));
  return {
    kind: 'expenses',
    fields: {
      vehicleId,
      category: quantityUnit === 'kWh' && !isExact ? 'charging' : category,
      date,
      amount: money?.amount ?? '',
      currency: money?.currency ?? '',
      odometerKm,
      quantity,
      quantityUnit,
      fullTank: fills ? isFullTank(reader) : isExact && reader.flag('full') === true,
      missedFill: figures !== null && reader.flag('missed') === true,
      station: place,
      note: note || null,
    },
  };
}

function maintenanceOf(
  reader: RowReader,
  type: MaintenanceType,
  options: EntryOptions,
): ImportEntry<'maintenance'> {
  const date = reader.day('date') ?? '';
  const odometerKm = odometerOf(reader, options);
  const money = moneyOf(reader, reader.number('amount'));
  const { place, note } = textsOf(reader.draft, categoryBeyond(type, reader.draft));
  return {
    kind: 'maintenance',
    fields: {
      vehicleId: options.vehicleId,
      date,
      odometerKm,
      type,
      description: note,
      cost: money?.amount ?? null,
      currency: money?.currency ?? null,
      expenseId: null,
      workshop: place,
      repeatKm: reader.km('repeatDistance'),
      repeatMonths: Number(reader.number('repeatMonths')) || null,
      previousId: null,
    },
    withExpense: money !== null && reader.flag('linked') !== false,
  };
}

function documentOf(
  reader: RowReader,
  type: DocumentType,
  { vehicleId }: EntryOptions,
): ImportEntry<'documents'> {
  const { place, note, reminders } = reader.draft;
  return {
    kind: 'documents',
    fields: {
      vehicleId,
      type,
      provider: place || null,
      number: note || null,
      startDate: reader.day('startDate'),
      expiryDate: reader.day('date') ?? '',
      reminderDaysBefore: reminders?.match(/\d+/g)?.map(Number) ?? [],
      previousId: null,
    },
  };
}

/** As much of the entry as can be read. It is whole only if the reader has no fault afterwards. */
export function entryOf(reader: RowReader, options: EntryOptions): ImportEntry {
  const { topic } = reader.draft;
  if (topic.kind === 'expenses') return expenseOf(reader, topic.category, options);
  return topic.kind === 'maintenance'
    ? maintenanceOf(reader, topic.type, options)
    : documentOf(reader, topic.type, options);
}
