import { Refusal } from '@odomark/core';
import type { z } from 'zod';

/** Undefined for a value that is missing or damaged. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text ?? '')).data;
  } catch {
    return undefined;
  }
}

/** Each platform words a full disk in its own way, so any failure of storage becomes the one refusal. */
export async function onDisk<Result>(work: Promise<Result>): Promise<Result> {
  try {
    return await work;
  } catch (cause) {
    throw Object.assign(new Refusal('storage_failed'), { cause });
  }
}

export function isStorageFailure(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'storage_failed';
}
