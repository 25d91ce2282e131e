import type { PhotoTarget } from '../api';
import { Refusal } from '../messages';
import { LIMITS, type Plan, type Profile, type Vehicle } from '../model';

export interface PlanLimits {
  vehicles: number;
  photosPerRoute: number;
  collaboratorsPerVehicle: number;
  excelExport: boolean;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { vehicles: 1, photosPerRoute: 3, collaboratorsPerVehicle: 1, excelExport: false },
  gtr: { vehicles: 10, photosPerRoute: 20, collaboratorsPerVehicle: 10, excelExport: true },
};

export function mostPhotos(kind: 'routes' | 'vehicles', plan: Plan): number {
  return kind === 'routes' ? PLAN_LIMITS[plan].photosPerRoute : LIMITS.photosPerVehicle;
}

/** Only a route's limit leads to the upgrade prompt, since a vehicle's is the same on every plan. */
export function tooManyPhotos(kind: PhotoTarget['kind']): Refusal {
  return new Refusal(kind === 'vehicles' ? 'vehicle_photos_full' : 'photo_limit');
}

/** The plan in force. A lapse needs no word from the server, so it holds offline too. */
export function activePlan(
  { plan, planExpiresAt }: Pick<Profile, 'plan' | 'planExpiresAt'>,
  now: number,
): Plan {
  return planExpiresAt !== null && Date.parse(planExpiresAt) <= now ? 'free' : plan;
}

/** Of one owner's vehicles, those past the plan's limit. The oldest stay writable. */
export function readOnlyVehicleIds(
  owned: readonly Pick<Vehicle, 'id' | 'createdAt'>[],
  plan: Plan,
): Set<string> {
  const oldestFirst = [...owned].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1),
  );
  return new Set(oldestFirst.slice(PLAN_LIMITS[plan].vehicles).map((vehicle) => vehicle.id));
}
