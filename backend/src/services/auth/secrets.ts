import { createHmac, timingSafeEqual } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Settings } from '../../settings';

export type Secret = Pick<Settings, 'sessionSecret'>;

type SealPurpose = 'social attempt' | 'social answer' | 'provider token';

/** Keyed, so that a copy of the database is no help in guessing a six-digit code or an address. */
export function digest({ sessionSecret }: Secret, ...parts: string[]): string {
  return createHmac('sha256', sessionSecret).update(parts.join('\0')).digest('base64url');
}

export function isSame(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

function keyFor(secret: Secret, purpose: SealPurpose): Buffer {
  return Buffer.from(digest(secret, 'key', purpose), 'base64url');
}

/** Encrypts a value, so that whoever carries it can neither read nor change it. */
export function seal(
  secret: Secret,
  purpose: SealPurpose,
  value: unknown,
  lifetime?: string,
): Promise<string> {
  const token = new EncryptJWT({ value }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' });
  return (lifetime ? token.setExpirationTime(lifetime) : token).encrypt(keyFor(secret, purpose));
}

/** Null for anything that this server did not seal for this purpose, or that has expired. */
export function unseal<Value>(secret: Secret, purpose: SealPurpose, sealed: string): Promise<Value | null> {
  return jwtDecrypt<{ value: Value }>(sealed, keyFor(secret, purpose), {
    keyManagementAlgorithms: ['dir'],
  }).then(
    ({ payload }) => payload.value,
    () => null,
  );
}
