import type { Route, ViewerRoute, Visibility, Zone } from '@odomark/core';
import {
  flag,
  instant,
  integer,
  key,
  listOf,
  optional,
  real,
  synced,
  table,
  text,
  uuid,
  type Synced,
} from './columns';

const figures = {
  startedAt: instant,
  endedAt: instant,
  distanceM: real,
  movingDurationS: real,
  elevationGainM: real,
  elevationLossM: real,
  topSpeedKmh: real,
  thumbnail: text,
};

/** Its figures are the whole drive's, and go to its owner alone. */
export const RouteEntity = table<Synced<Route>>('routes', {
  ...synced,
  ...figures,
  userId: uuid,
  vehicleId: optional(uuid),
  title: text,
  visibility: text,
  protectionOn: flag,
  protectionRadiusM: integer,
  photoKeys: listOf(uuid),
});

interface RouteView extends ViewerRoute {
  routeId: string;
  userId: string;
  visibility: Visibility;
  /** Its place in the feed. */
  listedAt: string;
}

/** What everyone else is served of a route. A private route has none. */
export const RouteViewEntity = table<RouteView>('route_views', {
  ...figures,
  routeId: key,
  userId: uuid,
  visibility: text,
  listedAt: instant,
  polyline: text,
});

/** A zone outlives its routes: drawing it afresh would give away a second circle around the same house. */
export const ZoneEntity = table<Zone & { id: string; userId: string }>('protection_zones', {
  id: key,
  userId: uuid,
  lat: real,
  lon: real,
  protectionRadiusM: integer,
  wasFrequent: flag,
});
