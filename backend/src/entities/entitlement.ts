import type { StorePlatform } from '@odomark/core';
import { EntitySchema } from 'typeorm';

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

export const EntitlementEntity = new EntitySchema<Entitlement>({
  name: 'entitlements',
  columns: {
    platform: { type: 'text', primary: true },
    originalTransactionId: { name: 'original_transaction_id', type: 'text', primary: true },
    userId: { name: 'user_id', type: 'uuid' },
    productId: { name: 'product_id', type: 'text' },
    expiresAt: { name: 'expires_at', type: 'timestamptz', nullable: true },
    replaced: { type: 'boolean' },
    checkedAt: { name: 'checked_at', type: 'timestamptz' },
  },
});
