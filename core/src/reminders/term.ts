import { DAYS_PER_MONTH, daysBetween, plusDays, plusMonths } from '../calendar';
import type { DocumentFields, VehicleDocument } from '../model';

const USUAL_TERM_MONTHS = 12;

type Term = Pick<DocumentFields, 'startDate' | 'expiryDate'>;

/** The last day of a term that begins on `start` and lasts as long as the old one. */
function endOfTerm(start: string, { startDate, expiryDate }: Term): string {
  const days = startDate === null ? null : daysBetween(startDate, expiryDate);
  if (days !== null && days < 27) return plusDays(start, days);
  const months = days === null ? USUAL_TERM_MONTHS : Math.round(days / DAYS_PER_MONTH);
  const next = plusMonths(start, months);
  // A month that is too short to have the starting day is covered to its end.
  return next.slice(-2) === start.slice(-2) ? plusDays(next, -1) : next;
}

/** What Renew offers: the same document for one more term. `history` holds the vehicle's documents. */
export function renewalOf(
  document: VehicleDocument,
  history: readonly VehicleDocument[],
  today: string,
): DocumentFields {
  const { id, vehicleId, type, provider, number, expiryDate, reminderDaysBefore } = document;
  const previous = history.find((other) => other.id === document.previousId);
  const term = {
    startDate: document.startDate ?? (previous ? plusDays(previous.expiryDate, 1) : null),
    expiryDate,
  };
  const unbroken = plusDays(expiryDate, 1);
  const start = endOfTerm(unbroken, term) < today ? today : unbroken;
  return {
    vehicleId,
    type,
    provider,
    number,
    // A start date may not lie in the future, so an early renewal has none.
    startDate: start > today ? null : start,
    expiryDate: endOfTerm(start, term),
    reminderDaysBefore,
    previousId: id,
  };
}
