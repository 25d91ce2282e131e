import { Refusal, SERVER_TIME_HEADER } from '@odomark/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isPassingFailure } from '../database/errors';
import { languageOf } from './call';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status < 500) return new Refusal('bad_request');
  return new Refusal(isPassingFailure(error) ? 'unavailable' : 'server_error');
}

/** What to tell the caller about an error. A failure on our side is logged. */
export function refusalFor(error: unknown, request: FastifyRequest): Refusal {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error }, refusal.code);
  else if (refusal.cause) request.log.warn({ err: refusal.cause }, refusal.code);
  return refusal;
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request);
  if (refusal.status === 503) reply.header('retry-after', 5);
  reply
    .code(refusal.status)
    .type('application/json')
    .header(SERVER_TIME_HEADER, Date.now())
    .send(refusal.toBody(languageOf(request)));
}
