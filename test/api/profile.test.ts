import { MINUTE_MS } from '@odomark/core';
import { expect, it } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * MINUTE_MS).toISOString();

it('merges edits field by field, and tells the author of one that lost', async () => {
  const user = await server.signIn();
  await user.call('editProfile', { body: { defaultVisibility: 'private', updatedAt: minutesAgo(1) } });
  const late = await user.call('editProfile', {
    body: { defaultVisibility: 'public', distanceUnit: 'mi', updatedAt: minutesAgo(5) },
  });
  expect(late).toMatchObject({
    defaultVisibility: 'private',
    distanceUnit: 'mi',
    lostFields: ['defaultVisibility'],
  });
  expect(late).toMatchObject(await user.call('getProfile'));
});

it('lets a device’s later edit win whatever its clock did, and ignores a repeat', async () => {
  const user = await server.signIn();
  const edit = (sequence: number, language: 'fr' | 'de', updatedAt: string) =>
    user.call(
      'editProfile',
      { body: { language, updatedAt } },
      { 'x-device-id': 'phone', 'x-sequence': `${sequence}` },
    );
  await edit(1, 'fr', minutesAgo(1));
  await edit(2, 'de', minutesAgo(600));
  expect(await edit(1, 'fr', minutesAgo(1))).toMatchObject({ language: 'de', lostFields: [] });
});

it('gives a username to one person, in any letter case', async () => {
  const users = [await server.signIn(), await server.signIn()];
  const answers = await Promise.all(
    ['Alpine_Rider', 'alpine_rider'].map((username, index) =>
      users[index].attempt('editProfile', { body: { username } }),
    ),
  );
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 422, body: { fields: { username: 'That username is taken.' } } },
  ]);
});

it('carries on with a batch after a username is refused', async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  const edits = [{ username: other.username }, { units: 'imperial' }];
  const items = edits.map((body) => ({ method: 'PATCH' as const, path: '/me', body }));
  expect((await user.call('sendBatch', { body: { items } })).items).toMatchObject([
    { status: 422 },
    { status: 200, body: { username: user.username, units: 'imperial' } },
  ]);
});

it('takes no plan, address or id from a body', async () => {
  const user = await server.signIn();
  await user.attempt('editProfile', {
    body: { plan: 'gtr', email: 'other@example.com', id: crypto.randomUUID() },
  });
  expect(await user.call('getProfile')).toEqual(user.session.user);
});

it('sends an edit, and a change of plan, to the user’s other devices', async () => {
  const user = await server.signIn();
  const { cursor } = await user.call('pull', { query: {} });
  await user.call('editProfile', { body: { volumeUnit: 'ukGal' } });
  const next = await user.call('pull', { query: { cursor } });
  expect(next.items).toMatchObject([{ row: { profile: { volumeUnit: 'ukGal' } } }]);
  await server.grantPlan(user.email);
  const last = await user.call('pull', { query: { cursor: next.cursor } });
  expect(last.items).toMatchObject([{ row: { profile: { plan: 'gtr' } } }]);
});
