import { latestDayBegun } from '../calendar';
import { Refusal, type Problems } from '../messages';
import { entryEditSchemas, entryProblems } from '../model';
import { changeOf } from './applyWrite';
import type { EntryChange, EntryWrite } from './entryWrite';
import { pickFields } from './fieldGroups';
import { copiedEdits, linkedWrites } from './linkedExpense';
import { firstStamps, mergeFields, stampFields, type Stamp, type Stamps } from './merge';
import { writtenFields } from './rows';
import { checkWriteAccess, mayLinkExpense, mayLinkRoute, type Holdings } from './writeAccess';

export type StampedChange = EntryChange & { stamps: Stamps };

interface Decision {
  /** What to store, the write's own row first. Empty for a repeat, or for a write that lost in every field. */
  changes: StampedChange[];
  lostFields: string[];
}

/** A drive is never refused because of its vehicle: it is kept without the link. */
function withAllowedVehicle(write: EntryWrite, holdings: Holdings): EntryWrite {
  if (write.kind !== 'routes' || !write.fields?.vehicleId) return write;
  const { vehicleId } = write.fields;
  const stays =
    vehicleId === holdings.rowOf('routes', write.id)?.vehicleId || mayLinkRoute(vehicleId, holdings);
  return stays ? write : ({ ...write, fields: { ...write.fields, vehicleId: null } } as EntryWrite);
}

function winningPart(
  write: EntryWrite,
  stamp: Stamp,
  holdings: Holdings,
): { winning: EntryWrite | null; lostFields: string[] } {
  const { kind, id, fields } = write;
  const row = holdings.rowOf(kind, id);
  const stamps = holdings.stampsOf(kind, id);
  if (!row || !stamps || !fields) return { winning: write, lostFields: [] };
  const edits = pickFields<object>(fields, (name) => name in entryEditSchemas[kind].shape);
  const { accepted, lostFields } = mergeFields<object>(writtenFields(kind, row), stamps, edits, stamp);
  const isEmpty = Object.keys(accepted).length === 0;
  return { winning: isEmpty ? null : { kind, id, method: 'PATCH', fields: accepted }, lostFields };
}

function problemsOf({ kind, id, row }: EntryChange, holdings: Holdings, now: number): Problems {
  if (!row) return {};
  const problems = entryProblems(kind, row, latestDayBegun(now));
  if (kind !== 'maintenance' || !row.expenseId) return problems;
  const isLinked = row.expenseId === holdings.rowOf(kind, id)?.expenseId;
  if (isLinked || mayLinkExpense(row.expenseId, row.vehicleId, holdings)) return problems;
  return { ...problems, expenseId: 'invalid' };
}

/**
 * Every rule that a server applies to a write whose body fits its schema. Throws a `Refusal`, or says what to store.
 * The caller sees to what follows from a vehicle's deletion.
 */
export function decideWrite(write: EntryWrite, stamp: Stamp, holdings: Holdings, now: number): Decision {
  if (checkWriteAccess(write, holdings) === 'deleted') {
    if (write.method === 'DELETE') return { changes: [], lostFields: [] };
    throw new Refusal('deleted');
  }
  const { winning, lostFields } = winningPart(withAllowedVehicle(write, holdings), stamp, holdings);
  if (!winning) return { changes: [], lostFields };

  const by = { author: holdings.writer, updatedAt: new Date(stamp.at).toISOString() };
  const stamped = (each: EntryWrite): StampedChange => {
    const held = holdings.stampsOf(each.kind, each.id);
    const stamps = held && each.fields ? stampFields(held, each.fields, stamp) : firstStamps(stamp);
    return { ...changeOf(each, holdings.rowOf, by), stamps };
  };
  const change = stamped(winning);
  const problems = problemsOf(change, holdings, now);
  if (Object.keys(problems).length > 0) throw new Refusal('invalid', problems);
  const linked = linkedWrites(winning, holdings.rowOf).map((each) => ({
    ...stamped(each),
    ...(each.method === 'PUT' && { stamps: { ...firstStamps(stamp), edited: copiedEdits(change.stamps) } }),
  }));
  return { changes: [change, ...linked], lostFields };
}
