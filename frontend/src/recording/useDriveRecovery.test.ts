import { stored } from '../../../test/phone/nativeModules';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import {
  discardRecording,
  openRecording,
  startRecording,
  stopRecording,
  useDrive,
  useDriveRecovery,
} from '.';
import { expoKeyValue } from '../device/expo/keyValue';
import { provideServices } from '../device/services';
import { useProfile } from '../store/account';
import { loadRoutes } from '../store/entries';

jest.mock('../store/ids', () => ({ newId: () => 'route-1' }));
jest.mock('../store/account', () => ({ useProfile: jest.fn() }));
jest.mock('../store/entries', () => ({ loadRoutes: jest.fn() }));

const onFound = jest.fn();

function useRecoveredStatus() {
  useDriveRecovery(onFound);
  return useDrive((drive) => drive.status);
}

beforeEach(async () => {
  provideServices({
    location: { start: jest.fn(), catchUp: async () => undefined, stop: jest.fn() },
    keyValue: expoKeyValue,
  });
  onFound.mockClear();
  useProfile.mockReturnValue({ id: 'owner' });
  await openRecording('owner');
  await discardRecording();
  await startRecording('car');
  await stopRecording();
});

test('an unsaved drive is brought to the user’s attention', async () => {
  loadRoutes.mockResolvedValue([{ id: 'another' }]);
  const { result } = renderHook(useRecoveredStatus);
  await waitFor(() => expect(onFound).toHaveBeenCalledTimes(1));
  expect(result.current).toBe('stopped');
});

test('a drive that was saved just before a kill is not offered again', async () => {
  loadRoutes.mockResolvedValue([{ id: 'route-1' }]);
  const { result } = renderHook(useRecoveredStatus);
  await waitFor(() => expect(result.current).toBeNull());
  expect([onFound.mock.calls, [...stored.keys()]]).toEqual([[], ['recording/driver']]);
});

test('another account does not see it, even for the moment before it is put away', async () => {
  useProfile.mockReturnValue({ id: 'guest' });
  const { result } = renderHook(useRecoveredStatus);
  expect(result.current).toBeNull();
  await act(() => openRecording('guest'));
  expect(onFound).not.toHaveBeenCalled();
});
