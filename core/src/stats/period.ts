import { plusDays, plusMonths } from '../calendar';

export type PeriodUnit = 'month' | 'year';

/** Both days are included. */
export interface DayRange {
  from: string;
  to: string;
}

export interface Period extends DayRange {
  unit: PeriodUnit;
}

const MONTHS_IN: Record<PeriodUnit, number> = { month: 1, year: 12 };

export function periodOf(day: string, unit: PeriodUnit): Period {
  const from = unit === 'month' ? `${day.slice(0, 7)}-01` : `${day.slice(0, 4)}-01-01`;
  return { unit, from, to: plusDays(plusMonths(from, MONTHS_IN[unit]), -1) };
}

export function shiftPeriod({ from, unit }: Period, steps: number): Period {
  return periodOf(plusMonths(from, steps * MONTHS_IN[unit]), unit);
}

export function isWithin(day: string, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}

/** A year's months, or a month's runs of seven days. */
export function periodSlices({ unit, from, to }: Period): DayRange[] {
  const slices: DayRange[] = [];
  for (let start = from; start <= to;) {
    const next = unit === 'year' ? plusMonths(start, 1) : plusDays(start, 7);
    slices.push({ from: start, to: next > to ? to : plusDays(next, -1) });
    start = next;
  }
  return slices;
}
