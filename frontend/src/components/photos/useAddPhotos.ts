import type { PhotoTarget } from '@odomark/core';
import { addPhotos, usePhotoRoom } from '../../store/photos';
import { pickPhotosWithin } from './pickPhotos';

export type Album = Exclude<PhotoTarget, { kind: 'avatar' }>;

export function useAddPhotos(target: Album): () => Promise<void> {
  const room = usePhotoRoom(target);
  return async () => {
    const uris = await pickPhotosWithin(room, target.kind);
    if (uris.length > 0) await addPhotos(target, uris);
  };
}
