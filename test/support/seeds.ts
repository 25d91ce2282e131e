import { cleanTrack, DAY_MS, encodeTrack, localDay, plusDays, type Fix } from '@odomark/core';
import { generateDrive } from '../../dev/drives';
import type { TestUser } from '.';
import { add } from './entries';

// Entries dated from today, so that screens show them.

export function seedVehicle(user: TestUser, fields = {}) {
  return add(user, 'Vehicle', {
    kind: 'car',
    name: 'Golf',
    make: 'Volkswagen',
    fuelType: 'petrol',
    ...fields,
  });
}

export function seedExpense(user: TestUser, vehicleId: string, fields = {}) {
  const date = localDay(Date.now());
  return add(user, 'Expense', {
    vehicleId,
    category: 'parking',
    date,
    amount: '4.50',
    currency: 'EUR',
    ...fields,
  });
}

export function seedMaintenance(user: TestUser, vehicleId: string, fields = {}) {
  const date = localDay(Date.now());
  return add(user, 'Maintenance', {
    vehicleId,
    type: 'service',
    date,
    description: 'Oil change',
    ...fields,
  });
}

export function seedDocument(user: TestUser, vehicleId: string, fields = {}) {
  const expiryDate = plusDays(localDay(Date.now()), 200);
  return add(user, 'Document', { vehicleId, type: 'insurance', expiryDate, ...fields });
}

export function seedRoute(
  user: TestUser,
  fields = {},
  fixes: Fix[] = generateDrive({ seed: 1, startAt: Date.now() - DAY_MS }),
) {
  return add(user, 'Route', {
    title: 'Morning drive',
    polyline: encodeTrack(cleanTrack([fixes])),
    ...fields,
  });
}
