import type { ExpenseFields, MaintenanceFields } from '../model';
import type { EntryWrite, RowLookup } from './entryWrite';
import { pickFields } from './fieldGroups';
import type { Stamps } from './merge';
import type { RowFields } from './rows';

function given<Fields extends object>(fields: Fields): Partial<Fields> {
  return pickFields(fields, () => true);
}

function toExpense(record: Partial<MaintenanceFields>): Partial<ExpenseFields> {
  const { date, odometerKm, cost, currency, workshop, description } = record;
  return given({
    date,
    odometerKm,
    amount: cost ?? undefined,
    currency: currency ?? undefined,
    station: workshop,
    note: description === '' ? null : description,
  });
}

function toMaintenance(expense: Partial<ExpenseFields>): Partial<MaintenanceFields> {
  const { date, odometerKm, amount, currency, station, note } = expense;
  const description = note === null ? '' : note;
  return given({ date, odometerKm, cost: amount, currency, workshop: station, description });
}

/** A new expense takes over the history of the values that it copies, so an edit wins on both sides or on neither. */
export function copiedEdits(record: Stamps): Stamps['edited'] {
  const { date, odometerKm, money, workshop, description } = record.edited ?? {};
  return given({ date, odometerKm, money, station: workshop, note: description }) as Stamps['edited'];
}

function link(maintenanceId: string, record: MaintenanceFields, id: string, rowOf: RowLookup): EntryWrite {
  const shared = { ...toExpense(record), maintenanceId };
  if (rowOf('expenses', id)) return { kind: 'expenses', id, method: 'PATCH', fields: shared };
  const fields = {
    vehicleId: record.vehicleId,
    category: 'repair',
    quantity: null,
    quantityUnit: null,
    fullTank: false,
    missedFill: false,
    ...shared,
  } as RowFields['expenses'];
  return { kind: 'expenses', id, method: 'PUT', fields };
}

function followMaintenance(write: EntryWrite<'maintenance'>, rowOf: RowLookup): EntryWrite[] {
  const before = rowOf('maintenance', write.id);
  const after = write.fields && ({ ...before, ...write.fields } as MaintenanceFields);
  if (after?.expenseId && after.expenseId === before?.expenseId) {
    return [
      { kind: 'expenses', id: after.expenseId, method: 'PATCH', fields: toExpense(write.fields ?? {}) },
    ];
  }
  const writes: EntryWrite[] = [];
  if (before?.expenseId) writes.push({ kind: 'expenses', id: before.expenseId, method: 'DELETE' });
  if (after?.expenseId) writes.push(link(write.id, after, after.expenseId, rowOf));
  return writes;
}

function followExpense(write: EntryWrite<'expenses'>, rowOf: RowLookup): EntryWrite[] {
  const id = rowOf('expenses', write.id)?.maintenanceId;
  if (!id) return [];
  const fields = write.fields ? toMaintenance(write.fields) : { expenseId: null };
  return [{ kind: 'maintenance', id, method: 'PATCH', fields }];
}

/** What keeps a maintenance record and its expense in step. `rowOf` sees the rows as they were before the write. */
export function linkedWrites(write: EntryWrite, rowOf: RowLookup): EntryWrite[] {
  if (write.kind !== 'maintenance' && write.kind !== 'expenses') return [];
  const writes = write.kind === 'maintenance' ? followMaintenance(write, rowOf) : followExpense(write, rowOf);
  return writes.filter(({ fields }) => !fields || Object.keys(fields).length > 0);
}
