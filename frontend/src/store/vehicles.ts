import { may, servedStanding, type Action, type Vehicle } from '@odomark/core';
import { useShallow } from 'zustand/react/shallow';
import { vehicleRoom } from '../sync/actions/rules';
import { getProfile } from './account';
import { NONE, useEngine, useLive } from './live';

function allows(vehicle: Vehicle, action: Action): boolean {
  const profile = getProfile();
  return profile !== null && may(action, servedStanding(vehicle, profile.id));
}

/** The user's own first, then those shared with them; the oldest first in each. */
export function getVehicles(): readonly Vehicle[] {
  return useLive.getState().engine?.view.state.vehicles ?? NONE;
}

export function useVehicles(): readonly Vehicle[] {
  return useLive(getVehicles);
}

export function useVehicle(id: string | null | undefined): Vehicle | undefined {
  return useLive(() => getVehicles().find((vehicle) => vehicle.id === id));
}

export function useMay(vehicle: Vehicle | undefined, action: Action): boolean {
  return useLive(() => vehicle !== undefined && allows(vehicle, action));
}

export function useVehiclesThatAllow(action: Action): readonly Vehicle[] {
  return useLive(useShallow(() => getVehicles().filter((vehicle) => allows(vehicle, action))));
}

export function useHasRoomForVehicle(): boolean {
  return useEngine(({ view }) => vehicleRoom(view) > 0, false);
}
