import '../../test/phone/nativeModules';
import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { expoKeyValue } from '../src/device/expo/keyValue';
import { useLive } from '../src/store/live';
import { Sessions } from '../src/sync/session/sessions';
import { UnreadableScreen } from './auth/UnreadableScreen';
import { createApp } from './createApp';

const read = jest.fn(async () => null);
const setForeground = jest.spyOn(Sessions.prototype, 'setForeground');
const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));

function launchInBackground() {
  AppState.currentState = 'background';
  createApp({ keyValue: expoKeyValue, secret: { read }, location: { onFixes: jest.fn() } });
  return settle();
}

function openApp() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  return settle();
}

beforeEach(() => jest.clearAllMocks());

test('a launch for the GPS starts no polling until the app is opened', async () => {
  await launchInBackground();
  await openApp();

  expect(setForeground.mock.calls).toEqual([[false], [true]]);
});

test('after a launch on a locked phone, opening the app reads its storage again', async () => {
  read.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await launchInBackground();
  expect(useLive.getState().status).toBe('unreadable');
  render(
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <UnreadableScreen />
    </SafeAreaProvider>,
  );

  await openApp();
  expect(useLive.getState().status).toBe('signedOut');
});
