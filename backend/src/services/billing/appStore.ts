import { SignJWT, decodeJwt, importPKCS8 } from 'jose';
import { z } from 'zod';
import type { GroupSettings } from '../../settings';
import { askStore, ifAhead, type Store, type Subscription } from './store';

const STATUS = { active: 1, grace: 4 };

// No signature is checked: an answer comes straight from Apple over TLS, and a notification only makes us ask.
const signed = z.string().transform((token): unknown => {
  try {
    return decodeJwt(token);
  } catch {
    return token;
  }
});

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().optional(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

const latestSchema = z.object({
  status: z.number(),
  signedTransactionInfo: signed.pipe(transactionSchema),
  signedRenewalInfo: signed.pipe(z.object({ gracePeriodExpiresDate: z.number().optional() })),
});

const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(latestSchema) })) });

const payloadSchema = z.object({
  data: z.object({ signedTransactionInfo: signed.pipe(transactionSchema).optional() }).optional(),
});

/** Gives the transaction that a version 2 notification is about, if any. */
export const appStoreNotificationSchema = z
  .object({ signedPayload: signed.pipe(payloadSchema) })
  .transform(({ signedPayload }) => signedPayload.data?.signedTransactionInfo?.originalTransactionId);

function toSubscription(latest: z.output<typeof latestSchema>): Subscription {
  const { originalTransactionId, productId, appAccountToken, expiresDate, revocationDate } =
    latest.signedTransactionInfo;
  const ends = {
    [STATUS.active]: expiresDate,
    [STATUS.grace]: latest.signedRenewalInfo.gracePeriodExpiresDate,
  };
  const activeUntil = revocationDate ? null : ifAhead(ends[latest.status]);
  return { originalTransactionId, productId, accountId: appAccountToken, activeUntil };
}

/** The App Store Server API. */
export function appStore(settings: GroupSettings<'appStore'>, productIds: string[]): Store {
  async function authorization(): Promise<string> {
    const token = await new SignJWT({
      iss: settings.issuerId,
      aud: 'appstoreconnect-v1',
      bid: settings.bundleId,
    })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(settings.privateKey, 'ES256'));
    return `Bearer ${token}`;
  }

  function longestOfOurs({ data }: z.output<typeof statusesSchema>): Subscription | null {
    const ours = data
      .flatMap((group) => group.lastTransactions)
      .filter(({ signedTransactionInfo }) => signedTransactionInfo.bundleId === settings.bundleId)
      .map(toSubscription)
      .filter(({ productId }) => productIds.includes(productId));
    return ours.sort((a, b) => Number(b.activeUntil) - Number(a.activeUntil))[0] ?? null;
  }

  return {
    async lookUp(receipt) {
      if (!/^\d{1,32}$/.test(receipt)) return null;
      const headers = { authorization: await authorization() };
      let refusedKey = false;
      // App Review buys in the sandbox, so a purchase that production cannot vouch for is looked for there.
      for (const apiUrl of settings.apiUrls) {
        const answer = await askStore(`${apiUrl}/inApps/v1/subscriptions/${receipt}`, { headers });
        if (![400, 401, 404].includes(answer.status)) return longestOfOurs(answer.read(statusesSchema));
        refusedKey ||= answer.status === 401;
      }
      if (refusedKey) throw new Error('The App Store refused our key');
      return null;
    },
  };
}
