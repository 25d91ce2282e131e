import { randomUUID } from 'node:crypto';
import {
  encodeTrack,
  travel,
  type EndpointName,
  type EndpointReply,
  type Point,
  type Position,
} from '@odomark/core';
import type { Client } from './client';

export interface Identified {
  id: string;
}

export const HOME: Position = [48, 11];
export const NORTH = 0;
export const EAST = Math.PI / 2;
export const MORNING = Date.UTC(2024, 4, 1, 7, 12);

export const now = () => new Date().toISOString();
export const at = ({ id }: Identified) => ({ params: { id } });
export const ids = (rows: Identified[]) => rows.map(({ id }) => id);

/** A straight drive at 36 km/h, with a point every 20 m. */
export function straightDrive({ from = HOME, bearing = NORTH, lengthM = 3000, startAt = MORNING } = {}) {
  const point = (_: unknown, step: number): Point => [
    ...travel(from, bearing, step * 20),
    500 + step,
    startAt + step * 2000,
  ];
  return [Array.from({ length: lengthM / 20 + 1 }, point)];
}

/** A valid PUT body for each kind, by the name in its endpoints. */
export const BODIES = {
  Vehicle: { kind: 'car', name: 'Estate', fuelType: 'petrol' },
  Route: { title: 'To the lake', polyline: encodeTrack(straightDrive()) },
  Expense: { category: 'fuel', date: '2024-05-01', amount: '40.50', currency: 'EUR' },
  Maintenance: { type: 'service', date: '2024-05-01' },
  Document: { type: 'insurance', expiryDate: '2099-04-30' },
};

type EntryName = keyof typeof BODIES;

export function creation(name: EntryName, fields = {}, id: string = randomUUID()) {
  return { params: { id }, body: { ...BODIES[name], updatedAt: now(), ...fields } };
}

export function change({ id }: Identified, fields: object) {
  return { params: { id }, body: { updatedAt: now(), ...fields } };
}

/** Gives the row as a read or a pull would. */
export async function add(user: Client, name: EntryName, fields = {}) {
  const reply: unknown = await user.call<EndpointName>(`put${name}`, creation(name, fields));
  const { lostFields, ...row } = reply as EndpointReply<`put${EntryName}`>;
  return row;
}

export function edit(
  user: Client,
  name: EntryName,
  row: Identified,
  fields: object,
  headers?: Record<string, string>,
) {
  return user.call<EndpointName>(`edit${name}`, change(row, fields), headers);
}

/** The status, followed by the code of a refusal: "200", "404 deleted". */
export async function answer(attempt: ReturnType<Client['attempt']>) {
  const { status, body } = await attempt;
  return status < 300 ? String(status) : `${status} ${body.code}`;
}
