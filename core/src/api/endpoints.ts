import type { z } from 'zod';
import { accountEndpoints } from './accountEndpoints';
import { entryEndpoints } from './entryEndpoints';
import { socialEndpoints } from './socialEndpoints';

/** Every JSON call, once: the server's routes and OpenAPI, the app's client and the in-memory server follow it. */
export const endpoints = { ...accountEndpoints, ...entryEndpoints, ...socialEndpoints };

type Endpoints = typeof endpoints;
type Parts<Name extends EndpointName> = Extract<keyof Endpoints[Name], 'params' | 'query' | 'body'>;

export type EndpointName = keyof Endpoints;
/** What a caller sends. */
export type EndpointInput<Name extends EndpointName> = {
  [Part in Parts<Name>]: z.input<Endpoints[Name][Part]>;
};
/** What a handler receives, checked and with defaults filled in. */
export type EndpointRequest<Name extends EndpointName> = {
  [Part in Parts<Name>]: z.output<Endpoints[Name][Part]>;
};
export type EndpointReply<Name extends EndpointName> = Endpoints[Name] extends { reply: infer Reply }
  ? z.output<Reply>
  : void;
