import { mostPhotos, Refusal, tooManyPhotos, type PhotoTarget } from '@odomark/core';
import type { Engine } from '../engine';
import type { QueueItem } from '../queue/item';
import type { View } from '../view/view';
import { requireOnVehicle } from './rules';

/** How many more photos fit. A new avatar replaces the old one. */
export function photoRoom(view: View, target: PhotoTarget): number {
  if (target.kind === 'avatar') return 1;
  const most = mostPhotos(target.kind, view.state.plan);
  return Math.max(0, most - (view.row(target.kind, target.id)?.photoKeys.length ?? 0));
}

function photoItem(
  { queue, clock }: Engine,
  method: 'PUT' | 'DELETE',
  photoOf: PhotoTarget,
  key: string,
): QueueItem {
  return queue.number({
    method,
    kind: 'photos',
    entryId: key,
    body: null,
    photoOf,
    updatedAt: clock.stampAfter(),
  });
}

async function requireRoom(view: View, target: PhotoTarget, count: number): Promise<void> {
  view.checkPlan();
  if (target.kind === 'vehicles') requireOnVehicle(view, target.id, () => 'edit');
  if (target.kind === 'routes') {
    await view.load(['routes']);
    if (!view.row('routes', target.id)) throw new Refusal('not_found');
  }
  if (count > photoRoom(view, target)) {
    throw tooManyPhotos(target.kind);
  }
}

export async function addPhotos(engine: Engine, target: PhotoTarget, uris: readonly string[]): Promise<void> {
  const { env, view, queue, photoFiles, exchange, inTurn } = engine;
  if (uris.length === 0) return;
  await inTurn(async () => {
    await requireRoom(view, target, uris.length);
    const items: QueueItem[] = [];
    for (const uri of uris) {
      const key = env.newId();
      await photoFiles.adopt(uri, key);
      items.push(photoItem(engine, 'PUT', target, key));
    }
    await queue.append(items);
  });
  void exchange.sync();
}

export async function removePhoto(engine: Engine, target: PhotoTarget, key: string): Promise<void> {
  const { view, cache, queue, photoFiles, exchange, inTurn } = engine;
  await inTurn(async () => {
    if (target.kind === 'vehicles') requireOnVehicle(view, target.id, () => 'restrict');
    const keys = new Set([key]);
    if (target.kind === 'avatar') {
      // The avatars that this one was to replace must not come back.
      for (const item of queue.all()) if (item.photoOf?.kind === 'avatar') keys.add(item.entryId);
      keys.add(cache.account.profile.avatarKey ?? key);
    }
    const uploads = [...queue.index.photos.values()].filter(({ entryId }) => keys.has(entryId));
    // An upload that still waits may have arrived with its reply lost, so the server is told either way.
    await queue.append([...keys].map((each) => photoItem(engine, 'DELETE', target, each)));
    await queue.remove(uploads);
    await photoFiles.sweep();
  });
  void exchange.sync();
}
