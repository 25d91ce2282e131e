import {
  activePlan,
  PLAN_LIMITS,
  Refusal,
  remembering,
  type EntryKind,
  type EntryRows,
  type Holdings,
  type Profile,
  type StampedChange,
  type Stamps,
  type Standing,
  type UserSummary,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { forEachId, jsonObject } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import { userSummarySql } from '../access/relations';
import { STANDING_FACTS, toStanding, type StandingFacts } from '../access/standingOn';
import { ROW_FIELDS } from './tables';

interface Held {
  row?: EntryRows[EntryKind];
  stamps?: Stamps;
  facts?: StandingFacts;
  standing?: Standing;
  deletedFrom?: string;
}

interface Writer extends Pick<Profile, 'plan' | 'planExpiresAt'> {
  summary: UserSummary;
  vehicles: number;
}

type Found = { kind: EntryKind; id: string; held: Held } | { kind: 'writer'; id: string; held: Writer };

/** What some writes need of the database, read in one statement and then kept up to date in memory. */
export interface WorkingSet extends Holdings {
  /** Lets the writes that follow see a change that is not stored yet. */
  remember(change: StampedChange, holderId: string): void;
}

const LINKS: Partial<Record<string, string>> = { expenses: 'maintenance_id', maintenance: 'expense_id' };

const WRITER = jsonObject({
  summary: userSummarySql('users'),
  plan: 'plan',
  planExpiresAt: 'plan_expires_at',
  vehicles: '(SELECT count(*) FROM vehicles WHERE owner_id = $1)',
});

function heldSql(kind: EntryKind, withRow: boolean): string {
  const held = jsonObject({
    ...(withRow && { row: jsonObject(ROW_FIELDS[kind]), stamps: 'stamps' }),
    ...((kind === 'vehicles' || kind === 'routes') && { facts: STANDING_FACTS[kind] }),
  });
  const linked = LINKS[kind] ? `OR ${LINKS[kind]} = wanted.id` : '';
  return `SELECT '${kind}', id, ${held} FROM ${kind} WHERE id = wanted.id ${linked}`;
}

const loadSql = remembering((kindList: string) => {
  const kinds = kindList.split(',') as EntryKind[];
  const lookups = [
    `SELECT kind, id, ${jsonObject({ deletedFrom: 'holder_id' })} FROM tombstones WHERE id = wanted.id`,
    ...[...new Set<EntryKind>(['vehicles', ...kinds])].map((kind) => heldSql(kind, kinds.includes(kind))),
  ];
  return `
    SELECT 'writer' AS kind, id, ${WRITER} AS held FROM users WHERE id = $1 AND deleted_at IS NULL
    UNION ALL ${forEachId('$2', lookups.join(' UNION ALL '))}`;
});

/** Reads the rows of these kinds that have, or are linked to, these ids, and the vehicles among the ids. */
export async function loadWorkingSet(
  db: EntityManager,
  userId: string,
  kinds: readonly EntryKind[],
  ids: readonly string[],
): Promise<WorkingSet> {
  const entries = new Map<string, Held>();
  let writer: Writer | undefined;
  for (const { kind, id, held } of await sql<Found>(db, loadSql(kinds.join()), [userId, [...new Set(ids)]])) {
    if (kind === 'writer') writer = held;
    else entries.set(kind + id, { ...held, standing: held.facts && toStanding(id, held.facts) });
  }
  // The account was deleted while this write waited for its lock.
  if (!writer) throw new Refusal('unauthorized');
  return {
    writer: writer.summary,
    hasRoomForVehicle: writer.vehicles < PLAN_LIMITS[activePlan(writer, Date.now())].vehicles,
    rowOf: (kind, id) => entries.get(kind + id)?.row as EntryRows[typeof kind] | undefined,
    stampsOf: (kind, id) => entries.get(kind + id)?.stamps,
    deletedFrom: (kind, id) => entries.get(kind + id)?.deletedFrom,
    standingOn: (kind, id) => entries.get(kind + id)?.standing,
    remember({ kind, id, row, stamps }, holderId) {
      entries.set(kind + id, row ? { row, stamps } : { deletedFrom: holderId });
    },
  };
}
