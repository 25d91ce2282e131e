import { DAY_MS } from '@odomark/core';
import { IsNull, Not } from 'typeorm';
import { PhotoEntity } from '../entities/photo';
import { UserEntity } from '../entities/user';
import type { Services } from '../serverServices';
import { revokeProviderTokens } from '../services/auth/socialIdentities';
import { forEachItem } from './forEachItem';

// Apple being out of reach may delay an erasure, but never beyond this.
const REVOCATION_PATIENCE_MS = 3 * DAY_MS;

/** Removes what is left of deleted accounts. Rows in other tables follow the user's by their foreign keys. */
export async function eraseAccounts(services: Services): Promise<void> {
  const db = services.dataSource.manager;
  const deleted = await db.find(UserEntity, { withDeleted: true, where: { deletedAt: Not(IsNull()) } });
  await forEachItem(deleted, async ({ id, deletedAt }) => {
    await revokeProviderTokens(services, id).catch((err: unknown) => {
      if (Date.now() - Number(deletedAt) < REVOCATION_PATIENCE_MS) throw err;
      services.log.warn({ err }, 'provider token not revoked');
    });
    for (const { key } of await db.findBy(PhotoEntity, { ownerId: id })) await services.photos.remove(key);
    await db.delete(UserEntity, { id });
  });
}
