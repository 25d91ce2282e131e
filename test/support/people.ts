import { at } from './entries';

export async function subscriber(server) {
  const user = await server.signIn();
  await server.grantPlan(user.email);
  return user;
}

export async function befriend(asker, asked) {
  const request = await asker.call('requestFriend', { body: { username: asked.username } });
  return asked.call('answerFriend', { ...at(request), body: { status: 'accepted' } });
}

export function invitation(vehicle, fields = {}) {
  return { ...at(vehicle), body: { canRoute: true, recordsAccess: 'edit', ...fields } };
}

export async function addMember(owner, vehicle, user, rights = {}) {
  const invite = await owner.call(
    'inviteMember',
    invitation(vehicle, { ...rights, username: user.username }),
  );
  return user.call('acceptMember', at(invite));
}
