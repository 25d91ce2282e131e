import { LANGUAGES, type Language } from '@odomark/core';
import type { FastifyReply } from 'fastify';
import { CONTENT_SECURITY_POLICY, layout, type Page } from '../pages/layout';
import { PAGE_TEXTS, type PageTexts } from '../pages/texts';
import { languageOf } from './call';
import { refusalFor } from './errors';

export function pageLanguage({ request }: FastifyReply): Language {
  const { lang } = request.query as { lang?: unknown };
  return LANGUAGES.find((language) => language === lang) ?? languageOf(request);
}

export function showPage(reply: FastifyReply, page: (texts: PageTexts) => Page): FastifyReply {
  const language = pageLanguage(reply);
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .send(layout(page(PAGE_TEXTS[language]), language, reply.server.services.settings));
}

/** Shows a page with the error's status and its most exact message. */
export function showProblem(
  reply: FastifyReply,
  error: unknown,
  page: (texts: PageTexts, message: string) => Page,
): FastifyReply {
  const refusal = refusalFor(error, reply.request);
  const { message, fields = {} } = refusal.toBody(pageLanguage(reply));
  return showPage(reply.code(refusal.status), (texts) => page(texts, Object.values(fields)[0] ?? message));
}
