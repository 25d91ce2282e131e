import { RECORD_KINDS, groupInto, type RecordKind } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { together } from '../../database/together';
import { lockCounters } from '../changes/counters';
import { applyRecords, type RecordOutcome, type RecordRun } from './applyRecords';
import type { SentWrite, Written } from './sentWrite';

const REQUESTS_PER_COMMIT = 16;

const HOLDERS = [
  `SELECT holder_id AS id FROM tombstones WHERE id = ANY($1) AND scope = 'vehicle'`,
  ...RECORD_KINDS.map((kind) => `SELECT vehicle_id FROM ${kind} WHERE id = ANY($1)`),
].join(' UNION ');

/** A record never moves, so finding its vehicle needs no lock. */
async function runOf(db: EntityManager, userId: string, sent: RecordRun['sent']): Promise<RecordRun> {
  const named = sent.flatMap(({ write }) => (write.method === 'PUT' ? write.fields.vehicleId : []));
  const others = sent.flatMap(({ write }) => (write.method === 'PUT' ? [] : write.id));
  const found = others.length > 0 ? await sql<{ id: string }>(db, HOLDERS, [others]) : [];
  return { userId, sent, vehicleIds: [...new Set([...named, ...found.map(({ id }) => id)])] };
}

/** Writes expenses, maintenance and documents in one transaction, and gives each write its own outcome. */
export async function writeRecords(
  manager: EntityManager,
  sent: RecordRun['sent'],
): Promise<RecordOutcome[]> {
  const byUser = [...groupInto(sent, ({ userId }) => userId)];
  const runs = await Promise.all(byUser.map(([userId, own]) => runOf(manager, userId, own)));
  return manager.transaction(async (db) => {
    const vehicleIds = runs.flatMap((run) => run.vehicleIds);
    await lockCounters(db, 'vehicle', vehicleIds);
    const outcomes = new Map<string, RecordOutcome[]>();
    for (const run of runs) outcomes.set(run.userId, await applyRecords(db, run));
    return sent.map(({ userId }) => outcomes.get(userId)?.shift() as RecordOutcome);
  });
}

const writeWithOthers = together(writeRecords, REQUESTS_PER_COMMIT);

/** Requests that arrive together share a commit, instead of queueing one by one for a vehicle's lock. */
export function writeRecord<Kind extends RecordKind>(
  db: EntityManager,
  sent: SentWrite<Kind>,
): Promise<Written<Kind> | null> {
  return writeWithOthers(db, sent as SentWrite<RecordKind>) as Promise<Written<Kind> | null>;
}
