import { webBrowser } from '../../../../test/phone/nativeModules';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Linking, Platform } from 'react-native';
import { expoSystem } from './system';

test("Settings opens on the app's own page", async () => {
  await expoSystem.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a web page opens in the app, and a mail address in the mail app', async () => {
  await expoSystem.openPage('https://odomark.test/terms');
  await expoSystem.openPage('mailto:help@odomark.test');

  expect(webBrowser.openBrowserAsync.mock.calls.map(([url]) => url)).toEqual(['https://odomark.test/terms']);
  expect(Linking.openURL.mock.calls).toEqual([['mailto:help@odomark.test']]);
});

test("Android's location switch, which is not on the app's page, has its own", async () => {
  await expoSystem.openSettings('location');

  expect(Linking.sendIntent.mock.calls.flat()).toEqual(
    Platform.select({ ios: [], android: ['android.settings.LOCATION_SOURCE_SETTINGS'] }),
  );
});

test('clearing the caches removes picked, exported and viewed files, and nothing else', async () => {
  const cleared = ['clearMemoryCache', 'clearDiskCache'].map((name) =>
    jest.spyOn(Image, name).mockResolvedValue(true),
  );
  const files = ['ImagePicker/home.jpg', 'DocumentPicker/in.gpx', 'export/out.gpx', 'font.ttf'].map(
    (name) => new File(Paths.cache, name),
  );
  for (const file of files) file.create({ intermediates: true });

  await expoSystem.clearCaches();

  expect(files.filter(({ exists }) => exists).map(({ name }) => name)).toEqual(['font.ttf']);
  for (const clear of cleared) expect(clear).toHaveBeenCalledTimes(1);
});
