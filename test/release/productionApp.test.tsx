import { runLocationTask, systemLocation } from '../phone/locationModules';
import { keychain, netInfo, stored } from '../phone/nativeModules';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { AppRegistry, StyleSheet } from 'react-native';
import { createMemoryApi } from '../../dev/memory/memoryApi';
import { createMemoryTools } from '../../dev/memory/memoryTools';
import { emptyState } from '../../dev/memory/state';
import { seedDemoInMemory } from '../phone/demo';

// Everything above the native modules is real, but for the server at the end of the line.
const server = { state: emptyState(), fault: () => 'none', run: async (work) => work() };
const mockApi = createMemoryApi(server);
jest.mock('../../frontend/src/api/httpApi', () => ({ createHttpApi: () => mockApi }));

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 358, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(600),
    measureFirstChildLayout: sized(600),
    measureItemLayout: sized(150),
  };
});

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

/** What a browser lets pass, and a phone crashes on or cuts off. */
function faultsIn(view, parent) {
  if (typeof view === 'string') return parent === 'Text' ? [] : [`Text outside <Text>: ${view}`];
  const { type, props, children } = view;
  const faults = (children ?? []).flatMap((child) => faultsIn(child, type));
  if (type.startsWith('RNSVG') && /NaN|Infinity/.test(Object.values(props).join()))
    faults.push(`NaN in ${type}`);
  if ((parent === 'Text' || props.adjustsFontSizeToFit) && StyleSheet.flatten(props.style)?.lineHeight)
    faults.push(`A line height on nested or fitted text: ${children}`);
  return faults;
}

/** Charts, maps and galleries draw nothing until they are told a size. */
function reportLayout({ props, children }) {
  props?.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 600 } }, persist() {} });
  children?.forEach(reportLayout);
}

async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function press(role, name) {
  const [control] = await screen.findAllByRole(role, { name });
  fireEvent.press(control);
  await settle();
}

function settle() {
  return act(() => jest.advanceTimersByTimeAsync(2000));
}

async function expectFitForAPhone(view) {
  await settle();
  act(() => reportLayout(screen.toJSON()));
  await settle();
  const tree = screen.toJSON();
  expect({ [view]: faultsIn(tree) }).toEqual({ [view]: [] });
}

async function signIn(email) {
  await type('E-mail', email);
  await expectFitForAPhone('SignIn');
  await press('button', 'Send code');
  await type('Code', (await createMemoryTools(server).latestCode(email)).code);
}

async function logAFillUp() {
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
  await expectFitForAPhone('Record');
  await press('button', 'Stop');
  await expectFitForAPhone('SaveRoute');
  await press('button', 'Save');
}

async function signOutLeavingNoPhotos() {
  const clears = ['clearMemoryCache', 'clearDiskCache'].map((name) =>
    jest.spyOn(Image, name).mockResolvedValue(true),
  );
  const snapshot = new File(Paths.document, 'snapshots/home.light.jpg');
  snapshot.create({ intermediates: true });
  await press(/^(tab|button)$/, /^Profile/);
  await press('button', 'Sign out');
  await press('button', 'Sign out');
  expect(snapshot.exists).toBe(false);
  for (const clear of clears) expect(clear).toHaveBeenCalledTimes(1);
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

/** A view is a screen, its params, and what to press there. */
async function tour(views) {
  const { navigationRef, openScreen } = require('../../frontend/app/navigation/navigationRef');
  const { closeDialogs } = require('../../frontend/src/components/ui');
  for (const [name, params, ...controls] of views) {
    act(() => openScreen(name, params));
    for (const control of controls) await press(/^(tab|button)$/, control);
    await expectFitForAPhone([name, params?.screen ?? params?.tab, ...controls].join(' '));
    expect(navigationRef.getRootState().routes.at(-1).name).toBe(name);
    act(() => navigationRef.reset({ routes: [{ name: 'Tabs' }] }));
    await act(async () => closeDialogs());
  }
  const seen = ['SaveRoute', ...views.map(([name]) => name)];
  expect(new Set(seen)).toEqual(new Set(navigationRef.getRootState().routeNames));
}

function demoViews({ carId, routeId, friendId, friendsRouteId, friendsVehicleId, inviteCode }) {
  return [
    ...everyScreen(carId, routeId, friendId),
    ['SharedRoute', { id: friendsRouteId }],
    ['VehicleProfile', { id: friendsVehicleId }, 'View full screen'],
    ['Invite', { code: inviteCode }],
    ['Tabs', { screen: 'Routes' }, 'Feed'],
    ['Tabs', { screen: 'Profile' }, 'Sign out'],
    ['Tabs', { screen: 'Profile' }, 'Edit username'],
    ['Vehicle', { id: carId, tab: 'members' }, /^Invite/],
    ['ExpenseForm', { vehicleId: carId }, /^Currency/],
    ['ExpenseForm', { vehicleId: carId }, 'Save'],
  ];
}

test('the production entry signs in, logs a fill-up, records a drive and shows every screen, empty and full', async () => {
  jest.useFakeTimers();
  const errors = jest.spyOn(console, 'error');
  launch();
  await signIn('driver@example.com');
  await logAFillUp();
  await recordADrive();

  expect(keychain.size).toBe(1);
  expect([...stored.values()].join()).toContain('31.25');
  const [{ row: route }] = server.state.entries.routes.values();
  expect(route.distanceM).toBeCloseTo(528, -1);
  await tour(everyScreen(route.vehicleId, route.id, route.userId));

  await signOutLeavingNoPhotos();
  const demo = await seedDemoInMemory(server);
  await signIn(demo.email);
  await settle();
  await tour(demoViews(demo));
  expect(errors.mock.calls).toEqual([]);
}, 400_000);
