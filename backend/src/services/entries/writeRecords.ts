import {
  RECORD_KINDS,
  Refusal,
  decideWrite,
  groupInto,
  type EntryWrite,
  type RecordKind,
  type StampedChange,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { lockCounters } from '../changes/counters';
import type { SentWrite, Written } from './sentWrite';
import { deleteRows, storeRows } from './storeRows';
import { loadWorkingSet, type WorkingSet } from './workingSet';

type RecordChange = Extract<StampedChange, { kind: RecordKind }>;
type Unstored = RecordChange & { vehicleId: string; movesOdometer: boolean };

/** Null stands for a deletion. */
export type RecordOutcome = Written<RecordKind> | Refusal | null;

const HOLDERS = [
  `SELECT holder_id AS id FROM tombstones WHERE id = ANY($1) AND scope = 'vehicle'`,
  ...RECORD_KINDS.map((kind) => `SELECT vehicle_id FROM ${kind} WHERE id = ANY($1)`),
].join(' UNION ');

/** A record never moves, so this needs no lock. */
async function vehiclesOf(db: EntityManager, writes: readonly EntryWrite<RecordKind>[]): Promise<string[]> {
  const named = writes.flatMap((write) => (write.method === 'PUT' ? write.fields.vehicleId : []));
  const others = writes.flatMap((write) => (write.method === 'PUT' ? [] : write.id));
  const found = others.length > 0 ? await sql<{ id: string }>(db, HOLDERS, [others]) : [];
  return [...new Set([...named, ...found.map(({ id }) => id)])];
}

function idsIn(write: EntryWrite<RecordKind>): string[] {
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
    if (error instanceof Refusal) return error;
    throw error;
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

/**
 * Applies writes to expenses, maintenance and documents in order, and gives each its own outcome.
 * However many there are, they share one transaction, one read and one statement per table.
 */
export async function writeRecords(
  manager: EntityManager,
  userId: string,
  sent: readonly SentWrite<RecordKind>[],
): Promise<RecordOutcome[]> {
  const writes = sent.map(({ write }) => write);
  const vehicleIds = await vehiclesOf(manager, writes);
  // An expense and a maintenance record may be linked, so a write to either needs both.
  const kinds = RECORD_KINDS.filter((kind) =>
    writes.some((write) => (write.kind === 'documents') === (kind === 'documents')),
  );
  return manager.transaction(async (db) => {
    await lockCounters(db, 'vehicle', vehicleIds);
    const held = await loadWorkingSet(db, userId, kinds, [...vehicleIds, ...writes.flatMap(idsIn)]);
    const unstored: Unstored[] = [];
    const outcomes = sent.map((each) => apply(each, held, unstored));
    for (const [vehicleId, changes] of groupInto(unstored, (change) => change.vehicleId)) {
      await storeChanges(db, vehicleId, changes);
    }
    return outcomes;
  });
}

export async function writeRecord<Kind extends RecordKind>(
  manager: EntityManager,
  userId: string,
  sent: SentWrite<Kind>,
): Promise<Written<Kind> | null> {
  const [outcome] = await writeRecords(manager, userId, [sent as SentWrite<RecordKind>]);
  if (outcome instanceof Refusal) throw outcome;
  return outcome as Written<Kind> | null;
}
