import { DAY_MS, STORE_PLATFORMS } from '@odomark/core';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { appStoreNotification } from '../../dev/server/stores/appStoreApi';
import { playNotification, pushToken } from '../../dev/server/stores/playApi';
import type { StorePurchase } from '../../dev/server/stores/purchase';
import { startTestServer, type TestUser } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile({ environment: { LOG_LEVEL: 'silent' } });
afterEach(() => void (server.stores.failing = null));

async function buy(details: Partial<StorePurchase>) {
  const user = await server.signIn();
  return { user, purchase: server.stores.buy({ accountId: user.id, ...details }) };
}
const report = (user: TestUser, { platform, receipt }: Partial<StorePurchase>) =>
  user.attempt('reportPurchase', { body: { platform, receipt } });
const planOf = async (user: TestUser) => (await user.call('getProfile')).plan;

async function notify(purchase: StorePurchase, token?: string) {
  const isApple = purchase.platform === 'ios';
  const path = isApple ? '/stores/apple' : '/stores/google';
  const authorization = `Bearer ${token ?? (await pushToken(`${server.url}/api${path}`))}`;
  const body = JSON.stringify(isApple ? await appStoreNotification(purchase) : playNotification(purchase));
  const headers = { 'content-type': 'application/json', authorization };
  return (await server.guest.fetch(path, { method: 'POST', headers, body })).status;
}

describe.each(STORE_PLATFORMS)('a purchase on %s', (platform) => {
  it.each(['active', 'cancelled', 'grace'] as const)(
    'that is %s gives the plan until its end',
    async (state) => {
      const { user, purchase } = await buy({ platform, state });
      const planExpiresAt = new Date(purchase.endsAt).toISOString();
      expect((await report(user, purchase)).body).toMatchObject({ plan: 'gtr', planExpiresAt });
    },
  );

  it.each<[Partial<StorePurchase>, string]>([
    [{ state: 'expired', endsAt: 1 }, 'purchase_inactive'],
    [{ state: 'active', endsAt: 1 }, 'purchase_inactive'],
    [{ state: 'refunded' }, 'purchase_inactive'],
    [{ state: 'onHold' }, 'purchase_inactive'],
    [{ productId: 'another.product' }, 'purchase_invalid'],
    [{ appId: 'another.app' }, 'purchase_invalid'],
  ])('with %j is refused as %s', async (details, code) => {
    const { user, purchase } = await buy({ platform, ...details });
    expect(await report(user, purchase)).toMatchObject({ status: 422, body: { code } });
    expect(await planOf(user)).toBe('free');
  });

  it.each(['2000000000000001', '../keys', '..', 'a?b#c'])('forged as %s is refused', async (receipt) => {
    expect((await report(await server.signIn(), { platform, receipt })).body.code).toBe('purchase_invalid');
  });

  it('serves only the account that bought it', async () => {
    const { user, purchase } = await buy({ platform });
    const other = await server.signIn();
    expect(await report(other, purchase)).toMatchObject({
      status: 403,
      body: { code: 'purchase_other_account' },
    });
    await report(user, purchase);
    expect([await planOf(user), await planOf(other)]).toEqual(['gtr', 'free']);
  });

  it('that names no account serves just one of those who claim it at once', async () => {
    const purchase = server.stores.buy({ platform });
    const users = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
    await Promise.all(users.map((user) => report(user, purchase)));
    expect((await Promise.all(users.map(planOf))).sort()).toEqual(['free', 'free', 'free', 'gtr']);
  });

  it('can be restored to a new account once the buyer’s is deleted', async () => {
    const { user, purchase } = await buy({ platform });
    await report(user, purchase);
    await user.call('deleteAccount');
    expect((await report(await server.signIn(user.email), purchase)).body.plan).toBe('gtr');
  });

  it('grants nothing while the store is unreachable, and takes nothing away', async () => {
    const { user, purchase } = await buy({ platform });
    server.stores.failing = /./;
    expect(await report(user, purchase)).toMatchObject({ status: 503, body: { code: 'store_unreachable' } });
    expect(await planOf(user)).toBe('free');

    server.stores.failing = null;
    await report(user, purchase);
    server.stores.failing = /subscriptions/;
    await expect(server.runJob('recheck-purchases')).rejects.toThrow('failed');
    expect(await notify(purchase)).toBe(503);
    expect(await planOf(user)).toBe('gtr');
  });

  it('follows a refund, and its reversal, on a notification', async () => {
    const { user, purchase } = await buy({ platform });
    await report(user, purchase);
    purchase.state = 'refunded';
    expect([await notify(purchase), await planOf(user)]).toEqual([200, 'free']);
    purchase.state = 'active';
    expect([await notify(purchase), await planOf(user)]).toEqual([200, 'gtr']);
  });

  it('stays refunded when an older answer from the store arrives late', async () => {
    const { user, purchase } = await buy({ platform });
    await report(user, purchase);
    const store = server.services.stores[platform];
    const stale = await store.lookUp(purchase.receipt);
    const slowLookUp = vi.spyOn(store, 'lookUp').mockImplementationOnce(async () => {
      purchase.state = 'refunded';
      await notify(purchase);
      return stale;
    });
    onTestFinished(() => slowLookUp.mockRestore());
    await report(user, purchase);
    expect(await planOf(user)).toBe('free');
  });

  it('is believed from the store and never from a notification', async () => {
    const { user, purchase } = await buy({ platform, state: 'pending' });
    await report(user, purchase);
    await notify({ ...purchase, state: 'active' });
    expect(await planOf(user)).toBe('free');
    purchase.state = 'active';
    await notify({ ...purchase, state: 'refunded' });
    expect(await planOf(user)).toBe('gtr');
  });

  it('is renewed by the daily job when no notification came', async () => {
    const { user, purchase } = await buy({ platform });
    await report(user, purchase);
    purchase.endsAt += 30 * DAY_MS;
    await server.runJob('recheck-purchases');
    expect((await user.call('getProfile')).planExpiresAt).toBe(new Date(purchase.endsAt).toISOString());
  });
});

it('moves an Apple subscription that is bought again from another account', async () => {
  const { user, purchase } = await buy({ platform: 'ios' });
  await report(user, purchase);
  const other = await server.signIn();
  purchase.accountId = other.id.toUpperCase();
  await report(other, purchase);
  expect([await planOf(user), await planOf(other)]).toEqual(['free', 'gtr']);
});

describe('Google Play', () => {
  it('is told that a purchase was honoured, by the daily job if need be', async () => {
    const [prompt, late] = [await buy({ platform: 'android' }), await buy({ platform: 'android' })];
    await report(prompt.user, prompt.purchase);
    server.stores.failing = /acknowledge/;
    expect((await report(late.user, late.purchase)).body.plan).toBe('gtr');
    expect([prompt.purchase.acknowledged, late.purchase.acknowledged]).toEqual([true, false]);
    server.stores.failing = null;
    await server.runJob('recheck-purchases');
    expect(late.purchase.acknowledged).toBe(true);
  });

  it('cannot entitle two accounts through a purchase and the one that replaced it', async () => {
    const earlier = await buy({ platform: 'android' });
    await report(earlier.user, earlier.purchase);
    const later = await buy({ platform: 'android', replaces: earlier.purchase.receipt });
    await report(later.user, later.purchase);
    expect((await report(earlier.user, earlier.purchase)).status).not.toBe(200);
    expect([await planOf(earlier.user), await planOf(later.user)]).toEqual(['free', 'gtr']);
  });

  it('must sign its notifications for our address and service account', async () => {
    const { purchase } = await buy({ platform: 'android' });
    const tokens = [
      'none',
      await pushToken('https://example.net/'),
      await pushToken(`${server.url}/api/stores/google`, 'other@example.net'),
    ];
    expect(await Promise.all(tokens.map((token) => notify(purchase, token)))).toEqual([401, 401, 401]);
  });
});

it('keeps an operator’s grant when a purchase ends', async () => {
  const { user, purchase } = await buy({});
  await server.grantPlan(user.email);
  await report(user, purchase);
  purchase.state = 'refunded';
  await notify(purchase);
  expect(await user.call('getProfile')).toMatchObject({ plan: 'gtr', planExpiresAt: null });
});

it('grants nothing with no store configured', async () => {
  const environment = Object.fromEntries(Object.keys(server.stores.environment).map((name) => [name, '']));
  const bare = await startTestServer({ environment, databaseUrl: server.databaseUrl });
  onTestFinished(bare.close);
  const user = await bare.signIn();
  expect((await report(user, bare.stores.buy({ accountId: user.id }))).body.code).toBe(
    'purchases_unavailable',
  );
});
