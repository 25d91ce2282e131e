import { Refusal } from '@odomark/core';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { z } from 'zod';
import type { GroupSettings } from '../../settings';
import { causedBy } from '../causedBy';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const encoded = z.string().transform((data): unknown => {
  try {
    return JSON.parse(Buffer.from(data, 'base64').toString());
  } catch {
    return data;
  }
});
const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const dataSchema = z.object({
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

/** Gives the purchase token that a Pub/Sub push is about, if any. */
export const playNotificationSchema = z
  .object({ message: z.object({ data: encoded.pipe(dataSchema) }) })
  .transform(
    ({ message: { data } }) =>
      (data.subscriptionNotification ?? data.voidedPurchaseNotification)?.purchaseToken,
  );

/** Checks that a push was signed by Google for our subscription's service account and for this address. */
export function pushVerifier(
  settings: GroupSettings<'play'>,
): (token: string, audience: string) => Promise<void> {
  const keys = createRemoteJWKSet(new URL(settings.pushKeysUrl));
  return async (token, audience) => {
    const { payload } = await jwtVerify(token, keys, {
      issuer: GOOGLE_ISSUERS,
      audience,
      requiredClaims: ['email'],
    }).catch((error: unknown) => Promise.reject(causedBy('unauthorized', error)));
    if (payload.email !== settings.pushEmail || payload.email_verified !== true)
      throw new Refusal('unauthorized');
  };
}
