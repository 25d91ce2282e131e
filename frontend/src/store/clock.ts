import { localDay } from '@odomark/core';
import { useLive } from './live';

/** Epoch milliseconds, corrected by the server's clock. */
export function now(): number {
  return useLive.getState().sessions?.clock.now() ?? Date.now();
}

export function today(): string {
  return localDay(now());
}
