import { z } from 'zod';
import { RECORDS_ACCESS } from './choices';
import { idSchema, instantSchema } from './fields';
import { userSummarySchema } from './user';

export const INVITE_LIFETIME_DAYS = 7;

export const membershipSchema = z.object({ canRoute: z.boolean(), recordsAccess: z.enum(RECORDS_ACCESS) });

/** What the invited person is shown before they accept. */
export const invitationSchema = membershipSchema.extend({
  id: idSchema,
  vehicleId: idSchema,
  vehicleName: z.string(),
  owner: userSummarySchema,
  expiresAt: instantSchema,
});

export const memberSchema = invitationSchema.extend({
  userId: idSchema.nullable(),
  user: userSummarySchema.nullable(),
  status: z.enum(['pending', 'accepted', 'revoked']),
  /** The code and its link go to the owner alone, while a link invite is pending. */
  inviteCode: z.string().nullable(),
  inviteUrl: z.string().nullable(),
  createdAt: instantSchema,
});

export type Membership = z.infer<typeof membershipSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type Member = z.infer<typeof memberSchema>;

export function grantsAnything({ canRoute, recordsAccess }: Membership): boolean {
  return canRoute || recordsAccess !== 'none';
}

/** Accepted members and invites that can still be accepted count toward the collaborator limit. */
export function holdsPlace(member: Pick<Member, 'status' | 'expiresAt'>, now: number): boolean {
  return member.status === 'accepted' || (member.status === 'pending' && Date.parse(member.expiresAt) > now);
}
