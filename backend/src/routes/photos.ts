import multipart from '@fastify/multipart';
import { LIMITS, Refusal, idSchema, parseInput } from '@odomark/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { callOf, requireSession } from '../http/call';
import type { Handlers } from '../http/handler';
import { documented } from '../http/openApi';
import { addPhoto } from '../services/photos/addPhoto';
import { deletePhoto, readPhoto } from '../services/photos/photos';
import { PHOTO_SIZES } from '../services/photos/photoStore';
import { renderUpload, type Renditions } from '../services/photos/render';

/** Room for what a form holds beside its file. */
const FORM_BYTES = 65_536;

const byId = z.object({ id: idSchema });
const keyed = z.object({ key: idSchema.default(() => crypto.randomUUID()) });
const sized = z.object({ size: z.enum(PHOTO_SIZES).default('full') });

const UPLOADS = [
  { name: 'addVehiclePhoto', path: '/api/vehicles/:id/photos', targetKind: 'vehicles', params: byId },
  { name: 'addRoutePhoto', path: '/api/routes/:id/photos', targetKind: 'routes', params: byId },
  { name: 'setAvatar', path: '/api/me/avatar', targetKind: 'avatar', params: undefined },
] as const;

export const photoHandlers = {
  deletePhoto: ({ params }, call) => deletePhoto(call, params.id),
} satisfies Handlers;

async function receive(request: FastifyRequest): Promise<Renditions> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_BYTES)
    throw new Refusal('photo_too_large');
  const part = await request.file().catch(() => Promise.reject(new Refusal('bad_request')));
  if (!part) throw new Refusal('invalid', { file: 'required' });
  return renderUpload(part.file);
}

/** The calls that carry a file, and so have no row in core's table of JSON endpoints. */
export async function photoFiles(app: FastifyInstance): Promise<void> {
  await app.register(multipart, {
    limits: { files: 1, fileSize: LIMITS.photoBytes, parts: 10, fieldSize: 1024 },
  });
  app.addHook('onRequest', requireSession);

  for (const { name, path, targetKind, params } of UPLOADS) {
    const shape = { params, query: keyed, body: z.object({ file: z.file() }), reply: keyed };
    app.post(
      path,
      { config: documented(name, shape, { consumes: ['multipart/form-data'] }) },
      async (request) => {
        const call = callOf(request);
        const targetId = params ? parseInput(params, request.params).id : call.userId;
        const { key } = parseInput(keyed, request.query);
        await addPhoto(call, { targetKind, targetId }, key, () => receive(request));
        return { key };
      },
    );
  }

  const jpeg = { description: 'The photo', content: { 'image/jpeg': { schema: z.file() } } };
  const config = documented('getPhoto', { params: byId, query: sized, reply: jpeg });
  app.get('/api/photos/:id', { config }, async (request, reply) => {
    const file = await readPhoto(
      callOf(request),
      parseInput(byId, request.params).id,
      parseInput(sized, request.query).size,
    );
    return reply.type('image/jpeg').send(file);
  });
}
