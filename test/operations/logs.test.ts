import { expect, it, vi } from 'vitest';
import { add, BODIES, creation } from '../support/entries';
import { invitation } from '../support/people';
import { serverForFile } from '../support/serverForFile';

const lines: string[] = [];
const server = serverForFile({ environment: { LOG_LEVEL: 'debug' }, onLog: (line) => lines.push(line) });

const lineOf = (requestId: string) =>
  vi.waitFor(() => JSON.parse(lines.findLast((line) => line.includes(requestId))!));

it('logs each request under the id that its answer carries', async () => {
  const { headers } = await server.guest.attempt('getProfile');
  expect(await lineOf(headers.get('x-request-id')!)).toMatchObject({
    method: 'GET',
    route: '/api/me',
    status: 401,
  });
  await server.guest.call('health', {}, { 'x-request-id': 'given-by-nginx' });
  expect(await lineOf('given-by-nginx')).toMatchObject({ status: 204 });
});

it('logs no token, code, address or place, even when a query fails', async () => {
  const user = await server.signIn();
  const { inviteCode, inviteUrl } = await user.call('inviteMember', invitation(await add(user, 'Vehicle')));
  await fetch(inviteUrl!);
  await user.fetch(`/invites/${inviteCode}`);
  await user.fetch(`/mistyped/${inviteCode}?token=${user.session.accessToken}`);
  await user.call('refresh', { body: user.session });

  // PostgreSQL's answer to a broken constraint quotes the whole row.
  await server.query('ALTER TABLE protection_zones ADD CONSTRAINT broken CHECK (false)');
  const failed = await user.attempt('putRoute', creation('Route', { visibility: 'public' }));
  expect(failed).toMatchObject({ status: 500, body: { code: 'server_error' } });

  const log = lines.join('');
  expect(log).toContain('violates check constraint');
  const { accessToken, refreshToken } = user.session;
  for (const secret of [
    accessToken,
    refreshToken,
    inviteCode,
    user.email,
    BODIES.Route.polyline.slice(0, 12),
  ]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`"${server.mail.latest(user.email)!.code}|\\b(47|48)\\.\\d{3}`));
});
