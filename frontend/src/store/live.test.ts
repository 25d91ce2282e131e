import { act, renderHook } from '@testing-library/react-native';
import { Disk, Life } from '../../../test/sync/support/disk';
import { provideServices } from '../device/services';
import { useProfile } from './account';
import { loadRecords, saveEntry, useLoaded, usePending, useRecords } from './entries';
import { newId } from './ids';
import { onSignOut } from './online';
import { addPhotos, usePhotos } from './photos';
import { restoreSession, setLanguage, signIn, signInWith, signOut, unsentCount } from './session';
import { useSyncStatus } from './syncStatus';
import { useVehicles } from './vehicles';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
  randomUUID: require('node:crypto').randomUUID,
}));

const user = { id: newId(), username: 'driver', plan: 'free', planExpiresAt: null };
const car = newId();
const CAR = { kind: 'car', name: 'Golf', fuelType: 'petrol' };
const PARKING = { vehicleId: car, category: 'parking', date: '2024-05-01', amount: '4.50', currency: 'EUR' };
const call = jest.fn(async () => ({ accessToken: 'access', refreshToken: 'refresh', user }));
const open = jest.fn();

async function shown(hook) {
  const { result } = renderHook(hook);
  await act(async () => {});
  return result;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const watch = (listener) => (listener(false), () => {});
  provideServices({
    ...new Disk().servicesFor(new Life()),
    api: { call },
    network: { watch },
    signInBrowser: { open },
  });
  setLanguage('en');
  await restoreSession();
  await signIn('driver@example.com', '123456');
  await saveEntry('vehicles', car, CAR);
});

test('hooks show a write at once, marked as pending, and are empty after sign-out', async () => {
  const id = newId();
  const result = await shown(() => ({
    profile: useProfile(),
    loaded: useLoaded('expenses'),
    expenses: useRecords('expenses', car),
    pending: usePending(id),
    photos: usePhotos({ kind: 'vehicles', id: car }),
    status: useSyncStatus(),
  }));
  await act(() => saveEntry('expenses', id, PARKING));
  await act(() => addPhotos({ kind: 'vehicles', id: car }, ['file:///picked.jpg']));
  expect(result.current).toMatchObject({
    loaded: true,
    expenses: [PARKING],
    pending: true,
    photos: [{ state: 'waiting', full: { uri: 'file:///picked.jpg' } }],
    status: { state: 'offline', unsent: 3 },
  });
  expect(unsentCount()).toBe(3);

  const signedOut = jest.fn();
  onSignOut(signedOut);
  await act(signOut);
  expect(result.current).toMatchObject({ profile: null, expenses: [], photos: [] });
  expect(signedOut).toHaveBeenCalledTimes(1);
});

test('a write does not render what it leaves unchanged', async () => {
  const screen = jest.fn(function useScreen() {
    return [
      useVehicles(),
      useProfile(),
      useRecords('documents', car),
      usePhotos({ kind: 'vehicles', id: car }),
    ];
  });
  await shown(screen);
  screen.mockClear();
  await act(() => saveEntry('expenses', newId(), PARKING));
  expect(screen).not.toHaveBeenCalled();
});

test('a refusal made on the phone reads like the server’s, in the user’s language', async () => {
  setLanguage('de');
  await expect(saveEntry('vehicles', newId(), CAR)).rejects.toMatchObject({
    status: 403,
    code: 'vehicle_limit',
    message: 'Dein Tarif erlaubt kein weiteres Fahrzeug.',
  });
});

test('before the first pull, a list to export is refused and not given short', async () => {
  await expect(loadRecords('expenses')).rejects.toMatchObject({ code: 'no_answer' });
});

test('social sign-in shows the verifier only at its end, and tells a cancellation from a failure', async () => {
  for (const returned of [null, 'odomark://signed-in?error=cancelled']) {
    open.mockResolvedValue(returned);
    expect(await signInWith('apple')).toBe(false);
  }
  open.mockResolvedValue('odomark://signed-in?error=email_unverified');
  await expect(signInWith('apple')).rejects.toMatchObject({ code: 'email_unverified' });

  call.mockClear();
  open.mockResolvedValue('odomark://signed-in?code=once');
  expect(await signInWith('apple')).toBe(true);
  const [started, finished] = call.mock.calls.map(([, { body }]) => body);
  expect(finished.code).toBe('once');
  expect(started.challenge).toBe(`sha256 of ${finished.verifier}`);
});
