import type { z } from 'zod';
import { isProblemCode, type Problems } from '../messages/codes';
import { fitsCurrency } from '../money/currency';
import { newEntrySchemas, type EntryFields, type EntryKind } from './kinds';

type Rule<Fields> = (fields: Fields, today: string) => Problems;

const RULES: { [Kind in EntryKind]?: Rule<EntryFields[Kind]> } = {
  expenses: ({ date, amount, currency, quantity, quantityUnit }, today) => ({
    ...(date > today && { date: 'futureDate' }),
    ...(!fitsCurrency(amount, currency) && { amount: 'tooManyDecimals' }),
    ...(quantity !== null && quantityUnit === null && { quantityUnit: 'required' }),
  }),
  maintenance: ({ date, cost, currency, expenseId }, today) => ({
    ...(date > today && { date: 'futureDate' }),
    ...(cost !== null && currency === null && { currency: 'required' }),
    ...(cost !== null && currency !== null && !fitsCurrency(cost, currency) && { cost: 'tooManyDecimals' }),
    ...(cost === null && expenseId !== null && { cost: 'required' }),
  }),
  documents: ({ startDate, expiryDate }, today) => ({
    ...(startDate !== null && startDate > today && { startDate: 'futureDate' }),
    ...(startDate !== null && expiryDate < startDate && { expiryDate: 'expiryBeforeStart' }),
  }),
};

/** The rules that span fields or depend on the day. `today` is the last day that is not in the future. */
export function entryProblems<Kind extends EntryKind>(
  kind: Kind,
  fields: EntryFields[Kind],
  today: string,
): Problems {
  return RULES[kind]?.(fields, today) ?? {};
}

/** The first problem of each field. Parse with `reportInput`, so that a missing value is told from a wrong one. */
export function schemaProblems(issues: readonly z.core.$ZodIssue[]): Problems {
  const problems: Problems = {};
  for (const { path, message, input } of issues) {
    const missing = input === undefined || input === null || input === '';
    problems[path.join('.')] ??= missing ? 'required' : isProblemCode(message) ? message : 'invalid';
  }
  return problems;
}

type Checked<Fields> = { fields: Fields; problems?: undefined } | { fields?: undefined; problems: Problems };

/** Every rule for a whole entry. Forms, imports and servers all ask here. */
export function checkEntry<Kind extends EntryKind>(
  kind: Kind,
  input: unknown,
  today: string,
): Checked<EntryFields[Kind]> {
  const parsed = newEntrySchemas[kind].safeParse(input, { reportInput: true });
  if (!parsed.success) return { problems: schemaProblems(parsed.error.issues) };
  const fields = parsed.data as EntryFields[Kind];
  const problems = entryProblems(kind, fields, today);
  return Object.keys(problems).length > 0 ? { problems } : { fields };
}
