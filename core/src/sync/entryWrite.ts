import type { EntryKind, EntryRows } from '../model';
import type { RowFields } from './rows';

/** A write to one entry, with its path parsed and its body checked. */
export type EntryWrite<Kinds extends EntryKind = EntryKind> = {
  [Kind in Kinds]: { kind: Kind; id: string } & (
    | { method: 'PUT'; fields: RowFields[Kind] }
    | { method: 'PATCH'; fields: Partial<RowFields[Kind]> }
    | { method: 'DELETE'; fields?: undefined }
  );
}[Kinds];

/** An entry as a write leaves it. A null row is a deletion. */
export type EntryChange = {
  [Kind in EntryKind]: { kind: Kind; id: string; row: EntryRows[Kind] | null };
}[EntryKind];

/** Finds a row that exists and is not deleted. */
export type RowLookup = <Kind extends EntryKind>(kind: Kind, id: string) => EntryRows[Kind] | undefined;
