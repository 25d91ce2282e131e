import type { VehicleFields } from '@odomark/core';
import type { Format } from '../../../format';
import { formNumbers } from '../formNumbers';
import { textOrNull } from '../records/draft';
import { makeAndModel } from './makeLine';

/** Numbers are the text in their fields, in the user's units. */
export interface VehicleValues extends Omit<VehicleFields, 'year' | 'plate' | 'odometerKm'> {
  year: string;
  plate: string;
  odometerKm: string;
}

export const BLANK_VEHICLE: VehicleFields = {
  kind: 'car',
  name: '',
  make: '',
  model: '',
  year: null,
  plate: null,
  fuelType: 'petrol',
  odometerKm: 0,
  profileVisibility: 'private',
};

export function toVehicleValues(fields: VehicleFields, format: Format): VehicleValues {
  const { whole, distance } = formNumbers(format);
  return {
    ...fields,
    year: whole.show(fields.year),
    plate: fields.plate ?? '',
    odometerKm: distance.show(fields.odometerKm || null),
  };
}

export function toVehicleFields(values: VehicleValues, before: VehicleFields, format: Format): VehicleFields {
  const { whole, distance } = formNumbers(format);
  return {
    ...values,
    name: values.name.trim() || makeAndModel(values),
    year: whole.read(values.year),
    plate: textOrNull(values.plate),
    odometerKm: distance.read(values.odometerKm, before.odometerKm) ?? 0,
  };
}
