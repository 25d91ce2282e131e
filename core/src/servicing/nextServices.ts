import { daysBetween, plusMonths } from '../calendar';
import { groupInto } from '../collections';
import type { MaintenanceRecord } from '../model';
import { DUE_SOON_DAYS, URGENCIES, urgencyOf, type Urgency } from '../reminders';

const DUE_SOON_KM = 1000;
// Or a chain oiled every 500 km would be due from the moment it was done.
const DUE_SOON_SHARE = 0.2;

interface Countdown {
  /** Kilometres or days; negative once passed. */
  left: number;
  /** How much of the interval has gone, 1 when due. */
  used: number;
  urgency: Urgency;
}

export type ServiceLimit = Countdown & ({ by: 'distance'; odometerKm: number } | { by: 'time'; day: string });

export interface NextService {
  /** The last time that the job was done. */
  record: MaintenanceRecord;
  /** The limit that comes first leads. */
  limits: [ServiceLimit, ...ServiceLimit[]];
}

function countdown(left: number, interval: number, soonWithin: number): Countdown {
  const urgency = urgencyOf(left, Math.min(soonWithin, interval * DUE_SOON_SHARE));
  return { left, used: Math.max(0, 1 - left / interval), urgency };
}

function mostPressingFirst(a: Countdown, b: Countdown): number {
  return URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency) || b.used - a.used;
}

function limitsOf(record: MaintenanceRecord, currentKm: number, today: string): ServiceLimit[] {
  const limits: ServiceLimit[] = [];
  if (record.repeatKm !== null && record.odometerKm !== null) {
    const odometerKm = record.odometerKm + record.repeatKm;
    // To 10 m, since readings typed in miles do not add up exactly in kilometres.
    const left = Math.round((odometerKm - currentKm) * 100) / 100;
    limits.push({ by: 'distance', odometerKm, ...countdown(left, record.repeatKm, DUE_SOON_KM) });
  }
  if (record.repeatMonths !== null) {
    const day = plusMonths(record.date, record.repeatMonths);
    const interval = daysBetween(record.date, day);
    limits.push({ by: 'time', day, ...countdown(daysBetween(today, day), interval, DUE_SOON_DAYS) });
  }
  return limits.sort(mostPressingFirst);
}

function jobOf({ type, description }: MaintenanceRecord): string {
  return `${type} ${description.toLowerCase().replace(/\s+/g, ' ')}`;
}

/** A record that was typed afresh, with no interval, takes over the one that its job had. */
function carriedOn(before: MaintenanceRecord, record: MaintenanceRecord): MaintenanceRecord {
  if (record.previousId !== null || record.repeatKm !== null || record.repeatMonths !== null) return record;
  const { repeatKm, repeatMonths } = before;
  const hasNothingToCountFrom = record.odometerKm === null && repeatMonths === null;
  return hasNothingToCountFrom ? before : { ...record, repeatKm, repeatMonths };
}

/** A job is done again by a record that names it as `previousId`, or a later one with its type and words. */
export function lastOfEachJob(records: readonly MaintenanceRecord[]): MaintenanceRecord[] {
  const repeated = new Set(records.map((record) => record.previousId));
  const oldestFirst = (a: MaintenanceRecord, b: MaintenanceRecord): number => {
    if (a.date !== b.date) return a.date < b.date ? -1 : 1;
    const byLink = Number(repeated.has(b.id)) - Number(repeated.has(a.id));
    return byLink || (a.odometerKm ?? -1) - (b.odometerKm ?? -1) || (a.id < b.id ? -1 : 1);
  };
  return [...groupInto(records, jobOf).values()]
    .map((times) =>
      times
        .sort(oldestFirst)
        .reduce((before, record) => (repeated.has(before.id) ? record : carriedOn(before, record))),
    )
    .filter((record) => !repeated.has(record.id));
}

/** When each repeating job of one vehicle is next due, most pressing first. */
export function nextServices(
  records: readonly MaintenanceRecord[],
  currentKm: number,
  today: string,
): NextService[] {
  return lastOfEachJob(records)
    .flatMap((record): NextService[] => {
      const [first, ...others] = limitsOf(record, currentKm, today);
      return first ? [{ record, limits: [first, ...others] }] : [];
    })
    .sort((a, b) => mostPressingFirst(a.limits[0], b.limits[0]));
}
