import { z } from 'zod';
import {
  LIMITS,
  documentSchema,
  expenseSchema,
  friendshipSchema,
  idSchema,
  instantSchema,
  maintenanceSchema,
  memberSchema,
  problem,
  profileSchema,
  routeSchema,
  userSummarySchema,
  vehicleSchema,
} from '../model';

export const DEVICE_HEADER = 'x-device-id';
export const SEQUENCE_HEADER = 'x-sequence';
/** On every reply, in epoch milliseconds. The app corrects its clock by it. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The small part of an account, sent whole whenever any of it changes: what is absent is gone. */
export const accountSchema = z.object({
  profile: profileSchema,
  vehicles: z.array(vehicleSchema),
  /** Pending and accepted: those of the user's own vehicles, and the user's own on other people's. */
  members: z.array(memberSchema),
  friendships: z.array(friendshipSchema),
  blocked: z.array(userSummarySchema),
});

/** A null row is a deletion. */
const changeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('account'), id: idSchema, row: accountSchema }),
  z.object({ kind: z.literal('routes'), id: idSchema, row: routeSchema.nullable() }),
  z.object({ kind: z.literal('expenses'), id: idSchema, row: expenseSchema.nullable() }),
  z.object({ kind: z.literal('maintenance'), id: idSchema, row: maintenanceSchema.nullable() }),
  z.object({ kind: z.literal('documents'), id: idSchema, row: documentSchema.nullable() }),
]);

export const changesSchema = z.object({
  items: z.array(changeSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor was unusable, as after a restore: this page begins a fresh pull, deletions included. */
  reset: z.boolean(),
});

const writeSchema = z.object({
  method: z.enum(['PUT', 'PATCH', 'DELETE']),
  /** As in `endpoints`, without the `/api` prefix. */
  path: z.string().max(200),
  body: z.record(z.string(), z.unknown()).nullish(),
  /** Stands in for the body's own, where that has none. */
  updatedAt: instantSchema.optional(),
  sequence: z.int().min(0).optional(),
});

export const batchSchema = z.object({
  items: z.array(writeSchema).max(LIMITS.batchItems, problem('tooMany')),
});

/** What each write would have been answered alone, in order. A refusal does not stop the ones after it. */
export const batchResultSchema = z.object({
  items: z.array(z.object({ status: z.int(), body: z.unknown() })),
});

export type Account = z.infer<typeof accountSchema>;
export type Change = z.infer<typeof changeSchema>;
export type Changes = z.infer<typeof changesSchema>;
export type Write = z.infer<typeof writeSchema>;
export type WriteResult = z.infer<typeof batchResultSchema>['items'][number];
