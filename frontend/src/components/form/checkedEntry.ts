import { Refusal, checkEntry, type EntryFields, type EntryKind } from '@odomark/core';
import { today } from '../../store/clock';

/** The entry's fields, or a refusal that `useSubmit` shows beside them. */
export function checkedEntry<Kind extends EntryKind>(kind: Kind, input: unknown): EntryFields[Kind] {
  const result = checkEntry(kind, input, today());
  if (result.problems) throw new Refusal('invalid', result.problems);
  return result.fields;
}
