import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer } from '../../support';
import { at } from './entries';

/** One server for the file's tests. Each test makes its own users. */
export function serverForFile() {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer()));
  afterAll(() => server.close());
  return server;
}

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
