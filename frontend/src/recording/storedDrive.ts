import { z } from 'zod';
import { services } from '../device/services';
import { parseStored } from '../sync/storage/values';

const headSchema = z.object({
  routeId: z.string(),
  vehicleId: z.string().nullable(),
  status: z.enum(['recording', 'paused', 'stopped']),
});

/** The route's id is chosen at Start, so that saving it again after a kill adds nothing. */
export type DriveHead = z.infer<typeof headSchema>;

export interface StoredDrive {
  userId: string;
  head: DriveHead;
  chunks: (string | null)[];
}

/** Names the account that last recorded, for a launch with no screen and so no session. */
export const DRIVER_KEY = 'recording/driver';

const folder = (userId: string): string => `recording/${userId}/`;

export function headKey(userId: string): string {
  return `${folder(userId)}head`;
}

export function chunkKey(userId: string, routeId: string, index: number): string {
  return `${folder(userId)}${routeId}/${index}`;
}

async function keysOf(userId: string): Promise<string[]> {
  return (await services().keyValue.keys()).filter((key) => key.startsWith(folder(userId)));
}

export async function readDriver(): Promise<string | null> {
  const [userId] = await services().keyValue.getMany([DRIVER_KEY]);
  return userId ?? null;
}

export async function readDrive(userId: string): Promise<StoredDrive | null> {
  const [headText] = await services().keyValue.getMany([headKey(userId)]);
  if (typeof headText !== 'string') return null;

  const found = (await keysOf(userId))
    .filter((key) => key !== headKey(userId))
    .map((key) => key.split('/').slice(-2));
  const storedHead = parseStored(headSchema, headText);
  const routeId = storedHead?.routeId ?? found[0]?.[0];
  if (routeId === undefined) return null;

  const indexes = found.filter(([id]) => id === routeId).map(([, index]) => Number(index));
  const length = Math.max(-1, ...indexes) + 1;
  const keys = Array.from({ length }, (_, index) => chunkKey(userId, routeId, index));
  // A damaged head costs the choice of vehicle, and none of the points.
  const head = storedHead ?? { routeId, vehicleId: null, status: 'stopped' };
  return { userId, head, chunks: await services().keyValue.getMany(keys) };
}

export async function eraseDrive(userId: string): Promise<void> {
  await services().keyValue.removeMany(await keysOf(userId));
}
