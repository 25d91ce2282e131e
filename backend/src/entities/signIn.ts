import type { SocialProvider } from '@odomark/core';
import { EntitySchema } from 'typeorm';

const userId = { name: 'user_id', type: 'uuid' } as const;
const expiresAt = { name: 'expires_at', type: 'timestamptz' } as const;

export interface StoredSession {
  id: string;
  userId: string;
  /** How many times its refresh token has been exchanged. */
  generation: number;
  expiresAt: Date;
}

export const SessionEntity = new EntitySchema<StoredSession>({
  name: 'sessions',
  columns: { id: { type: 'uuid', primary: true }, userId, generation: { type: 'integer' }, expiresAt },
});

interface SignInCode {
  addressDigest: string;
  codeDigest: string;
  tries: number;
  expiresAt: Date;
}

export const SignInCodeEntity = new EntitySchema<SignInCode>({
  name: 'sign_in_codes',
  columns: {
    addressDigest: { name: 'address_digest', type: 'text', primary: true },
    codeDigest: { name: 'code_digest', type: 'text' },
    tries: { type: 'integer' },
    expiresAt,
  },
});

export const AllowanceEntity = new EntitySchema<{ key: string; used: number; expiresAt: Date }>({
  name: 'allowances',
  columns: { key: { type: 'text', primary: true }, used: { type: 'integer' }, expiresAt },
});

interface SocialIdentity {
  provider: SocialProvider;
  subject: string;
  userId: string;
  /** The provider's refresh token, encrypted. It is kept only to be revoked when the account is deleted. */
  sealedToken: string | null;
}

export const SocialIdentityEntity = new EntitySchema<SocialIdentity>({
  name: 'social_identities',
  columns: {
    provider: { type: 'text', primary: true },
    subject: { type: 'text', primary: true },
    userId,
    sealedToken: { name: 'sealed_token', type: 'text', nullable: true },
  },
});
