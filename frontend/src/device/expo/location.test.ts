import { HOUR_MS } from '@odomark/core';
import {
  isTracking,
  location,
  runLocationTask,
  systemLocation,
} from '../../../../test/phone/locationModules';
import { Platform } from 'react-native';
import { expoLocation } from './location';

const NOTICE = { title: 'Recording', body: 'Open to stop.' };

let now = Date.UTC(2026, 4, 1);
let received;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue((now += HOUR_MS));
  received = [];
  expoLocation.onFixes(async (fixes) => void received.push(...fixes));
  await expoLocation.start(NOTICE);
});

const report = (...seconds) =>
  runLocationTask({ locations: seconds.map((at) => systemLocation(48, now + at * 1000)) });
const receivedSeconds = () => received.map(({ t }) => (t - now) / 1000);

test('it asks for the best fixes every 2 s, unfiltered, unpaused and in the background', () => {
  expect(location.startLocationUpdatesAsync).toHaveBeenLastCalledWith(expect.any(String), {
    accuracy: 6,
    activityType: 2,
    timeInterval: 2000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Recording',
      notificationBody: 'Open to stop.',
      killServiceOnDestroy: false,
    },
  });
});

test('it can be stopped twice', async () => {
  await expoLocation.stop();
  await expoLocation.stop();
  expect(isTracking()).toBe(false);
});

test('fixes are put in order and thinned to one every 2 s', async () => {
  await report(2, 0, 1);
  await report(3, 4, 4);
  expect(receivedSeconds()).toEqual([0, 2, 4]);
  expect(received[0]).toEqual({ lat: 48, lon: 11, alt: 500, t: now, accuracyM: 5, speedMps: 12 });
});

test('a remembered first position is dropped', async () => {
  await report(-600);
  await report(-600, 1);
  expect(receivedSeconds()).toEqual([1]);
});

test('a phone whose clock runs ahead loses only its first fix', async () => {
  await report(-900, -898, -896);
  expect(receivedSeconds()).toEqual([-898, -896]);
});

test('on Android, catching up waits for as long as late fixes keep coming, and not at all when none is late', async () => {
  jest.useFakeTimers({ doNotFake: ['Date'] });
  const caughtUp = jest.fn();
  await report(0);
  await expoLocation.catchUp();

  Date.now.mockReturnValue(now + 600_000);
  void expoLocation.catchUp().then(caughtUp);
  for (const second of [2, 4, 6]) {
    await report(second);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(caughtUp).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
  await jest.advanceTimersByTimeAsync(1000);
  expect(caughtUp).toHaveBeenCalledTimes(1);
  jest.useRealTimers();
});

test('a missing altitude is none, not zero', async () => {
  const missing = { altitude: 0, altitudeAccuracy: Platform.select({ ios: -1, android: 0 }) };
  await runLocationTask({ locations: [systemLocation(48, now, missing)] });
  expect(received).toMatchObject([{ alt: null }]);
});

test('a negative speed is unknown, and a negative accuracy is the worst', async () => {
  await runLocationTask({ locations: [systemLocation(48, now, { speed: -1, accuracy: -1 })] });
  expect(received).toMatchObject([{ speedMps: null, accuracyM: Infinity }]);
});

test('an error, which carries no locations, leaves the task running', async () => {
  await runLocationTask(null, { code: 0, message: 'Location unknown' });
  await report(0);
  expect(receivedSeconds()).toEqual([0]);
});

describe('the permission', () => {
  test.each([
    ['unasked', { granted: false, status: 'undetermined' }],
    ['denied', { granted: false, status: 'denied' }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['granted', { granted: true, android: { accuracy: 'fine' } }],
  ])('is %s for %j', async (permission, answer) => {
    location.getForegroundPermissionsAsync.mockResolvedValueOnce(answer);
    expect(await expoLocation.permission()).toBe(permission);
  });

  test('is not enough without the background, or with location turned off', async () => {
    location.getBackgroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    expect(await expoLocation.permission()).toBe('foregroundOnly');
    location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    expect(await expoLocation.permission()).toBe('servicesOff');
  });

  test('for the background is asked only once the foreground is granted', async () => {
    for (const granted of [false, true]) {
      location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted });
      await expoLocation.requestPermission();
      expect(location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(granted ? 1 : 0);
    }
  });
});
