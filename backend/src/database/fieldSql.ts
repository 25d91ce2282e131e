import type { EntitySchema, EntitySchemaColumnOptions } from 'typeorm';

// These build SQL from the entities' own column lists. No value from a request passes through them.

/** Field names, each with the SQL that gives its value in the form that the API serves. */
export type FieldSql = Record<string, string>;

export function instantSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function columnsOf(entity: EntitySchema): [field: string, column: EntitySchemaColumnOptions][] {
  return Object.entries(entity.options.columns) as [string, EntitySchemaColumnOptions][];
}

/** Those of an entity's columns that the schema of a reply names, read from the table called `alias`. */
export function fieldsOf(entity: EntitySchema, alias: string, reply: { shape: object }): FieldSql {
  const served = columnsOf(entity).filter(([field]) => field in reply.shape);
  return Object.fromEntries(
    served.map(([field, { name = field, type }]) => {
      const column = `${alias}.${name}`;
      return [
        field,
        type === 'timestamptz' ? instantSql(column) : type === 'numeric' ? `${column}::text` : column,
      ];
    }),
  );
}

export function selectList(fields: FieldSql): string {
  return Object.entries(fields)
    .map(([field, value]) => `${value} AS "${field}"`)
    .join(', ');
}

export function jsonObject(fields: FieldSql): string {
  return `(SELECT row_to_json(fields) FROM (SELECT ${selectList(fields)}) fields)`;
}

/**
 * Runs `lookup` for each `wanted.id` in an array parameter. The planner sees neither the array's length
 * nor past the OFFSET, so it keeps one plan of index lookups instead of planning again on every call.
 */
export function forEachId(parameter: string, lookup: string): string {
  return `
    SELECT found.* FROM unnest((SELECT ${parameter}::uuid[])) wanted(id), LATERAL (${lookup} OFFSET 0) found`;
}
