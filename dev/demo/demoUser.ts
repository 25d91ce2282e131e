import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  endpoints,
  photoUploadPath,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
  type EntryFields,
  type EntryKind,
  type PhotoTarget,
} from '@odomark/core';
import axios, { type AxiosError } from 'axios';
import type { DevServer } from '../server';

export interface DemoEntry {
  kind: EntryKind;
  id: string;
  fields: object;
}

export function entry<Kind extends EntryKind>(
  kind: Kind,
  fields: Partial<EntryFields[Kind]> & { polyline?: string },
): DemoEntry {
  return { kind, id: randomUUID(), fields };
}

export interface DemoUser {
  call<Name extends EndpointName>(name: Name, input: EndpointInput<Name>): Promise<EndpointReply<Name>>;
  save(entries: readonly DemoEntry[]): Promise<void>;
  addPhoto(target: PhotoTarget, jpeg: Blob): Promise<void>;
}

export async function signInAs(server: DevServer, email: string): Promise<DemoUser> {
  const http = axios.create({ baseURL: `${server.url}/api`, proxy: false });
  http.interceptors.response.use(null, ({ config, response, message }: AxiosError) => {
    throw new Error(`The demo's call to ${config?.url} failed: ${JSON.stringify(response?.data ?? message)}`);
  });
  const user: DemoUser = {
    async call(name, input) {
      const { params, query, body } = input as { params?: { id: string }; query?: object; body?: object };
      const { method, path } = endpoints[name];
      const url = path.replace(':id', params?.id ?? '');
      return (
        await http.request({ method, url, params: query, data: method === 'GET' ? undefined : (body ?? {}) })
      ).data;
    },

    async save(entries) {
      const updatedAt = new Date().toISOString();
      for (let sent = 0; sent < entries.length; sent += LIMITS.batchItems) {
        const items = entries.slice(sent, sent + LIMITS.batchItems).map(({ kind, id, fields }) => ({
          method: 'PUT' as const,
          path: `/${kind}/${id}`,
          body: { ...fields, updatedAt },
        }));
        const results = await user.call('sendBatch', { body: { items } });
        const refused = results.items.find(({ status }) => status >= 400);
        if (refused) throw new Error(`The server refused a demo entry: ${JSON.stringify(refused.body)}`);
      }
    },

    addPhoto(target, jpeg) {
      const form = new FormData();
      form.append('file', jpeg, 'photo.jpg');
      return http.post(photoUploadPath(target, randomUUID()), form);
    },
  };

  await user.call('requestCode', { body: { email } });
  const session = await user.call('signIn', { body: { email, code: server.mail.latest(email)?.code ?? '' } });
  http.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
  return user;
}
