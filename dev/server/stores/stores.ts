import { randomBytes, randomInt } from 'node:crypto';
import formbody from '@fastify/formbody';
import type { Environment } from '@odomark/backend';
import { DAY_MS, type StorePlatform } from '@odomark/core';
import { fastify } from 'fastify';
import { ecKeys, privatePem, rsaKeys } from '../keys';
import { serveAppStoreApi } from './appStoreApi';
import { PUSH_EMAIL, servePlayApi } from './playApi';
import { APP_ID, type FindPurchase, type StorePurchase } from './purchase';

export interface Stores {
  /** The server's settings for asking here in place of the App Store and Google Play. */
  environment: Environment;
  purchases: StorePurchase[];
  buy(details: Partial<StorePurchase>): StorePurchase;
  /** Requests whose address matches are answered 503. */
  failing: RegExp | null;
  close(): Promise<void>;
}

function newPurchase({
  platform = 'ios',
  productId = 'odomark.gtr.monthly',
  ...details
}: Partial<StorePurchase>): StorePurchase {
  return {
    platform,
    productId,
    receipt:
      platform === 'ios' ? `2000${randomInt(1e11, 1e12)}` : `token.${randomBytes(24).toString('base64url')}`,
    appId: APP_ID,
    state: 'active',
    endsAt: Date.now() + (productId.endsWith('yearly') ? 365 : 30) * DAY_MS,
    acknowledged: false,
    ...details,
  };
}

function environmentFor(url: string): Environment {
  return {
    APP_STORE_API_URLS: `${url}/apple/production ${url}/apple/sandbox`,
    APP_STORE_BUNDLE_ID: APP_ID,
    APP_STORE_ISSUER_ID: 'local',
    APP_STORE_KEY_ID: 'LOCALKEY',
    APP_STORE_PRIVATE_KEY: privatePem(ecKeys),
    PLAY_API_URL: `${url}/google`,
    PLAY_TOKEN_URL: `${url}/google/token`,
    PLAY_PUSH_KEYS_URL: `${url}/google/keys`,
    PLAY_PUSH_EMAIL: PUSH_EMAIL,
    PLAY_PACKAGE_NAME: APP_ID,
    PLAY_CLIENT_EMAIL: 'server@odomark.test',
    PLAY_PRIVATE_KEY: privatePem(rsaKeys),
  };
}

/** Both stores' server APIs on loopback, so that a stand-in purchase goes through the real receipt checks. */
export async function startStores(): Promise<Stores> {
  const purchases: StorePurchase[] = [];
  const findOn =
    (platform: StorePlatform): FindPurchase =>
    (receipt) =>
      purchases.find((purchase) => purchase.platform === platform && purchase.receipt === receipt);

  const app = fastify({ forceCloseConnections: true });
  await app.register(formbody);
  app.addHook('onRequest', async (request, reply) => {
    if (stores.failing?.test(request.url)) await reply.code(503).send();
  });
  serveAppStoreApi(app, findOn('ios'));
  servePlayApi(app, findOn('android'));

  const stores: Stores = {
    environment: environmentFor(await app.listen({ host: '127.0.0.1', port: 0 })),
    purchases,
    buy(details) {
      const purchase = newPurchase(details);
      purchases.push(purchase);
      return purchase;
    },
    failing: null,
    close: () => app.close(),
  };
  return stores;
}
