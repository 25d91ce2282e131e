import { keychain, secureStore } from '../../../../test/phone/nativeModules';
import { expoSecret } from './secret';

test('the secret is kept until it is cleared', async () => {
  expect(await expoSecret.read()).toBeNull();
  await expoSecret.write('token');
  expect(await expoSecret.read()).toBe('token');
  await expoSecret.clear();
  expect(await expoSecret.read()).toBeNull();
});

test('it can be read while the phone is locked, and never moves to another phone', async () => {
  await expoSecret.write('token');

  expect([...keychain.values()]).toEqual([
    { value: 'token', keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
});

test('an unreadable keychain does not pass for being signed out', async () => {
  secureStore.getValueWithKeyAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(expoSecret.read()).rejects.toThrow('not allowed');
});
