import { PLAN_LIMITS, type Relation } from '../access';
import { DAY_MS } from '../calendar';
import { Refusal } from '../messages';
import {
  INVITE_LIFETIME_DAYS,
  LIMITS,
  grantsAnything,
  holdsPlace,
  type Member,
  type Membership,
  type Plan,
} from '../model';

/** A link invite has a code, and no user until someone accepts it. */
export type StoredMember = Omit<Member, 'vehicleName' | 'owner' | 'user' | 'inviteUrl'>;

/** Who answers an invite, and how they stand to the vehicle's owner. */
export interface Invitee {
  id: string;
  relation: Relation;
  /** How many vehicles they are a member of. */
  sharedVehicles: number;
}

function requireRights<Rights extends Membership>(rights: Rights): Rights {
  if (!grantsAnything(rights)) throw new Refusal('invalid', { recordsAccess: 'noRights' });
  return rights;
}

/** A user has one live row on a vehicle, so a new one withdraws any invite that they had not answered. */
function withdrawn(members: readonly StoredMember[], successor: StoredMember): StoredMember[] {
  return members
    .filter(({ id, userId }) => id !== successor.id && userId !== null && userId === successor.userId)
    .filter(({ status }) => status === 'pending')
    .map((member) => ({ ...member, status: 'revoked' }));
}

/** The rows to store, in order, with the new invite last. `members` are the vehicle's, and `plan` its owner's. */
export function invitedMembers(
  invite: Omit<StoredMember, 'status' | 'expiresAt' | 'createdAt'>,
  members: readonly StoredMember[],
  plan: Plan,
  now: number,
): StoredMember[] {
  requireRights(invite);
  const placed = members.filter((member) => holdsPlace(member, now));
  if (invite.userId && placed.some(({ userId }) => userId === invite.userId))
    throw new Refusal('already_member');
  if (placed.length >= PLAN_LIMITS[plan].collaboratorsPerVehicle) throw new Refusal('collaborator_limit');
  const member: StoredMember = {
    ...invite,
    status: 'pending',
    createdAt: new Date(now).toISOString(),
    expiresAt: new Date(now + INVITE_LIFETIME_DAYS * DAY_MS).toISOString(),
  };
  return [...withdrawn(members, member), member];
}

export function requireOpenInvite(invite: StoredMember, { relation }: Invitee, now: number): void {
  if (invite.status !== 'pending' || !holdsPlace(invite, now) || relation === 'blocked') {
    throw new Refusal('invite_unusable');
  }
}

/** The rows to store, in order. None when this user has already accepted it, as after a lost reply. */
export function acceptedMembers(
  invite: StoredMember,
  invitee: Invitee,
  members: readonly StoredMember[],
  now: number,
): StoredMember[] {
  const current = members.find(({ userId, status }) => userId === invitee.id && status === 'accepted');
  if (current?.id === invite.id) return [];
  requireOpenInvite(invite, invitee, now);
  if (current || invitee.relation === 'owner') throw new Refusal('already_member');
  if (invitee.sharedVehicles >= LIMITS.sharedVehicles) throw new Refusal('shared_vehicles_full');
  const member: StoredMember = { ...invite, userId: invitee.id, status: 'accepted' };
  return [...withdrawn(members, member), member];
}

/** A member's row concerns the vehicle's owner and that member. To anyone else it does not exist. */
export function requireMemberRole(
  roles: readonly ('owner' | 'member')[],
  member: Pick<StoredMember, 'userId'>,
  ownerId: string,
  userId: string,
): void {
  if (userId !== ownerId && userId !== member.userId) throw new Refusal('not_found');
  if (!roles.includes(userId === ownerId ? 'owner' : 'member')) throw new Refusal('forbidden');
}

export function editedMember(member: StoredMember, rights: Partial<Membership>): StoredMember {
  if (member.status === 'revoked') throw new Refusal('not_found');
  return requireRights({ ...member, ...rights });
}

/** Only the owner is ever served a link invite, and its code only while it can be used. */
export function servedInviteCode({
  status,
  inviteCode,
}: Pick<StoredMember, 'status' | 'inviteCode'>): string | null {
  return status === 'pending' ? inviteCode : null;
}
