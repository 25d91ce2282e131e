import { imageManipulator, imagePicker } from '../../../../test/phone/nativeModules';
import { expoPhotoPicker } from './photoPicker';

let held = 0;

function hold(nativeObject) {
  held += 1;
  return { ...nativeObject, release: () => (held -= 1) };
}

// A picture's address here states its size and format.
imageManipulator.manipulate.mockImplementation((uri) => {
  let [width, height] = uri.match(/\d+/g).map(Number);
  const context = hold({
    resize(size) {
      ({ width, height } = size);
      return context;
    },
    async renderAsync() {
      const name = `${width}x${height}`;
      return hold({ width, height, saveAsync: async ({ format }) => ({ uri: `${name}.${format}` }) });
    },
  });
  return context;
});

function picked(...uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
}

beforeEach(() => jest.clearAllMocks());

test('photos become JPEGs of at most 2048 pixels a side, and their memory is freed', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(
    picked('4032x3024.heic', '3024x4032.jpg', '640x480.png'),
  );

  expect(await expoPhotoPicker.pick('library', 3)).toEqual([
    '2048x1536.jpeg',
    '1536x2048.jpeg',
    '640x480.jpeg',
  ]);
  expect(held).toBe(0);
  expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('no more are taken than there is room for', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(picked('1x1.jpg', '2x2.jpg', '3x3.jpg'));

  expect(await expoPhotoPicker.pick('library', 2)).toEqual(['1x1.jpeg', '2x2.jpeg']);
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 2 }),
  );
});

test('cancelling gives no photos', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pick('library', 3)).toEqual([]);
});

test('the camera opens only with its permission', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue(picked('4000x2000.jpg'));

  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await expoPhotoPicker.pick('camera', 1)).toBe('denied');
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();

  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await expoPhotoPicker.pick('camera', 1)).toEqual(['2048x1024.jpeg']);
});
