import type { z } from 'zod';

const TIMEOUT_MS = 8000;

/** What a store says of one purchase, now. */
export interface Subscription {
  originalTransactionId: string;
  productId: string;
  /** The account that the app named when buying. A code redeemed in the store has none. */
  accountId: string | undefined;
  /** Null once it has expired or been refunded, and while it is pending, paused or on hold. */
  activeUntil: Date | null;
  /** The purchase that this one took over from. */
  replaces?: string;
  /** Present while the store waits to be told that the purchase was honoured. */
  acknowledge?(): Promise<void>;
}

export interface Store {
  /** Null where the store knows of no such purchase of one of our products. Rejects if it cannot say. */
  lookUp(receipt: string): Promise<Subscription | null>;
}

interface StoreAnswer {
  status: number;
  /** Throws unless the store answered with success, in this shape. */
  read<Schema extends z.ZodType>(schema: Schema): z.output<Schema>;
}

export async function askStore(url: string, init: RequestInit): Promise<StoreAnswer> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const body = await response.text();
  return {
    status: response.status,
    read(schema) {
      if (!response.ok) throw new Error(`${new URL(url).host} answered ${response.status}`);
      return schema.parse(JSON.parse(body || '{}'));
    },
  };
}

export function ifAhead(epochMs: number | undefined): Date | null {
  return epochMs !== undefined && epochMs > Date.now() ? new Date(epochMs) : null;
}
