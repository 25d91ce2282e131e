import type { EntryFields, EntryRows, RecordKind, Vehicle } from '@odomark/core';

/** What a record's form opened with. It never changes under the user's hands. */
export interface Draft<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  vehicle: Vehicle;
  /** Absent for a new record. */
  saved: EntryRows[Kind] | undefined;
  fields: EntryFields[Kind];
  /** The vehicle's records of this kind, newest first. */
  history: readonly EntryRows[Kind][];
  /** The refused write that this form corrects. */
  attentionId: string | undefined;
}

export interface DraftProps<Kind extends RecordKind> {
  draft: Draft<Kind>;
}

export function textOrNull(typed: string): string | null {
  return typed.trim() || null;
}
