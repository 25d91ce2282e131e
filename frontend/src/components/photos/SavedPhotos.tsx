import type { ReactElement } from 'react';
import { useT } from '../../i18n';
import { removePhoto, usePhotos, type Photo } from '../../store/photos';
import { confirm } from '../ui';
import { PhotoStrip } from './PhotoStrip';
import { useAddPhotos, type Album } from './useAddPhotos';

interface SavedPhotosProps {
  target: Album;
  canAdd?: boolean;
}

/** The photos of a saved route or vehicle. Adding and removing take effect at once. */
export function SavedPhotos({ target, canAdd = true }: SavedPhotosProps): ReactElement {
  const t = useT();
  const photos = usePhotos(target);
  const add = useAddPhotos(target);

  async function remove({ key }: Photo): Promise<void> {
    const sure = await confirm({
      title: t('photos.removeTitle'),
      message: t('photos.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (sure) await removePhoto(target, key);
  }

  return <PhotoStrip photos={photos} onAdd={canAdd ? add : undefined} onRemove={remove} />;
}
