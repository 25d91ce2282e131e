import { en, type Messages } from './en';

/** Why a request was refused: the `code` of an error reply. */
export type RefusalCode = keyof Messages['refusals'];
/** What is wrong with one field. */
export type ProblemCode = keyof Messages['problems'];
export type Problems = Record<string, ProblemCode>;

const LIMIT_CODES = [
  'vehicle_limit',
  'photo_limit',
  'collaborator_limit',
  'excel_limit',
  'vehicle_read_only',
] as const;

/** A refusal whose cause is the plan. It leads to the upgrade prompt. */
export type LimitCode = (typeof LIMIT_CODES)[number];

export function isLimitCode(code: string): code is LimitCode {
  return LIMIT_CODES.includes(code as LimitCode);
}

export function isProblemCode(code: string): code is ProblemCode {
  return code in en.problems;
}
