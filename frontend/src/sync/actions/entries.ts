import {
  Refusal,
  changedFields,
  decodeTrack,
  encodeTrack,
  routeFigures,
  writtenFields,
  type EntryFields,
  type EntryKind,
  type RecordKind,
  type RouteFields,
  type Segment,
} from '@odomark/core';
import type { Engine } from '../engine';
import { pause } from '../environment';
import { parentOf, type Draft, type Fields, type QueueItem } from '../queue/item';
import type { Progress } from '../queue/queue';
import type { ListedKind } from '../storage/cache';
import { correctCreation, queueInPlaceOf } from './attention';
import { creation, edit, type SaveOptions } from './drafts';
import { requireAllowed } from './rules';
import { submit } from './submit';

const CHECKS_BETWEEN_FRAMES = 500;

/** The lists that a write to each kind can change. */
const AFFECTED: Record<EntryKind, readonly ListedKind[]> = {
  vehicles: ['expenses', 'maintenance'],
  routes: ['routes'],
  expenses: ['expenses', 'maintenance'],
  maintenance: ['expenses', 'maintenance'],
  documents: ['documents'],
};

export type NewEntry = {
  [Kind in 'vehicles' | RecordKind]: { kind: Kind; id: string; fields: Partial<EntryFields[Kind]> };
}['vehicles' | RecordKind];

export function saveEntry(
  engine: Engine,
  kind: EntryKind,
  id: string,
  fields: Fields,
  { attentionId, openedWith }: SaveOptions = {},
): Promise<void> {
  const { view, queue } = engine;

  async function enqueue(): Promise<QueueItem | undefined> {
    await view.load(AFFECTED[kind]);
    const held = queue.index.held.get(attentionId ?? '');
    if (held?.item.method === 'PUT' && held.item.entryId === id)
      return correctCreation(engine, kind, held, fields);

    const row = view.row(kind, id);
    if (!row && kind === 'routes') throw new Refusal('not_found');
    const before = row && { id, updatedAt: row.updatedAt, fields: writtenFields(kind, row) };
    // A correction's form opens on the refused values, and those are to be written though they did not change.
    const opened = { ...before?.fields, ...(!held && openedWith) };
    const draft = before
      ? edit(engine, kind, before, changedFields<Fields>(opened, fields))
      : creation(engine, kind, id, fields);
    if (draft) requireAllowed(view, [draft]);
    return queueInPlaceOf(engine, held, draft);
  }

  return submit(engine, enqueue, attentionId);
}

export function saveRoute(
  engine: Engine,
  id: string,
  fields: Partial<RouteFields>,
  segments: readonly Segment[],
): Promise<void> {
  const { view, queue, tracks } = engine;
  return submit(engine, async () => {
    await view.load(AFFECTED.routes);
    if (view.row('routes', id) || queue.createdIds('routes').has(id)) return undefined;
    const polyline = encodeTrack(segments);
    // Read back as the server will read it, so that the figures and the limits are the same.
    const figures = routeFigures(decodeTrack(polyline));
    const item = queue.number({ ...creation(engine, 'routes', id, fields), figures });
    await tracks.write(id, polyline);
    await queue.append([item]);
    return item;
  });
}

/** Checks them all before it saves any. An entry that is already there is left as it is. */
export async function saveEntries(
  engine: Engine,
  entries: readonly NewEntry[],
  onProgress?: Progress,
): Promise<void> {
  const { env, view, queue, exchange, inTurn } = engine;
  await view.load();
  const drafts: Draft[] = [];
  for (const { kind, id, fields } of entries.filter((entry) => !view.row(entry.kind, entry.id))) {
    if (drafts.push(creation(engine, kind, id, fields)) % CHECKS_BETWEEN_FRAMES === 0)
      await pause(env.time, 0);
  }
  try {
    await inTurn(async () => {
      requireAllowed(view, drafts);
      await queue.append(
        drafts.map((draft) => queue.number(draft)),
        onProgress,
      );
    });
  } finally {
    void exchange.sync();
  }
}

export function deleteEntry(engine: Engine, kind: EntryKind, id: string): Promise<void> {
  const { view, queue, clock, photoFiles } = engine;
  return submit(engine, async () => {
    await view.load(AFFECTED[kind]);
    const row = view.row(kind, id);
    if (!row) return undefined;
    const entry = writtenFields(kind, row);
    const draft: Draft = {
      method: 'DELETE',
      kind,
      entryId: id,
      body: null,
      entry,
      updatedAt: clock.stampAfter(row),
    };
    requireAllowed(view, [draft]);
    const item = queue.number(draft);
    await queue.append([item]);

    const goesWithIt = (other: QueueItem): boolean =>
      other.entryId === id || (other.kind !== 'routes' && parentOf(other) === id);
    const held = [...queue.index.held.values()].filter((chain) => goesWithIt(chain.item));
    await queue.remove([
      ...[...queue.index.photos.values()].filter(goesWithIt),
      ...held.flatMap((chain) => [...chain.dependants, chain.item]),
    ]);
    await photoFiles.sweep();
    return item;
  });
}
