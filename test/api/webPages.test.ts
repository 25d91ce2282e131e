import { describe, expect, it } from 'vitest';
import { add, answer } from '../support/entries';
import { invitation } from '../support/people';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

const read = async (url: string, init?: RequestInit) => (await fetch(new URL(url, server.url), init)).text();
const submit = (form: Record<string, string>, query = '') =>
  read(`/delete-account${query}`, { method: 'POST', body: new URLSearchParams(form) });

describe('the invite page', () => {
  it('opens the app, and tells nothing of the vehicle or its owner', async () => {
    const owner = await server.signIn();
    const vehicle = await add(owner, 'Vehicle');
    const { inviteUrl, inviteCode } = await owner.call('inviteMember', invitation(vehicle));
    const page = await read(inviteUrl!);
    expect(page).toContain(`href="odomark://invite/${inviteCode}"`);
    expect(page.replace(inviteCode!, 'unknown')).toBe(await read('/invite/unknown'));
  });

  it('follows the browser’s language until another is chosen', async () => {
    const headers = { 'accept-language': 'de-AT' };
    expect(await read('/invite/a', { headers })).toContain('In Odomark öffnen');
    expect(await read('/invite/a?lang=fr', { headers })).toContain('Ouvrir dans Odomark');
  });
});

describe('the deletion page', () => {
  it('deletes an account with the code mailed to it', async () => {
    const { email, attempt } = await server.signIn();
    expect(await submit({ email })).toContain('Check your e-mail');
    expect(await submit({ email, code: 'abc' })).toContain('Enter the six digits');
    expect(await answer(attempt('getProfile'))).toBe('200');

    const spaced = server.mail.latest(email)!.code!.replace(/.../, '$& ');
    expect(await submit({ email, code: spaced })).toContain('Your account is deleted');
    expect(await answer(attempt('getProfile'))).toBe('401 unauthorized');
  });

  it('takes no sign-in code, and its own code signs nobody in', async () => {
    const { email } = await server.signIn();
    await server.guest.call('requestCode', { body: { email } });
    expect(await submit({ email, code: server.mail.latest(email)!.code! })).toContain('That code is wrong');

    await submit({ email }, '?lang=fr');
    const { code, subject } = server.mail.latest(email)!;
    expect(subject).toContain('supprimer votre compte');
    expect(await answer(server.guest.attempt('signIn', { body: { email, code } }))).toBe('422 wrong_code');
  });

  it('says that an address has no account only to someone who reads its mail', async () => {
    const [{ email: known }, email] = [await server.signIn(), 'nobody@example.com'];
    expect(await submit({ email })).toBe((await submit({ email: known })).replaceAll(known, email));
    expect(await submit({ email, code: server.mail.latest(email)!.code! })).toContain(
      'No account has this address',
    );
  });
});

it('keeps what a visitor typed as text', async () => {
  const typed = '"><b>bold</b>';
  expect(await submit({ email: typed })).toContain('value="&quot;&gt;&lt;b&gt;bold&lt;/b&gt;"');
  expect(await submit({ email: typed, code: '1' })).not.toContain('<b>');
  expect(await read(`/invite/${encodeURIComponent(typed)}`)).not.toContain('<b>');
});
