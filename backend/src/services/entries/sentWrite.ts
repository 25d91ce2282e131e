import { hash } from 'node:crypto';
import {
  stampOf,
  type EntryKind,
  type EntryRows,
  type EntryWrite,
  type Stamp,
  type Write,
} from '@odomark/core';
import type { Call } from '../../http/handler';

/** A request to an entry's PUT, PATCH or DELETE, once it has passed that endpoint's schemas. */
export interface WriteRequest {
  params: { id: string };
  body?: { updatedAt: string };
}

export interface SentWrite<Kind extends EntryKind> {
  userId: string;
  write: EntryWrite<Kind>;
  stamp: Stamp;
}

export type Written<Kind extends EntryKind> = EntryRows[Kind] & { lostFields: string[] };

/** Two accounts on one phone count apart, and a stamp left on someone else's vehicle names neither. */
function deviceKey({ userId, deviceId }: Call): string | undefined {
  return deviceId === null ? undefined : hash('sha256', userId + deviceId, 'base64url').slice(0, 12);
}

export function sentWrite<Kind extends EntryKind>(
  kind: Kind,
  method: Write['method'],
  { params, body }: WriteRequest,
  call: Call,
): SentWrite<Kind> {
  const { updatedAt, ...fields } = body ?? {};
  return {
    userId: call.userId,
    write: { kind, id: params.id, method, fields: body && fields } as EntryWrite<Kind>,
    stamp: stampOf({ updatedAt, device: deviceKey(call), sequence: call.sequence ?? undefined }, Date.now()),
  };
}
