import { Refusal, emailSchema, type SocialProvider } from '@odomark/core';
import { tokenRevocation, type IDToken } from 'openid-client';
import { SocialIdentityEntity } from '../../entities/signIn';
import { UserEntity } from '../../entities/user';
import type { OpenCall } from '../../http/handler';
import type { Services } from '../../serverServices';
import { accountFor, type FoundAccount } from '../account/users';
import { providerClient } from './providers';
import { seal, unseal } from './secrets';

function verifiedEmail(claims: IDToken): string {
  const email = emailSchema.safeParse(claims.email).data;
  // Apple sends the claim as a string.
  if (!email || String(claims.email_verified) !== 'true') throw new Refusal('email_unverified');
  return email;
}

/** A known identity keeps its account. A new one joins, or makes, the account of its verified address. */
export async function accountForIdentity(
  { db, services }: OpenCall,
  provider: SocialProvider,
  claims: IDToken,
  refreshToken: string | undefined,
): Promise<FoundAccount> {
  const key = { provider, subject: claims.sub };
  const known = await db.findOneBy(SocialIdentityEntity, key);
  const isLive = known && (await db.existsBy(UserEntity, { id: known.userId }));
  const account = isLive
    ? { userId: known.userId, newAccount: false }
    : await accountFor(db, verifiedEmail(claims));
  const sealedToken =
    provider === 'apple' && refreshToken
      ? await seal(services.settings, 'provider token', refreshToken)
      : undefined;
  await db.upsert(SocialIdentityEntity, { ...key, userId: account.userId, sealedToken }, [
    'provider',
    'subject',
  ]);
  return account;
}

/** Apple requires this of an app that deletes an account. */
export async function revokeProviderTokens(
  { dataSource, settings }: Services,
  userId: string,
): Promise<void> {
  for (const { provider, sealedToken } of await dataSource.manager.findBy(SocialIdentityEntity, { userId })) {
    const token = sealedToken && (await unseal<string>(settings, 'provider token', sealedToken));
    if (!token || !settings[provider]) continue;
    await tokenRevocation(await providerClient(settings, provider), token, {
      token_type_hint: 'refresh_token',
    });
  }
}
