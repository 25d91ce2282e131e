import { LIMITS, Refusal } from '@odomark/core';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { answerError } from './http/errors';
import { registerOpenApi } from './http/openApi';
import { registerPlugins } from './http/plugins';
import { registerEndpoints } from './http/registerEndpoints';
import { RequestLog, requestIdOf } from './http/requestLog';
import { handlers } from './routes';
import { photoFiles } from './routes/photos';
import { registerStoreNotifications } from './routes/purchases';
import { webPages } from './routes/webPages';
import type { Services } from './serverServices';

export async function buildServer(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new RequestLog(),
    genReqId: requestIdOf,
    trustProxy: services.settings.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 300_000,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  app.decorate('services', services);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(new Refusal('not_found'), request, reply));

  await registerPlugins(app);
  await registerOpenApi(app);
  registerEndpoints(app, handlers);
  registerStoreNotifications(app);
  await app.register(photoFiles);
  await app.register(webPages);
  return app;
}
