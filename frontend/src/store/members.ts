import { holdsPlace, type Member, type Membership } from '@odomark/core';
import { useMembers, useProfile } from './account';
import { changeAccount } from './accountChange';
import { now } from './clock';
import { syncNow } from './online';

/** An invite by username is answered by its id, and a link by its code. */
export type InviteKey = { id: string } | { code: string };

/** Invites to other people's vehicles that wait for this user's answer. */
export function useInvitations(): Member[] {
  const userId = useProfile()?.id;
  return useMembers().filter(
    (member) => member.userId === userId && member.status === 'pending' && holdsPlace(member, now()),
  );
}

/** Without a username, the invite is a link. */
export function inviteMember(vehicleId: string, body: Membership & { username?: string }): Promise<Member> {
  return changeAccount('inviteMember', { params: { id: vehicleId }, body });
}

export async function editMember(id: string, body: Membership): Promise<void> {
  await changeAccount('editMember', { params: { id }, body });
}

export function removeMember(id: string): Promise<void> {
  return changeAccount('removeMember', { params: { id } });
}

/** What still waits on this phone is sent first, while the user has the right to. */
export async function leaveVehicle(memberId: string): Promise<void> {
  await syncNow();
  await removeMember(memberId);
}

export function acceptInvite(params: InviteKey): Promise<Member> {
  return 'id' in params
    ? changeAccount('acceptMember', { params })
    : changeAccount('acceptInvite', { params });
}

export function declineInvite(params: InviteKey): Promise<void> {
  return 'id' in params ? removeMember(params.id) : changeAccount('declineInvite', { params });
}
