import { z } from 'zod';
import { VISIBILITIES } from './choices';
import { idSchema, instantSchema, problem, text } from './fields';
import { LIMITS, PROTECTION_RADII_M } from './limits';
import { userSummarySchema } from './user';

// A few fixed radii: zones of many sizes around one house would narrow it down.
export const protectionRadiusSchema = z.literal(PROTECTION_RADII_M, problem('badRadius'));

export const routeFieldsSchema = z.object({
  vehicleId: idSchema.nullable(),
  title: text().min(1, problem('required')),
  visibility: z.enum(VISIBILITIES),
  protectionOn: z.boolean(),
  protectionRadiusM: protectionRadiusSchema,
});

/** A track is written once, with its route, and never edited. */
export const polylineSchema = z.string().max(LIMITS.trackBytes, problem('trackTooLong'));

/** What is worked out from a track. A viewer's come from the visible part alone. */
export const routeFiguresSchema = z.object({
  startedAt: instantSchema,
  endedAt: instantSchema,
  distanceM: z.number(),
  movingDurationS: z.int(),
  elevationGainM: z.number(),
  elevationLossM: z.number(),
  topSpeedKmh: z.number(),
  /** At most 100 points, in the track codec, with no times or altitudes. Empty when wholly hidden. */
  thumbnail: z.string(),
});

export const routeSchema = routeFieldsSchema.extend({
  ...routeFiguresSchema.shape,
  id: idSchema,
  userId: idSchema,
  photoKeys: z.array(idSchema),
  updatedAt: instantSchema,
});

/** `vehicleId` and `vehicleName` are null unless the reader may see that vehicle. */
export const sharedRouteSchema = routeSchema.extend({
  author: userSummarySchema,
  vehicleName: z.string().nullable(),
  likeCount: z.int(),
  liked: z.boolean(),
});

export const routeDetailSchema = sharedRouteSchema.extend({ polyline: z.string() });

export type ProtectionRadius = z.infer<typeof protectionRadiusSchema>;
export type RouteFields = z.infer<typeof routeFieldsSchema>;
export type RouteFigures = z.infer<typeof routeFiguresSchema>;
export type Route = z.infer<typeof routeSchema>;
export type SharedRoute = z.infer<typeof sharedRouteSchema>;
export type RouteDetail = z.infer<typeof routeDetailSchema>;
