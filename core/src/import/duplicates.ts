import { groupInto } from '../collections';
import type { EntryFields, ExpenseFields, RecordKind } from '../model';
import { isFill } from '../stats';
import { ofKind, type Candidate, type ExistingRecords } from './candidates';

function keyOf(...parts: (string | number | null | undefined)[]): string {
  return parts.join('\0').toLowerCase().replace(/\s+/g, ' ');
}

function paymentKey(
  { date, odometerKm }: Pick<ExpenseFields, 'date' | 'odometerKm'>,
  amount: string | null,
  currency: string | null,
): string {
  return keyOf(date, odometerKm?.toFixed(1), Number(amount), amount && currency);
}

/** A fill is known by its figures. Other costs can be alike in all but their words, so those count too. */
function expenseKey(expense: ExpenseFields): string {
  const { category, amount, currency, quantity, station, note } = expense;
  const isMeasured = isFill(expense) && quantity !== null;
  // Words outrank the category, which the user may have changed since, as on a service's linked expense.
  const words = note ?? (category === 'maintenance' ? 'repair' : category);
  const particulars = isMeasured ? [category, quantity.toFixed(2)] : [station, words];
  return keyOf(paymentKey(expense, amount, currency), ...particulars);
}

const KEYS: { [Kind in RecordKind]: (fields: EntryFields[Kind]) => string } = {
  expenses: expenseKey,
  maintenance: (record) =>
    keyOf(paymentKey(record, record.cost, record.currency), record.description || record.type),
  documents: ({ type, provider, number, expiryDate }) => keyOf(type, provider, number, expiryDate),
};

/** Each of the items answers to its key once, so two equal rows need two equal records to be left out. */
function claimer<Item>(items: readonly Item[], keyOfItem: (item: Item) => string): (key: string) => boolean {
  const unclaimed = groupInto(items, keyOfItem);
  return (key) => unclaimed.get(key)?.pop() !== undefined;
}

/** The same fuel at the same reading on the same day was entered twice. Equal fees and services may well be real. */
export function leaveOutRepeatedFills(candidates: readonly Candidate[]): void {
  const firstLines = new Map<string, number>();
  for (const candidate of ofKind('expenses', candidates)) {
    const { draft, entry, fault } = candidate;
    if (fault || !isFill(entry.fields) || entry.fields.odometerKm === null) continue;
    const key = keyOf(expenseKey(entry.fields), draft.tank, draft.fuelKind);
    const first = firstLines.get(key);
    if (first === undefined) firstLines.set(key, draft.line);
    else candidate.fault = { reason: 'repeated', value: String(first) };
  }
}

export function leaveOutExisting<Kind extends RecordKind>(
  kind: Kind,
  candidates: readonly Candidate[],
  existing: ExistingRecords,
): void {
  if (existing[kind].length === 0) return;
  const claim = claimer<EntryFields[Kind]>(existing[kind], KEYS[kind]);
  for (const candidate of ofKind(kind, candidates)) {
    if (!candidate.fault && claim(KEYS[kind](candidate.entry.fields)))
      candidate.fault = { reason: 'duplicate' };
  }
}

/** A service and its expense come in separate files. Whichever is imported second, the cost counts once. */
export function countServiceCostsOnce(candidates: readonly Candidate[], existing: ExistingRecords): void {
  const costKey = (expense: ExpenseFields): string =>
    keyOf(paymentKey(expense, expense.amount, expense.currency), expense.note);
  const linkedIds = new Set(existing.maintenance.map((record) => record.expenseId));
  const costs = existing.expenses.filter((expense) => !linkedIds.has(expense.id) && !isFill(expense));
  const claim = claimer(costs, costKey);
  for (const { entry, fault } of ofKind('maintenance', candidates)) {
    const { fields } = entry;
    if (fault || !entry.withExpense) continue;
    entry.withExpense = !claim(keyOf(paymentKey(fields, fields.cost, fields.currency), fields.description));
  }
}
