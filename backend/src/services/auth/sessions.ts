import { randomUUID } from 'node:crypto';
import { DAY_MS, Refusal, type Session } from '@odomark/core';
import { sql } from '../../database/sql';
import { SessionEntity, type StoredSession } from '../../entities/signIn';
import type { OpenCall } from '../../http/handler';
import { readProfile } from '../account/profile';
import type { FoundAccount } from '../account/users';
import { issueTokens, readRefreshToken } from './tokens';

// Long enough for a motorbike that is laid up all winter.
const IDLE_LIFETIME_MS = 365 * DAY_MS;

async function describe({ db, services }: OpenCall, session: StoredSession): Promise<Session> {
  const user = await readProfile(db, services.settings, session.userId);
  return { ...issueTokens(services.settings, session), user };
}

export async function startSession(call: OpenCall, { userId, newAccount }: FoundAccount): Promise<Session> {
  const session = {
    id: randomUUID(),
    userId,
    generation: 0,
    expiresAt: new Date(Date.now() + IDLE_LIFETIME_MS),
  };
  await call.db.insert(SessionEntity, session);
  return { ...(await describe(call, session)), newAccount };
}

/**
 * A token yields its successor until that successor is itself exchanged, so a lost reply costs nothing.
 * After that, whoever presents it holds a copy, and the session ends. A genuine token that is ahead of
 * the row, as after a restore from backup, moves the row forward.
 */
export async function refreshSession(call: OpenCall, refreshToken: string): Promise<Session> {
  const presented = readRefreshToken(call.services.settings, refreshToken);
  if (!presented) throw new Refusal('unauthorized');
  const next = presented.generation + 1;
  const [session] = await sql<StoredSession>(
    call.db,
    `UPDATE sessions SET generation = greatest(generation, $2), expires_at = $3
     WHERE id = $1 AND expires_at > now()
     RETURNING id, user_id AS "userId", generation, expires_at AS "expiresAt"`,
    [presented.id, next, new Date(Date.now() + IDLE_LIFETIME_MS)],
  );
  if (session?.generation === next) return describe(call, session);
  await call.db.delete(SessionEntity, { id: presented.id });
  throw new Refusal('unauthorized');
}
