import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClient } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

async function mailedCode(email = `${randomUUID()}@example.com`, headers = {}) {
  await server.guest.call('requestCode', { body: { email } }, headers);
  return { email, code: server.mail.latest(email)!.code! };
}
const another = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const signIn = (body: object) => server.guest.attempt('signIn', { body });
const refresh = (refreshToken: string) => server.guest.attempt('refresh', { body: { refreshToken } });

describe('signing in by e-mail', () => {
  it('makes a free, private account whose username says nothing of the address', async () => {
    const { body } = await signIn(await mailedCode('first.last@example.com'));
    expect(body).toMatchObject({ newAccount: true, user: { plan: 'free', defaultVisibility: 'private' } });
    expect(body.user.username).toMatch(/^driver\d+$/);
  });

  it('finds the same account however the address is typed', async () => {
    const user = await server.signIn('typed@example.com');
    const { body } = await signIn(await mailedCode('  Typed@Example.COM '));
    expect(body).toMatchObject({ newAccount: false, user: { id: user.id } });
  });

  it('takes a code once, even from ten requests at a time', async () => {
    const proof = await mailedCode();
    const answers = await Promise.all(Array.from({ length: 10 }, () => signIn(proof)));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries answers the right code with %i', async (tries, status) => {
    const proof = await mailedCode();
    await Promise.all(Array.from({ length: tries }, () => signIn({ ...proof, code: another(proof.code) })));
    expect((await signIn(proof)).status).toBe(status);
  });

  it('refuses a code after ten minutes', async () => {
    const proof = await mailedCode();
    await server.query(`UPDATE sign_in_codes SET expires_at = expires_at - interval '601 seconds'`);
    expect((await signIn(proof)).body.code).toBe('wrong_code');
  });

  it('stores neither the code nor, until it is used, the address', async () => {
    const { email, code } = await mailedCode();
    const stored = await server.query(
      `SELECT address_digest || code_digest FROM sign_in_codes UNION SELECT key FROM allowances UNION SELECT email FROM users`,
    );
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${email}|${code}`));
  });

  it.each([
    ['en-GB', 'is your Odomark code'],
    ['fr-CH, fr;q=0.9', 'est votre code Odomark'],
    ['it, de;q=0.8, en;q=0.5', 'ist dein Odomark-Code'],
    ['ja', 'is your Odomark code'],
  ])('writes the e-mail for a reader of %s', async (language, subject) => {
    const { email, code } = await mailedCode(undefined, { 'accept-language': language });
    expect(server.mail.latest(email)).toMatchObject({
      from: { name: 'Odomark' },
      subject: `${code} ${subject}`,
      html: expect.stringContaining(code),
    });
  });

  it.each([
    'nobody',
    'a@refused.test',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('refuses the address %j', async (email) => {
    const { status, body } = await server.guest.attempt('requestCode', { body: { email } });
    expect([status, body.fields]).toEqual([422, { email: 'Enter a valid e-mail address.' }]);
  });
});

describe('a session', () => {
  it('gets a new refresh token each time', async () => {
    const { session } = await server.signIn();
    const { body } = await refresh(session.refreshToken);
    expect(body.refreshToken).not.toBe(session.refreshToken);
    expect(await createClient(server.url, body.accessToken).call('getProfile')).toEqual(session.user);
  });

  it('survives lost replies and concurrent refreshes', async () => {
    const { session } = await server.signIn();
    const answers = await Promise.all([1, 2, 3].map(() => refresh(session.refreshToken)));
    expect(new Set(answers.map(({ body }) => body.refreshToken)).size).toBe(1);
    expect((await refresh(answers[0].body.refreshToken)).status).toBe(200);
  });

  it('ends when a token turns up whose successor has been used', async () => {
    const { session } = await server.signIn();
    const second = await refresh(session.refreshToken);
    const third = await refresh(second.body.refreshToken);
    expect((await refresh(session.refreshToken)).status).toBe(401);
    expect((await refresh(third.body.refreshToken)).status).toBe(401);
  });

  it('cannot be ended by a made-up token', async () => {
    const { session } = await server.signIn();
    expect((await refresh(session.refreshToken.replace('.0.', '.1.'))).status).toBe(401);
    expect((await refresh(session.refreshToken)).status).toBe(200);
  });

  it('ends at once on sign-out, and on that device only', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    await phone.call('signOut');
    const answers = await Promise.all([phone, tablet].map((device) => device.attempt('getProfile')));
    expect(answers.map(({ status }) => status)).toEqual([401, 200]);
    expect((await refresh(phone.session.refreshToken)).status).toBe(401);
  });

  it('is forgotten after a year unused', async () => {
    const [idle, active] = [await server.signIn(), await server.signIn()];
    await server.query(
      `UPDATE sessions SET expires_at = expires_at - interval '366 days' WHERE user_id = $1`,
      [idle.id],
    );
    await server.runJob('forget-sign-ins');
    expect(
      await server.query('SELECT user_id FROM sessions WHERE user_id IN ($1, $2)', [idle.id, active.id]),
    ).toEqual([{ user_id: active.id }]);
  });
});
