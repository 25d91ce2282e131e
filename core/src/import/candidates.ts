import { checkEntry, type EntryFields, type RecordKind } from '../model';
import type { Draft } from './drafts';
import { entryOf, type EntryOptions, type ImportEntry } from './entries';
import type { RowFault } from './messages/faults';
import type { RowReader } from './rowReader';

/** The records that the vehicle has already. */
export type ExistingRecords = { [Kind in RecordKind]: readonly (EntryFields[Kind] & { id: string })[] };

/** A row that has been read. It is imported unless it has a fault by the end. */
export interface Candidate<Kind extends RecordKind = RecordKind> {
  draft: Draft;
  entry: ImportEntry<Kind>;
  /** The distance since the last fill, where the source keeps it apart from the odometer. */
  tripKm: number | null;
  fault: RowFault | undefined;
}

/** Reads a row, and holds it to the same rules as a form. */
export function candidateOf(reader: RowReader, options: EntryOptions, today: string): Candidate {
  const entry = entryOf(reader, options);
  const tripKm = reader.km('trip');
  const [problem] = reader.fault
    ? []
    : Object.values(checkEntry(entry.kind, entry.fields, today).problems ?? {});
  return { draft: reader.draft, entry, tripKm, fault: problem ? { reason: problem } : reader.fault };
}

export function ofKind<Kind extends RecordKind>(
  kind: Kind,
  candidates: readonly Candidate[],
): Candidate<Kind>[] {
  return candidates.filter(({ entry }) => entry.kind === kind) as Candidate<Kind>[];
}
