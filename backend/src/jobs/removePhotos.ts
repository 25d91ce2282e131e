import { HOUR_MS } from '@odomark/core';
import { LessThan, type FindOptionsWhere } from 'typeorm';
import { PhotoEntity, type Photo } from '../entities/photo';
import type { Services } from '../serverServices';
import { forEachItem } from './forEachItem';

const ABANDONED_AFTER_MS = HOUR_MS;
const PHOTOS_PER_RUN = 2000;

/** Removes the files of deleted photos, and of uploads that never finished. */
export async function removePhotos({ dataSource, photos }: Services): Promise<void> {
  const due: FindOptionsWhere<Photo>[] = [
    { state: 'discarded' },
    { state: 'arriving', changedAt: LessThan(new Date(Date.now() - ABANDONED_AFTER_MS)) },
  ];
  const found = await dataSource.manager.find(PhotoEntity, { where: due, take: PHOTOS_PER_RUN });
  await forEachItem(found, ({ key }) =>
    dataSource.transaction(async (db) => {
      // Looked at again under a lock, since the phone may be retrying that upload right now.
      const where = due.map((condition) => ({ ...condition, key }));
      const photo = await db.findOne(PhotoEntity, { where, lock: { mode: 'pessimistic_write' } });
      if (!photo) return;
      await photos.remove(key);
      if (photo.state === 'arriving') await db.delete(PhotoEntity, { key });
      else await db.update(PhotoEntity, { key }, { state: 'removed' });
    }),
  );
}
