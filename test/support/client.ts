import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import {
  endpoints,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
  type ErrorBody,
  type Session,
} from '@odomark/core';
import type { MailCatcher } from '../../dev/server';

type HeaderValues = Record<string, string>;
type Arguments<Name extends EndpointName> = keyof EndpointInput<Name> extends never
  ? [input?: object, headers?: HeaderValues]
  : [input: EndpointInput<Name>, headers?: HeaderValues];

interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

interface Answer<Name extends EndpointName> {
  status: number;
  headers: Headers;
  body: (EndpointReply<Name> extends void ? unknown : EndpointReply<Name>) & ErrorBody;
}

export interface Client {
  /** Gives the reply, and throws on a refusal. */
  call<Name extends EndpointName>(name: Name, ...rest: Arguments<Name>): Promise<EndpointReply<Name>>;
  /** Takes any input and gives any answer. */
  attempt<Name extends EndpointName>(
    name: Name,
    input?: Input,
    headers?: HeaderValues,
  ): Promise<Answer<Name>>;
  /** Gives the response unread. */
  send(name: EndpointName, input?: Input, headers?: HeaderValues): Promise<Response>;
  /** A plain request with this client's token, to a path under `/api`. */
  fetch(path: string, init?: Omit<RequestInit, 'headers'> & { headers?: HeaderValues }): Promise<Response>;
}

export interface TestUser extends Client {
  id: string;
  email: string;
  username: string;
  session: Session;
}

function pathOf({ path }: Endpoint, { params = {}, query = {} }: Input): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)]));
  const filled = path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  return given.length > 0 ? `${filled}?${search}` : filled;
}

/** Every reply is held to its schema exactly, so a field that should not be served fails the test. */
export function createClient(serverUrl: string, accessToken?: string): Client {
  const client: Client = {
    fetch: (path, init) =>
      fetch(`${serverUrl}/api${path}`, {
        ...init,
        headers: { ...(accessToken && { authorization: `Bearer ${accessToken}` }), ...init?.headers },
      }),

    send: (name, input = {}, headers = {}) =>
      client.fetch(pathOf(endpoints[name], input), {
        method: endpoints[name].method,
        headers: { ...(input.body !== undefined && { 'content-type': 'application/json' }), ...headers },
        body: JSON.stringify(input.body),
      }),

    async attempt(name, input, headers) {
      const endpoint: Endpoint = endpoints[name];
      const response = await client.send(name, input, headers);
      const text = await response.text();
      const body = text ? JSON.parse(text) : undefined;
      if (response.ok) deepStrictEqual(body, endpoint.reply?.parse(body));
      return { status: response.status, headers: response.headers, body };
    },

    async call(name, ...[input, headers]) {
      const { status, body } = await client.attempt(name, input as Input, headers);
      if (status < 300) return body as EndpointReply<typeof name>;
      const error = new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
      throw Object.assign(error, { status, code: body.code, fields: body.fields });
    },
  };
  return client;
}

/** Signs in with a code sent over SMTP. The same address again gives the same user on another device. */
export async function signIn(
  { url, mail }: { url: string; mail: MailCatcher },
  email = `${randomUUID()}@example.com`,
): Promise<TestUser> {
  const guest = createClient(url);
  await guest.call('requestCode', { body: { email } });
  const session = await guest.call('signIn', { body: { email, code: mail.latest(email)?.code ?? '' } });
  const { id, username } = session.user;
  return { ...createClient(url, session.accessToken), id, email, username, session };
}
