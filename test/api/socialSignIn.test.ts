import { createHash, randomUUID } from 'node:crypto';
import { SOCIAL_PROVIDERS, type SocialProvider } from '@odomark/core';
import { jwtVerify } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ecKeys } from '../../dev/server/keys';
import { createClient, startTestServer } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile({ environment: { LOG_LEVEL: 'error' } });

const verifier = 'known only to the app';
const challenge = createHash('sha256').update(verifier).digest('hex');
const returnUrl = 'odomark://sign-in';
const verified = () => ({ email: `${randomUUID()}@example.com`, verified: 'on' });

async function redirectOf(url: string | URL, init?: RequestInit) {
  return new URL((await fetch(url, { ...init, redirect: 'manual' })).headers.get('location')!);
}

/** Does what the browser would, and gives the link on which it returns to the app. */
async function visitProvider(provider: SocialProvider, chosen: Record<string, string>) {
  const { url } = await server.guest.call('startSocialSignIn', { body: { provider, challenge, returnUrl } });
  const next = await redirectOf(`${url}&${new URLSearchParams(chosen)}`);
  if (provider === 'google') return redirectOf(next);
  const { origin, pathname, searchParams } = new URL(next.searchParams.get('to')!);
  return redirectOf(origin + pathname, { method: 'POST', body: searchParams });
}

function finish(link: URL, proof = verifier) {
  return server.guest.attempt('finishSocialSignIn', {
    body: { code: link.searchParams.get('code'), verifier: proof },
  });
}

describe.each(SOCIAL_PROVIDERS)('signing in with %s', (provider) => {
  const signIn = async (chosen: Record<string, string>) =>
    (await finish(await visitProvider(provider, chosen))).body;

  it('makes an account, and finds it again after the address has changed', async () => {
    const sub = randomUUID();
    const first = await signIn({ ...verified(), sub });
    expect(first.newAccount).toBe(true);
    expect(await signIn({ ...verified(), sub })).toMatchObject({ newAccount: false, user: first.user });
  });

  it('joins an existing account on a verified address only', async () => {
    const { id, email } = await server.signIn();
    expect((await signIn({ email })).code).toBe('email_unverified');
    expect((await signIn({ email: email.toUpperCase(), verified: 'on' })).user.id).toBe(id);
  });

  it('returns a code that needs the app’s verifier and works once', async () => {
    const link = await visitProvider(provider, verified());
    expect((await finish(link, 'a guess')).body.code).toBe('social_failed');
    expect((await finish(link)).status).toBe(200);
    expect((await finish(link)).body.code).toBe('social_failed');
  });

  it('tells the app when the user cancels', async () => {
    expect((await visitProvider(provider, { email: '', cancel: 'yes' })).href).toBe(
      `${returnUrl}?error=cancelled`,
    );
  });
});

it.each([{ aud: 'another app' }, { iss: 'https://example.com' }, { nonce: 'replayed' }, { exp: 1 }])(
  'refuses an identity token with %j',
  async (claims) => {
    const bend = ({ payload }: { payload: object }) => Object.assign(payload, claims);
    server.provider.service.on('beforeTokenSigning', bend);
    onTestFinished(() => void server.provider.service.off('beforeTokenSigning', bend));
    expect((await finish(await visitProvider('google', verified()))).body.code).toBe('social_failed');
  },
);

it('returns to no address that the settings do not allow', async () => {
  const body = { provider: 'google', challenge, returnUrl: 'https://example.net/' };
  expect(await server.guest.attempt('startSocialSignIn', { body })).toMatchObject({
    status: 422,
    body: { fields: { returnUrl: expect.any(String) } },
  });
});

it('explains a callback that it did not start', async () => {
  const response = await server.guest.fetch('/auth/social/callback?code=1&state=2', { redirect: 'manual' });
  expect(response.status).toBe(422);
  expect(await response.text()).toContain('<p>That sign-in did not complete.');
});

it('revokes Apple’s token, with a signed client secret, when the account is erased', async () => {
  let issued = '';
  server.provider.service.once('beforeResponse', ({ body }) => (issued = body.refresh_token));
  const { body } = await finish(await visitProvider('apple', verified()));
  await createClient(server.url, body.accessToken).call('deleteAccount');
  await server.runJob('erase-accounts');

  expect(server.provider.revocations).toMatchObject([{ token: issued, client_id: 'local-apple' }]);
  expect(await jwtVerify(server.provider.revocations[0].client_secret, ecKeys.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'LOCALKEY' },
    payload: { iss: 'LOCALTEAM', sub: 'local-apple', aud: server.provider.environment.APPLE_ISSUER },
  });
});

it('waits three days for Apple, then erases the account anyway', async () => {
  const { body } = await finish(await visitProvider('apple', verified()));
  await createClient(server.url, body.accessToken).call('deleteAccount');
  const cutOff = await startTestServer({
    databaseUrl: server.databaseUrl,
    environment: { LOG_LEVEL: 'error', APPLE_ISSUER: `${server.url}/gone` },
  });
  onTestFinished(cutOff.close);
  const remains = () => server.query('SELECT FROM users WHERE id = $1', [body.user.id]);

  await expect(cutOff.runJob('erase-accounts')).rejects.toThrow('1 of 1 failed');
  expect(await remains()).toHaveLength(1);
  await server.query(`UPDATE users SET deleted_at = deleted_at - interval '73 hours'`);
  await cutOff.runJob('erase-accounts');
  expect(await remains()).toHaveLength(0);
});

it('gives a fresh account to someone who returns before their deleted one is erased', async () => {
  const person = verified();
  const { body: before } = await finish(await visitProvider('google', person));
  await createClient(server.url, before.accessToken).call('deleteAccount');
  const { body: after } = await finish(await visitProvider('google', person));
  await server.runJob('erase-accounts');
  expect((await createClient(server.url, after.accessToken).call('getProfile')).id).not.toBe(before.user.id);
});

it('offers only the providers that are configured', async () => {
  const environment = {
    GOOGLE_ISSUER: '',
    GOOGLE_CLIENT_ID: '',
    GOOGLE_CLIENT_SECRET: '',
    LOG_LEVEL: 'error',
  };
  const { guest, close } = await startTestServer({ environment, databaseUrl: server.databaseUrl });
  onTestFinished(close);
  expect((await guest.call('getConfig')).socialProviders).toEqual(['apple']);
  const { body } = await guest.attempt('startSocialSignIn', {
    body: { provider: 'google', challenge, returnUrl },
  });
  expect(body.code).toBe('social_failed');
});
