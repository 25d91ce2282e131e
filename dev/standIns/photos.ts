import { PHOTO_QUALITY, fitPhoto, type PhotoPicker } from '@odomark/frontend/src/device/photos';
import { chooseFiles } from './chooseFiles';

async function resize(file: File): Promise<string> {
  const picture = await createImageBitmap(file);
  const { width, height } = fitPhoto(picture);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }));
}

/** The camera and the library are both the browser's file dialog. */
export const browserPhotoPicker: PhotoPicker = {
  async pick(source, most) {
    const files = await chooseFiles({ accept: 'image/*', multiple: source === 'library' && most > 1 });
    return Promise.all(files.slice(0, most).map(resize));
  },
};
