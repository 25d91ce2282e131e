import { requirePermission, requireStanding } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { lockCounters, revise } from '../changes/counters';
import type { Shareable } from '../access/standingOn';
import { resendRows } from './storeRows';
import { loadWorkingSet } from './workingSet';

/** Changes the photos of the user's own vehicle or route, which stays locked until the caller's transaction ends. */
export async function changePhotoKeys(
  db: EntityManager,
  userId: string,
  { kind, id }: Shareable,
  change: (keys: string[]) => Promise<string[]>,
): Promise<void> {
  await (kind === 'routes' ? lockCounters(db, 'user', [userId]) : lockCounters(db, 'vehicle', [id]));
  const held = await loadWorkingSet(db, userId, [kind], [id]);
  requirePermission('restrict', requireStanding(kind, id, held));
  await db.update(kind, { id }, { photoKeys: await change(held.rowOf(kind, id)?.photoKeys ?? []) });
  await (kind === 'routes' ? resendRows(db, kind, [{ id, holderId: userId }]) : revise(db, 'vehicle', [id]));
}
