import type { FastifyInstance } from 'fastify';

const NOTICE =
  'On a real server, TERMS_URL, PRIVACY_URL and CONTACT_URL point these links at the operator’s own pages.';

/** Somewhere for the app's links to the terms, privacy policy and contact page to lead. */
export function registerLegalPages(app: FastifyInstance): void {
  app.get('/dev/legal/:page', async () => NOTICE);
}

export function legalLinks(url: string): Record<'termsUrl' | 'privacyUrl' | 'contactUrl', string> {
  const pages = `${url}/dev/legal`;
  return { termsUrl: `${pages}/terms`, privacyUrl: `${pages}/privacy`, contactUrl: `${pages}/contact` };
}
