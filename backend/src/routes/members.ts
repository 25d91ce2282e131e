import type { Handlers } from '../http/handler';
import {
  acceptLink,
  acceptMember,
  declineLink,
  inviteMember,
  readInvitation,
} from '../services/social/invites';
import { editMember, removeMember } from '../services/social/members';
import { listMembers } from '../services/social/readMembers';

export const memberHandlers = {
  listMembers: async ({ params }, call) => ({ items: await listMembers(call, params.id), cursor: null }),
  inviteMember: ({ params, body }, call) => inviteMember(call, params.id, body),
  editMember: ({ params, body }, call) => editMember(call, params.id, body),
  acceptMember: ({ params }, call) => acceptMember(call, params.id),
  removeMember: ({ params }, call) => removeMember(call, params.id),
  getInvite: ({ params }, call) => readInvitation(call, params.code),
  acceptInvite: ({ params }, call) => acceptLink(call, params.code),
  declineInvite: ({ params }, call) => declineLink(call, params.code),
} satisfies Handlers;
