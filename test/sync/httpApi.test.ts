import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { NO_ANSWER } from '../../frontend/src/api/apiError';
import { createHttpApi } from '../../frontend/src/api/httpApi';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const guest = { accessToken: null, language: 'en' } as const;

async function apiAnsweredBy(listener: RequestListener) {
  const other = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  return createHttpApi(`http://127.0.0.1:${(other.address() as AddressInfo).port}`);
}

test('a refusal carries the server’s code and fields, in the caller’s language', async () => {
  const onServerTime = vi.fn();
  const call = createHttpApi(`${server.url}/`).call(
    'requestCode',
    { body: { email: 'nobody' } },
    { ...guest, language: 'de', onServerTime },
  );
  await expect(call).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    fields: { email: 'Gib eine gültige E-Mail-Adresse ein.' },
  });
  expect(onServerTime).toHaveBeenCalledWith(expect.any(Number));
});

test('a path parameter stays one segment, and a POST with nothing to say is understood', async () => {
  const { session } = await server.signIn();
  const call = createHttpApi(server.url).call(
    'acceptInvite',
    { params: { code: '../me?x=' } },
    { ...guest, ...session },
  );
  await expect(call).rejects.toMatchObject({ code: 'invite_unusable' });
});

test('a photo’s address holds the token in a header, not in the URL', () => {
  expect(createHttpApi(server.url).photoAddress('key', 'full', { ...guest, accessToken: 'token' })).toEqual({
    uri: `${server.url}/api/photos/key?size=full`,
    headers: { Authorization: 'Bearer token' },
  });
});

test.each([
  [200, NO_ANSWER],
  [401, NO_ANSWER],
  [404, NO_ANSWER],
  [413, 413],
  [502, 503],
])('a web page with status %i, from a hotspot or a proxy, counts as status %i', async (given, status) => {
  const api = await apiAnsweredBy((_, response) =>
    response.writeHead(given).end('<h1>Welcome to our Wi-Fi</h1>'),
  );
  await expect(api.call('sendBatch', { body: { items: [] } }, guest)).rejects.toMatchObject({ status });
  await expect(api.call('deleteAccount', {}, guest)).rejects.toMatchObject({ status });
});

test('a dropped connection is no answer', async () => {
  const api = await apiAnsweredBy(({ socket }) => socket.destroy());
  await expect(api.call('getProfile', {}, guest)).rejects.toMatchObject({
    status: NO_ANSWER,
    code: 'no_answer',
  });
});
