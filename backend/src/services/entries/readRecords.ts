import {
  daySchema,
  may,
  Refusal,
  remembering,
  type EntryRows,
  type Page,
  type RecordKind,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { selectList } from '../../database/fieldSql';
import { sql } from '../../database/sql';
import type { JsonText } from '../../http/jsonText';
import { requireRight, standingOn } from '../access/standingOn';
import { jsonRowSql, pageSql, pageValues, toJsonPage, type PageQuery } from './paging';
import { ROW_FIELDS } from './tables';

const oneSql = remembering(
  (kind: RecordKind) => `SELECT ${selectList(ROW_FIELDS[kind])} FROM ${kind} WHERE id = $1`,
);

const listSql = remembering((kind: RecordKind) => {
  const [field, column] = kind === 'documents' ? ['expiryDate', 'expiry_date'] : ['date', 'date'];
  return pageSql(
    `SELECT ${jsonRowSql(ROW_FIELDS[kind], field)} FROM ${kind} WHERE vehicle_id = $1`,
    column,
    'id',
  );
});

/** To someone who may not read it, a record does not exist. */
export async function readRecord<Kind extends RecordKind>(
  db: EntityManager,
  userId: string,
  kind: Kind,
  id: string,
): Promise<EntryRows[Kind]> {
  const [row] = await sql<EntryRows[Kind]>(db, oneSql(kind), [id]);
  const standing = row && (await standingOn(db, userId, { kind: 'vehicles', id: row.vehicleId }));
  if (!standing || !may('readRecords', standing)) throw new Refusal('not_found');
  return row;
}

export async function listRecords<Kind extends RecordKind>(
  db: EntityManager,
  userId: string,
  kind: Kind,
  vehicleId: string,
  query: PageQuery,
): Promise<JsonText<Page<EntryRows[Kind]>>> {
  await requireRight(db, userId, 'readRecords', { kind: 'vehicles', id: vehicleId });
  return toJsonPage(await sql(db, listSql(kind), [vehicleId, ...pageValues(query, daySchema)]), query);
}
