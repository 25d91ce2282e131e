import type { DistanceUnit, QuantityUnit, VolumeUnit } from '../model';

export const KM_PER: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };
export const LITRES_PER: Record<VolumeUnit, number> = { L: 1, usGal: 3.785411784, ukGal: 4.54609 };

// Stored values keep more decimals than are shown, so that what was typed comes back as typed.
const STORED = 1e6;
const SHOWN = 1e4;

function rounded(value: number, steps: number): number {
  return Math.round(value * steps) / steps;
}

export function toKm(distance: number, unit: DistanceUnit): number {
  return rounded(distance * KM_PER[unit], STORED);
}

export function fromKm(km: number, unit: DistanceUnit): number {
  return rounded(km / KM_PER[unit], SHOWN);
}

export function toLitres(volume: number, unit: VolumeUnit): number {
  return rounded(volume * LITRES_PER[unit], STORED);
}

export function fromLitres(litres: number, unit: VolumeUnit): number {
  return rounded(litres / LITRES_PER[unit], SHOWN);
}

/** Only litres have another unit; kWh and kg are typed as they are stored. */
export function toStoredQuantity(typed: number, stored: QuantityUnit, volumeUnit: VolumeUnit): number {
  return stored === 'L' ? toLitres(typed, volumeUnit) : typed;
}

export function fromStoredQuantity(quantity: number, stored: QuantityUnit, volumeUnit: VolumeUnit): number {
  return stored === 'L' ? fromLitres(quantity, volumeUnit) : quantity;
}
