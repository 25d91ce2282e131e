import { documentPicker, sharing } from '../../../../test/phone/nativeModules';
import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';
import { expoFilePicker, expoShareSheet } from './sharing';

function lastShared() {
  const [uri, options] = sharing.shareAsync.mock.lastCall;
  return { file: new File(uri), options };
}

describe('the share sheet', () => {
  test('is given a file with its name, content and type', async () => {
    await expoShareSheet.shareFile({ name: 'Citroën #2 100%.csv', mimeType: 'text/csv', content: 'a,é' });

    const { file, options } = lastShared();
    expect([file.name, file.textSync()]).toEqual(['Citroën #2 100%.csv', 'a,é']);
    expect(options).toMatchObject({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  });

  test('keeps only the latest export on the phone', async () => {
    await expoShareSheet.shareFile({ name: 'home.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' });
    const earlier = lastShared().file;
    await expoShareSheet.shareFile({
      name: 'all.xlsx',
      mimeType: 'application/zip',
      content: new Uint8Array([80, 75]),
    });

    expect(earlier.exists).toBe(false);
    expect([...lastShared().file.bytesSync()]).toEqual([80, 75]);
  });

  test('shares a link as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await expoShareSheet.shareText('https://odomark.test/invite/x');

    expect(share).toHaveBeenCalledWith({ message: 'https://odomark.test/invite/x' });
  });
});

describe('the file picker', () => {
  test('gives the true size, even where the provider states none, and the content', async () => {
    const file = new File(Paths.cache, 'copy');
    file.write('Café');
    documentPicker.getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: file.uri, name: 'fuel.csv' }],
    });

    const picked = await expoFilePicker.pick();
    expect(picked).toMatchObject({ name: 'fuel.csv', size: 5 });
    expect(await picked.text()).toBe('Café');
  });

  test('gives null when cancelled', async () => {
    documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFilePicker.pick()).toBeNull();
  });
});
