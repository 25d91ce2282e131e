import { Refusal, writtenFields, type EntryKind } from '@odomark/core';
import type { Engine } from '../engine';
import { isEntryItem, type Draft, type Fields, type QueueItem } from '../queue/item';
import type { Held } from '../queue/queueIndex';
import type { View } from '../view/view';
import { edit } from './drafts';
import { submit } from './submit';

function laterEdits({ item, dependants }: Held): QueueItem[] {
  return dependants.filter(({ entryId, body }) => entryId === item.entryId && body !== null);
}

/** The whole entry as the user meant it to be. */
export function intendedFields(view: View, held: Held): Fields {
  const { item } = held;
  const row = isEntryItem(item) && view.row(item.kind, item.entryId);
  const current = row ? writtenFields(item.kind, row) : item.entry;
  return [item, ...laterEdits(held)].reduce((fields, { body }) => ({ ...fields, ...body }), { ...current });
}

/** Queues a write, in place of the held one that it corrects if there is one. */
export async function queueInPlaceOf(
  { queue }: Engine,
  held: Held | undefined,
  draft: Draft | undefined,
): Promise<QueueItem | undefined> {
  const item = draft && queue.number(draft, held?.item.id);
  if (item) await (held ? queue.put([item]) : queue.append([item]));
  else if (held) await queue.remove([held.item]);
  return item;
}

/** A creation keeps its place, ahead of the writes that depend on it. The correction follows them as an edit. */
export async function correctCreation(
  engine: Engine,
  kind: EntryKind,
  held: Held,
  fields: Fields,
): Promise<QueueItem> {
  const { view, queue } = engine;
  const { hold, ...item } = held.item;
  const intended = intendedFields(view, held);
  const correction = edit(
    engine,
    kind,
    { id: item.entryId, updatedAt: item.updatedAt, fields: intended },
    fields,
  );
  // The creation itself changes only where its content was the trouble: the server may have it already.
  const released = correction?.entry && hold?.code === 'invalid' ? { ...item, body: correction.entry } : item;
  await queue.put(correction ? [queue.number(correction), released] : [released]);
  return released;
}

/** An edit or deletion goes again as one made now, since the user has just asked for it. */
export function retryHeld(engine: Engine, id: string): Promise<void> {
  const { view, queue, clock } = engine;

  async function enqueue(): Promise<QueueItem | undefined> {
    const held = queue.index.held.get(id);
    if (!held) return undefined;
    const { hold, ...item } = held.item;
    if (item.kind === 'unreadable') throw new Refusal('entry_damaged');
    if (item.method === 'PUT') {
      await queue.put([item]);
      return item;
    }
    await view.load();
    const row = isEntryItem(item) ? view.row(item.kind, item.entryId) : view.state.profile;
    return queueInPlaceOf(engine, held, { ...item, restores: undefined, updatedAt: clock.stampAfter(row) });
  }

  return submit(engine, enqueue, id);
}

/** What depends on it goes too. As when a vehicle is deleted, though, its routes stay and lose the link. */
export async function discardHeld(
  { queue, photoFiles, exchange, inTurn }: Engine,
  id: string,
): Promise<void> {
  await inTurn(async () => {
    const routes = queue.index.held.get(id)?.dependants.filter(({ figures }) => figures) ?? [];
    await queue.put(routes.map((route) => ({ ...route, body: { ...route.body, vehicleId: null } })));
    const held = queue.index.held.get(id);
    if (!held) return;
    // Last first, so that a kill leaves none without what it waits behind.
    await queue.remove([held.item, ...held.dependants].reverse());
    await photoFiles.sweep();
  });
  void exchange.sync();
}
