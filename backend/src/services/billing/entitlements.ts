import { Refusal, idSchema, type StorePlatform } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { EntitlementEntity, type Entitlement } from '../../entities/entitlement';
import { UserEntity } from '../../entities/user';
import { saveEntitlement } from './plan';
import type { Subscription } from './store';

export interface Verified extends Subscription {
  platform: StorePlatform;
  checkedAt: Date;
}

async function firstLiveUser(db: EntityManager, candidates: (string | undefined)[]): Promise<string | null> {
  for (const candidate of candidates) {
    const id = idSchema.safeParse(candidate).data;
    if (id && (await db.existsBy(UserEntity, { id }))) return id;
  }
  return null;
}

/**
 * Stores what the store has said, and tells whether the purchase now entitles anyone.
 * It serves the account that bought it. Where the store names none, or that account has been deleted,
 * it stays with whoever holds it, and only then goes to the `claimant`.
 */
export function recordSubscription(
  manager: EntityManager,
  verified: Verified,
  claimant?: string,
): Promise<boolean> {
  const { platform, originalTransactionId, productId, activeUntil, replaces, checkedAt } = verified;
  return manager.transaction(async (db) => {
    async function lock(id: string): Promise<Entitlement | null> {
      await sql(db, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`${platform} ${id}`]);
      return db.findOneBy(EntitlementEntity, { platform, originalTransactionId: id });
    }

    const held = await lock(originalTransactionId);
    const earlier = replaces ? await lock(replaces) : null;
    const userId = await firstLiveUser(db, [verified.accountId, held?.userId, earlier?.userId, claimant]);
    if (claimant && userId !== claimant) throw new Refusal('purchase_other_account');
    if (!userId || held?.replaced) return false;
    // Two answers can arrive out of order, and the older must not undo a refund.
    if (held && held.checkedAt > checkedAt) return Number(held.expiresAt) > Date.now();

    const row = { platform, userId, productId, checkedAt };
    if (replaces && !earlier?.replaced) {
      await saveEntitlement(db, {
        ...row,
        originalTransactionId: replaces,
        expiresAt: checkedAt,
        replaced: true,
      });
    }
    if (!activeUntil && !held) return false;
    const endedAt = held?.expiresAt && held.expiresAt < checkedAt ? held.expiresAt : checkedAt;
    await saveEntitlement(db, {
      ...row,
      originalTransactionId,
      expiresAt: activeUntil ?? endedAt,
      replaced: false,
    });
    return activeUntil !== null;
  });
}
