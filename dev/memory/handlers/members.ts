import {
  Refusal,
  acceptedMembers,
  editedMember,
  invitationSchema,
  invitedMembers,
  requireMemberRole,
  requireOpenInvite,
  type Invitee,
  type Member,
  type StoredMember,
} from '@odomark/core';
import { found, membersOf, ownerIdOf, planOf } from '../lookups';
import { memberFor } from '../served';
import { otherUserId, relationTo, requireRight } from '../standings';
import type { Call, Handlers } from '../state';

function keep(call: Call, id: string, members: StoredMember[]): Member {
  for (const member of members) call.state.members.set(member.id, member);
  return memberFor(call, found(call.state.members.get(id)));
}

function memberAs(roles: ('owner' | 'member')[], { state, userId }: Call, id: string): StoredMember {
  const member = found(state.members.get(id));
  requireMemberRole(roles, member, ownerIdOf(state, member), userId);
  return member;
}

function inviteeOf(call: Call, invite: StoredMember): Invitee {
  const places = membersOf(call.state).filter(
    ({ userId, status }) => userId === call.userId && status === 'accepted',
  );
  return {
    id: call.userId,
    relation: relationTo(call, ownerIdOf(call.state, invite)),
    sharedVehicles: places.length,
  };
}

function linkInvite({ state }: Call, code: string): StoredMember {
  const invite = membersOf(state).find(({ inviteCode }) => inviteCode === code);
  if (!invite) throw new Refusal('invite_unusable');
  return invite;
}

function openLinkInvite(call: Call, code: string): StoredMember {
  const invite = linkInvite(call, code);
  requireOpenInvite(invite, inviteeOf(call, invite), Date.now());
  return invite;
}

function accept(call: Call, invite: StoredMember): Member {
  return keep(
    call,
    invite.id,
    acceptedMembers(invite, inviteeOf(call, invite), membersOf(call.state, invite.vehicleId), Date.now()),
  );
}

function revoke(member: StoredMember): void {
  member.status = 'revoked';
}

export const memberHandlers = {
  editMember: ({ params: { id }, body }, call) =>
    keep(call, id, [editedMember(memberAs(['owner'], call, id), body)]),
  acceptMember: ({ params }, call) => accept(call, memberAs(['member'], call, params.id)),
  removeMember: ({ params }, call) => revoke(memberAs(['owner', 'member'], call, params.id)),
  getInvite: ({ params }, call) => invitationSchema.parse(memberFor(call, openLinkInvite(call, params.code))),
  acceptInvite: ({ params }, call) => accept(call, linkInvite(call, params.code)),
  declineInvite: ({ params }, call) => revoke(openLinkInvite(call, params.code)),

  listMembers({ params }, call) {
    requireRight(call, 'manageMembers', 'vehicles', params.id);
    return { items: membersOf(call.state, params.id).map((member) => memberFor(call, member)), cursor: null };
  },

  inviteMember({ params: { id: vehicleId }, body: { username, ...rights } }, call) {
    requireRight(call, 'invite', 'vehicles', vehicleId);
    const userId = username === undefined ? null : otherUserId(call, username);
    const invite = {
      ...rights,
      id: crypto.randomUUID(),
      vehicleId,
      userId,
      inviteCode: userId ? null : crypto.randomUUID(),
    };
    return keep(
      call,
      invite.id,
      invitedMembers(invite, membersOf(call.state, vehicleId), planOf(call.state, call.userId), Date.now()),
    );
  },
} satisfies Partial<Handlers>;
