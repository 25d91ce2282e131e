import { Refusal } from '@odomark/core';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { DeviceEventEmitter, Platform } from 'react-native';
import { ApiError } from '../../api/apiError';
import { OverlayHost, Text, closeDialogs } from '../ui';
import { FormScreen, NumberField, TextField } from '.';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', languageTag: 'en-IE' }] }));
jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function press(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await settle();
}

function Form({ onSubmit }) {
  const form = useForm({ defaultValues: { station: '', odometerKm: '' } });
  return (
    <FormScreen form={form} title="Fill-up" onSubmit={onSubmit}>
      <TextField control={form.control} name="station" label="Station" />
      <NumberField control={form.control} name="odometerKm" label="Odometer" />
    </FormScreen>
  );
}

async function openForm(onSubmit = jest.fn()) {
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">{() => <Text>The list</Text>}</Stack.Screen>
          <Stack.Screen name="Form">{() => <Form onSubmit={onSubmit} />}</Stack.Screen>
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>,
  );
  await settle();
}

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const isOpen = () => screen.queryByText('Fill-up', { includeHiddenElements: true }) !== null;

afterEach(async () => {
  await act(async () => closeDialogs());
  await settle();
});

test('two quick presses on Save submit once, and the form then closes without a question', async () => {
  const onSubmit = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  await openForm(onSubmit);
  await type('Odometer', '40,5');

  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  await settle();

  expect(onSubmit.mock.calls).toEqual([[{ station: '', odometerKm: '40,5' }]]);
  expect(isOpen()).toBe(false);
});

test('text that is no number stops the submit', async () => {
  const onSubmit = jest.fn();
  await openForm(onSubmit);
  await type('Odometer', '12x');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, with no letters or symbols.');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a refused field shows its problem until it is edited, and the rest is kept', async () => {
  await openForm(jest.fn().mockRejectedValueOnce(new Refusal('invalid', { odometerKm: 'required' })));
  await type('Station', 'Harbour');
  await press('Save');
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Station')).toHaveDisplayValue('Harbour');

  await type('Odometer', '10');
  expect(screen.queryByText('This is required.')).toBeNull();
  await press('Save');
  expect(isOpen()).toBe(false);
});

test.each([
  ['the server’s message', new ApiError(403, { code: 'forbidden', message: 'Not yours.' }), 'Not yours.'],
  ['a problem of a field that is not on screen', new Refusal('invalid', { note: 'tooLong' }), /too long/],
  ['the upgrade prompt for a limit', new Refusal('vehicle_limit'), 'Vehicle limit reached'],
  ['a plain message for any other error', new TypeError('internal'), 'Something went wrong. Try again.'],
])('a failed save stays open and shows %s', async (_what, error, shown) => {
  await openForm(jest.fn().mockRejectedValue(error));
  await press('Save');
  expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(isOpen()).toBe(true);
});

test('a form cannot be closed while its save may still fail', async () => {
  await openForm(() => new Promise((_resolve, reject) => setTimeout(reject, 900, new Refusal('forbidden'))));
  await press('Save');
  await press('Close');
  expect(screen.getByText('You do not have permission to do this.')).toBeOnTheScreen();
});

test('an untouched form closes at once', async () => {
  await openForm();
  await press('Close');
  expect(isOpen()).toBe(false);
});

test('typed text is lost only after a question', async () => {
  await openForm();
  await type('Station', 'Harbour');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Station')).toHaveDisplayValue('Harbour');

  await press('Close');
  await press('Discard');
  expect(isOpen()).toBe(false);
});

if (Platform.OS === 'android') {
  test('the back button asks too, and pressed again closes only the question', async () => {
    const back = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await openForm();
    await type('Station', 'Harbour');
    await back();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

    await back();
    await settle();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Station')).toHaveDisplayValue('Harbour');
  });
}
