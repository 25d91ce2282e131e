import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { PHOTO_QUALITY, fitPhoto, type PhotoPicker } from '../photos';

/** Drawing the pixels anew also turns HEIC into JPEG and drops the tags that say where a photo was taken. */
async function resize(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of zero, or the size before rotation.
  const upright = await context.renderAsync();
  const resized = await context.resize(fitPhoto(upright)).renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
  } finally {
    for (const held of [context, upright, resized]) held.release();
  }
}

export const expoPhotoPicker: PhotoPicker = {
  async pick(source, most) {
    // The library opens in the system's own picker, which needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: ['images'],
            allowsMultipleSelection: most > 1,
            selectionLimit: most,
          });

    // One at a time, since a decoded photo can take 200 MB. Old Android pickers ignore the limit.
    const uris: string[] = [];
    for (const { uri } of (assets ?? []).slice(0, most)) uris.push(await resize(uri));
    return uris;
  },
};
