import { Any, type EntityManager } from 'typeorm';
import { PhotoEntity, type Photo } from '../../entities/photo';

/** Stops serving the photos of these vehicles, routes or users. A job then removes the files. */
export async function discardPhotosOf(
  db: EntityManager,
  targetKind: Photo['targetKind'],
  ids: string[],
): Promise<void> {
  await db.update(PhotoEntity, { targetKind, targetId: Any(ids), state: 'attached' }, { state: 'discarded' });
}
