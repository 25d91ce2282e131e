import { subscribe } from 'node:diagnostics_channel';
import { beforeAll, describe, expect, it } from 'vitest';
import { serverForFile } from '../../support/serverForFile';
import { USERS, assembleCast } from './cast';
import { OPEN_ROWS, ROWS } from './table';

const registered = new Set();
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (!fastify.hasDecorator('services') || url.startsWith('/dev/')) return;
    for (const each of [method].flat()) if (!/HEAD|OPTIONS/.test(each)) registered.add(`${each} ${url}`);
  });
});

const server = serverForFile();
const casts = {};

beforeAll(async () => {
  for (const visibility of ['private', 'friends', 'public'])
    casts[visibility] = await assembleCast(server, visibility);
});

it('has a row for every endpoint that the server registers', () => {
  const listed = new Set([...ROWS.map(({ route }) => route), ...Object.keys(OPEN_ROWS)]);
  expect([...listed].sort()).toEqual([...registered].sort());
});

describe.each(ROWS.map((row) => [[row.route, row.about].filter(Boolean).join(', '), row]))('%s', (_, row) => {
  // What does not depend on visibility is tried where the most is shared.
  const cases = Array.isArray(row.sees) ? [['public', row.sees]] : Object.entries(row.sees);

  it.each(cases)('answers each user by their rights, at visibility %s', async (visibility, sees) => {
    const { allowed = sees, except, spoils, send } = row;
    const cast = spoils ? await assembleCast(server, visibility) : casts[visibility];
    const answers = { signedOut: await send(server.guest, cast) };
    for (const role of USERS) {
      const status = await send(cast.users[role], cast);
      answers[role] = status < 300 ? 'done' : status;
    }
    const due = USERS.map((role) => [
      role,
      !sees.includes(role) ? 404 : allowed.includes(role) ? 'done' : 403,
    ]);
    expect(answers).toEqual({ signedOut: 401, ...Object.fromEntries(due), ...except });
  });
});

it.each(Object.entries(OPEN_ROWS))('%s answers everyone alike', async (route, status) => {
  const [method, path] = route.split(' ');
  const tokens = Object.values(casts.public.users).map(({ session }) => `Bearer ${session.accessToken}`);
  for (const headers of [{}, ...tokens.map((authorization) => ({ authorization }))]) {
    expect((await fetch(server.url + path, { method, headers })).status).toBe(status);
  }
});
