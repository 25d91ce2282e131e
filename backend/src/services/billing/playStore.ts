import { SignJWT, importPKCS8 } from 'jose';
import { z } from 'zod';
import type { GroupSettings } from '../../settings';
import { askStore, ifAhead, type Store } from './store';

// A cancelled subscription runs to the end of the period that was paid for.
const ENTITLING = /^SUBSCRIPTION_STATE_(ACTIVE|IN_GRACE_PERIOD|CANCELED)$/;
const NEVER_PAID = /^SUBSCRIPTION_STATE_PENDING/;

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.string().transform(Date.parse).optional() }),
  ),
});

async function authorization({ clientEmail, privateKey, tokenUrl }: GroupSettings<'play'>): Promise<string> {
  const scope = 'https://www.googleapis.com/auth/androidpublisher';
  const assertion = await new SignJWT({ iss: clientEmail, aud: tokenUrl, scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'RS256'));
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const answer = await askStore(tokenUrl, { method: 'POST', body });
  return `Bearer ${answer.read(z.object({ access_token: z.string() })).access_token}`;
}

/** The Google Play Developer API. */
export function playStore(settings: GroupSettings<'play'>, productIds: string[]): Store {
  const purchases = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases`;

  return {
    async lookUp(receipt) {
      if (!/^\w[\w.-]{0,2000}$/.test(receipt)) return null;
      const headers = { authorization: await authorization(settings) };
      const answer = await askStore(`${purchases}/subscriptionsv2/tokens/${receipt}`, { headers });
      if ([400, 404, 410].includes(answer.status)) return null;
      const purchase = answer.read(purchaseSchema);
      const [item] = purchase.lineItems
        .filter(({ productId }) => productIds.includes(productId))
        .sort((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0));
      if (!item) return null;

      const acknowledge = async (): Promise<void> => {
        const url = `${purchases}/subscriptions/${item.productId}/tokens/${receipt}:acknowledge`;
        const init = {
          method: 'POST',
          headers: { ...headers, 'content-type': 'application/json' },
          body: '{}',
        };
        (await askStore(url, init)).read(z.unknown());
      };
      return {
        originalTransactionId: receipt,
        productId: item.productId,
        accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        activeUntil: ENTITLING.test(purchase.subscriptionState) ? ifAhead(item.expiryTime) : null,
        replaces: NEVER_PAID.test(purchase.subscriptionState) ? undefined : purchase.linkedPurchaseToken,
        ...(purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
      };
    },
  };
}
