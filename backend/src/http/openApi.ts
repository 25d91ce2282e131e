import swagger from '@fastify/swagger';
import type { Endpoint } from '@odomark/core';
import type { FastifyContextConfig, FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const refusalSchema = z
  .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .describe('A refusal, in the language of Accept-Language');

/** Describes a route in OpenAPI only. Its handler checks the input, and its replies are sent as they are. */
export function documented(
  operationId: string,
  { open, params, query, body, reply }: Omit<Endpoint, 'method' | 'path' | 'reply'> & { reply?: object },
  more: FastifySchema = {},
): FastifyContextConfig {
  const schema: FastifySchema = {
    operationId,
    security: open ? [] : [{ bearer: [] }],
    params,
    querystring: query,
    body,
    response: {
      ...(reply ? { 200: reply } : { 204: z.undefined().describe('Done') }),
      default: refusalSchema,
    },
    ...more,
  };
  return { swaggerTransform: (route) => jsonSchemaTransform({ ...route, schema }) };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Odomark', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url }) => ({ url, schema: { hide: true } }),
  });
  app.get('/api/openapi.json', async () => app.swagger());
}
