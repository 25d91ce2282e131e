import {
  PLAN_LIMITS,
  Refusal,
  checkEntry,
  latestDayBegun,
  requirePermission,
  servedStanding,
  vehicleEditAction,
  type Action,
  type EntryFields,
  type EntryKind,
  type Vehicle,
} from '@odomark/core';
import type { Parts } from '../parts';
import { parentOf, type Draft } from '../queue/item';
import type { View } from '../view/view';

// The server's own rules, asked first, so that the answer is the same offline.

export function checked<Kind extends EntryKind>(
  { clock }: Parts,
  kind: Kind,
  input: object,
): EntryFields[Kind] {
  const { fields, problems } = checkEntry(kind, input, latestDayBegun(clock.now()));
  if (!fields) throw new Refusal('invalid', problems);
  return fields;
}

export function vehicleRoom({ state: { vehicles, profile, plan } }: View): number {
  return PLAN_LIMITS[plan].vehicles - vehicles.filter(({ ownerId }) => ownerId === profile.id).length;
}

export function requireOnVehicle(
  view: View,
  vehicleId: string,
  actionOn: (vehicle: Vehicle) => Action,
): void {
  const vehicle = view.row('vehicles', vehicleId);
  if (!vehicle) throw new Refusal('not_found');
  requirePermission(actionOn(vehicle), servedStanding(vehicle, view.state.profile.id));
}

/** A route is never refused for its vehicle: where the user has lost the use of that, it only loses the link. */
export function requireAllowed(view: View, drafts: readonly Draft[]): void {
  view.checkPlan();
  const newVehicles = new Set<string | undefined>();
  for (const draft of drafts) {
    const { kind, method, entryId, body } = draft;
    if (kind === 'vehicles' && method === 'PUT') {
      if (newVehicles.add(entryId).size > vehicleRoom(view)) throw new Refusal('vehicle_limit');
    } else if (kind === 'vehicles') {
      requireOnVehicle(view, entryId, ({ profileVisibility }) =>
        body ? vehicleEditAction(profileVisibility, body) : 'delete',
      );
    } else if (kind !== 'routes' && !newVehicles.has(parentOf(draft))) {
      requireOnVehicle(view, parentOf(draft) ?? '', () => (body ? 'writeRecords' : 'deleteRecords'));
    }
  }
}
