import type { Point, Segment } from '@odomark/core';
import sharp from 'sharp';

export const CAR = { kind: 'car', name: 'Golf', fuelType: 'petrol' } as const;

export function expense(vehicleId: string, fields = {}) {
  return {
    vehicleId,
    category: 'parking' as const,
    date: '2024-05-01',
    amount: '4.50',
    currency: 'EUR',
    ...fields,
  };
}

export function service(vehicleId: string, fields = {}) {
  return {
    vehicleId,
    type: 'service' as const,
    date: '2024-05-01',
    cost: '180.00',
    currency: 'EUR',
    ...fields,
  };
}

export function insurance(vehicleId: string, fields = {}) {
  return { vehicleId, type: 'insurance' as const, expiryDate: '2030-01-31', ...fields };
}

/** About a kilometre due north, on a day in May 2024. */
export function drive(day = 1): Segment[] {
  const start = Date.UTC(2024, 4, day, 8);
  return [
    Array.from({ length: 10 }, (_, step): Point => [(48_000 + step) / 1000, 11, 500, start + step * 10_000]),
  ];
}

const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'purple' } })
  .jpeg()
  .toBuffer();

export const PHOTO = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
export const NOT_A_PHOTO = `data:image/jpeg;base64,${btoa('only words')}`;
