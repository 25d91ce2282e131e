import { z } from 'zod';
import {
  DISTANCE_UNITS,
  ECONOMY_UNITS,
  ENERGY_ECONOMY_UNITS,
  LANGUAGES,
  PLANS,
  UNIT_SYSTEMS,
  VISIBILITIES,
  VOLUME_UNITS,
} from './choices';
import { idSchema, instantSchema, usernameSchema } from './fields';

/** All that one user ever learns of another. */
export const userSummarySchema = z.object({
  id: idSchema,
  username: z.string(),
  avatarKey: idSchema.nullable(),
});

export const profileFieldsSchema = z.object({
  username: usernameSchema,
  units: z.enum(UNIT_SYSTEMS),
  distanceUnit: z.enum(DISTANCE_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  economyUnit: z.enum(ECONOMY_UNITS),
  energyEconomyUnit: z.enum(ENERGY_ECONOMY_UNITS),
  defaultVisibility: z.enum(VISIBILITIES),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
});

export const profileSchema = profileFieldsSchema.extend({
  id: idSchema,
  email: z.string().nullable(),
  avatarKey: idSchema.nullable(),
  avatarUrl: z.string().nullable(),
  plan: z.enum(PLANS),
  planExpiresAt: instantSchema.nullable(),
  updatedAt: instantSchema,
});

export type UserSummary = z.infer<typeof userSummarySchema>;
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type Profile = z.infer<typeof profileSchema>;
