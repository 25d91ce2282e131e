import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useRecording } from './state';
import { useDrive } from './useDrive';

jest.mock('../store/account', () => ({ useProfile: () => ({ id: 'owner' }) }));

const reach = (distanceM) =>
  act(() => useRecording.setState({ drive: { userId: 'owner', totals: { distanceM } } }));

function become(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

test('nothing is drawn for fixes while the screen is off, and the latest shows on return', () => {
  const drawn = [];
  renderHook(() => drawn.push(useDrive(({ totals }) => totals.distanceM)));
  reach(10);
  become('background');
  reach(20);
  reach(30);
  become('active');

  expect(drawn).toEqual([null, 10, 30]);
});
