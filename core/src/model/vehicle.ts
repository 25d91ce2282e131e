import { z } from 'zod';
import { FUEL_TYPES, VEHICLE_KINDS, VISIBILITIES } from './choices';
import { idSchema, instantSchema, odometerSchema, problem, text } from './fields';
import { membershipSchema } from './member';
import { userSummarySchema } from './user';

export const vehicleFieldsSchema = z.object({
  kind: z.enum(VEHICLE_KINDS),
  name: text().min(1, problem('required')),
  make: text(),
  model: text(),
  year: z
    .int(problem('yearRange'))
    .min(1885, problem('yearRange'))
    .max(2100, problem('yearRange'))
    .nullable(),
  plate: text(20).nullable(),
  fuelType: z.enum(FUEL_TYPES),
  odometerKm: odometerSchema,
  profileVisibility: z.enum(VISIBILITIES),
});

/** As served, `odometerKm` is the highest of `enteredOdometerKm` (what was written) and the records' readings. */
export const vehicleSchema = vehicleFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  owner: userSummarySchema,
  enteredOdometerKm: z.number(),
  photoKeys: z.array(idSchema),
  /** The reader's rights, where they are an accepted member. */
  membership: membershipSchema.nullable(),
  /** The owner's subscription has lapsed and this is not their oldest vehicle. False for outsiders. */
  readOnly: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type VehicleFields = z.infer<typeof vehicleFieldsSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;
