import { mostPhotos, requirePermission, tooManyPhotos, type Action, type Relation } from '@odomark/core';
import { sql } from '../../database/sql';
import type { Photo } from '../../entities/photo';
import { UserEntity } from '../../entities/user';
import type { Call } from '../../http/handler';
import { relationSql } from '../access/relations';
import { requireRight } from '../access/standingOn';
import { readProfile } from '../account/profile';
import { lockUser } from '../account/users';
import { accountChanged } from '../changes/accountChanged';
import { changePhotoKeys } from '../entries/changePhotoKeys';

/** The vehicle, route or user that a photo is of. */
export type Target = Pick<Photo, 'targetKind' | 'targetId'>;

const RELATION = `SELECT ${relationSql('$2::uuid')} AS relation`;

/** A photo has the rights of its target. An avatar goes wherever its username does: to all but the blocked. */
export async function requireTargetRight(
  { db, userId }: Call,
  action: Action,
  target: Target,
): Promise<void> {
  const { targetKind: kind, targetId: id } = target;
  if (kind !== 'avatar') return requireRight(db, userId, action, { kind, id });
  const [row] = await sql<{ relation: Relation }>(db, RELATION, [userId, id]);
  requirePermission(action, { relation: row?.relation ?? 'blocked', visibility: 'public' });
}

export async function requireRoom(call: Call, { targetKind }: Target, held: number): Promise<void> {
  if (targetKind === 'avatar') return;
  const { plan } = await readProfile(call.db, call.services.settings, call.userId);
  if (held >= mostPhotos(targetKind, plan)) throw tooManyPhotos(targetKind);
}

/** Locks the target for the rest of the transaction and rewrites its photos. Of an avatar's, the last is kept. */
export async function changeTargetPhotos(
  { db, userId }: Call,
  { targetKind: kind, targetId: id }: Target,
  change: (keys: string[]) => Promise<string[]>,
): Promise<void> {
  if (kind !== 'avatar') return changePhotoKeys(db, userId, { kind, id }, change);
  const { avatarKey } = await lockUser(db, userId);
  const keys = await change(avatarKey ? [avatarKey] : []);
  await db.update(UserEntity, { id: userId }, { avatarKey: keys.at(-1) ?? null });
  await accountChanged(db, userId);
}
