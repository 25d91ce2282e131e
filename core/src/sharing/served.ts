import { may, type Standing } from '../access';
import type { SharedRoute, Vehicle } from '../model';

/** A vehicle as one reader gets it. An outsider learns neither its plate nor anything of its owner's plan. */
export function servedVehicle(
  vehicle: Omit<Vehicle, 'membership' | 'readOnly'>,
  standing: Standing,
): Vehicle {
  const { membership = null, readOnly = false } = standing;
  if (may('viewPlate', standing)) return { ...vehicle, membership, readOnly };
  return {
    ...vehicle,
    plate: null,
    enteredOdometerKm: vehicle.odometerKm,
    membership: null,
    readOnly: false,
  };
}

/** A route's vehicle is named only to a reader who may see that vehicle too. */
export function withVehicleAsSeen<Route extends SharedRoute>(
  route: Route,
  onVehicle: Standing | null,
): Route {
  return onVehicle && may('view', onVehicle) ? route : { ...route, vehicleId: null, vehicleName: null };
}

/** Finishes a route that holds a viewer's figures. The time of saving would tell how long its hidden end took. */
export function servedToViewer<Route extends SharedRoute>(route: Route, onVehicle: Standing | null): Route {
  return withVehicleAsSeen({ ...route, updatedAt: route.endedAt }, onVehicle);
}
