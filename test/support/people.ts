import type { Membership } from '@odomark/core';
import type { TestUser } from './client';
import { at, type Identified } from './entries';
import type { TestServer } from './server';

export async function subscriber(server: TestServer) {
  const user = await server.signIn();
  await server.grantPlan(user.email);
  return user;
}

export async function befriend(asker: TestUser, asked: TestUser) {
  const request = await asker.call('requestFriend', { body: { username: asked.username } });
  return asked.call('answerFriend', { ...at(request), body: { status: 'accepted' } });
}

export function invitation(vehicle: Identified, fields = {}) {
  return { ...at(vehicle), body: { canRoute: true, recordsAccess: 'edit' as const, ...fields } };
}

export async function addMember(
  owner: TestUser,
  vehicle: Identified,
  user: TestUser,
  rights: Partial<Membership> = {},
) {
  const invite = await owner.call(
    'inviteMember',
    invitation(vehicle, { ...rights, username: user.username }),
  );
  return user.call('acceptMember', at(invite));
}
