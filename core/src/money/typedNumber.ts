import type { ProblemCode } from '../messages/codes';

export type DecimalMark = '.' | ',';

interface TypedNumberHints {
  /** The mark of the user's locale. Either mark is accepted; this one settles `1,234`. */
  decimalMark: DecimalMark;
  /** How many decimals the field usually holds. */
  decimals: number;
}

/** `value` is plain decimal text, or null where nothing was typed. */
type TypedNumber =
  { value: string | null; problem?: undefined } | { value?: undefined; problem: ProblemCode };

const SPACING = /[\s'’]/g;
const THOUSANDS_OR_DECIMALS = /^-?[1-9]\d{0,2}([.,])\d{3}$/;
// Groups of two before the last group of three are how India writes numbers.
const SPELLINGS = [
  /^(-?)(\d*)(?:[.,](\d*))?$/,
  /^(-?)([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  /^(-?)([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** Reads a number as people type it: either decimal mark, with or without grouping. */
export function parseTypedNumber(typed: string, { decimalMark, decimals }: TypedNumberHints): TypedNumber {
  const compact = typed.replace(SPACING, '');
  if (compact === '') return { value: null };

  const mark = THOUSANDS_OR_DECIMALS.exec(compact)?.[1];
  if (mark && (decimals < 2 || mark !== decimalMark)) {
    return decimals < 3 ? { value: compact.replace(mark, '') } : { problem: 'ambiguousNumber' };
  }

  const [, sign = '', whole = '', fraction = ''] =
    SPELLINGS.map((spelling) => spelling.exec(compact)).find(Boolean) ?? [];
  if (whole === '' && fraction === '') return { problem: 'badNumber' };
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return { value: `${sign}${digits}${fraction && `.${fraction}`}` };
}
