import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS } from '../calendar';
import { currencyDecimals, roundAmount } from '../money';

/** Spreadsheets count days from the end of 1899. This is their number for 1 January 1970. */
export const EPOCH_SERIAL = 25_569;

export type FigureFormat = 'day' | 'moment' | 'duration' | 'whole' | 'tenths' | 'hundredths' | 'thousandths';

/** A date or number: `plain` goes into a CSV file, and `value` into a workbook. */
export interface Figure {
  plain: string;
  value: number;
  format: FigureFormat;
}

export type Cell = Figure | string | null;

export interface Sheet {
  name: string;
  headings: string[];
  rows: Cell[][];
}

function serial(isoWithoutZone: string): number {
  return Date.parse(`${isoWithoutZone}Z`) / DAY_MS + EPOCH_SERIAL;
}

export function dayCell(day: string | null): Cell {
  return day === null ? null : { plain: day, value: serial(`${day}T00:00:00`), format: 'day' };
}

/** Spreadsheets know no time zones, so this is the time on the device's clock. */
export function momentCell(instant: string): Cell {
  const plain = lightFormat(Date.parse(instant), 'yyyy-MM-dd HH:mm:ss');
  return { plain, value: serial(plain.replace(' ', 'T')), format: 'moment' };
}

export function durationCell(seconds: number): Cell {
  const minutesAndSeconds = new Date(seconds * 1000).toISOString().slice(14, 19);
  const plain = `${Math.floor(seconds / 3600)}:${minutesAndSeconds}`;
  return { plain, value: (seconds * 1000) / DAY_MS, format: 'duration' };
}

export function numberCell(value: number | null, format: FigureFormat): Cell {
  return value === null ? null : { plain: String(value), value, format };
}

const DECIMAL_FORMATS = ['whole', 'tenths', 'hundredths'] as const;

export function moneyCell(amount: string | null, currency: string | null): Cell {
  if (amount === null || currency === null) return null;
  const format = DECIMAL_FORMATS[currencyDecimals(currency)] ?? 'thousandths';
  return { plain: roundAmount(amount, currency), value: Number(amount), format };
}

/** What a spreadsheet would run. Apostrophes before it count too, so that guarding can be undone exactly. */
export const FORMULA_LIKE = /^'*[=+\-@＝＋－＠\t\r\n]/;
