import type { EntityManager } from 'typeorm';
import { UserEntity } from '../entities/user';
import { lockUser, randomUsername } from '../services/account/users';
import { accountChanged } from '../services/changes/accountChanged';
import { discardPhotosOf } from '../services/photos/discard';

/** Takes down a username and an avatar, and gives the new name. */
export function resetProfile(manager: EntityManager, id: string): Promise<string> {
  return manager.transaction(async (db) => {
    const username = randomUsername();
    await lockUser(db, id);
    await db.update(UserEntity, { id }, { username, avatarKey: null });
    await discardPhotosOf(db, 'avatar', [id]);
    await accountChanged(db, id);
    return username;
  });
}
