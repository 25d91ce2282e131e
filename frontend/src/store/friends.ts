import type { EndpointInput } from '@odomark/core';
import { changeAccount } from './accountChange';
import { request } from './online';

export type Report = EndpointInput<'report'>['body'];

export async function requestFriend(username: string): Promise<void> {
  await changeAccount('requestFriend', { body: { username } });
}

export async function answerFriend(id: string, status: 'accepted' | 'declined'): Promise<void> {
  await changeAccount('answerFriend', { params: { id }, body: { status } });
}

export function removeFriend(id: string): Promise<void> {
  return changeAccount('removeFriend', { params: { id } });
}

export function setBlocked(userId: string, blocked: boolean): Promise<void> {
  return changeAccount(blocked ? 'blockUser' : 'unblockUser', { params: { id: userId } });
}

export function sendReport(body: Report): Promise<void> {
  return request('report', { body });
}
