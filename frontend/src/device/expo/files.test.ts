import { File, Paths } from 'expo-file-system';
import { expoFiles } from './files';

afterEach(async () => {
  jest.restoreAllMocks();
  await expoFiles.remove('account');
});

test('text is written into folders that do not exist yet, and can be replaced', async () => {
  expect(await expoFiles.readText('account/tracks/a')).toBeNull();
  await expoFiles.writeText('account/tracks/a', 'first');
  await expoFiles.writeText('account/tracks/a', 'zweite Straße');

  expect(await expoFiles.readText('account/tracks/a')).toBe('zweite Straße');
});

test('a folder lists the names of its own files', async () => {
  await expoFiles.writeText('account/a', '');
  await expoFiles.writeText('account/tracks/b', '');

  expect(await expoFiles.list('account')).toEqual(['a']);
  expect(await expoFiles.list('account/photos')).toEqual([]);
});

test('a file or a whole folder is removed, and a missing one is no error', async () => {
  await expoFiles.writeText('account/tracks/a', '');
  await expoFiles.writeText('account/tracks/b', '');

  await expoFiles.remove('account/tracks/a');
  await expoFiles.remove('account/tracks/a');
  expect(await expoFiles.list('account/tracks')).toEqual(['b']);
  await expoFiles.remove('account');
  expect(await expoFiles.readText('account/tracks/b')).toBeNull();
});

test('a kill in mid-write leaves the old text', async () => {
  await expoFiles.writeText('account/a', 'old');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (text) {
    write.call(this, text.slice(0, 1));
    throw new Error('killed');
  });

  await expect(expoFiles.writeText('account/a', 'new')).rejects.toThrow('killed');
  expect(await expoFiles.readText('account/a')).toBe('old');
});

test('a kill between deleting the old file and moving in the new one leaves the new text', async () => {
  await expoFiles.writeText('account/a', 'old');
  const { moveSync } = File.prototype;
  const move = jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (target, options) {
    if (!target.exists) return moveSync.call(this, target, options);
    target.delete();
    throw new Error('killed');
  });

  await expect(expoFiles.writeText('account/a', 'new')).rejects.toThrow('killed');
  move.mockRestore();
  expect(await expoFiles.list('account')).toEqual(['a']);
  expect(await expoFiles.readText('account/a')).toBe('new');
});

test('an adopted photo outlives the cache, and is uploaded from the documents folder', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write(new Uint8Array([255, 216, 255]));
  expect(await expoFiles.uploadPart('account/photos/p')).toBeNull();

  await expoFiles.adopt(picked.uri, 'account/photos/p');
  picked.delete();

  const uri = await expoFiles.uriOf('account/photos/p');
  expect(uri).toBe(`${Paths.document.uri}account/photos/p`);
  expect([...new File(uri).bytesSync()]).toEqual([255, 216, 255]);
  expect(await expoFiles.uploadPart('account/photos/p')).toEqual({
    uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
