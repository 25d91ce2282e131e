import { Refusal } from '../messages';
import { VISIBILITIES, type Membership, type Vehicle, type VehicleFields, type Visibility } from '../model';

/** How a user stands to the owner of a route or vehicle. A block counts whichever of them made it. */
export type Relation = 'owner' | 'friend' | 'stranger' | 'blocked';

export interface Standing {
  relation: Relation;
  visibility: Visibility;
  /** Vehicles only: an accepted member's rights. Membership opens nobody's routes. */
  membership?: Membership | null;
  /** Vehicles only: past its owner's plan. */
  readOnly?: boolean;
}

type Holds = (isOwner: boolean, membership: Membership | null) => boolean;

const ownerOnly: Holds = (isOwner) => isOwner;
const editors: Holds = (isOwner, membership) => isOwner || membership?.recordsAccess === 'edit';

const HOLDERS = {
  view: () => true,
  viewPlate: (isOwner, membership) => isOwner || membership !== null,
  viewRawTrack: ownerOnly,
  edit: ownerOnly,
  /** Narrowing who sees a thing, or removing a photo. */
  restrict: ownerOnly,
  delete: ownerOnly,
  invite: ownerOnly,
  manageMembers: ownerOnly,
  recordRoute: (isOwner, membership) => isOwner || membership?.canRoute === true,
  readRecords: (isOwner, membership) =>
    isOwner || (membership !== null && membership.recordsAccess !== 'none'),
  writeRecords: editors,
  deleteRecords: editors,
} satisfies Record<string, Holds>;

export type Action = keyof typeof HOLDERS;
type Verdict = 'allowed' | 'not_found' | 'forbidden' | 'vehicle_read_only';

const STOPPED_BY_LAPSE: readonly Action[] = ['edit', 'invite', 'recordRoute', 'writeRecords'];

/** What a user may do with a route or a vehicle. The server's checks and the app's buttons both ask here. */
export function permission(action: Action, standing: Standing): Verdict {
  const { relation, visibility, membership = null, readOnly = false } = standing;
  const isOwner = relation === 'owner';
  const isShown = visibility === 'public' || (visibility === 'friends' && relation === 'friend');
  if (relation === 'blocked' || !(isOwner || membership !== null || isShown)) return 'not_found';
  if (!HOLDERS[action](isOwner, membership)) return 'forbidden';
  return readOnly && STOPPED_BY_LAPSE.includes(action) ? 'vehicle_read_only' : 'allowed';
}

export function may(action: Action, standing: Standing): boolean {
  return permission(action, standing) === 'allowed';
}

export function requirePermission(action: Action, standing: Standing): void {
  const verdict = permission(action, standing);
  if (verdict !== 'allowed') throw new Refusal(verdict);
}

/** The standing of a user to whom the server has served this vehicle, and who may therefore see it. */
export function servedStanding(
  vehicle: Pick<Vehicle, 'ownerId' | 'membership' | 'readOnly'>,
  userId: string,
): Standing {
  const { ownerId, membership, readOnly } = vehicle;
  return { relation: ownerId === userId ? 'owner' : 'stranger', visibility: 'public', membership, readOnly };
}

/** An edit that only narrows a vehicle's visibility is allowed even after a lapse. */
export function vehicleEditAction(
  current: Visibility,
  { profileVisibility, ...others }: Partial<VehicleFields>,
): Action {
  const narrows =
    profileVisibility !== undefined &&
    VISIBILITIES.indexOf(profileVisibility) <= VISIBILITIES.indexOf(current);
  return narrows && Object.keys(others).length === 0 ? 'restrict' : 'edit';
}
