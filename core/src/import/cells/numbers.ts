import Big from 'big.js';
import { parseTypedNumber, type DecimalMark } from '../../money';
import { plainLetters } from './words';

/** A number taken apart: `-$1,234.50` has the digits `1,234.50` and the label `$`. */
interface WrittenNumber {
  digits: string;
  exponent: string;
  isNegative: boolean;
  /** The currency sign, unit or other words around the digits. */
  label: string;
}

const LONGEST_NUMBER = 60;
const PARTS = /^(\D*?)((?:(?<![a-z])[.,])?\d(?:[\d.,\s'’]*\d)?)(e[+-]?\d{1,2})?(?:[.,][-–]*)?(\D*|\D+3)$/i;
const NOTHING = /^([-–—?]*|n\/?a|none|null)$/i;

export function isBlank(cell: string): boolean {
  return NOTHING.test(cell);
}

export function splitNumber(cell: string): WrittenNumber | undefined {
  const parts = cell.length > LONGEST_NUMBER ? null : PARTS.exec(plainLetters(cell));
  if (!parts) return undefined;
  const before = parts[1] ?? '';
  const around = before + (parts[4] ?? '');
  return {
    digits: parts[2] ?? '',
    exponent: parts[3] ?? '',
    // Accountants put a negative amount in brackets.
    isNegative: around !== '' && (/[-−–]/.test(around) || before.includes('(')),
    label: around && around.replace(/[-−–+()']/g, '').trim(),
  };
}

/** The mark in `1,234` or `1.234`, which could group thousands or begin the decimals. */
export function doubtfulMark({ digits, exponent }: WrittenNumber): DecimalMark | undefined {
  return exponent ? undefined : (/^[1-9]\d{0,2}([.,])\d{3}$/.exec(digits)?.[1] as DecimalMark | undefined);
}

export function otherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}

/** The decimal mark that a number proves its writer to use, if it proves one. */
export function provenMark(number: WrittenNumber): DecimalMark | undefined {
  const marks = number.digits.match(/[.,]/g) as DecimalMark[] | null;
  const last = marks?.at(-1);
  if (!last || doubtfulMark(number)) return undefined;
  return marks?.at(-2) === last ? otherMark(last) : last;
}

/** Plain decimal text, or undefined where the digits are no number. `decimalMark` settles a doubtful mark. */
export function numberValue(number: WrittenNumber, decimalMark: DecimalMark): string | undefined {
  const { value } = parseTypedNumber(number.digits, { decimalMark, decimals: 2 });
  if (!value) return undefined;
  const size = number.exponent ? new Big(value + number.exponent).toFixed() : value;
  return number.isNegative ? `-${size}` : size;
}
