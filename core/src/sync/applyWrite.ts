import type { EntryChange, EntryWrite, RowLookup } from './entryWrite';
import { linkedWrites } from './linkedExpense';
import { editedRow, newRow, type Authorship } from './rows';

/** What one write makes of its own row. */
export function changeOf(write: EntryWrite, rowOf: RowLookup, by: Authorship): EntryChange {
  const { kind, id } = write;
  const before = rowOf(kind, id);
  let row: EntryChange['row'] = null;
  if (before && write.fields) row = editedRow(kind, before, write.fields, by.updatedAt);
  else if (write.method === 'PUT') row = newRow(kind, id, write.fields, by);
  return { kind, id, row } as EntryChange;
}

/**
 * The rows that a write changes if it is accepted whole: its own, then the other side of a linked expense.
 * The caller sees to what follows from a vehicle's deletion: its records go, and its routes lose the link.
 */
export function applyWrite(write: EntryWrite, rowOf: RowLookup, by: Authorship): EntryChange[] {
  if (write.method !== 'PUT' && !rowOf(write.kind, write.id)) return [];
  return [write, ...linkedWrites(write, rowOf)].map((each) => changeOf(each, rowOf, by));
}
