import type { Language } from '../model/choices';
import { isLimitCode, type ProblemCode, type Problems, type RefusalCode } from './codes';
import { de } from './de';
import { en, type Messages } from './en';
import { fr } from './fr';

const MESSAGES: Record<Language, Messages> = { en, fr, de };

const STATUSES: Partial<Record<RefusalCode, number>> = {
  no_answer: 0,
  bad_request: 400,
  unauthorized: 401,
  forbidden: 403,
  vehicle_photos_full: 403,
  shared_vehicles_full: 403,
  purchase_other_account: 403,
  not_found: 404,
  deleted: 404,
  invite_unusable: 404,
  too_large: 413,
  photo_format_too_large: 413,
  photo_too_large: 413,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
  mail_unavailable: 503,
  store_unreachable: 503,
  storage_failed: 507,
};

export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export function refusalMessage(code: RefusalCode, language: Language): string {
  return MESSAGES[language].refusals[code];
}

export function problemMessage(code: ProblemCode, language: Language): string {
  return MESSAGES[language].problems[code];
}

/** Thrown by a rule that says no. Whoever answers the user puts it into their language. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly problems: Problems | undefined;

  constructor(code: RefusalCode, problems?: Problems) {
    super(en.refusals[code]);
    this.code = code;
    this.problems = problems;
  }

  get status(): number {
    return isLimitCode(this.code) ? 403 : (STATUSES[this.code] ?? 422);
  }

  toBody(language: Language): ErrorBody {
    const body = { code: this.code, message: refusalMessage(this.code, language) };
    if (!this.problems) return body;
    const fields = Object.entries(this.problems).map(([name, code]) => [
      name,
      problemMessage(code, language),
    ]);
    return { ...body, fields: Object.fromEntries(fields) };
  }
}
