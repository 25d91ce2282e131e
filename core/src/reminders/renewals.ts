import { daysBetween } from '../calendar';
import type { VehicleDocument } from '../model';

export const DUE_SOON_DAYS = 30;

/** Most pressing first. */
export const URGENCIES = ['overdue', 'soon', 'later'] as const;
export type Urgency = (typeof URGENCIES)[number];

export interface Renewal {
  document: VehicleDocument;
  /** 0 on the expiry day, which is still covered, and negative after it. */
  daysLeft: number;
  urgency: Urgency;
}

export function urgencyOf(left: number, soonWithin: number): Urgency {
  if (left < 0) return 'overdue';
  return left <= soonWithin ? 'soon' : 'later';
}

// A later expiry alone proves nothing: a vehicle can hold two policies at once, and both must remind.
function renews(next: VehicleDocument, old: VehicleDocument): boolean {
  if (next.vehicleId !== old.vehicleId || next.expiryDate <= old.expiryDate) return false;
  const followsOn = next.startDate !== null && next.startDate >= old.expiryDate;
  return next.previousId === old.id || (followsOn && next.type === old.type && old.type !== 'other');
}

/** The documents that have not been renewed, soonest expiry first. */
export function openRenewals(documents: readonly VehicleDocument[], today: string): Renewal[] {
  return documents
    .filter((document) => !documents.some((next) => renews(next, document)))
    .map((document) => {
      const daysLeft = daysBetween(today, document.expiryDate);
      return { document, daysLeft, urgency: urgencyOf(daysLeft, DUE_SOON_DAYS) };
    })
    .sort((a, b) => a.daysLeft - b.daysLeft);
}
