import {
  editedMember,
  requireMemberRole,
  Refusal,
  type Member,
  type Membership,
  type StoredMember,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { inTransaction } from '../../database/inTransaction';
import { MemberEntity } from '../../entities/sharing';
import type { Call } from '../../http/handler';
import { lockCounters, revise } from '../changes/counters';
import { readMember } from './readMembers';

/** Locks the member's vehicle, and gives the row as it stands then. */
export async function lockMember(db: EntityManager, { id, vehicleId }: Member): Promise<StoredMember> {
  await lockCounters(db, 'vehicle', [vehicleId]);
  const member = await db.findOneBy(MemberEntity, { id });
  if (!member) throw new Refusal('not_found');
  return member;
}

export async function storeMembers(db: EntityManager, members: readonly StoredMember[]): Promise<void> {
  for (const member of members) {
    await db.upsert(MemberEntity, member, ['id']);
    await revise(db, 'vehicle', [member.vehicleId]);
  }
}

export function editMember(outer: Call, id: string, rights: Partial<Membership>): Promise<Member> {
  return inTransaction(outer, async (call) => {
    const member = await readMember(call, id);
    requireMemberRole(['owner'], member, member.owner.id, call.userId);
    await storeMembers(call.db, [editedMember(await lockMember(call.db, member), rights)]);
    return readMember(call, id);
  });
}

/** The owner revokes; the member declines or leaves. */
export function removeMember(outer: Call, id: string): Promise<void> {
  return inTransaction(outer, async (call) => {
    const member = await readMember(call, id);
    requireMemberRole(['owner', 'member'], member, member.owner.id, call.userId);
    await storeMembers(call.db, [{ ...(await lockMember(call.db, member)), status: 'revoked' }]);
  });
}
