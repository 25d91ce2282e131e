import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { SystemServices } from '../system';

export const expoSystem: SystemServices = {
  openSettings: () => Linking.openSettings(),

  async openPage(url) {
    // The contact address can be a `mailto:` link, which the in-app browser refuses.
    await (/^https?:/i.test(url) ? openBrowserAsync(url) : Linking.openURL(url));
  },
};
