import { isTracking, runLocationTask, systemLocation } from '../../../test/phone/locationModules';
import { stored } from '../../../test/phone/nativeModules';
import { expoKeyValue } from '../device/expo/keyValue';
import { expoSecret } from '../device/expo/secret';

jest.mock('../store/ids', () => ({ newId: () => 'route-1' }));

const START = Date.now();

/** A new process: the app is created as by its entry file, and no component is ever mounted. */
function launchWithNoScreen() {
  jest.resetModules();
  const { expoLocation } = require('../device/expo/location');
  require('../../app/createApp').createApp({
    keyValue: expoKeyValue,
    secret: expoSecret,
    location: expoLocation,
  });
  return require('.');
}

/** 22.2 m every 2 s. */
const step = (index) =>
  runLocationTask({ locations: [systemLocation(48 + index * 0.0002, START + index * 2000)] });

beforeEach(() => {
  stored.clear();
  jest.spyOn(Date, 'now').mockReturnValue(START);
});

test('the system’s task goes on recording a drive in a process with no screen and no session', async () => {
  const first = launchWithNoScreen();
  await first.openRecording('user-1');
  await first.startRecording('car-1');
  for (let index = 0; index < 20; index += 1) await step(index);

  launchWithNoScreen();
  await Promise.all(Array.from({ length: 31 }, (_, index) => step(20 + index)));

  const third = launchWithNoScreen();
  await third.openRecording('user-1');
  const { totals, segments, status } = third.useRecording.getState().drive;
  expect([status, segments.length, totals.distanceM, totals.movingDurationS]).toEqual([
    'recording',
    1,
    1112,
    100,
  ]);
});

test('a task that outlived its drive turns the GPS off', async () => {
  const first = launchWithNoScreen();
  await first.openRecording('user-1');
  await first.startRecording('car-1');
  stored.clear();

  launchWithNoScreen();
  expect(isTracking()).toBe(true);
  await step(0);
  expect(isTracking()).toBe(false);
});
