import { randomUUID } from 'node:crypto';
import { createHttpApi } from '@odomark/frontend/src/api/httpApi';
import { afterAll, beforeAll, describe } from 'vitest';
import type { DevBackend } from '../../dev/app/devBackend';
import { createServerTools } from '../../dev/app/serverTools';
import { createMemoryApi, type Fault, type MemoryServer } from '../../dev/memory/memoryApi';
import { createMemoryTools } from '../../dev/memory/memoryTools';
import { emptyState } from '../../dev/memory/state';
import { startTestServer } from '../support';

export function memoryBackend(fault = (): Fault => 'none'): DevBackend {
  const server: MemoryServer = { state: emptyState(), fault, run: async (work) => work() };
  return { api: createMemoryApi(server), tools: createMemoryTools(server) };
}

/** A user who reaches the server through the app's own `Api`. */
export async function signInTo({ api, tools }: DevBackend, email = `${randomUUID()}@example.com`) {
  const guest = { accessToken: null, language: 'en' } as const;
  await api.call('requestCode', { body: { email } }, guest);
  const { code } = await tools.latestCode(email);
  const session = await api.call('signIn', { body: { email, code } }, guest);
  const caller = { ...guest, accessToken: session.accessToken };
  return {
    ...session.user,
    code,
    session,
    call: (name, input = {}, more = {}) => api.call(name, input, { ...caller, ...more }),
    upload: (target, key, file) => api.uploadPhoto(target, key, file, caller),
    control: (name) => tools.control(name, email),
    buy: (productId) => tools.purchase(productId, session.user.id),
  };
}

export function describeOnBothServers(
  suite: (signIn: (email?: string) => ReturnType<typeof signInTo>) => void,
) {
  describe('the in-memory server', () => {
    const backend = memoryBackend();
    suite((email) => signInTo(backend, email));
  });

  describe('the real server', () => {
    let server;
    beforeAll(async () => void (server = await startTestServer()));
    afterAll(() => server.close());
    suite((email) =>
      signInTo({ api: createHttpApi(server.url), tools: createServerTools(server.url) }, email),
    );
  });
}

/** The status and code of a refusal, or `accepted`. */
export function outcome(call: Promise<unknown>) {
  return call.then(
    () => 'accepted',
    ({ status, code }) => `${status} ${code}`,
  );
}

export function at({ id }: { id: string }, body?: object) {
  return { params: { id }, body: body && { updatedAt: new Date().toISOString(), ...body } };
}
