import type { ErrorBody } from '@odomark/core';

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
}
