import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { OverlayHost, Sheet, Text, confirm } from '../../src/components/ui';
import { navigationRef, openScreen } from './navigationRef';
import { screenLayout } from './ScreenLayout';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const Stack = createNativeStackNavigator();

async function perform(step) {
  await act(async () => void step());
  await act(() => jest.advanceTimersByTimeAsync(500));
}

const press = (name) => perform(() => fireEvent.press(screen.getByRole('button', { name })));

async function start(First, Second) {
  render(
    <NavigationContainer ref={navigationRef}>
      <OverlayHost>
        <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={First} />
          <Stack.Screen name="Subscription" component={Second} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>,
  );
  await perform(() => {});
}

const Garage = () => <Text>The garage</Text>;
const Plans = () => <Text>The plans</Text>;
const Inviting = () => <Sheet visible title="Invite" onClose={() => {}} />;

test('a crash stays in its screen, which offers another try and a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  await start(Garage, function Fragile() {
    if (broken) throw new Error('broken on purpose');
    return <Plans />;
  });

  await perform(() => openScreen('Subscription'));
  await press('Go back');
  expect(screen.getByText('The garage')).toBeOnTheScreen();

  await perform(() => openScreen('Subscription'));
  broken = false;
  await press('Try again');
  expect(screen.getByText('The plans')).toBeOnTheScreen();
});

test('a question opens over a sheet, hides it from screen readers, and gives it back', async () => {
  const answered = jest.fn();
  await start(Inviting, Plans);
  await perform(() => confirm({ title: 'Revoke?', confirmLabel: 'Revoke' }).then(answered));
  expect(screen.queryByText('Invite')).toBeNull();

  await press('Revoke');
  expect(answered).toHaveBeenCalledWith(true);
  expect(screen.getByText('Invite')).toBeOnTheScreen();
});

test('a sheet waits while another screen covers its own', async () => {
  await start(Inviting, Plans);
  await perform(() => openScreen('Subscription'));
  expect(screen.queryByText('Invite', { includeHiddenElements: true })).toBeNull();

  await perform(() => navigationRef.goBack());
  expect(screen.getByText('Invite')).toBeOnTheScreen();
});
