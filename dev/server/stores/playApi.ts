import type { FastifyInstance } from 'fastify';
import { SignJWT, jwtVerify } from 'jose';
import { rsaKeys } from '../keys';
import type { FindPurchase, StorePurchase } from './purchase';

export const PUSH_EMAIL = 'push@odomark.test';

const ACCESS_TOKEN = 'local-play-token';
const PURCHASES = '/google/androidpublisher/v3/applications/:appId/purchases';
const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

interface AtToken {
  Params: { appId: string; token: string };
}

export function playNotification({ receipt, appId, state }: StorePurchase): object {
  const kind = state === 'refunded' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
  const data = { version: '1.0', packageName: appId, [kind]: { purchaseToken: receipt } };
  return { message: { data: Buffer.from(JSON.stringify(data)).toString('base64') } };
}

/** The bearer token of a Pub/Sub push. */
export function pushToken(aud: string, email = PUSH_EMAIL): Promise<string> {
  return new SignJWT({ iss: 'https://accounts.google.com', aud, email, email_verified: true })
    .setProtectedHeader({ alg: 'RS256' })
    .setExpirationTime('1h')
    .sign(rsaKeys.privateKey);
}

function describe(purchase: StorePurchase): object {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[purchase.state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.replaces,
    externalAccountIdentifiers: purchase.accountId && { obfuscatedExternalAccountId: purchase.accountId },
    lineItems: [{ productId: purchase.productId, expiryTime: new Date(purchase.endsAt).toISOString() }],
  };
}

/** The service account's sign-in and the two calls for subscriptions, as Google documents them. */
export function servePlayApi(app: FastifyInstance, find: FindPurchase): void {
  app.get('/google/keys', async () => ({ keys: [rsaKeys.publicKey.export({ format: 'jwk' })] }));

  app.post<{ Body: { assertion: string } }>('/google/token', async ({ body }) => {
    await jwtVerify(body.assertion, rsaKeys.publicKey, {
      requiredClaims: ['iss', 'aud', 'scope', 'iat', 'exp'],
    });
    return { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 };
  });

  app.register(async (signedIn) => {
    signedIn.addHook('onRequest', async ({ headers }, reply) => {
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) await reply.code(401).send();
    });
    signedIn.get<AtToken>(`${PURCHASES}/subscriptionsv2/tokens/:token`, async ({ params }, reply) => {
      const purchase = find(params.token);
      return purchase?.appId === params.appId ? describe(purchase) : reply.code(400).send();
    });
    signedIn.post<AtToken>(
      `${PURCHASES}/subscriptions/:productId/tokens/:token`,
      async ({ params }, reply) => {
        const purchase = find(/^(.+):acknowledge$/.exec(params.token)?.[1] ?? '');
        if (purchase) purchase.acknowledged = true;
        return reply.code(purchase ? 204 : 400).send();
      },
    );
  });
}
