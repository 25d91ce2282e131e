import type { EntityManager } from 'typeorm';
import { PhotoEntity } from '../../entities/photo';
import { SessionEntity } from '../../entities/signIn';
import { UserEntity } from '../../entities/user';
import { withdrawUser } from '../moderation/withdrawUser';

/** Ends every sign-in, takes the user's content away from others and frees their address and name. A job erases the rest. */
export function deleteAccount(manager: EntityManager, userId: string): Promise<void> {
  return manager.transaction(async (db) => {
    await withdrawUser(db, userId);
    await db.update(PhotoEntity, { ownerId: userId, state: 'attached' }, { state: 'discarded' });
    // Clearing the address holds off a sign-in that is under way, so no session can be added after these go.
    await db.update(
      UserEntity,
      { id: userId },
      { email: null, username: () => 'NULL', avatarKey: null, deletedAt: new Date() },
    );
    await db.delete(SessionEntity, { userId });
  });
}
