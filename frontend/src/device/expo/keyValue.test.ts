import { asyncStorage, stored } from '../../../../test/phone/nativeModules';
import { expoKeyValue } from './keyValue';

beforeEach(() => stored.clear());

test('values come back in the order asked, with null for a missing one', async () => {
  await expoKeyValue.setMany([
    ['a', '1'],
    ['b', ''],
    ['c', '3'],
  ]);
  await expoKeyValue.removeMany(['c']);

  expect(await expoKeyValue.keys()).toEqual(['a', 'b']);
  expect(await expoKeyValue.getMany(['c', 'a', 'b'])).toEqual([null, '1', '']);
});

test('an empty list is no error', async () => {
  await expect(expoKeyValue.setMany([])).resolves.toBeUndefined();
  await expect(expoKeyValue.removeMany([])).resolves.toBeUndefined();
  await expect(expoKeyValue.getMany([])).resolves.toEqual([]);
});

test('a full disk rejects the write', async () => {
  asyncStorage.multiSet.mockImplementationOnce((_entries, done) => done({ message: 'disk is full' }));

  await expect(expoKeyValue.setMany([['a', '1']])).rejects.toBeDefined();
});

test('a failed read rejects, and does not pass for a missing value', async () => {
  asyncStorage.multiGet.mockImplementationOnce((_keys, done) => done({ message: 'Row too big' }));

  await expect(expoKeyValue.getMany(['a'])).rejects.toThrow('Row too big');
});
