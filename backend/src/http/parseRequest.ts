import {
  Refusal,
  endpoints,
  schemaProblems,
  type Endpoint,
  type EndpointName,
  type EndpointRequest,
} from '@odomark/core';
import type { z } from 'zod';

const MAX_PROBLEMS = 50;

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success) return parsed.data;
  throw new Refusal('invalid', schemaProblems(parsed.error.issues.slice(0, MAX_PROBLEMS)));
}

export function parseRequest<Name extends EndpointName>(
  name: Name,
  sent: { params?: unknown; query?: unknown; body?: unknown },
): EndpointRequest<Name> {
  const { params, query, body }: Endpoint = endpoints[name];
  return {
    params: params && parse(params, sent.params),
    query: query && parse(query, sent.query ?? {}),
    body: body && parse(body, sent.body ?? {}),
  } as EndpointRequest<Name>;
}
