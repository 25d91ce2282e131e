import { runLocationTask, systemLocation } from '../phone/locationModules';
import { keychain, netInfo, stored } from '../phone/nativeModules';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createMemoryApi } from '../../dev/memory/memoryApi';
import { createMemoryTools } from '../../dev/memory/memoryTools';
import { emptyState } from '../../dev/memory/state';

// Everything above the native modules is real, but for the server at the end of the line.
const server = { state: emptyState(), fault: () => 'none', run: async (work) => work() };
const mockApi = createMemoryApi(server);
jest.mock('../../frontend/src/api/httpApi', () => ({ createHttpApi: () => mockApi }));

jest.mock('expo-crypto', () => require('node:crypto'));

configure({ asyncUtilTimeout: 10_000 });

function launch() {
  process.env.EXPO_PUBLIC_API_URL = 'https://odomark.test';
  netInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  globalThis.fetch = async () => ({ ok: true });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../frontend/index');
  const App = register.mock.lastCall[1]();
  render(<App />);
}

/** A phone fails on text outside <Text>, which a browser lets pass. */
function strayText(nodes, parent) {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node !== 'string') return strayText(node.children, node.type);
    return parent === 'Text' ? [] : [node];
  });
}

async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  fireEvent.press(control);
  await settle();
}

function settle() {
  return act(() => jest.advanceTimersByTimeAsync(2000));
}

async function signInAndLogAFillUp() {
  await type('E-mail', 'driver@example.com');
  await press('button', 'Send code');
  await type('Code', (await createMemoryTools(server).latestCode()).code);
  await type('Name', 'Panda');
  await press('button', 'Save');
  await press('button', 'Fill up: Panda');
  await type('Odometer', '10000');
  await type('Quantity', '9');
  await type('Total', '31.25');
  await press('button', 'Save');
}

async function recordADrive() {
  await press(/^(tab|button)$/, /^Record/);
  await press('button', 'Start');
  for (let fix = 0; fix < 20; fix += 1) {
    await settle();
    await act(() =>
      Promise.all([
        runLocationTask({ locations: [systemLocation(48 + fix / 4000, Date.now())] }),
        jest.advanceTimersByTimeAsync(10),
      ]),
    );
  }
  await press('button', 'Stop');
  await press('button', 'Save');
}

function everyScreen(vehicleId, routeId, userId) {
  const withId = (id, ...names) => names.map((name) => [name, { id }]);
  return [
    ...['Record', 'Routes', 'Garage', 'Profile'].map((tab) => ['Tabs', { screen: tab }]),
    ...['overview', 'expenses', 'maintenance', 'documents', 'stats', 'members'].map((tab) => [
      'Vehicle',
      { id: vehicleId, tab },
    ]),
    ...withId(vehicleId, 'VehicleForm', 'VehicleProfile'),
    ...withId(routeId, 'RouteDetail', 'RouteForm', 'RoutePreview', 'SharedRoute'),
    ...withId(userId, 'User'),
    ...['ExpenseForm', 'MaintenanceForm', 'DocumentForm', 'Export', 'Import'].map((name) => [
      name,
      { vehicleId },
    ]),
    ...['Friends', 'Units', 'Subscription', 'NeedsAttention', 'DeleteAccount'].map((name) => [name]),
    ['Invite', { code: 'unknown' }],
  ];
}

test('the production entry signs in, logs a fill-up, records a drive and renders every screen', async () => {
  jest.useFakeTimers();
  const errors = jest.spyOn(console, 'error');
  launch();
  await signInAndLogAFillUp();
  await recordADrive();

  expect(keychain.size).toBe(1);
  expect([...stored.values()].join()).toContain('31.25');
  const [{ row: route }] = server.state.entries.routes.values();
  expect(route.distanceM).toBeCloseTo(528, -1);

  const { navigationRef, openScreen } = require('../../frontend/app/navigation/navigationRef');
  const screens = everyScreen(route.vehicleId, route.id, route.userId);
  for (const [name, params] of screens) {
    act(() => openScreen(name, params));
    await settle();
    expect(navigationRef.getRootState().routes.at(-1).name).toBe(name);
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
    expect(strayText(screen.toJSON())).toEqual([]);
    act(() => navigationRef.reset({ routes: [{ name: 'Tabs' }] }));
  }

  expect(new Set(['SaveRoute', ...screens.map(([name]) => name)])).toEqual(
    new Set(navigationRef.getRootState().routeNames),
  );
  expect(errors.mock.calls).toEqual([]);
});
