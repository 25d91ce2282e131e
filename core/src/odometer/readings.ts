import { dayToDate, daysBetween, localDay, plusDays } from '../calendar';
import type { Expense, Route, Vehicle } from '../model';

type Entry = Pick<Expense, 'id' | 'date' | 'odometerKm' | 'updatedAt'>;

interface OdometerReading {
  date: string;
  odometerKm: number;
  updatedAt: string;
}

/**
 * The reading that an entry on `date` follows, so a back-dated entry is held against its own time.
 * A new entry follows those of its day. A saved one (its `id` is in `entries`) may lie anywhere among them.
 */
export function previousReading(
  vehicle: Pick<Vehicle, 'enteredOdometerKm' | 'updatedAt'>,
  entries: readonly Entry[],
  entry: Pick<Entry, 'id' | 'date'>,
): OdometerReading | null {
  const readings: OdometerReading[] = entries.filter(
    (other): other is Entry & OdometerReading => other.odometerKm !== null && other.id !== entry.id,
  );
  // The vehicle's own reading has no date of its own, and says nothing once a record has passed it.
  const { enteredOdometerKm, updatedAt } = vehicle;
  if (enteredOdometerKm > 0 && readings.every(({ odometerKm }) => odometerKm < enteredOdometerKm)) {
    readings.push({ date: localDay(Date.parse(updatedAt)), odometerKm: enteredOdometerKm, updatedAt });
  }

  const lastDay = entries.some(({ id }) => id === entry.id) ? plusDays(entry.date, -1) : entry.date;
  let previous: OdometerReading | null = null;
  for (const reading of readings) {
    if (reading.date <= lastDay && (!previous || comesAfter(reading, previous))) previous = reading;
  }
  return previous;
}

function comesAfter(a: OdometerReading, b: OdometerReading): boolean {
  return a.date === b.date ? a.odometerKm > b.odometerKm : a.date > b.date;
}

// A reading typed in kilometres and copied in miles is rounded on the way.
const ROUNDING_KM = 0.1;

/** Whether a reading deserves the warning. It can be saved all the same. */
export function runsBackwards(odometerKm: number, previous: OdometerReading | null): boolean {
  return previous !== null && odometerKm < previous.odometerKm - ROUNDING_KM;
}

// A very long day's drive, and a long one on each day since.
const MOST_KM_AT_ONCE = 2000;
const MOST_KM_A_DAY = 500;

/** Whether a reading is so far ahead that a digit too many is the likelier cause. It too can be saved. */
export function leapsAhead(odometerKm: number, date: string, previous: OdometerReading): boolean {
  const days = daysBetween(previous.date, date);
  return odometerKm - previous.odometerKm > MOST_KM_AT_ONCE + MOST_KM_A_DAY * days;
}

/** The kilometres of the drives recorded after a reading, up to the end of `day`. */
export function kmDrivenSince(
  reading: OdometerReading,
  drives: readonly Pick<Route, 'startedAt' | 'distanceM'>[],
  day: string,
): number {
  // A reading logged on its day was taken at about that moment. Of one logged later, only the day is known.
  const from = Math.min(Date.parse(reading.updatedAt), endOf(reading.date));
  const until = endOf(day);
  let metres = 0;
  for (const { startedAt, distanceM } of drives) {
    const started = Date.parse(startedAt);
    if (started >= from && started < until) metres += distanceM;
  }
  return metres / 1000;
}

function endOf(day: string): number {
  return dayToDate(plusDays(day, 1), 0).getTime();
}
