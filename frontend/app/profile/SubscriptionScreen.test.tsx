import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ApiError, NO_ANSWER } from '../../src/api/apiError';
import { provideServices } from '../../src/device/services';
import { reportPurchase } from '../../src/store/session';
import { SubscriptionScreen } from './SubscriptionScreen';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', languageTag: 'en-IE' }] }));
jest.mock('../../src/store/session', () => ({
  reportPurchase: jest.fn(),
  useSession: (select) =>
    select({ config: { termsUrl: 'https://example.com/terms', privacyUrl: 'https://example.com/privacy' } }),
}));
jest.mock('../../src/store/account', () => {
  const profile = { id: 'me', planExpiresAt: null, ...require('@odomark/core').UNIT_PRESETS.metric };
  return { useProfile: () => profile, usePlan: () => 'free' };
});

const receipt = { platform: 'ios', receipt: '1' };
const refusal = (code, status = 422) => new ApiError(status, { code, message: `Refused: ${code}` });
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

function store(overrides = {}) {
  return {
    listProducts: jest.fn(async () => [
      { id: 'monthly', price: '€2.99', period: 'month' },
      { id: 'yearly', price: '€24.99', period: 'year' },
    ]),
    purchase: jest.fn(async () => ({ outcome: 'success', receipt })),
    restore: async () => [],
    finish: jest.fn(),
    ...overrides,
  };
}

async function open(billing) {
  provideServices({ billing });
  render(<SubscriptionScreen />, { wrapper: NavigationContainer });
  await act(async () => {});
}

beforeEach(() => reportPurchase.mockReset());

test('a build with no store adapter says that purchases are unavailable', async () => {
  await open(null);
  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('the chosen period is bought for this account, under its own price and terms', async () => {
  const billing = store();
  await open(billing);
  await press('radio', /Yearly/);
  expect(screen.getByText(/renews automatically at €24.99 per year/)).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toHaveLength(2);

  await press('button', 'Subscribe');
  expect(billing.purchase).toHaveBeenCalledWith('yearly', 'me');
  expect(reportPurchase).toHaveBeenCalledWith(receipt);
  expect(billing.finish).toHaveBeenCalledWith(receipt);
});

test('a purchase that the server has not heard of stays unfinished', async () => {
  const billing = store();
  reportPurchase.mockRejectedValue(refusal('no_answer', NO_ANSWER));
  await open(billing);
  await press('button', 'Subscribe');
  expect(screen.getByText(/Your purchase is safe/)).toBeOnTheScreen();
  expect(billing.finish).not.toHaveBeenCalled();
});

test('restoring needs one good receipt, and says why where there is none', async () => {
  await open(store({ restore: async () => [receipt, { ...receipt, receipt: '2' }] }));
  reportPurchase.mockRejectedValueOnce(refusal('purchase_inactive'));
  await press('button', 'Restore purchases');
  expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();

  reportPurchase.mockRejectedValue(refusal('purchase_other_account', 403));
  await press('button', 'Restore purchases');
  expect(screen.getByText('Refused: purchase_other_account')).toBeOnTheScreen();
});

test('prices that did not load can be asked for again', async () => {
  const billing = store();
  billing.listProducts.mockRejectedValueOnce(new Error('no store'));
  await open(billing);
  await press('button', 'Try again');
  expect(screen.getByText('€2.99')).toBeOnTheScreen();
});
