import type { Billing, PurchaseResult, StoreProduct } from '@odomark/frontend/src/device/billing';
import { getProfile } from '@odomark/frontend/src/store/account';
import { create } from 'zustand';
import type { DevTools } from '../app/devBackend';

// A store writes its prices for the device's locale.
const price = new Intl.NumberFormat(undefined, { style: 'currency', currency: 'EUR' }).format(2.99);
const PRODUCT: StoreProduct = { id: 'odomark.gtr.monthly', price, period: 'month' };

/** How the next purchase ends. The dev panel sets it. */
export const usePurchaseResult = create<Pick<PurchaseResult, 'outcome'>>(() => ({ outcome: 'success' }));

export function createStandInBilling(store: DevTools): Billing {
  return {
    listProducts: async () => [PRODUCT],

    async purchase(productId, accountId) {
      const { outcome } = usePurchaseResult.getState();
      return outcome === 'success'
        ? { outcome, receipt: await store.purchase(productId, accountId) }
        : { outcome };
    },

    restore: () => store.purchases(getProfile()?.id ?? ''),

    // The stand-in store keeps no queue of unfinished transactions.
    finish: async () => {},
  };
}
