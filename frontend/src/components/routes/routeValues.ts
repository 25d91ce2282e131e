import type { RouteFields } from '@odomark/core';
import { checkedEntry, NO_VEHICLE } from '../form';

export type RouteValues = Omit<RouteFields, 'vehicleId'> & { vehicleId: string };

export function toRouteValues({
  vehicleId,
  title,
  visibility,
  protectionOn,
  protectionRadiusM,
}: RouteFields): RouteValues {
  return { vehicleId: vehicleId ?? NO_VEHICLE, title, visibility, protectionOn, protectionRadiusM };
}

export function toRouteFields({ vehicleId, ...others }: RouteValues): RouteFields {
  return checkedEntry('routes', { ...others, vehicleId: vehicleId === NO_VEHICLE ? null : vehicleId });
}
