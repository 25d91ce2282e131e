import type { Route, Visibility } from '@odomark/core';

export const ALL = 'all';

export interface RouteFilter {
  vehicleId: string;
  visibility: Visibility | typeof ALL;
}

export const NO_FILTER: RouteFilter = { vehicleId: ALL, visibility: ALL };

export function matches(route: Route, { vehicleId, visibility }: RouteFilter): boolean {
  return (
    (vehicleId === ALL || route.vehicleId === vehicleId) &&
    (visibility === ALL || route.visibility === visibility)
  );
}
