import { createHash } from 'node:crypto';
import { Refusal, type EndpointRequest, type Session } from '@odomark/core';
import * as openid from 'openid-client';
import type { OpenCall } from '../../http/handler';
import type { Services } from '../../serverServices';
import type { Settings } from '../../settings';
import { causedBy } from '../causedBy';
import { spend } from './allowance';
import { providerClient } from './providers';
import { isAllowedReturnUrl } from './returnUrl';
import { isSame, seal, unseal } from './secrets';
import { startSession } from './sessions';
import { accountForIdentity } from './socialIdentities';

export const SOCIAL_CALLBACK_PATH = '/api/auth/social/callback';

const PROVIDER_PARAMETERS = {
  // Apple gives out an e-mail address only to a callback that it can post to.
  apple: { response_mode: 'form_post' },
  google: { prompt: 'select_account' },
};
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

/** Travels sealed, in `state` and then in the app's code, so that any process can take the next step. */
interface Attempt extends Readonly<EndpointRequest<'startSocialSignIn'>['body']> {
  nonce: string;
  pkceVerifier?: string;
}

interface Answer {
  attempt: Attempt;
  /** What the provider sent to the callback. */
  response: Record<string, string>;
}

function failed(error: unknown): never {
  throw causedBy('social_failed', error);
}

/** The provider's page, for the app to open. */
export async function startSocialSignIn(
  { settings }: Services,
  request: EndpointRequest<'startSocialSignIn'>['body'],
): Promise<string> {
  if (!isAllowedReturnUrl(request.returnUrl, settings.signInReturnUrls)) {
    throw new Refusal('invalid', { returnUrl: 'invalid' });
  }
  const client = await providerClient(settings, request.provider).catch(failed);
  const pkceVerifier = client.serverMetadata().supportsPKCE() ? openid.randomPKCECodeVerifier() : undefined;
  const attempt: Attempt = { ...request, nonce: openid.randomNonce(), pkceVerifier };
  return openid.buildAuthorizationUrl(client, {
    ...PROVIDER_PARAMETERS[request.provider],
    redirect_uri: settings.publicUrl + SOCIAL_CALLBACK_PATH,
    scope: 'openid email',
    nonce: attempt.nonce,
    state: await seal(settings, 'social attempt', attempt, '15m'),
    ...(pkceVerifier && {
      code_challenge: await openid.calculatePKCECodeChallenge(pkceVerifier),
      code_challenge_method: 'S256',
    }),
  }).href;
}

/** Where to send the browser that the provider has sent back. Its code is useless without the app's verifier. */
export async function returnToApp(
  settings: Settings,
  { state = '', code, iss, error = '' }: Partial<Record<'state' | 'code' | 'iss' | 'error', string>>,
): Promise<string> {
  const attempt = await unseal<Attempt>(settings, 'social attempt', state);
  if (!attempt) throw new Refusal('social_failed');
  const url = new URL(attempt.returnUrl);
  if (code) {
    const answer: Answer = { attempt, response: { code, ...(iss && { iss }) } };
    url.searchParams.set('code', await seal(settings, 'social answer', answer, '5m'));
  } else {
    url.searchParams.set('error', CANCELLATIONS.includes(error) ? 'cancelled' : 'social_failed');
  }
  return url.href;
}

export async function finishSocialSignIn(
  call: OpenCall,
  { code, verifier }: EndpointRequest<'finishSocialSignIn'>['body'],
): Promise<Session> {
  const { settings } = call.services;
  const answer = await unseal<Answer>(settings, 'social answer', code);
  const challenge = createHash('sha256').update(verifier).digest('hex');
  if (!answer || !isSame(challenge, answer.attempt.challenge)) throw new Refusal('social_failed');
  const { provider, nonce, pkceVerifier } = answer.attempt;
  if (!(await spend(call, { subject: nonce, times: 1, hours: 1 }))) throw new Refusal('social_failed');

  const client = await providerClient(settings, provider).catch(failed);
  const callback = new URL(
    `${settings.publicUrl}${SOCIAL_CALLBACK_PATH}?${new URLSearchParams(answer.response)}`,
  );
  const tokens = await openid
    .authorizationCodeGrant(client, callback, { expectedNonce: nonce, pkceCodeVerifier: pkceVerifier })
    .catch(failed);
  const claims = tokens.claims();
  if (!claims) throw new Refusal('social_failed');
  return startSession(call, await accountForIdentity(call, provider, claims, tokens.refresh_token));
}
