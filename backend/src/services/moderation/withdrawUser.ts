import { RECORD_KINDS } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { sql } from '../../database/sql';
import { RouteEntity, ZoneEntity } from '../../entities/route';
import { BlockEntity, FriendshipEntity, LikeEntity, MemberEntity } from '../../entities/sharing';
import { lockUser } from '../account/users';
import { usersShowing, vehiclesShowing } from '../changes/accountChanged';
import { lockCounters, lockFoundUsers, revise } from '../changes/counters';
import { deleteVehicles, driversOf, ownedVehicleIds } from '../entries/deleteVehicles';
import { resendRows } from '../entries/storeRows';

/**
 * Removes all that others can see of a user, in the transaction that deletes the account.
 * Their records on other people's vehicles stay, with no author. So do other people's routes on theirs.
 */
export async function withdrawUser(db: EntityManager, userId: string): Promise<void> {
  await lockUser(db, userId);
  const userIds = await lockFoundUsers(db, async () => [
    ...(await usersShowing(db, userId)),
    ...(await driversOf(db, userId)),
  ]);
  const vehicleIds = await vehiclesShowing(db, userId);
  await lockCounters(db, 'vehicle', vehicleIds);

  await db.delete(RouteEntity, { userId });
  await db.delete(ZoneEntity, { userId });
  await db.delete(LikeEntity, { userId });
  await db.delete(MemberEntity, { userId });
  await db.delete(FriendshipEntity, [{ requesterId: userId }, { addresseeId: userId }]);
  await db.delete(BlockEntity, [{ blockerId: userId }, { blockedId: userId }]);
  await deleteVehicles(db, userId, await ownedVehicleIds(db, userId));
  for (const kind of RECORD_KINDS) {
    const disown = `UPDATE ${kind} SET created_by = NULL WHERE created_by = $1 RETURNING id, vehicle_id AS "holderId"`;
    await resendRows(db, kind, await sql(db, disown, [userId]));
  }
  await revise(db, 'user', userIds);
  await revise(db, 'vehicle', vehicleIds);
}
