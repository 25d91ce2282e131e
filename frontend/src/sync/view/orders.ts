import type { Expense, Route, Vehicle, VehicleDocument } from '@odomark/core';
import type { Order } from './sortedRows';

function descending(a: string, b: string): number {
  return a === b ? 0 : a < b ? 1 : -1;
}

export const byDate: Order<Pick<Expense, 'id' | 'date' | 'odometerKm' | 'updatedAt'>> = (a, b) =>
  descending(a.date, b.date) ||
  (b.odometerKm ?? -1) - (a.odometerKm ?? -1) ||
  descending(a.updatedAt, b.updatedAt) ||
  descending(a.id, b.id);

export const byExpiry: Order<VehicleDocument> = (a, b) =>
  descending(a.expiryDate, b.expiryDate) || descending(a.id, b.id);

export const byStart: Order<Route> = (a, b) => descending(a.startedAt, b.startedAt) || descending(a.id, b.id);

export function ownThenOldest(userId: string): Order<Vehicle> {
  return (a, b) =>
    Number(b.ownerId === userId) - Number(a.ownerId === userId) ||
    descending(b.createdAt, a.createdAt) ||
    descending(b.id, a.id);
}
