import type { Stamps, Vehicle } from '@odomark/core';
import { instant, integer, json, key, listOf, optional, real, table, text, uuid } from './columns';

type StoredVehicle = Omit<Vehicle, 'owner' | 'odometerKm' | 'membership' | 'readOnly'> & { stamps: Stamps };

export const VehicleEntity = table<StoredVehicle>('vehicles', {
  id: key,
  ownerId: uuid,
  kind: text,
  name: text,
  make: text,
  model: text,
  year: optional(integer),
  plate: optional(text),
  fuelType: text,
  enteredOdometerKm: real,
  profileVisibility: text,
  photoKeys: listOf(uuid),
  createdAt: instant,
  updatedAt: instant,
  stamps: json,
});
