import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../../settings';

export type Secret = Pick<Settings, 'sessionSecret'>;

/** Keyed, so that a copy of the database is no help in guessing a six-digit code or an address. */
export function digest({ sessionSecret }: Secret, ...parts: string[]): string {
  return createHmac('sha256', sessionSecret).update(parts.join('\0')).digest('base64url');
}

export function isSame(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
