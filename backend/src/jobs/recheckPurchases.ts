import { DAY_MS, STORE_PLATFORMS, type StorePlatform } from '@odomark/core';
import { In, MoreThan } from 'typeorm';
import { EntitlementEntity } from '../entities/entitlement';
import type { Services } from '../serverServices';
import { recheckPurchase } from '../services/billing/purchases';
import { forEachItem } from './forEachItem';

// Both stores give up on a failed payment within 60 days.
const RECOVERABLE_MS = 60 * DAY_MS;

/** Makes up for any store notification that never arrived. */
export async function recheckPurchases(services: Services): Promise<void> {
  const entitlements = await services.dataSource.manager.find(EntitlementEntity, {
    select: { platform: true, originalTransactionId: true },
    where: {
      platform: In(STORE_PLATFORMS.filter((platform) => services.stores[platform])),
      replaced: false,
      expiresAt: MoreThan(new Date(Date.now() - RECOVERABLE_MS)),
    },
    order: { checkedAt: 'ASC' },
  });
  await forEachItem(entitlements, ({ platform, originalTransactionId: receipt }) =>
    recheckPurchase(services, { platform: platform as StorePlatform, receipt }),
  );
}
