import { groupInto, Refusal, remembering, type EntryKind, type Stamps } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { columnsOf } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import { advanceSql } from '../changes/counters';
import { NUMBERED, type NumberedKind } from './tables';

/** The user or vehicle whose rows are written. Its counter must be locked. */
interface Holder {
  id: string;
  /** Whether the write changes anything that an account shows. */
  revised: boolean;
}

const upsertSql = remembering((kind: NumberedKind) => {
  const { entity, scope } = NUMBERED[kind];
  const columns = columnsOf(entity).filter(([field]) => field !== 'seq');
  const names = [...columns.map(([, { name }]) => name), 'seq'];
  const shape = columns.map(([field, { type, array }]) => `"${field}" ${String(type)}${array ? '[]' : ''}`);
  return `
    WITH counter AS (${advanceSql(scope, 'id = $1', '$4', '$2')})
    INSERT INTO ${kind} (${names.join()})
    SELECT sent.*, before + row_number() OVER () FROM counter, json_to_recordset($3) AS sent(${shape.join()})
    ON CONFLICT (id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join()}
    WHERE ${kind}.${scope}_id = $1
    RETURNING true`;
});

const deleteSql = remembering((kind: EntryKind) => {
  const scope = kind === 'vehicles' ? 'user' : NUMBERED[kind].scope;
  return `
    WITH counter AS (${advanceSql(scope, 'id = $1', 'cardinality($3::uuid[])', '$2')}),
      deleted AS (DELETE FROM ${kind} WHERE id = ANY($3) AND ${kind === 'vehicles' ? 'owner' : scope}_id = $1)
    INSERT INTO tombstones (kind, id, scope, holder_id, seq)
    SELECT '${kind}', id, '${scope}', $1, before + place FROM counter, unnest($3) WITH ORDINALITY AS sent(id, place)`;
});

const renumberSql = remembering(
  (kind: NumberedKind) => `
    WITH counter AS (${advanceSql(NUMBERED[kind].scope, 'id = $1', 'cardinality($2::uuid[])', 'false')})
    UPDATE ${kind} SET seq = before + place
    FROM counter, unnest($2) WITH ORDINALITY AS sent(id, place) WHERE ${kind}.id = sent.id`,
);

/** Creates or replaces rows, numbered for the pull, in one statement. */
export async function storeRows(
  db: EntityManager,
  kind: NumberedKind,
  holder: Holder,
  rows: readonly { stamps: Stamps }[],
): Promise<void> {
  if (rows.length === 0) return;
  const stored = await sql(db, upsertSql(kind), [
    holder.id,
    holder.revised,
    JSON.stringify(rows),
    rows.length,
  ]);
  // Someone else took one of the ids a moment ago. Sent again, that write alone is refused.
  if (stored.length < rows.length) throw new Refusal('unavailable');
}

/** Deletes rows, leaving only their ids, for the pull and so that they stay deleted. */
export async function deleteRows(
  db: EntityManager,
  kind: EntryKind,
  holder: Holder,
  ids: readonly string[],
): Promise<void> {
  if (ids.length > 0) await sql(db, deleteSql(kind), [holder.id, holder.revised, ids]);
}

/** Has the pull deliver rows again, after they were changed in place. Their holders' counters must be locked. */
export async function resendRows(
  db: EntityManager,
  kind: NumberedKind,
  rows: readonly { id: string; holderId: string }[],
): Promise<void> {
  for (const [holderId, held] of groupInto(rows, (row) => row.holderId)) {
    await sql(db, renumberSql(kind), [holderId, held.map(({ id }) => id)]);
  }
}
