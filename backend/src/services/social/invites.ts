import { randomBytes, randomUUID } from 'node:crypto';
import {
  acceptedMembers,
  invitationSchema,
  invitedMembers,
  requireMemberRole,
  requireOpenInvite,
  type Invitation,
  type Invitee,
  type Member,
  type Membership,
  type StoredMember,
} from '@odomark/core';
import { Not, type EntityManager } from 'typeorm';
import { inTransaction } from '../../database/inTransaction';
import { MemberEntity } from '../../entities/sharing';
import type { Call } from '../../http/handler';
import { requireRight } from '../access/standingOn';
import { readProfile } from '../account/profile';
import { lockCounters, revise } from '../changes/counters';
import { lockMember, storeMembers } from './members';
import { lockNamedUser, requireUser } from './people';
import { readLinkInvite, readMember } from './readMembers';

const CODE_BYTES = 16;

function liveMembers(db: EntityManager, vehicleId: string): Promise<StoredMember[]> {
  return db.findBy(MemberEntity, { vehicleId, status: Not('revoked') });
}

async function inviteeOf({ db, userId }: Call, invite: Member): Promise<Invitee> {
  const { relation } = await requireUser(db, userId, invite.owner.id);
  return {
    id: userId,
    relation,
    sharedVehicles: await db.countBy(MemberEntity, { userId, status: 'accepted' }),
  };
}

export function inviteMember(
  outer: Call,
  vehicleId: string,
  { username, ...rights }: Membership & { username?: string },
): Promise<Member> {
  return inTransaction(outer, async (call) => {
    const { db, userId, services } = call;
    const vehicle = { kind: 'vehicles', id: vehicleId } as const;
    await requireRight(db, userId, 'manageMembers', vehicle);
    const invitee = username === undefined ? null : await lockNamedUser(db, userId, username);
    await lockCounters(db, 'vehicle', [vehicleId]);
    await requireRight(db, userId, 'invite', vehicle);

    const inviteCode = invitee ? null : randomBytes(CODE_BYTES).toString('hex');
    const invite = { ...rights, id: randomUUID(), vehicleId, userId: invitee?.id ?? null, inviteCode };
    const { plan } = await readProfile(db, services.settings, userId);
    await storeMembers(db, invitedMembers(invite, await liveMembers(db, vehicleId), plan, Date.now()));
    return readMember(call, invite.id);
  });
}

async function accept(call: Call, invite: Member): Promise<Member> {
  const { db, userId } = call;
  await lockCounters(db, 'user', [userId, invite.owner.id]);
  await requireUser(db, userId, userId);
  const stored = await lockMember(db, invite);
  const members = await liveMembers(db, invite.vehicleId);
  await storeMembers(db, acceptedMembers(stored, await inviteeOf(call, invite), members, Date.now()));
  // Should a restore undo this, only the user's own counter is left to show it.
  await revise(db, 'user', [userId]);
  return readMember(call, invite.id);
}

export function acceptMember(outer: Call, id: string): Promise<Member> {
  return inTransaction(outer, async (call) => {
    const invite = await readMember(call, id);
    requireMemberRole(['member'], invite, invite.owner.id, call.userId);
    return accept(call, invite);
  });
}

export function acceptLink(outer: Call, code: string): Promise<Member> {
  return inTransaction(outer, async (call) => accept(call, await readLinkInvite(call, code)));
}

export async function readInvitation(call: Call, code: string): Promise<Invitation> {
  const invite = await readLinkInvite(call, code);
  requireOpenInvite(invite, await inviteeOf(call, invite), Date.now());
  return invitationSchema.parse(invite);
}

export function declineLink(outer: Call, code: string): Promise<void> {
  return inTransaction(outer, async (call) => {
    const invite = await readLinkInvite(call, code);
    const stored = await lockMember(call.db, invite);
    requireOpenInvite(stored, await inviteeOf(call, invite), Date.now());
    await storeMembers(call.db, [{ ...stored, status: 'revoked' }]);
  });
}
