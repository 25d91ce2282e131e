import { netInfo } from '../../../../test/phone/nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createExpoNetwork } from './network';

const HEALTH_URL = 'https://odomark.test/api/health';
const probe = jest.fn();

async function watchNetwork() {
  const states = [];
  const stop = createExpoNetwork(HEALTH_URL).watch((online) => states.push(online));
  await jest.advanceTimersByTimeAsync(0);
  return { states, stop };
}

async function systemReports(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = probe.mockReset().mockResolvedValue({ ok: true, status: 204 });
  netInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
});

test('only our own server is probed', async () => {
  await watchNetwork();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(new Set(probe.mock.calls.map(([url]) => url))).toEqual(new Set([HEALTH_URL]));
});

test('aeroplane mode and its end are each reported once, until the watcher stops', async () => {
  const { states, stop } = await watchNetwork();
  await systemReports({ type: 'none', isConnected: false });
  await systemReports({ type: 'cellular', isConnected: true });
  stop();
  await systemReports({ type: 'none', isConnected: false });

  expect(states).toEqual([true, false, true]);
});

test('a network that does not reach the server is offline until it does', async () => {
  probe.mockRejectedValue(new Error('Network request failed'));
  const { states } = await watchNetwork();
  expect(states.at(-1)).toBe(false);

  probe.mockResolvedValue({ ok: true, status: 204 });
  await jest.advanceTimersByTimeAsync(5000);
  expect(states.at(-1)).toBe(true);
});

test('a network that reaches the server is online, although Android finds no internet on it', async () => {
  const { states } = await watchNetwork();
  await systemReports({ type: 'wifi', isConnected: true, isInternetReachable: false });

  expect(states.at(-1)).toBe(true);
});
