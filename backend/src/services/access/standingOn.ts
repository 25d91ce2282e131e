import {
  Refusal,
  activePlan,
  readOnlyVehicleIds,
  requirePermission,
  type Action,
  type Profile,
  type Standing,
  type Vehicle,
} from '@odomark/core';
import type { EntityManager } from 'typeorm';
import { jsonObject } from '../../database/fieldSql';
import { readerLookup, type ReaderLookup } from './readerLookup';
import { membershipSql, relationSql } from './relations';

export interface Shareable {
  kind: 'vehicles' | 'routes';
  id: string;
}

/** What the database knows of a standing. Core works out the rest. */
export interface StandingFacts extends Omit<Standing, 'readOnly'> {
  owner?: Pick<Profile, 'plan' | 'planExpiresAt'> & { vehicles: Pick<Vehicle, 'id' | 'createdAt'>[] };
}

const OWNER = jsonObject({
  plan: 'plan',
  planExpiresAt: 'plan_expires_at',
  vehicles: `(SELECT json_agg(json_build_object('id', id, 'createdAt', created_at))
    FROM vehicles WHERE owner_id = users.id)`,
});

/** The `StandingFacts` of reader $1 toward a row of the table of that name. */
export const STANDING_FACTS = {
  routes: jsonObject({ relation: relationSql('routes.user_id'), visibility: 'routes.visibility' }),
  vehicles: jsonObject({
    relation: relationSql('vehicles.owner_id'),
    visibility: 'vehicles.profile_visibility',
    membership: membershipSql('vehicles.id'),
    owner: `(SELECT ${OWNER} FROM users WHERE id = vehicles.owner_id)`,
  }),
};

function factsLookup(kind: Shareable['kind']): ReaderLookup<{ facts: StandingFacts }> {
  return readerLookup(`SELECT ${STANDING_FACTS[kind]} AS facts FROM ${kind} WHERE id = $2`);
}

const findFacts = { routes: factsLookup('routes'), vehicles: factsLookup('vehicles') };

export function toStanding(id: string, { owner, ...standing }: StandingFacts): Standing {
  if (!owner) return standing;
  return { ...standing, readOnly: readOnlyVehicleIds(owner.vehicles, activePlan(owner, Date.now())).has(id) };
}

/** Null when there is no such vehicle or route. */
export async function standingOn(
  db: EntityManager,
  userId: string,
  { kind, id }: Shareable,
): Promise<Standing | null> {
  const row = await findFacts[kind](db, [userId, id]);
  return row ? toStanding(id, row.facts) : null;
}

export async function requireRight(
  db: EntityManager,
  userId: string,
  action: Action,
  target: Shareable,
): Promise<void> {
  const standing = await standingOn(db, userId, target);
  if (!standing) throw new Refusal('not_found');
  requirePermission(action, standing);
}
