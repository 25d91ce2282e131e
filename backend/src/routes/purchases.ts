import { parseInput, type StorePlatform } from '@odomark/core';
import type { FastifyInstance } from 'fastify';
import { bearerTokenOf } from '../http/call';
import type { Handlers } from '../http/handler';
import { readProfile } from '../services/account/profile';
import { appStoreNotificationSchema } from '../services/billing/appStore';
import { playNotificationSchema, pushVerifier } from '../services/billing/playNotifications';
import { claimPurchase, recheckPurchase } from '../services/billing/purchases';

const APPLE_PATH = '/api/stores/apple';
const GOOGLE_PATH = '/api/stores/google';
// Anyone can post to Apple's address, and each post makes us ask Apple.
const APPLE_POSTS_PER_MINUTE = 300;

export const purchaseHandlers = {
  async reportPurchase({ body }, call) {
    await claimPurchase(call, body);
    return readProfile(call.db, call.services.settings, call.userId);
  },
} satisfies Handlers;

/** A notification is answered once its purchase is rechecked, so that the store repeats it after a failure. */
export function registerStoreNotifications(app: FastifyInstance): void {
  const { settings } = app.services;

  async function recheck(platform: StorePlatform, receipt: string | undefined): Promise<object> {
    if (receipt) await recheckPurchase(app.services, { platform, receipt });
    return {};
  }

  if (settings.appStore) {
    const config = { rateLimit: { max: APPLE_POSTS_PER_MINUTE } };
    app.post(APPLE_PATH, { config }, async ({ body }) =>
      recheck('ios', parseInput(appStoreNotificationSchema, body)),
    );
  }
  if (settings.play?.pushEmail) {
    const verifyPush = pushVerifier(settings.play);
    app.post(GOOGLE_PATH, async (request) => {
      await verifyPush(bearerTokenOf(request), settings.publicUrl + GOOGLE_PATH);
      return recheck('android', parseInput(playNotificationSchema, request.body));
    });
  }
}
