import formbody from '@fastify/formbody';
import { endpoints, parseInput } from '@odomark/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { UserEntity } from '../entities/user';
import { openCallOf } from '../http/call';
import { pageLanguage, showPage, showProblem } from '../http/showPage';
import { askAddressPage, askCodePage, deletedPage, noAccountPage } from '../pages/deletionPages';
import { invitePage } from '../pages/invitePage';
import { problemPage } from '../pages/problemPage';
import { deleteAccount } from '../services/account/deleteAccount';
import { mailCode, redeemCode } from '../services/auth/codes';
import { SOCIAL_CALLBACK_PATH, returnToApp } from '../services/auth/socialFlow';

const field = z.string().max(2000).optional();
const deletionForm = z.object({ email: field.default(''), code: field });
const providerResponse = z.object({ state: field, code: field, iss: field, error: field });

/** The form's first step sends an address, and its second that address with the mailed code. */
async function submitDeletion(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  const call = { ...openCallOf(request), language: pageLanguage(reply) };
  const form = parseInput(deletionForm, request.body);
  try {
    if (form.code === undefined) {
      const { email } = parseInput(endpoints.requestCode.body, form);
      await mailCode(call, 'deleteAccount', email);
      return showPage(reply, (texts) => askCodePage(texts, email));
    }
    const proof = parseInput(endpoints.signIn.body, { ...form, code: form.code.replace(/[\s-]/g, '') });
    await redeemCode(call, 'deleteAccount', proof);
    const user = await call.db.findOneBy(UserEntity, { email: proof.email });
    if (user) await deleteAccount(call.db, user.id);
    return showPage(reply, user ? deletedPage : noAccountPage);
  } catch (error) {
    const step = form.code === undefined ? askAddressPage : askCodePage;
    return showProblem(reply, error, (texts, message) => step(texts, form.email, message));
  }
}

/** What a browser opens. As a plugin, it keeps form bodies and errors in HTML away from the API. */
export async function webPages(app: FastifyInstance): Promise<void> {
  const { settings } = app.services;
  await app.register(formbody, { bodyLimit: 16_384 });
  app.setErrorHandler((error, _request, reply) => showProblem(reply, error, problemPage));

  app.get<{ Params: { code: string } }>('/invite/:code', async ({ params }, reply) =>
    showPage(reply, (texts) => invitePage(texts, params.code, settings)),
  );
  app.get('/delete-account', async (_request, reply) => showPage(reply, askAddressPage));
  app.post('/delete-account', submitDeletion);
  app.route({
    method: ['GET', 'POST'],
    url: SOCIAL_CALLBACK_PATH,
    handler: async ({ body, query }, reply) =>
      reply.redirect(await returnToApp(settings, parseInput(providerResponse, body ?? query)), 303),
  });
}
