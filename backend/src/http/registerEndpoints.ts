import { endpoints, parseRequest, type Endpoint, type EndpointName } from '@odomark/core';
import type { FastifyInstance } from 'fastify';
import { callOf, openCallOf, requireSession } from './call';
import type { Handlers, OpenCall } from './handler';
import { JsonText } from './jsonText';
import { documented } from './openApi';

type AnyHandler = (input: unknown, call: OpenCall) => Promise<unknown>;

/** Gives each handler the route, the checks and the OpenAPI entry of its row in core's `endpoints`. */
export function registerEndpoints(app: FastifyInstance, handlers: Handlers): void {
  for (const [name, handle] of Object.entries(handlers) as [EndpointName, AnyHandler][]) {
    const endpoint: Endpoint = endpoints[name];
    const readCall = endpoint.open ? openCallOf : callOf;
    app.route({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      config: documented(name, endpoint),
      onRequest: endpoint.open ? [] : [requireSession],
      async handler(request, reply) {
        const answer = await handle(parseRequest(name, request), readCall(request));
        if (answer instanceof JsonText) return reply.type('application/json').send(answer.text);
        return endpoint.reply ? reply.send(answer) : reply.code(204).send();
      },
    });
  }
}
