import type { SocialProvider } from '@odomark/core';
import { integer, key, optional, primary, table, text, timestamp, uuid } from './columns';

export interface StoredSession {
  id: string;
  userId: string;
  /** How many times its refresh token has been exchanged. */
  generation: number;
  expiresAt: Date;
}

export const SessionEntity = table<StoredSession>('sessions', {
  id: key,
  userId: uuid,
  generation: integer,
  expiresAt: timestamp,
});

interface SignInCode {
  addressDigest: string;
  codeDigest: string;
  tries: number;
  expiresAt: Date;
}

export const SignInCodeEntity = table<SignInCode>('sign_in_codes', {
  addressDigest: primary(text),
  codeDigest: text,
  tries: integer,
  expiresAt: timestamp,
});

export const AllowanceEntity = table<{ key: string; used: number; expiresAt: Date }>('allowances', {
  key: primary(text),
  used: integer,
  expiresAt: timestamp,
});

interface SocialIdentity {
  provider: SocialProvider;
  subject: string;
  userId: string;
  /** The provider's refresh token, encrypted. It is kept only to be revoked when the account is deleted. */
  sealedToken: string | null;
}

export const SocialIdentityEntity = table<SocialIdentity>('social_identities', {
  provider: primary(text),
  subject: primary(text),
  userId: uuid,
  sealedToken: optional(text),
});
