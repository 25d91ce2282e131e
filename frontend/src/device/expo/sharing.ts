import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FilePicker, ShareSheet } from '../sharing';

const APPLE_TYPES: Record<string, string> = {
  '.csv': 'public.comma-separated-values-text',
  '.gpx': 'com.topografix.gpx',
  '.xlsx': 'org.openxmlformats.spreadsheetml.sheet',
};

export const EXPORT_FOLDER = 'export';

export const expoShareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    // The receiving app may read a file after the sheet has closed, so it stays until the next export.
    const folder = new Directory(Paths.cache, EXPORT_FOLDER);
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[file.extension], dialogTitle: name });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};

export const expoFilePicker: FilePicker = {
  async pick() {
    // Any type: file providers disagree on what CSV and GPX are called, and grey out what does not match.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // On iOS, `file.text()` throws at the first byte that is not UTF-8.
    return {
      name: asset.name,
      size: file.size,
      text: async () => new TextDecoder().decode(await file.bytes()),
    };
  },
};
