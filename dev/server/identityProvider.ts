import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Environment } from '@odomark/backend';
import {
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';
import { ecKeys, privatePem, rsaKeys } from './keys';
import { accountChooser, formPost } from './providerPages';

export interface IdentityProvider {
  /** The server's settings for signing in here in place of Google and Apple. */
  environment: Environment;
  /** Its events let a test bend a token. */
  service: OAuth2Service;
  /** The body of each request to revoke a token. */
  revocations: Record<string, string>[];
  close(): void;
}

/** The library signs in one fixed user at once. This gives it the person named on our page instead. */
function answerAsChosen(service: OAuth2Service, origin: string): void {
  const claimsByCode = new Map<unknown, object>();

  service.on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: IncomingMessage) => {
    const chosen = new URL(request.url ?? '', origin).searchParams;
    const email = chosen.get('email') ?? '';
    const sub = chosen.get('sub') ?? createHash('sha256').update(email).digest('hex');
    claimsByCode.set(url.searchParams.get('code'), { sub, email, email_verified: chosen.has('verified') });
    if (chosen.has('cancel')) {
      url.searchParams.delete('code');
      url.searchParams.set('error', 'access_denied');
    }
    if (chosen.get('response_mode') === 'form_post')
      url.href = `${origin}/post?to=${encodeURIComponent(url.href)}`;
  });
  service.on('beforeTokenSigning', ({ payload }: MutableToken, { body }: TokenRequestIncomingMessage) => {
    Object.assign(payload, claimsByCode.get(body.code));
  });
}

export async function startIdentityProvider(host: string): Promise<IdentityProvider> {
  const issuer = new OAuth2Issuer();
  await issuer.keys.add({ ...rsaKeys.privateKey.export({ format: 'jwk' }), alg: 'RS256' });
  const service = new OAuth2Service(issuer);
  const revocations: IdentityProvider['revocations'] = [];

  const server = createServer((request, response) => {
    const [path, query] = (request.url ?? '').split('?');
    const parameters = new URLSearchParams(query);
    const target = parameters.get('to') ?? '';
    const show = (page: string): unknown =>
      response.setHeader('content-type', 'text/html; charset=utf-8').end(page);

    if (path === '/authorize' && !parameters.has('email')) return show(accountChooser(parameters));
    if (path === '/post' && URL.canParse(target)) return show(formPost(new URL(target)));
    if (path !== '/revoke') return service.requestHandler(request, response);
    return text(request).then((body) => {
      revocations.push(Object.fromEntries(new URLSearchParams(body)));
      response.end();
    });
  }).listen(0, host);
  await once(server, 'listening');
  issuer.url = `http://${host}:${(server.address() as AddressInfo).port}`;
  answerAsChosen(service, issuer.url);

  const environment = {
    GOOGLE_ISSUER: issuer.url,
    GOOGLE_CLIENT_ID: 'local-google',
    GOOGLE_CLIENT_SECRET: 'local',
    APPLE_ISSUER: issuer.url,
    APPLE_CLIENT_ID: 'local-apple',
    APPLE_TEAM_ID: 'LOCALTEAM',
    APPLE_KEY_ID: 'LOCALKEY',
    APPLE_PRIVATE_KEY: privatePem(ecKeys),
    SIGN_IN_RETURN_URLS: `exp:// http://localhost http://127.0.0.1 http://${host}`,
  };
  return { environment, service, revocations, close: () => server.close().closeAllConnections() };
}
