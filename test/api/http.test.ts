import { LIMITS, endpoints } from '@odomark/core';
import { expect, it } from 'vitest';
import { creation } from '../support/entries';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const JSON_TYPE = { 'content-type': 'application/json' };

it('serves and describes every endpoint', async () => {
  const { paths } = await (await server.guest.fetch('/openapi.json')).json();
  const described = Object.values<object>(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  const photoCalls = ['addRoutePhoto', 'addVehiclePhoto', 'getPhoto', 'setAvatar'];
  expect(described.sort()).toEqual([...Object.keys(endpoints), ...photoCalls].sort());
  expect(paths['/api/expenses/{id}'].put.requestBody.content['application/json'].schema.required).toContain(
    'amount',
  );
});

it.each(['/health', '/me', '/nowhere', '/routes/%zz'])('tells the time in its answer to %s', async (path) => {
  const before = Date.now();
  expect(Number((await server.guest.fetch(path)).headers.get('x-server-time'))).toBeGreaterThanOrEqual(
    before,
  );
});

it('lets a page of any origin send the app’s methods and headers', async () => {
  const headers = { origin: 'http://localhost:8081', 'access-control-request-method': 'PATCH' };
  expect(
    Object.fromEntries((await server.guest.fetch('/me', { method: 'OPTIONS', headers })).headers),
  ).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringMatching(/PUT.*PATCH.*DELETE/),
    'access-control-allow-headers': expect.stringMatching(/authorization.*x-device-id.*x-sequence/),
  });
});

it('names each wrong field in the caller’s language', async () => {
  const user = await server.signIn();
  const { status, body } = await user.attempt('putVehicle', creation('Vehicle', { name: '', year: 12 }), {
    'accept-language': 'de',
  });
  expect([status, body.code, Object.keys(body.fields!)]).toEqual([422, 'invalid', ['name', 'year']]);
  expect(body.fields!.year).toMatch(/zwischen 1885 und 2100/);
});

it.each([
  ['broken JSON', '{"items":', 400, { code: 'bad_request' }],
  ['a body past the limit', `"${'x'.repeat(LIMITS.bodyBytes)}"`, 413, { code: 'too_large' }],
  [
    'a million items',
    `{"items":[${Array(1e6).fill(0)}]}`,
    422,
    { fields: { items: 'There are too many of these.' } },
  ],
])('refuses %s', async (_name, body, status, refusal) => {
  const response = await (
    await server.signIn()
  ).fetch('/batch', { method: 'POST', headers: JSON_TYPE, body });
  expect([response.status, await response.json()]).toMatchObject([status, refusal]);
});

it('takes a request that names JSON and has no body', async () => {
  const user = await server.signIn();
  expect((await user.fetch('/auth/session', { method: 'DELETE', headers: JSON_TYPE })).status).toBe(204);
});

it.each(['/health', '/me'])('sets the security headers in its answer to %s', async (path) => {
  expect(Object.fromEntries((await server.guest.fetch(path)).headers)).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'cross-origin-resource-policy': 'cross-origin',
  });
});
