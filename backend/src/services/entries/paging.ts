import { LIMITS, Refusal, idSchema, type Page } from '@odomark/core';
import { z } from 'zod';
import { jsonObject, type FieldSql } from '../../database/fieldSql';
import { JsonText } from '../../http/jsonText';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/**
 * Ends a query that pages newest first, given `pageValues` as $2 to $4. The constant limit tells
 * the planner, which cannot see $4, that the page is small whatever the table's size.
 */
export function pageSql(selection: string, key: string, id: string): string {
  return `
    SELECT * FROM (
      ${selection} AND (${key}, ${id}) < ($2, $3) ORDER BY ${key} DESC, ${id} DESC LIMIT ${LIMITS.pageItems + 1}
    ) newest LIMIT $4`;
}

/** Where a page begins, and how many rows to read: one more than it holds, to learn whether another follows. */
export function pageValues({ cursor, limit }: PageQuery, keySchema: z.ZodType<string>): unknown[] {
  if (!cursor) return ['infinity', LAST_ID, limit + 1];
  const after = z.tuple([keySchema, idSchema]).safeParse(cursor.split('_')).data;
  if (!after) throw new Refusal('invalid', { cursor: 'invalid' });
  return [...after, limit + 1];
}

export function toPage<Row extends { id: string }>(
  rows: Row[],
  { limit }: PageQuery,
  keyOf: (row: Row) => string,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), cursor: last ? `${keyOf(last)}_${last.id}` : null };
}

/** Selects rows for `toJsonPage`, which are paged by the field `key`. */
export function jsonRowSql(fields: FieldSql, key: string): string {
  return `${fields.id} AS id, ${fields[key]} AS key, ${jsonObject(fields)}::text AS json`;
}

/** Rows that are served just as they are stored need not be parsed, only to be written out again. */
export function toJsonPage<Item>(
  rows: { id: string; key: string; json: string }[],
  query: PageQuery,
): JsonText<Page<Item>> {
  const { items, cursor } = toPage(rows, query, ({ key }) => key);
  return new JsonText(
    `{"items":[${items.map(({ json }) => json).join()}],"cursor":${JSON.stringify(cursor)}}`,
  );
}
