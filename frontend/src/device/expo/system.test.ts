import { webBrowser } from '../../../../test/phone/nativeModules';
import { Linking } from 'react-native';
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
