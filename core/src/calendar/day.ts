import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { HOUR_MS } from './durations';

// Days are `YYYY-MM-DD` text, so that they never move with the time zone.

const FURTHEST_AHEAD_OF_UTC_MS = 14 * HOUR_MS;

/** The calendar day of an instant on this device. */
export function localDay(instant: Date | number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The server does not know the user's zone, so it accepts any day that has begun somewhere. */
export function latestDayBegun(now: number): string {
  return new Date(now + FURTHEST_AHEAD_OF_UTC_MS).toISOString().slice(0, 10);
}

/** A day at an hour of this device's clock. Noon is clear of daylight-saving gaps. */
export function dayToDate(day: string, hour: number = 12): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), hour);
}

export function plusDays(day: string, days: number): string {
  return localDay(addDays(dayToDate(day), days));
}

export function plusMonths(day: string, months: number): string {
  return localDay(addMonths(dayToDate(day), months));
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}
