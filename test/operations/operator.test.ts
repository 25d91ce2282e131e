import { photoPath } from '@odomark/core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildProductionServer, uploadPhoto, type ServerBuild } from '../support';
import { add, answer, at } from '../support/entries';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
let build: ServerBuild;
beforeAll(async () => void (build = await buildProductionServer()));
afterAll(() => build.remove());

const operate = (...words: string[]) =>
  build.operate(words, {
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.mail.url,
    PHOTO_DIR: server.photoDir,
  });

it('grants a plan and ends it', async () => {
  const user = await server.signIn();
  expect(await operate('grant-plan', user.email, '2150-06-30')).toBe(
    `${user.username} has Odomark GTR until 2150-06-30T23:59:59.000Z.\n`,
  );
  expect((await user.call('getProfile')).plan).toBe('gtr');
  await operate('end-grant', user.username.toUpperCase());
  expect((await user.call('getProfile')).plan).toBe('free');
});

it('lists a report as plain text, takes its route down and closes it', async () => {
  const [author, reader] = [await server.signIn(), await server.signIn()];
  const route = await add(author, 'Route', { visibility: 'public' });
  await reader.call('report', {
    body: { subject: 'route', subjectId: route.id, reason: 'spam', note: 'a\u001b[2J\nb' },
  });

  const list = await operate('reports');
  expect(list).toContain(`route     ${route.id} ${route.title}`);
  expect(list).toContain('note      a [2J b');
  await operate('take-down', 'route', route.id);
  expect(await answer(reader.attempt('getRoute', at(route)))).toBe('404 not_found');
  await operate('close-report', list.split(/\s+/)[1]);
  expect(await operate('reports')).toBe('No open reports.\n');
});

it('takes down a username and an avatar', async () => {
  const user = await server.signIn();
  const key = await uploadPhoto(user, { kind: 'avatar' });
  await operate('reset-profile', user.id);
  expect((await user.call('getProfile')).username).not.toBe(user.username);
  expect((await user.fetch(photoPath(key, 'full'))).status).toBe(404);
});

it('deletes an account and erases it', async () => {
  const { id } = await server.signIn();
  await operate('delete-account', id);
  await operate('run-job', 'erase-accounts');
  expect(await server.query('SELECT FROM users WHERE id = $1', [id])).toEqual([]);
});

it('explains a wrong command and an unknown user', async () => {
  await expect(operate('grant-plan', 'someone', 'next week')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Usage/),
  });
  await expect(operate('grant-plan', 'nobody')).rejects.toMatchObject({
    code: 1,
    stderr: 'No account matches nobody.\n',
  });
});
