import type { StorePlatform } from '@odomark/core';

export interface StoreProduct {
  id: string;
  /** As the store formats it for this user. */
  price: string;
  period: 'month' | 'year';
}

export interface StoreReceipt {
  platform: StorePlatform;
  /** Apple's transaction id or Google's purchase token. */
  receipt: string;
}

export type PurchaseResult =
  { outcome: 'success'; receipt: StoreReceipt } | { outcome: 'cancelled' | 'failed' | 'pending' };

export interface Billing {
  listProducts(): Promise<StoreProduct[]>;
  /** `accountId` goes to the store as Apple's `appAccountToken` or Google's `obfuscatedAccountId`. */
  purchase(productId: string, accountId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreReceipt[]>;
  /** Called once the server has granted the receipt. */
  finish(receipt: StoreReceipt): Promise<void>;
}
