import { randomInt } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS, Refusal } from '@odomark/core';
import { sql } from '../../database/sql';
import { SignInCodeEntity } from '../../entities/signIn';
import type { OpenCall } from '../../http/handler';
import { codeMail, type CodePurpose } from '../../mail/codeMail';
import { causedBy } from '../causedBy';
import { refund, spend, type Allowance } from './allowance';
import { digest } from './secrets';

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;

function allowancesFor({ services: { settings }, ip }: OpenCall, email: string): Allowance[] {
  return [
    { subject: normalizeIP(ip), times: settings.codesPerIp, hours: 1 },
    { subject: email, times: settings.codesPerAddress, hours: 1 },
    { subject: email, times: settings.codesPerAddress * 3, hours: 24 },
  ];
}

/** Never looks at the accounts, so neither its answer nor its speed tells whether the address has one. */
export async function mailCode(call: OpenCall, purpose: CodePurpose, email: string): Promise<void> {
  const { settings, mailer } = call.services;
  const allowances = allowancesFor(call, email);
  await call.db.transaction(async (db) => {
    for (const allowance of allowances) {
      if (!(await spend({ ...call, db }, allowance))) throw new Refusal('rate_limited');
    }
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.send(email, codeMail(purpose, code, LIFETIME_MINUTES, call.language));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    // Tries during an outage must not lock anyone out after it. No code was stored, so none can be guessed.
    for (const allowance of allowances) await refund(call, allowance);
    throw causedBy('mail_unavailable', error);
  }
  const stored = {
    addressDigest: digest(settings, purpose, email),
    codeDigest: digest(settings, purpose, email, code),
    tries: 0,
    expiresAt: new Date(Date.now() + LIFETIME_MINUTES * MINUTE_MS),
  };
  await call.db.upsert(SignInCodeEntity, stored, ['addressDigest']);
}

/** One statement counts the try and uses up a right code, so concurrent guesses gain nothing. */
export async function redeemCode(
  { db, services: { settings } }: OpenCall,
  purpose: CodePurpose,
  { email, code }: { email: string; code: string },
): Promise<void> {
  const [attempt] = await sql<{ matches: boolean }>(
    db,
    `UPDATE sign_in_codes SET tries = CASE WHEN code_digest = $2 THEN $3 ELSE tries + 1 END
     WHERE address_digest = $1 AND tries < $3 AND expires_at > now()
     RETURNING code_digest = $2 AS matches`,
    [digest(settings, purpose, email), digest(settings, purpose, email, code), MAX_TRIES],
  );
  if (!attempt?.matches) throw new Refusal('wrong_code');
}
