import {
  changedFields,
  isRecordKind,
  routeFiguresSchema,
  writtenFields,
  type Change,
  type EntryKind,
  type EntryRows,
} from '@odomark/core';
import type { Parts } from '../parts';
import { isEntryItem, parentOf, type Draft, type QueueItem } from '../queue/item';
import { readableVehicleIds, type Cache } from '../storage/cache';
import { ownThenOldest } from '../view/orders';

type Row = EntryRows[EntryKind];

/** What the user made, or what belongs to their vehicles, in an order in which the server can take it. */
function ownEntries({ account, shards }: Cache): [EntryKind, Row][] {
  const userId = account.profile.id;
  const vehicles = account.vehicles.filter(({ ownerId }) => ownerId === userId).sort(ownThenOldest(userId));
  const owned = new Set(vehicles.map(({ id }) => id));

  const entries = vehicles.map((vehicle): [EntryKind, Row] => ['vehicles', vehicle]);
  for (const route of shards.routes.rows.values()) entries.push(['routes', route]);
  for (const kind of ['maintenance', 'expenses', 'documents'] as const) {
    for (const record of shards[kind].rows.values()) {
      if (record.createdBy === userId || owned.has(record.vehicleId)) entries.push([kind, record]);
    }
  }
  return entries;
}

/** `served` is undefined where the server has never heard of the entry, and null where it was deleted. */
function restoring(kind: EntryKind, kept: Row, served: Row | null | undefined): Draft[] {
  const entry = writtenFields(kind, kept);
  const draft = { kind, entryId: kept.id, updatedAt: kept.updatedAt, restores: true } as const;
  if (served === undefined) {
    const figures = kind === 'routes' ? routeFiguresSchema.parse(kept) : undefined;
    return [{ ...draft, method: 'PUT', body: entry, figures }];
  }
  // A row that has been edited since the restore may still lack earlier edits. The server judges each field.
  if (served === null || served.updatedAt === kept.updatedAt) return [];
  const body = changedFields(writtenFields(kind, served), entry);
  return Object.keys(body).length > 0 ? [{ ...draft, method: 'PATCH', body, entry }] : [];
}

/**
 * After the server was restored from a backup, this phone may hold the only copy of what came later.
 * Queues all of that again, given the whole of what the server now has. Call before the cache takes it in.
 */
export async function giveBack({ cache, queue }: Parts, changes: readonly Change[]): Promise<void> {
  const account = changes.findLast((change) => change.kind === 'account')?.row ?? cache.account;
  const served = new Map<string, Row | null>(account.vehicles.map((vehicle) => [vehicle.id, vehicle]));
  for (const change of changes) if (change.kind !== 'account') served.set(change.id, change.row);

  const items = queue.all();
  const queued = new Set(items.filter((item) => item.restores).map(({ entryId }) => entryId));
  const drafts = ownEntries(cache).flatMap(([kind, row]) =>
    queued.has(row.id) ? [] : restoring(kind, row, served.get(row.id)),
  );
  const doubtful = items.filter(({ sent, hold }) => sent || hold?.code === 'not_found');
  await queue.put([
    ...drafts.map((draft) => queue.number(draft)),
    ...doubtful.map(({ sent, hold, ...item }) => item),
  ]);
}

/**
 * New entries that the server acknowledged and a later pull did not bring. A restore between the two leaves
 * the cursor usable, so they are offered once more. Where another device has deleted one, that comes to nothing.
 */
export function vanished(
  { cache, view }: Parts,
  answered: readonly QueueItem[],
  changes: readonly Change[],
): QueueItem[] {
  const explained = new Set(changes.map(({ id }) => id));
  for (const { method, entryId } of answered) if (method === 'DELETE') explained.add(entryId);
  const vehicleIds = readableVehicleIds(cache.account);
  const items: QueueItem[] = [];
  for (const item of answered) {
    const id = item.entryId;
    if (!isEntryItem(item) || item.method !== 'PUT' || !item.sent || item.restores) continue;
    const known = item.kind === 'vehicles' ? vehicleIds : cache.shards[item.kind].rows;
    if (known.has(id) || explained.has(id) || view.isDeletedHere(id)) continue;
    if (isRecordKind(item.kind) && !vehicleIds.has(parentOf(item) ?? '')) continue;
    if (item.kind === 'vehicles') vehicleIds.add(id);
    items.push({ ...item, sent: undefined, restores: true });
  }
  return items;
}
