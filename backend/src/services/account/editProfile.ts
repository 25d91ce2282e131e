import {
  Refusal,
  firstStamps,
  mergeFields,
  stampOf,
  type EndpointReply,
  type EndpointRequest,
  type ProfileFields,
} from '@odomark/core';
import { violates } from '../../database/errors';
import { UserEntity } from '../../entities/user';
import type { Call } from '../../http/handler';
import { accountChanged } from '../changes/accountChanged';
import { toProfile } from './profile';
import { lockUser } from './users';

// What an account starts with was nobody's choice, so any edit beats it.
const UNEDITED = firstStamps({ at: 0 });

export function editProfile(
  call: Call,
  { updatedAt, ...edits }: EndpointRequest<'editProfile'>['body'],
): Promise<EndpointReply<'editProfile'>> {
  const { userId, deviceId, sequence } = call;
  const stamp = stampOf(
    { updatedAt, device: deviceId ?? undefined, sequence: sequence ?? undefined },
    Date.now(),
  );
  return call.db.transaction(async (db) => {
    const user = await lockUser(db, userId);
    const { accepted, lostFields, stamps } = mergeFields<ProfileFields>(
      user,
      { ...UNEDITED, ...user.stamps },
      edits,
      stamp,
    );
    if (Object.keys(accepted).length > 0) {
      const changes = {
        ...accepted,
        stamps,
        updatedAt: new Date(Math.max(stamp.at, user.updatedAt.getTime())),
      };
      await db.update(UserEntity, { id: userId }, changes).catch((error: unknown) => {
        throw violates(error, 'users_username')
          ? new Refusal('invalid', { username: 'usernameTaken' })
          : error;
      });
      await accountChanged(db, userId);
      Object.assign(user, changes);
    }
    return { ...toProfile(user, call.services.settings), lostFields };
  });
}
