import type { StorePlatform } from '@odomark/core';

export const APP_ID = 'app.odomark.local';

/** One subscription in a stand-in store. Change its fields, and the store answers accordingly. */
export interface StorePurchase {
  platform: StorePlatform;
  receipt: string;
  appId: string;
  productId: string;
  accountId?: string;
  state: 'active' | 'cancelled' | 'grace' | 'onHold' | 'expired' | 'refunded' | 'pending';
  /** The end of the paid period or, in `grace`, of the grace period. In epoch milliseconds. */
  endsAt: number;
  /** Google only. */
  acknowledged: boolean;
  /** Google only: the receipt of the purchase that this one took over from. */
  replaces?: string;
}

export type FindPurchase = (receipt: string) => StorePurchase | undefined;
