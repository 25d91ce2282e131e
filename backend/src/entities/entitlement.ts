import type { StorePlatform } from '@odomark/core';
import { flag, optional, primary, table, text, timestamp, uuid } from './columns';

export interface Entitlement {
  platform: StorePlatform | 'operator';
  /** Apple's original transaction id, Google's purchase token, or the user's id for an operator's grant. */
  originalTransactionId: string;
  userId: string;
  productId: string;
  /** Null for a grant with no end. */
  expiresAt: Date | null;
  /** A later Google purchase took its place, so it can never entitle again. */
  replaced: boolean;
  /** When the store was asked for what this row holds. */
  checkedAt: Date;
}

export const EntitlementEntity = table<Entitlement>('entitlements', {
  platform: primary(text),
  originalTransactionId: primary(text),
  userId: uuid,
  productId: text,
  expiresAt: optional(timestamp),
  replaced: flag,
  checkedAt: timestamp,
});
