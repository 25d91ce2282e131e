import { DEVICE_HEADER, LANGUAGES, Refusal, SEQUENCE_HEADER, parseInput, type Language } from '@odomark/core';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { z } from 'zod';
import type { Services } from '../serverServices';
import { isSessionLive } from '../services/auth/liveSessions';
import type { Call, Identity, OpenCall } from './handler';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
  interface FastifyRequest {
    /** Whom a genuine, unexpired bearer token names. Its session may have ended since. */
    bearer: Identity | null;
  }
}

const queueHeaders = z.object({
  [DEVICE_HEADER]: z
    .string()
    .regex(/^[\w.:-]{1,64}$/)
    .optional(),
  [SEQUENCE_HEADER]: z
    .string()
    .regex(/^\d{1,16}$/)
    .transform(Number)
    .pipe(z.int())
    .optional(),
});

export function bearerTokenOf({ headers }: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

export function languageOf(request: FastifyRequest): Language {
  return (new Negotiator(request).language([...LANGUAGES]) as Language | undefined) ?? 'en';
}

/** An `onRequest` hook, so that nothing is read from a stranger's body. */
export async function requireSession({ bearer, server }: FastifyRequest): Promise<void> {
  const isLive = bearer && (await isSessionLive(server.services.dataSource.manager, bearer.sessionId));
  if (!isLive) throw new Refusal('unauthorized');
}

export function openCallOf(request: FastifyRequest): OpenCall {
  const { services } = request.server;
  return { services, db: services.dataSource.manager, language: languageOf(request), ip: request.ip };
}

/** For a route behind `requireSession`. */
export function callOf(request: FastifyRequest): Call {
  if (!request.bearer) throw new Refusal('unauthorized');
  const headers = parseInput(queueHeaders, request.headers);
  return Object.assign(openCallOf(request), request.bearer, {
    deviceId: headers[DEVICE_HEADER] ?? null,
    sequence: headers[SEQUENCE_HEADER] ?? null,
  });
}
