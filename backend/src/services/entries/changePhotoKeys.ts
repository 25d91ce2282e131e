import { requirePermission, requireStanding, type Standing } from '@odomark/core';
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
  change: (keys: string[], standing: Standing) => string[] | Promise<string[]>,
): Promise<void> {
  await (kind === 'routes' ? lockCounters(db, 'user', [userId]) : lockCounters(db, 'vehicle', [id]));
  const held = await loadWorkingSet(db, userId, [kind], [id]);
  const standing = requireStanding(kind, id, held);
  requirePermission('restrict', standing);
  await db.update(kind, { id }, { photoKeys: await change(held.rowOf(kind, id)?.photoKeys ?? [], standing) });
  await (kind === 'routes' ? resendRows(db, kind, [{ id, holderId: userId }]) : revise(db, 'vehicle', [id]));
}
