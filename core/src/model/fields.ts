import { z } from 'zod';
import type { ProblemCode } from '../messages/codes';
import { LIMITS } from './limits';

/** A schema's message is a problem code, which the form and the server each put into the user's language. */
export function problem(code: ProblemCode): { error: ProblemCode } {
  return { error: code };
}

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

export function text(maxLength: number = LIMITS.nameLength): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, problem('tooLong'))
    .refine((value) => !UNSTORABLE.test(value), problem('badCharacters'));
}

export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso.datetime({ offset: true }).regex(/^(19|2\d)/);
export const daySchema = z.iso.date(problem('badDate')).regex(/^(19|20|21)/, problem('badDate'));
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, problem('badCurrency'));
export const odometerSchema = z
  .number()
  .min(0, problem('odometerRange'))
  .max(LIMITS.odometerKm, problem('odometerRange'));
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, problem('badEmail'))
  .check(z.email(problem('badEmail')));
export const usernameSchema = z
  .string()
  .trim()
  .overwrite((name) => name.replace(/^@/, ''))
  .regex(/^[A-Za-z0-9_.-]{3,20}$/, problem('badUsername'));

export const amountSchema = z
  .string()
  .regex(/^-?(0|[1-9]\d{0,14})(\.\d{1,10})?$/, { ...problem('badNumber'), abort: true })
  .refine((amount) => Number(amount) > 0 && Number(amount) < LIMITS.amount, problem('amountRange'));
