import { In, type EntityManager } from 'typeorm';
import { EntitlementEntity, type Entitlement } from '../../entities/entitlement';
import { UserEntity, type User } from '../../entities/user';
import { accountChanged } from '../changes/accountChanged';

/** A user's plan is that of their longest entitlement. */
async function settlePlan(db: EntityManager, user: User): Promise<void> {
  const longest = await db.findOne(EntitlementEntity, {
    where: { userId: user.id, replaced: false },
    order: { expiresAt: { direction: 'DESC', nulls: 'FIRST' } },
  });
  const plan = longest ? 'gtr' : 'free';
  const planExpiresAt = longest?.expiresAt ?? null;
  if (plan === user.plan && planExpiresAt?.getTime() === user.planExpiresAt?.getTime()) return;
  await db.update(UserEntity, { id: user.id }, { plan, planExpiresAt });
  await accountChanged(db, user.id);
}

/** Writes an entitlement, and with it the plan of its user and of anyone who held it before. */
export function saveEntitlement(manager: EntityManager, entitlement: Entitlement): Promise<void> {
  const { platform, originalTransactionId, userId } = entitlement;
  return manager.transaction(async (db) => {
    const before = await db.findOneBy(EntitlementEntity, { platform, originalTransactionId });
    const users = await db.find(UserEntity, {
      where: { id: In([userId, before?.userId ?? userId]) },
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
    await db.upsert(EntitlementEntity, entitlement, ['platform', 'originalTransactionId']);
    for (const user of users) await settlePlan(db, user);
  });
}

/** Gives Odomark GTR without a purchase, until `expiresAt` or with no end. It replaces an earlier grant. */
export function grantPlan(db: EntityManager, userId: string, expiresAt: Date | null): Promise<void> {
  return saveEntitlement(db, {
    platform: 'operator',
    originalTransactionId: userId,
    userId,
    productId: 'gtr',
    expiresAt,
    replaced: false,
    checkedAt: new Date(),
  });
}
