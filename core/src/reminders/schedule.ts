import { dayToDate, daysBetween, localDay, plusDays } from '../calendar';
import type { VehicleDocument } from '../model';
import { openRenewals } from './renewals';

export const REMINDER_HOUR = 9;
// iOS keeps 64 pending notifications and drops the rest without a word.
const MOST_SCHEDULED = 60;

interface PlannedReminder {
  /** Follows from the document and the lead, so a document never has to store it. */
  id: string;
  document: VehicleDocument;
  daysBefore: number;
  /** Epoch milliseconds. */
  at: number;
}

/** The reminders that this device should hold now, soonest first, each at 09:00 on its clock. */
export function reminderSchedule(documents: readonly VehicleDocument[], now: number): PlannedReminder[] {
  return openRenewals(documents, localDay(now))
    .flatMap(({ document }) =>
      [...new Set(document.reminderDaysBefore)].map((daysBefore) => ({
        id: `${document.id}:${daysBefore}`,
        document,
        daysBefore,
        at: dayToDate(plusDays(document.expiryDate, -daysBefore), REMINDER_HOUR).getTime(),
      })),
    )
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))
    .slice(0, MOST_SCHEDULED);
}

/** The longest lead time whose reminder is still to come. Below 0 when none is. */
export function longestLeadLeft(expiryDate: string, now: number): number {
  const today = localDay(now);
  const isTodaysPast = dayToDate(today, REMINDER_HOUR).getTime() <= now;
  return daysBetween(today, expiryDate) - Number(isTodaysPast);
}
