import { isExists } from 'date-fns/isExists';
import { DAY_MS } from '../../calendar';
import { EPOCH_SERIAL } from '../../export/cells';
import { plainLetters } from './words';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date's numbers in the order written. `order` is undefined while either of the two could be the month. */
export interface WrittenDate {
  first: number;
  second: number;
  year: number;
  order: DateOrder | undefined;
  /** How its numbers are joined, when the year comes last. Only these spellings say anything about each other. */
  joiner?: string;
}

const LONGEST_DATE = 60;
const WEEKDAY = /^(?:[a-z]+\.?,? )?/.source;
const THEN_TIME = /(?=$|[t\s,.日])/.source;
const YEAR_FIRST = new RegExp(`${WEEKDAY}(\\d{4})[-/.年] ?(\\d\\d?)[-/.月] ?(\\d\\d?)${THEN_TIME}`);
const YEAR_LAST = new RegExp(`${WEEKDAY}(\\d\\d?)([-/.]) ?(\\d\\d?)\\2 ?(\\d{4}|\\d\\d)${THEN_TIME}`);
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?=$|[t\s])/;
const DAY_THEN_NAME = new RegExp(
  `${WEEKDAY}(\\d\\d?)(?:st|nd|rd|th|er)?[-/. ]*([a-z]{3,})[-/., ]*(\\d{4}|\\d\\d)${THEN_TIME}`,
);
const NAME_THEN_DAY = new RegExp(
  `${WEEKDAY}([a-z]{3,})[-/. ]+(\\d\\d?)(?:st|nd|rd|th)?[-/, ]+(\\d{4}|\\d\\d)${THEN_TIME}`,
);
/** A spreadsheet's own number for a day, from 1982 to 2064. */
const SERIAL = /^([3-5]\d{4})(?:[.,]\d+)?$/;

// English, French and German.
const MONTHS = [
  /^jan/,
  /^fe[bv]/,
  /^(mar|mrz|maer)/,
  /^a[pv]r/,
  /^ma[yi]/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|aou)/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cz]/,
];

function fullYear(digits: string = ''): number {
  const year = Number(digits);
  if (digits.length > 2) return year;
  return year < 70 ? 2000 + year : 1900 + year;
}

function settled(year: string | undefined, month: string = '', day: string | undefined): WrittenDate {
  const second = Number(month) || MONTHS.findIndex((name) => name.test(month)) + 1;
  return { first: Number(day), second, year: fullYear(year), order: 'dayFirst' };
}

function orderOf(first: number, second: number): DateOrder | undefined {
  if (first > 12) return 'dayFirst';
  return second > 12 ? 'monthFirst' : undefined;
}

/** A time after the date is ignored: the day stays as it was written, whatever the zone. */
export function splitDate(cell: string): WrittenDate | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const text = plainLetters(cell).toLowerCase();
  let parts = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (parts) return settled(parts[1], parts[2], parts[3]);
  if ((parts = YEAR_LAST.exec(text))) {
    const [first, second] = [Number(parts[1]), Number(parts[3])];
    return { first, second, year: fullYear(parts[4]), order: orderOf(first, second), joiner: parts[2] };
  }
  if ((parts = DAY_THEN_NAME.exec(text))) return settled(parts[3], parts[2], parts[1]);
  if ((parts = NAME_THEN_DAY.exec(text))) return settled(parts[3], parts[1], parts[2]);
  parts = SERIAL.exec(text);
  return parts ? splitDate(new Date((Number(parts[1]) - EPOCH_SERIAL) * DAY_MS).toISOString()) : undefined;
}

/** A date beyond doubt, which a bare number is not. */
export function looksLikeDate(cell: string): boolean {
  return !SERIAL.test(cell) && splitDate(cell) !== undefined;
}

/** `YYYY-MM-DD`, or undefined where the calendar has no such day. */
export function dayOf({ first, second, year }: WrittenDate, order: DateOrder): string | undefined {
  const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
  if (!isExists(year, month - 1, day)) return undefined;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}
