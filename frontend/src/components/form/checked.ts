import { Refusal, checkEntry, schemaProblems, type EntryFields, type EntryKind } from '@odomark/core';
import type { z } from 'zod';
import { today } from '../../store/clock';

/** The entry's fields, or a refusal that `useSubmit` shows beside them. */
export function checkedEntry<Kind extends EntryKind>(kind: Kind, input: unknown): EntryFields[Kind] {
  const result = checkEntry(kind, input, today());
  if (result.problems) throw new Refusal('invalid', result.problems);
  return result.fields;
}

/** The same for any other of core's schemas. */
export function checkedInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) throw new Refusal('invalid', schemaProblems(result.error.issues));
  return result.data;
}
