import type { z } from 'zod';
import { Refusal } from '../messages';
import { LIMITS, schemaProblems } from '../model';
import { endpoints, type EndpointName, type EndpointRequest } from './endpoints';
import type { Endpoint } from './shapes';

const MAX_PROBLEMS = 50;

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success) return parsed.data;
  throw new Refusal('invalid', schemaProblems(parsed.error.issues.slice(0, MAX_PROBLEMS)));
}

/** zod checks every item of a list before its length, which takes seconds for a list of a million. */
function refuseLongLists(body: unknown): void {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) return;
  for (const [field, value] of Object.entries(body)) {
    if (Array.isArray(value) && value.length > LIMITS.batchItems)
      throw new Refusal('invalid', { [field]: 'tooMany' });
  }
}

export function parseRequest<Name extends EndpointName>(
  name: Name,
  sent: { params?: unknown; query?: unknown; body?: unknown },
): EndpointRequest<Name> {
  const { params, query, body }: Endpoint = endpoints[name];
  refuseLongLists(sent.body);
  return {
    params: params && parseInput(params, sent.params),
    query: query && parseInput(query, sent.query ?? {}),
    body: body && parseInput(body, sent.body ?? {}),
  } as EndpointRequest<Name>;
}
