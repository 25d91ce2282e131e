import type { Stamps } from '@odomark/core';
import { EntitySchema, type EntitySchemaColumnOptions } from 'typeorm';

type Column = EntitySchemaColumnOptions;

export const key: Column = { type: 'uuid', primary: true };
export const uuid: Column = { type: 'uuid' };
export const text: Column = { type: 'text' };
export const flag: Column = { type: 'boolean' };
export const integer: Column = { type: 'integer' };
export const real: Column = { type: 'double precision' };
export const money: Column = { type: 'numeric' };
export const day: Column = { type: 'date' };
export const json: Column = { type: 'jsonb' };
const counter: Column = { type: 'bigint' };
/** Read as a `Date`, for rows that are not served as they are. */
export const timestamp: Column = { type: 'timestamptz' };
/** ISO 8601 text, as in the API. */
export const instant: Column = {
  type: 'timestamptz',
  transformer: { to: (value: unknown) => value, from: (value: Date | null) => value?.toISOString() ?? null },
};

export function primary(column: Column): Column {
  return { ...column, primary: true };
}

export function optional(column: Column): Column {
  return { ...column, nullable: true };
}

export function listOf(column: Column): Column {
  return { ...column, array: true };
}

/** A row that the pull delivers. `seq` is the number of its last change. */
export type Synced<Row> = Row & { stamps: Stamps; seq: string };
export const synced = { id: key, updatedAt: instant, stamps: json, seq: counter };

function columnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Every field needs a column, so a field added in core fails the type check until it is stored. */
export function table<Row>(name: string, columns: Record<keyof Row, Column>): EntitySchema<Row> {
  const named = Object.entries<Column>(columns).map(([field, column]) => [
    field,
    { ...column, name: columnName(field) },
  ]);
  return new EntitySchema<Row>({ name, columns: Object.fromEntries(named) });
}
