import type { EntityManager } from 'typeorm';
import { EntitlementEntity } from '../../entities/entitlement';
import { UserEntity } from '../../entities/user';
import { lockUser } from '../account/users';

/** Runs a change to a user's entitlements, then sets their plan by the one that lasts longest. */
export async function changeEntitlements(
  manager: EntityManager,
  userId: string,
  change: (db: EntityManager) => Promise<unknown>,
): Promise<void> {
  await manager.transaction(async (db) => {
    const user = await lockUser(db, userId);
    await change(db);
    const longest = await db.findOne(EntitlementEntity, {
      where: { userId, replaced: false },
      order: { expiresAt: { direction: 'DESC', nulls: 'FIRST' } },
    });
    const plan = longest ? 'gtr' : 'free';
    const planExpiresAt = longest?.expiresAt ?? null;
    if (plan === user.plan && planExpiresAt?.getTime() === user.planExpiresAt?.getTime()) return;
    await db.update(UserEntity, { id: userId }, { plan, planExpiresAt });
  });
}

/** Gives Odomark GTR without a purchase, until `expiresAt` or with no end. It replaces an earlier grant. */
export async function grantPlan(
  manager: EntityManager,
  userId: string,
  expiresAt: Date | null,
): Promise<void> {
  const grant = { originalTransactionId: userId, userId, productId: 'gtr', expiresAt, checkedAt: new Date() };
  await changeEntitlements(manager, userId, (db) =>
    db.upsert(EntitlementEntity, { platform: 'operator', ...grant }, ['platform', 'originalTransactionId']),
  );
}
