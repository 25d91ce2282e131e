import { Refusal, type RefusalCode } from '@odomark/core';

/** A refusal for the user that keeps the underlying error for the log. */
export function causedBy(code: RefusalCode, cause: unknown): Refusal {
  return Object.assign(new Refusal(code), { cause });
}
