import { Refusal } from '@odomark/core';
import { In, Not } from 'typeorm';
import { inTransaction } from '../../database/inTransaction';
import { sql } from '../../database/sql';
import { PhotoEntity, type Photo } from '../../entities/photo';
import type { Call } from '../../http/handler';
import { discardPhotosOf } from './discard';
import { PHOTO_SIZES } from './photoStore';
import type { Renditions } from './render';
import { changeTargetPhotos, requireRoom, requireTargetRight, type Target } from './targets';

/** Takes the key for this user and target, or renews an earlier claim to it. */
async function claim({ db, userId }: Call, target: Target, key: string): Promise<Photo['state']> {
  const [row] = await sql<Pick<Photo, 'state'>>(
    db,
    `INSERT INTO photos AS p (key, owner_id, target_kind, target_id, state) VALUES ($1, $2, $3, $4, 'arriving')
     ON CONFLICT (key) DO UPDATE SET changed_at = now()
     WHERE (p.owner_id, p.target_kind, p.target_id) = ($2, $3, $4)
     RETURNING state`,
    [key, userId, target.targetKind, target.targetId],
  );
  if (!row) throw new Refusal('invalid', { key: 'invalid' });
  return row.state;
}

function attach(outer: Call, target: Target, key: string): Promise<void> {
  return inTransaction(outer, (call) => {
    const { db } = call;
    return changeTargetPhotos(call, target, async (keys) => {
      if (!(await db.existsBy(PhotoEntity, { key, state: 'arriving' }))) return keys;
      await requireRoom(call, target, keys.length);
      if (target.targetKind === 'avatar') await discardPhotosOf(db, 'avatar', [target.targetId]);
      await db.update(PhotoEntity, { key }, { state: 'attached' });
      return [...keys, key];
    });
  });
}

/** A repeat changes nothing, even once the photo has been deleted. `receive` is called only if there is room. */
export async function addPhoto(
  call: Call,
  target: Target,
  key: string,
  receive: () => Promise<Renditions>,
): Promise<void> {
  const { db, services, userId } = call;
  const earlier = await db.findOneBy(PhotoEntity, { key, ownerId: userId, ...target });
  if (earlier && earlier.state !== 'arriving') return;
  await requireTargetRight(call, 'edit', target);
  await requireRoom(
    call,
    target,
    await db.countBy(PhotoEntity, { ...target, state: 'attached', key: Not(key) }),
  );

  const renditions = await receive();
  if ((await claim(call, target, key)) !== 'arriving') return;
  try {
    await Promise.all(PHOTO_SIZES.map((size) => services.photos.write(key, size, renditions[size])));
    await attach(call, target, key);
  } finally {
    // The photo or its account may have been deleted, and its files removed, while these were being written.
    const isWanted = await db.existsBy(PhotoEntity, { key, state: In(['arriving', 'attached']) });
    if (!isWanted) await services.photos.remove(key);
  }
}
