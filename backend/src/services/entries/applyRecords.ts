import {
  RECORD_KINDS,
  Refusal,
  decideWrite,
  groupInto,
  type RecordKind,
  type StampedChange,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import type { SentWrite, Written } from './sentWrite';
import { deleteRows, storeRows } from './storeRows';
import { loadWorkingSet, type WorkingSet } from './workingSet';

/** One user's writes, in order, and the vehicles that they concern. */
export interface RecordRun {
  userId: string;
  sent: readonly SentWrite<RecordKind>[];
  vehicleIds: readonly string[];
}

/** Null stands for a deletion. */
export type RecordOutcome = Written<RecordKind> | Refusal | null;

type RecordChange = Extract<StampedChange, { kind: RecordKind }>;
type Unstored = RecordChange & { vehicleId: string; movesOdometer: boolean };

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

function idsIn({ write }: SentWrite<RecordKind>): string[] {
  return write.kind === 'maintenance' && write.fields?.expenseId
    ? [write.id, write.fields.expenseId]
    : [write.id];
}

function odometerOf(row: RecordChange['row'] | undefined): number | null {
  return row && 'odometerKm' in row ? row.odometerKm : null;
}

function apply(
  { write, stamp }: SentWrite<RecordKind>,
  held: WorkingSet,
  unstored: Unstored[],
): RecordOutcome {
  try {
    const { changes, lostFields } = decideWrite(write, stamp, held, Date.now());
    for (const change of changes as RecordChange[]) {
      const before = held.rowOf(change.kind, change.id);
      const vehicleId = (change.row ?? before)?.vehicleId as string;
      unstored.push({ ...change, vehicleId, movesOdometer: odometerOf(before) !== odometerOf(change.row) });
      held.remember(change, vehicleId);
    }
    const row = held.rowOf(write.kind, write.id);
    return row ? { ...row, lostFields } : null;
  } catch (error) {
    return asRefusal(error);
  }
}

async function storeChanges(
  db: EntityManager,
  vehicleId: string,
  changes: readonly Unstored[],
): Promise<void> {
  const holder = { id: vehicleId, revised: changes.some((change) => change.movesOdometer) };
  for (const [kind, ofKind] of groupInto(changes, (change) => change.kind)) {
    const latest = [...new Map(ofKind.map((change) => [change.id, change])).values()];
    const deletedIds = latest.flatMap(({ id, row }) => (row ? [] : id));
    const rows = latest.flatMap(({ row, stamps }) => (row ? { ...row, stamps } : []));
    await deleteRows(db, kind, holder, deletedIds);
    await storeRows(db, kind, holder, rows);
  }
}

/** However long the run, it takes one read and one statement for each table. Its vehicles must be locked. */
export async function applyRecords(
  db: EntityManager,
  { userId, sent, vehicleIds }: RecordRun,
): Promise<RecordOutcome[]> {
  // An expense and a maintenance record may be linked, so a write to either needs both.
  const kinds = RECORD_KINDS.filter((kind) =>
    sent.some(({ write }) => (write.kind === 'documents') === (kind === 'documents')),
  );
  const held = await loadWorkingSet(db, userId, kinds, [...vehicleIds, ...sent.flatMap(idsIn)]).catch(
    asRefusal,
  );
  if (held instanceof Refusal) return sent.map(() => held);

  const unstored: Unstored[] = [];
  const outcomes = sent.map((each) => apply(each, held, unstored));
  for (const [vehicleId, changes] of groupInto(unstored, (change) => change.vehicleId)) {
    await storeChanges(db, vehicleId, changes);
  }
  return outcomes;
}
