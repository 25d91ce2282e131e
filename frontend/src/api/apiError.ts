import type { ErrorBody, Language, Refusal } from '@odomark/core';

export const NO_ANSWER = 0;

export class ApiError extends Error {
  /** The HTTP status, or `NO_ANSWER`. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  static from(refusal: Refusal, language: Language): ApiError {
    return new ApiError(refusal.status, refusal.toBody(language));
  }
}

const WORTH_RETRYING = [401, 408, 429];

/** Whether the server has said no to the request itself, so that sending it again would change nothing. */
export function isFinalStatus(status: number): boolean {
  return status >= 400 && status < 500 && !WORTH_RETRYING.includes(status);
}

export function isFinalRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && isFinalStatus(error.status);
}
