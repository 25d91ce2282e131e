import type { Demo } from '../../../dev/demo/seedDemo';
import type { Phone } from '../support';
import {
  answerNotifications,
  askForCode,
  chooseImportFile,
  getRefused,
  press,
  showEarlier,
  startDrive,
} from './steps';

export interface View {
  name: string;
  /** The screen of the stack that it shows. */
  screen: string;
  params?: object;
  /** What to do on the screen before it is looked at. */
  act?(phone: Phone): Promise<unknown>;
  /** The way there, where the screen cannot be opened directly. */
  reach?(phone: Phone): Promise<unknown>;
}

function tab(name: string, screen: string, act?: View['act']): View {
  return { name, screen: 'Tabs', act, reach: (phone) => press(phone, 'tab', `common.tabs.${screen}`) };
}

function pressing(...keys: string[]): View['act'] {
  return async (phone) => {
    for (const key of keys) await press(phone, 'button', key);
  };
}

export const SIGNED_OUT_VIEWS: View[] = [
  { name: 'sign-in', screen: 'SignIn' },
  { name: 'sign-in-code', screen: 'SignIn', act: askForCode },
];

/** What a free account with one vehicle and no records sees. */
export function newcomerViews(id: string): View[] {
  return [
    ...['expenses', 'maintenance', 'documents', 'stats', 'members'].map((page) => ({
      name: `empty-${page}`,
      screen: 'Vehicle',
      params: { id, tab: page },
    })),
    tab('empty-routes', 'Routes'),
    { name: 'empty-friends', screen: 'Friends' },
    tab('upgrade-prompt', 'Garage', pressing('garage.add')),
    { name: 'subscription-offer', screen: 'Subscription' },
  ];
}

/** Every screen on the demo account. Those that leave a drive or a refusal on the phone come last. */
export function demoViews(demo: Demo): View[] {
  const vehicleId = demo.carId;
  const vehicle = (name, page, id = vehicleId) => ({ name, screen: 'Vehicle', params: { id, tab: page } });
  return [
    tab('garage-notifications-off', 'Garage', (phone) => answerNotifications(phone, 'denied')),
    tab('garage', 'Garage', (phone) => answerNotifications(phone, 'granted')),
    vehicle('vehicle', 'overview'),
    vehicle('vehicle-shared', 'overview', demo.electricCarId),
    vehicle('expenses', 'expenses'),
    vehicle('maintenance', 'maintenance'),
    vehicle('documents', 'documents'),
    { ...vehicle('stats', 'stats'), act: (phone) => showEarlier(phone, 'month') },
    { ...vehicle('stats-year', 'stats', demo.electricCarId), act: (phone) => showEarlier(phone, 'year') },
    vehicle('members', 'members'),
    { ...vehicle('members-invite', 'members'), act: pressing('members.invite') },
    { ...vehicle('photo-viewer', 'overview', demo.electricCarId), act: pressing('photos.enlarge') },
    { name: 'vehicle-add', screen: 'VehicleForm' },
    { name: 'vehicle-edit', screen: 'VehicleForm', params: { id: vehicleId } },
    { name: 'expense-add', screen: 'ExpenseForm', params: { vehicleId } },
    {
      name: 'expense-errors',
      screen: 'ExpenseForm',
      params: { vehicleId: demo.electricCarId },
      act: pressing('common.save'),
    },
    { name: 'maintenance-add', screen: 'MaintenanceForm', params: { vehicleId } },
    { name: 'document-add', screen: 'DocumentForm', params: { vehicleId } },

    tab('routes', 'Routes'),
    { name: 'route', screen: 'RouteDetail', params: { id: demo.routeId } },
    { name: 'route-edit', screen: 'RouteForm', params: { id: demo.routeId } },
    { name: 'route-preview', screen: 'RoutePreview', params: { id: demo.routeId } },

    tab('feed', 'Routes', (phone) => press(phone, 'tab', 'routes.feed')),
    { name: 'friends', screen: 'Friends' },
    { name: 'friend', screen: 'User', params: { id: demo.friendId } },
    {
      name: 'friend-report',
      screen: 'User',
      params: { id: demo.friendId },
      act: pressing('social.safety', 'social.report.user'),
    },
    { name: 'friend-route', screen: 'SharedRoute', params: { id: demo.friendsRouteId } },
    { name: 'friend-vehicle', screen: 'VehicleProfile', params: { id: demo.friendsVehicleId } },
    { name: 'invite', screen: 'Invite', params: { code: demo.inviteCode } },

    tab('profile', 'Profile'),
    tab('sign-out', 'Profile', pressing('profile.signOut.label')),
    { name: 'units', screen: 'Units' },
    { name: 'subscription', screen: 'Subscription' },
    { name: 'delete-account', screen: 'DeleteAccount' },
    { name: 'export', screen: 'Export' },
    { name: 'import', screen: 'Import' },
    { name: 'import-preview', screen: 'Import', params: { vehicleId }, act: chooseImportFile },

    tab('record-permission', 'Record'),
    tab('record', 'Record', startDrive),
    {
      name: 'record-save',
      screen: 'SaveRoute',
      async reach(phone) {
        await press(phone, 'tab', 'common.tabs.Record');
        await startDrive(phone);
        await press(phone, 'button', 'record.stop');
      },
    },
    { name: 'needs-attention', screen: 'NeedsAttention', reach: getRefused },
  ];
}
