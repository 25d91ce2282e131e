import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { DEVICE_HEADER, Refusal, SEQUENCE_HEADER, SERVER_TIME_HEADER } from '@odomark/core';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { readAccessToken } from '../services/auth/tokens';
import { bearerTokenOf } from './call';
import { REQUEST_ID_HEADER } from './requestLog';

// Built once: Fastify's plugin for it builds it again for every request.
const setSecurityHeaders = helmet({
  // The web pages set their own.
  contentSecurityPolicy: false,
  // Social sign-in from a browser returns to the window that opened it.
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

/** Many clients name JSON as the type of every request, with or without a body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Node would wait a minute for a connection that was busy at the close, or that a browser opened in advance. */
function hangUpWhenDrained(app: FastifyInstance): void {
  let isClosing = false;
  let underWay = 0;
  function settle(change: number): void {
    underWay += change;
    if (isClosing && underWay === 0) app.server.closeAllConnections();
  }
  app.server.on('request', (_request, response) => {
    settle(1);
    response.on('close', () => settle(-1));
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    settle(0);
  });
}

/** What every request passes through, in order. */
export async function registerPlugins(app: FastifyInstance): Promise<void> {
  const { settings } = app.services;
  acceptEmptyJson(app);
  hangUpWhenDrained(app);

  app.decorateRequest('bearer', null);
  app.addHook('onRequest', (request, reply, done) => {
    request.bearer = readAccessToken(settings, bearerTokenOf(request));
    reply.header(REQUEST_ID_HEADER, request.id).header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, Date.now());
    done();
  });

  // Any origin may call: there are no cookies, so a page has only the token that it was given.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    allowedHeaders: ['authorization', 'content-type', 'cache-control', DEVICE_HEADER, SEQUENCE_HEADER],
    exposedHeaders: [SERVER_TIME_HEADER, REQUEST_ID_HEADER, 'retry-after'],
    maxAge: 7200,
  });
  await app.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.bearer?.userId ?? normalizeIP(request.ip),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
  await app.register(compress, {
    encodings: ['gzip', 'identity'],
    threshold: 4096,
    // Up to this size, compressing in place is cheaper than setting up a stream.
    syncThreshold: 131_072,
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
}
