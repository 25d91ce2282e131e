import type { Plan, ProfileFields, Stamps } from '@odomark/core';
import { json, key, optional, table, text, timestamp, uuid } from './columns';

export interface User extends ProfileFields {
  id: string;
  email: string | null;
  avatarKey: string | null;
  plan: Plan;
  planExpiresAt: Date | null;
  /** Empty until the first edit. */
  stamps: Partial<Stamps>;
  createdAt: Date;
  updatedAt: Date;
  /** Set until the job erases the row. Such a row has no username, and TypeORM's finds leave it out. */
  deletedAt: Date | null;
}

export const UserEntity = table<User>('users', {
  id: key,
  email: optional(text),
  username: optional(text),
  avatarKey: optional(uuid),
  units: text,
  distanceUnit: text,
  volumeUnit: text,
  economyUnit: text,
  energyEconomyUnit: text,
  defaultVisibility: text,
  language: optional(text),
  plan: text,
  planExpiresAt: optional(timestamp),
  stamps: json,
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt: { ...optional(timestamp), deleteDate: true },
});
