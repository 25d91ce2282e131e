import { localDay, MINUTE_MS } from '@odomark/core';
import { capitalised } from './words';

export interface DateFormats {
  day(day: string): string;
  shortDay(day: string): string;
  month(day: string): string;
  shortMonth(day: string): string;
  time(instant: string | number): string;
  dateTime(instant: string | number): string;
  duration(seconds: number): string;
  clock(seconds: number): string;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function duration(seconds: number): string {
  if (seconds > 0 && seconds < 60) return `${Math.floor(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${twoDigits(minutes % 60)} min`;
}

function clock(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const underAnHour = `${twoDigits(minutes % 60)}:${twoDigits(Math.floor(seconds) % 60)}`;
  return minutes < 60 ? underAnHour : `${Math.floor(minutes / 60)}:${underAnHour}`;
}

export function dateFormats(locale: string): DateFormats {
  // A formatter keeps the zone that it was built in. These all use UTC, so a drive across a border moves no day.
  function inUtc(options: Intl.DateTimeFormatOptions): (time: string | number) => string {
    let formatter: Intl.DateTimeFormat | undefined;
    return (time) =>
      (formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' })).format(new Date(time));
  }

  const day = inUtc({ day: 'numeric', month: 'short', year: 'numeric' });
  const month = inUtc({ month: 'long', year: 'numeric' });
  const wallClock = inUtc({ hour: 'numeric', minute: '2-digit' });

  function time(instant: string | number): string {
    const date = new Date(instant);
    return wallClock(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
  }

  return {
    day,
    shortDay: inUtc({ day: 'numeric', month: 'short' }),
    month: (anyDay) => capitalised(month(anyDay)),
    shortMonth: inUtc({ month: 'short' }),
    time,
    dateTime: (instant) => `${day(localDay(new Date(instant)))}, ${time(instant)}`,
    duration,
    clock,
  };
}
