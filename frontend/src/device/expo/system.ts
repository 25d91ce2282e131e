import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { SystemServices } from '../system';
import { EXPORT_FOLDER } from './sharing';

/** The picker's copy of a photo still says where it was taken, and an imported or exported file can be a track. */
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', EXPORT_FOLDER];

export const expoSystem: SystemServices = {
  openSettings: (page) =>
    page === 'location' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async openPage(url) {
    // The contact address can be a `mailto:` link, which the in-app browser refuses.
    await (/^https?:/i.test(url) ? openBrowserAsync(url) : Linking.openURL(url));
  },

  async clearCaches() {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
