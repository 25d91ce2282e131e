import { datePicker } from '../../../../test/phone/nativeModules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { OverlayHost } from '../../components/ui';
import { ExpoDatePicker } from './ExpoDatePicker';

const onChange = jest.fn();

async function press(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Opens the picker and answers with `picked`, or closes it. Gives the instants that the native side was offered. */
async function pick(props, picked) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <OverlayHost>
        <ExpoDatePicker label="Date" onChange={onChange} {...props}>
          <Text>The field</Text>
        </ExpoDatePicker>
      </OverlayHost>
    </SafeAreaInsetsContext>,
  );
  const timestamp = picked?.getTime();
  datePicker.open.mockResolvedValue({ action: picked ? 'dateSetAction' : 'dismissedAction', timestamp });
  await press('Date');
  if (Platform.OS === 'android') return datePicker.open.mock.lastCall[0];

  const { props: native } = screen.UNSAFE_getByType('RNDateTimePicker');
  if (picked) act(() => native.onChange({ nativeEvent: { timestamp } }));
  await press(picked ? 'Done' : 'Close');
  return { ...native, value: native.date };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 3, 30, 21) });
  onChange.mockClear();
});

test('a day picked in the evening stays that day', async () => {
  const offered = await pick({ day: '2026-04-12' }, new Date(2026, 3, 20, 23, 30));

  expect(offered.value).toBe(new Date(2026, 3, 12, 12).getTime());
  expect(onChange.mock.calls).toEqual([['2026-04-20']]);
});

test('closing the picker changes nothing', async () => {
  await pick({ day: '2026-04-12' }, null);

  expect(onChange).not.toHaveBeenCalled();
});

test('an empty field opens on the allowed day that is nearest to today', async () => {
  const offered = await pick({ day: null, earliest: '2026-06-01', latest: '2026-06-30' }, null);

  expect(offered).toMatchObject({
    value: new Date(2026, 5, 1, 12).getTime(),
    minimumDate: new Date(2026, 5, 1, 0).getTime(),
    maximumDate: new Date(2026, 5, 30, 23).getTime(),
  });
});
