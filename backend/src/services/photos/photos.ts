import type { Readable } from 'node:stream';
import { Refusal, type PhotoSize } from '@odomark/core';
import { inTransaction } from '../../database/inTransaction';
import { PhotoEntity } from '../../entities/photo';
import type { Call } from '../../http/handler';
import { changeTargetPhotos, requireTargetRight } from './targets';

export async function readPhoto(call: Call, key: string, size: PhotoSize): Promise<Readable> {
  const photo = await call.db.findOneBy(PhotoEntity, { key, state: 'attached' });
  if (photo) await requireTargetRight(call, 'view', photo);
  const file = photo && (await call.services.photos.read(key, size));
  if (!file) throw new Refusal('not_found');
  return file;
}

/** Safe to repeat. */
export async function deletePhoto(call: Call, key: string): Promise<void> {
  const photo = await call.db.findOneBy(PhotoEntity, { key });
  if (photo?.ownerId !== call.userId) {
    if (photo?.state === 'attached') await requireTargetRight(call, 'restrict', photo);
    throw new Refusal('not_found');
  }
  if (photo.state === 'discarded' || photo.state === 'removed') return;
  await inTransaction(call, (inner) =>
    changeTargetPhotos(inner, photo, async (keys) => {
      await inner.db.update(PhotoEntity, { key }, { state: 'discarded' });
      return keys.filter((each) => each !== key);
    }),
  );
}
