import * as Notifications from 'expo-notifications';
import { createExpoReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const tapOn = (data) => ({ notification: { request: { identifier: 'any', content: { data } } } });

test.each([
  ['iOS before asking', { status: 'undetermined', granted: false, canAskAgain: true }, 'unasked'],
  ['Android 13 before asking', { status: 'denied', granted: false, canAskAgain: true }, 'unasked'],
  ['refused for good', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('the permission, %s', async (_, answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await createExpoReminders().permission()).toBe(permission);
});

test('a reminder shows while the app is open', async () => {
  createExpoReminders();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is reported once, then later taps on reminders', () => {
  const remove = jest.fn();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn({ documentId: 'policy', at: 1 }));
  const listener = jest.fn();

  const stop = createExpoReminders().onTap(listener);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  const [deliver] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  deliver(tapOn({}));
  deliver(tapOn({ documentId: 'inspection', at: 2 }));
  stop();

  expect(listener.mock.calls).toEqual([['policy'], ['inspection']]);
  expect(remove).toHaveBeenCalled();
});
