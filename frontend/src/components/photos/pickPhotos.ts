import { tooManyPhotos } from '@odomark/core';
import type { PhotoSource } from '../../device/photos';
import { services } from '../../device/services';
import { t } from '../../i18n';
import { chooseOption, confirm } from '../ui';

/** Asks for the camera or the library and gives the chosen files: none when cancelled or not permitted. */
export async function pickPhotos(most: number): Promise<string[]> {
  const source = await chooseOption<PhotoSource>({
    title: t('photos.add'),
    options: [
      { value: 'camera', label: t('photos.camera'), icon: 'camera-outline' },
      { value: 'library', label: t('photos.library'), icon: 'images-outline' },
    ],
  });
  if (!source) return [];
  const picked = await services().photoPicker.pick(source, most);
  if (picked !== 'denied') return picked;

  const wantsSettings = await confirm({
    title: t(`photos.denied.${source}`),
    message: t('photos.denied.message'),
    confirmLabel: t('common.openSettings'),
  });
  if (wantsSettings) await services().system.openSettings();
  return [];
}

/** Refuses before the picker opens, so that nobody takes a photo that cannot be kept. */
export async function pickPhotosWithin(room: number, kind: 'routes' | 'vehicles'): Promise<string[]> {
  if (room <= 0) throw tooManyPhotos(kind);
  return pickPhotos(room);
}
