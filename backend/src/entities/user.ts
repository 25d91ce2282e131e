import type { Plan, ProfileFields, Stamps } from '@odomark/core';
import { EntitySchema } from 'typeorm';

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

export const UserEntity = new EntitySchema<User>({
  name: 'users',
  columns: {
    id: { type: 'uuid', primary: true },
    email: { type: 'text', nullable: true },
    username: { type: 'text', nullable: true },
    avatarKey: { name: 'avatar_key', type: 'uuid', nullable: true },
    units: { type: 'text' },
    distanceUnit: { name: 'distance_unit', type: 'text' },
    volumeUnit: { name: 'volume_unit', type: 'text' },
    economyUnit: { name: 'economy_unit', type: 'text' },
    energyEconomyUnit: { name: 'energy_economy_unit', type: 'text' },
    defaultVisibility: { name: 'default_visibility', type: 'text' },
    language: { type: 'text', nullable: true },
    plan: { type: 'text' },
    planExpiresAt: { name: 'plan_expires_at', type: 'timestamptz', nullable: true },
    stamps: { type: 'jsonb' },
    createdAt: { name: 'created_at', type: 'timestamptz' },
    updatedAt: { name: 'updated_at', type: 'timestamptz' },
    deletedAt: { name: 'deleted_at', type: 'timestamptz', nullable: true, deleteDate: true },
  },
});
