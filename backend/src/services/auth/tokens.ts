import { HOUR_MS, type Session } from '@odomark/core';
import type { StoredSession } from '../../entities/signIn';
import type { Identity } from '../../http/handler';
import { digest, isSame, type Secret } from './secrets';

const ACCESS_LIFETIME_MS = HOUR_MS;

type Kind = 'access' | 'refresh';

function sign(secret: Secret, kind: Kind, ...claims: (string | number)[]): string {
  const content = claims.join('.');
  return `${content}.${digest(secret, kind, content)}`;
}

function verify(secret: Secret, kind: Kind, token: string): string[] {
  const claims = token.split('.', 4).slice(0, -1);
  return isSame(token, sign(secret, kind, ...claims)) ? claims : [];
}

/** Tokens are derived and never stored, so the same generation always has the same refresh token. */
export function issueTokens(secret: Secret, session: StoredSession): Omit<Session, 'user'> {
  return {
    accessToken: sign(secret, 'access', session.id, session.userId, Date.now() + ACCESS_LIFETIME_MS),
    refreshToken: sign(secret, 'refresh', session.id, session.generation),
  };
}

export function readAccessToken(secret: Secret, token: string): Identity | null {
  const [sessionId, userId, expiresAt] = verify(secret, 'access', token);
  return sessionId && userId && Number(expiresAt) > Date.now() ? { sessionId, userId } : null;
}

export function readRefreshToken(
  secret: Secret,
  token: string,
): Pick<StoredSession, 'id' | 'generation'> | null {
  const [id, generation] = verify(secret, 'refresh', token);
  return id ? { id, generation: Number(generation) } : null;
}
