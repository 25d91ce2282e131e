import {
  ENTRY_KINDS,
  isRecordKind,
  parseWritePath,
  routeFiguresSchema,
  writePath,
  type EntryKind,
  type WriteTarget,
} from '@odomark/core';
import { z } from 'zod';
import { parseStored } from '../storage/values';

const fieldsSchema = z.record(z.string(), z.unknown());

const holdSchema = z.object({
  cause: z.enum(['refused', 'conflict', 'missing', 'damaged']),
  code: z.string(),
  /** The server's words. Without them, the code is one of the app's own. */
  message: z.string().optional(),
  problems: z.record(z.string(), z.string()).optional(),
});

const storedItemSchema = z.object({
  sequence: z.int(),
  method: z.enum(['PUT', 'PATCH', 'DELETE']),
  path: z.string(),
  body: fieldsSchema.nullable(),
  updatedAt: z.string(),
  /** The whole entry behind an edit or deletion, to show should it be refused once the row has gone. */
  entry: fieldsSchema.optional(),
  /** A new route's. Its track waits in a file named after it. */
  figures: routeFiguresSchema.optional(),
  photoOf: z
    .union([
      z.object({ kind: z.literal('avatar') }),
      z.object({ kind: z.enum(['vehicles', 'routes']), id: z.string() }),
    ])
    .optional(),
  /** It gives back to a restored server what that had once accepted. */
  restores: z.literal(true).optional(),
  /** Acknowledged. It stays on screen until a pull has brought its result. */
  sent: z.literal(true).optional(),
  /** Why it is in Needs attention. */
  hold: holdSchema.optional(),
});

export type Fields = z.infer<typeof fieldsSchema>;
export type Hold = z.infer<typeof holdSchema>;

export interface QueueItem extends Omit<z.infer<typeof storedItemSchema>, 'path'> {
  /** Names its key, and stays the same through a retry. */
  id: string;
  kind: WriteTarget['kind'] | 'unreadable';
  /** The id of an entry or the key of a photo. Empty for the profile. */
  entryId: string;
}

export type Draft = Omit<QueueItem, 'id' | 'sequence'>;

export const DAMAGED: Hold = { cause: 'damaged', code: 'entry_damaged' };

export function toStored({ id, kind, entryId, ...rest }: QueueItem): z.infer<typeof storedItemSchema> {
  return { ...rest, path: writePath({ kind, id: entryId } as WriteTarget) };
}

/** A value that cannot be read becomes an item in Needs attention, so that its loss is told. */
export function fromStored(id: string, text: string | null | undefined): QueueItem {
  const stored = parseStored(storedItemSchema, text);
  const target = stored && parseWritePath(stored.path);
  if (!target) {
    const nothing = { method: 'PUT', entryId: '', body: null, updatedAt: '' } as const;
    return { ...nothing, id, kind: 'unreadable', sequence: Number.parseInt(id) || 0, hold: DAMAGED };
  }
  const { path, ...rest } = stored;
  return { ...rest, id, kind: target.kind, entryId: 'id' in target ? target.id : '' };
}

export function isEntryItem<Item extends Draft>(item: Item): item is Item & { kind: EntryKind } {
  return ENTRY_KINDS.includes(item.kind as EntryKind);
}

/** The vehicle or route without which this write makes no sense. An edit of a route needs none: it may be what hides it. */
export function parentOf({ kind, method, body, entry, photoOf }: Draft): string | undefined {
  if (photoOf) return 'id' in photoOf ? photoOf.id : undefined;
  const needsVehicle = isRecordKind(kind) || (kind === 'routes' && method === 'PUT');
  const vehicleId = (entry ?? body)?.vehicleId;
  return needsVehicle && typeof vehicleId === 'string' ? vehicleId : undefined;
}

/** The entries that come into being with this write. */
export function createdBy({ method, entryId, body }: Draft): string[] {
  if (method !== 'PUT' || entryId === '') return [];
  return typeof body?.expenseId === 'string' ? [entryId, body.expenseId] : [entryId];
}

/** What is given back to a restored server is older than all else, so it goes first. */
export function inSendingOrder(a: QueueItem, b: QueueItem): number {
  return Number(!a.restores) - Number(!b.restores) || a.sequence - b.sequence;
}
