import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@odomark/core';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { issueTokens, readAccessToken, readRefreshToken } from './tokens';

const secret = { sessionSecret: 'one secret' };
const session = { id: randomUUID(), userId: randomUUID(), generation: 7, expiresAt: new Date() };

afterEach(() => vi.useRealTimers());

describe('tokens', () => {
  it('grant access for an hour', () => {
    vi.useFakeTimers();
    const { accessToken } = issueTokens(secret, session);
    vi.advanceTimersByTime(59 * MINUTE_MS);
    expect(readAccessToken(secret, accessToken)).toEqual({ sessionId: session.id, userId: session.userId });
    vi.advanceTimersByTime(60_000);
    expect(readAccessToken(secret, accessToken)).toBeNull();
  });

  it('cannot stand in for each other, or on a server with another secret', () => {
    const { accessToken, refreshToken } = issueTokens(secret, session);
    expect(readRefreshToken(secret, refreshToken)).toEqual({ id: session.id, generation: 7 });
    expect(readAccessToken(secret, refreshToken)).toBeNull();
    expect(readRefreshToken(secret, accessToken)).toBeNull();
    expect(readAccessToken({ sessionSecret: 'another' }, accessToken)).toBeNull();
  });

  it('are void after any change', () => {
    const { accessToken } = issueTokens(secret, session);
    const changed = fc.property(
      fc.nat(accessToken.length),
      fc.nat(2),
      fc.string({ maxLength: 2 }),
      (at, cut, added) => {
        const token = accessToken.slice(0, at) + added + accessToken.slice(at + cut);
        fc.pre(token !== accessToken);
        expect(readAccessToken(secret, token)).toBeNull();
      },
    );
    fc.assert(changed, { seed: 1, numRuns: 1000 });
  });
});
