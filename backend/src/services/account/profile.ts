import { Refusal, activePlan, photoPath, type Profile } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { UserEntity, type User } from '../../entities/user';
import type { Settings } from '../../settings';

export function toProfile(user: User, { publicUrl }: Settings): Profile {
  const planExpiresAt = user.planExpiresAt?.toISOString() ?? null;
  return {
    id: user.id,
    email: user.email,
    username: user.username,
    avatarKey: user.avatarKey,
    avatarUrl: user.avatarKey && `${publicUrl}/api${photoPath(user.avatarKey, 'thumbnail')}`,
    units: user.units,
    distanceUnit: user.distanceUnit,
    volumeUnit: user.volumeUnit,
    economyUnit: user.economyUnit,
    energyEconomyUnit: user.energyEconomyUnit,
    defaultVisibility: user.defaultVisibility,
    language: user.language,
    plan: activePlan({ plan: user.plan, planExpiresAt }, Date.now()),
    planExpiresAt,
    updatedAt: user.updatedAt.toISOString(),
  };
}

export async function readProfile(db: EntityManager, settings: Settings, userId: string): Promise<Profile> {
  const user = await db.findOneBy(UserEntity, { id: userId });
  if (!user) throw new Refusal('unauthorized');
  return toProfile(user, settings);
}
