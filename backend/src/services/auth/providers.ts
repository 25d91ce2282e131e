import { Refusal, type SocialProvider } from '@odomark/core';
import { SignJWT, importPKCS8 } from 'jose';
import * as openid from 'openid-client';
import type { GroupSettings, Settings } from '../../settings';

const TIMEOUT_S = 10;

const metadataByIssuer = new Map<string, openid.ServerMetadata>();

/** Apple issues no client secret: it is a token signed with the team's key. */
async function appleSecret(apple: GroupSettings<'apple'>): Promise<string> {
  return new SignJWT({ iss: apple.teamId, sub: apple.clientId, aud: apple.issuer })
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(apple.privateKey, 'ES256'));
}

export async function providerClient(
  settings: Settings,
  provider: SocialProvider,
): Promise<openid.Configuration> {
  const given = settings[provider];
  if (!given) throw new Refusal('social_failed');
  const issuer = new URL(given.issuer);
  const execute = [openid.enableNonRepudiationChecks];
  if (issuer.protocol === 'http:') execute.push(openid.allowInsecureRequests);

  let metadata = metadataByIssuer.get(given.issuer);
  if (!metadata) {
    const options = { execute, timeout: TIMEOUT_S };
    metadata = (await openid.discovery(issuer, given.clientId, {}, undefined, options)).serverMetadata();
    metadataByIssuer.set(given.issuer, metadata);
  }

  const secret = 'clientSecret' in given ? given.clientSecret : await appleSecret(given);
  const client = new openid.Configuration(metadata, given.clientId, secret);
  client.timeout = TIMEOUT_S;
  for (const apply of execute) apply(client);
  return client;
}
