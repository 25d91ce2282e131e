import { changedFields, isRecordKind, type EntryKind } from '@odomark/core';
import type { Parts } from '../parts';
import type { Draft, Fields } from '../queue/item';
import { checked } from './rules';

export interface SaveOptions<Opened = Fields> {
  /** The item in Needs attention that this save corrects. */
  attentionId?: string;
  /** The fields when the form opened, so that one which someone else has changed since is not written back. */
  openedWith?: Partial<Opened>;
}

export function creation(parts: Parts, kind: EntryKind, entryId: string, fields: Fields): Draft {
  const body = checked(parts, kind, fields);
  return { method: 'PUT', kind, entryId, body, updatedAt: parts.clock.stampAfter() };
}

/** Carries only what differs from `before`. Undefined when nothing does. */
export function edit(
  parts: Parts,
  kind: EntryKind,
  before: { id: string; updatedAt: string; fields: Fields },
  edits: Fields,
): Draft | undefined {
  const staysPut = isRecordKind(kind) && { vehicleId: before.fields.vehicleId };
  const entry = checked(parts, kind, {
    ...before.fields,
    ...changedFields(before.fields, edits),
    ...staysPut,
  });
  const body = changedFields<Fields>(before.fields, entry);
  if (Object.keys(body).length === 0) return undefined;
  return {
    method: 'PATCH',
    kind,
    entryId: before.id,
    body,
    entry,
    updatedAt: parts.clock.stampAfter(before),
  };
}
