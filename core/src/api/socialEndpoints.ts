import { z } from 'zod';
import {
  LIMITS,
  REPORT_REASONS,
  friendshipSchema,
  idSchema,
  invitationSchema,
  memberSchema,
  membershipSchema,
  protectionRadiusSchema,
  routeDetailSchema,
  sharedRouteSchema,
  text,
  userSummarySchema,
  usernameSchema,
  vehicleSchema,
} from '../model';
import { byId, pageOf, pageQuery, type Endpoint } from './shapes';

const byCode = z.object({ code: text() });
const likes = sharedRouteSchema.pick({ likeCount: true, liked: true });

export const socialEndpoints = {
  /** `friends` leaves out strangers' public routes. */
  feed: {
    method: 'GET',
    path: '/feed',
    query: pageQuery.extend({ scope: z.enum(['all', 'friends']).default('all') }),
    reply: pageOf(sharedRouteSchema),
  },
  /** The owner's route as others are served it, or would be with protection at `radiusM`. */
  previewRoute: {
    method: 'GET',
    path: '/routes/:id/preview',
    params: byId,
    query: z.object({ radiusM: z.coerce.number<number>().pipe(protectionRadiusSchema).optional() }),
    reply: routeDetailSchema,
  },
  likeRoute: { method: 'PUT', path: '/routes/:id/like', params: byId, reply: likes },
  unlikeRoute: { method: 'DELETE', path: '/routes/:id/like', params: byId, reply: likes },
  findUsers: {
    method: 'GET',
    path: '/users',
    query: z.object({ username: usernameSchema }),
    reply: pageOf(userSummarySchema),
  },
  getUser: {
    method: 'GET',
    path: '/users/:id',
    params: byId,
    reply: userSummarySchema.extend({ vehicles: z.array(vehicleSchema) }),
  },
  listUserRoutes: {
    method: 'GET',
    path: '/users/:id/routes',
    params: byId,
    query: pageQuery,
    reply: pageOf(sharedRouteSchema),
  },
  listFriendships: { method: 'GET', path: '/friendships', reply: pageOf(friendshipSchema) },
  requestFriend: {
    method: 'POST',
    path: '/friendships',
    body: z.object({ username: usernameSchema }),
    reply: friendshipSchema,
  },
  answerFriend: {
    method: 'PATCH',
    path: '/friendships/:id',
    params: byId,
    body: z.object({ status: z.enum(['accepted', 'declined']) }),
    reply: friendshipSchema,
  },
  /** Cancels a request or ends a friendship. */
  removeFriend: { method: 'DELETE', path: '/friendships/:id', params: byId },
  blockUser: { method: 'PUT', path: '/blocks/:id', params: byId },
  unblockUser: { method: 'DELETE', path: '/blocks/:id', params: byId },
  report: {
    method: 'POST',
    path: '/reports',
    body: z.object({
      subject: z.enum(['route', 'user']),
      subjectId: idSchema,
      reason: z.enum(REPORT_REASONS),
      note: text(LIMITS.noteLength).default(''),
    }),
  },
  listMembers: { method: 'GET', path: '/vehicles/:id/members', params: byId, reply: pageOf(memberSchema) },
  /** Without a username, the invite is a link. */
  inviteMember: {
    method: 'POST',
    path: '/vehicles/:id/members',
    params: byId,
    body: membershipSchema.extend({ username: usernameSchema.optional() }),
    reply: memberSchema,
  },
  editMember: {
    method: 'PATCH',
    path: '/members/:id',
    params: byId,
    body: membershipSchema.partial(),
    reply: memberSchema,
  },
  acceptMember: { method: 'POST', path: '/members/:id/accept', params: byId, reply: memberSchema },
  /** The owner revokes; the member declines or leaves. */
  removeMember: { method: 'DELETE', path: '/members/:id', params: byId },
  getInvite: { method: 'GET', path: '/invites/:code', params: byCode, reply: invitationSchema },
  acceptInvite: { method: 'POST', path: '/invites/:code/accept', params: byCode, reply: memberSchema },
  declineInvite: { method: 'DELETE', path: '/invites/:code', params: byCode },
} satisfies Record<string, Endpoint>;
