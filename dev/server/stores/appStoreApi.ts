import { HOUR_MS } from '@odomark/core';
import type { FastifyInstance } from 'fastify';
import { SignJWT, jwtVerify, type JWTPayload } from 'jose';
import { ecKeys } from '../keys';
import type { FindPurchase, StorePurchase } from './purchase';

const STATUSES = { active: 1, cancelled: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 };

function sign(payload: JWTPayload): Promise<string> {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(ecKeys.privateKey);
}

function signedTransaction({
  receipt,
  appId,
  productId,
  accountId,
  state,
  endsAt,
}: StorePurchase): Promise<string> {
  const anHourAgo = Date.now() - HOUR_MS;
  return sign({
    transactionId: receipt,
    originalTransactionId: receipt,
    bundleId: appId,
    productId,
    appAccountToken: accountId,
    expiresDate: state === 'grace' ? anHourAgo : endsAt,
    revocationDate: state === 'refunded' ? anHourAgo : undefined,
  });
}

export async function appStoreNotification(purchase: StorePurchase): Promise<object> {
  const data = { bundleId: purchase.appId, signedTransactionInfo: await signedTransaction(purchase) };
  return { signedPayload: await sign({ version: '2.0', data }) };
}

/** Get All Subscription Statuses, as Apple documents it. */
export function serveAppStoreApi(app: FastifyInstance, find: FindPurchase): void {
  app.get<{ Params: { environment: string; id: string } }>(
    '/apple/:environment/inApps/v1/subscriptions/:id',
    async ({ headers, params }, reply) => {
      const expected = {
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
        requiredClaims: ['iss', 'bid', 'iat', 'exp'],
      };
      const token = headers.authorization?.replace('Bearer ', '') ?? '';
      if (!(await jwtVerify(token, ecKeys.publicKey, expected).catch(() => null)))
        return reply.code(401).send();

      // Every purchase here is a sandbox one, and Apple has no transaction for one that is pending.
      const purchase = params.environment === 'sandbox' ? find(params.id) : undefined;
      if (!purchase || purchase.state === 'pending') return reply.code(404).send({ errorCode: 4040010 });
      const latest = {
        originalTransactionId: purchase.receipt,
        status: STATUSES[purchase.state],
        signedTransactionInfo: await signedTransaction(purchase),
        signedRenewalInfo: await sign(
          purchase.state === 'grace' ? { gracePeriodExpiresDate: purchase.endsAt } : {},
        ),
      };
      return { bundleId: purchase.appId, data: [{ lastTransactions: [latest] }] };
    },
  );
}
