import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createExpoReminders } from '../device/expo/reminders';
import { provideServices } from '../device/services';
import { applyLanguage } from '../i18n';
import { useReminders } from '.';

// The adapter is the real one. This is what the phone holds beneath it.
const mockPending = new Map();
const mockScheduled = jest.fn();
const mockApp = {};

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: () => null,
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockPending.delete(identifier),
  async scheduleNotificationAsync(request) {
    mockScheduled();
    mockPending.set(request.identifier, request);
  },
}));
jest.mock('../components/ui', () => ({ showToast: (message) => mockApp.toasts.push(message) }));
jest.mock('../store/account', () => ({ useProfile: () => null }));
jest.mock('../store/session', () => ({ useSession: (select) => select(mockApp) }));
jest.mock('../store/vehicles', () => ({ useVehicles: () => mockApp.vehicles }));
jest.mock('../store/entries', () => ({
  useAllRecords: () => mockApp.documents,
  useLoaded: () => mockApp.loaded,
  useEntry: () => undefined,
}));

// Tests run in Chicago, whose clocks go forward on 8 March 2026 and back on 1 November.
const POLICY = {
  id: 'policy',
  vehicleId: 'car',
  type: 'insurance',
  startDate: null,
  expiryDate: '2026-03-15',
  reminderDaysBefore: [7],
};

const settle = () => act(() => jest.runOnlyPendingTimersAsync());
const pendingTimes = () =>
  [...mockPending.values()].map(({ trigger }) => new Date(trigger.date).toISOString());

async function launch(now, documents) {
  jest.useFakeTimers({ now: new Date(now) });
  Object.assign(mockApp, {
    status: 'signedIn',
    loaded: true,
    vehicles: [{ id: 'car', name: 'Golf' }],
    documents,
    toasts: [],
  });
  const { rerender } = renderHook(() => useReminders(jest.fn()));
  await settle();
  await settle();
  return async function change(state) {
    Object.assign(mockApp, state);
    rerender();
    await settle();
  };
}

async function returnToForeground() {
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  await settle();
}

beforeEach(() => {
  mockPending.clear();
  mockScheduled.mockReset();
  applyLanguage('en');
  provideServices({ reminders: createExpoReminders() });
});

test.each([
  ['forward', '2026-03-07T15:00-06:00', '2026-03-15', '2026-03-08T09:00-05:00'],
  ['back', '2026-10-31T15:00-05:00', '2026-11-08', '2026-11-01T09:00-06:00'],
])('Acceptance 10: Reminder, on the night the clocks go %s', async (_, now, expiryDate, due) => {
  const change = await launch(now, [{ ...POLICY, expiryDate }]);
  expect([...mockPending.values()]).toMatchObject([
    { content: { title: 'Insurance expires in 7 days' }, trigger: { type: 'date', date: Date.parse(due) } },
  ]);

  await change({ documents: [] });
  expect(mockPending.size).toBe(0);
});

test('an edit moves a reminder, and leaves the others alone', async () => {
  const other = { ...POLICY, id: 'other' };
  const change = await launch('2026-03-01T12:00Z', [other, POLICY]);

  await change({ documents: [other, { ...POLICY, expiryDate: '2026-03-20' }] });

  expect(pendingTimes()).toEqual(['2026-03-08T14:00:00.000Z', '2026-03-13T14:00:00.000Z']);
  expect(mockScheduled).toHaveBeenCalledTimes(3);
});

test('a change of language rewords them', async () => {
  await launch('2026-03-01T12:00Z', [POLICY]);
  await act(async () => applyLanguage('de'));
  await settle();
  expect(mockPending.get('policy:7').content.title).toBe('Versicherung läuft in 7 Tagen ab');
});

test('they stay while documents are loading, and go at sign-out', async () => {
  const change = await launch('2026-03-01T12:00Z', [POLICY]);
  await change({ loaded: false, documents: [] });
  expect(mockPending.size).toBe(1);
  await change({ status: 'signedOut' });
  expect(mockPending.size).toBe(0);
});

test('a return to the foreground fills the places of those that have fired', async () => {
  const documents = Array.from({ length: 60 }, (_, index) => ({ ...POLICY, id: `soon ${index}` }));
  await launch('2026-03-01T12:00Z', [...documents, { ...POLICY, expiryDate: '2026-06-15' }]);
  expect([mockPending.size, mockPending.has('policy:7')]).toEqual([60, false]);

  jest.setSystemTime(new Date('2026-03-09T12:00Z'));
  await returnToForeground();

  expect(pendingTimes()).toEqual(['2026-06-08T14:00:00.000Z']);
});

test('a refusal by the system is told, and made good at the next return', async () => {
  mockScheduled.mockImplementationOnce(() => {
    throw new Error('Too many alarms');
  });
  await launch('2026-03-01T12:00Z', [POLICY]);
  expect(mockApp.toasts).toEqual([expect.stringContaining('could not be updated')]);

  await returnToForeground();
  expect(mockPending.size).toBe(1);
});
