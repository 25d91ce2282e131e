import {
  decodeTrack,
  frequentZones,
  routeEnds,
  viewerRoute,
  zonesAtEnds,
  type Route,
  type ViewerRoute,
} from '@odomark/core';
import { found, rowsOf } from './lookups';
import type { State } from './state';

export function viewerVersion(state: State, route: Route, polyline: string): ViewerRoute {
  const user = found(state.users.get(route.userId));
  const segments = decodeTrack(polyline);
  const ends = routeEnds(segments);
  const { zones, drawn } = zonesAtEnds(user.zones, { ...route, ends }, Math.random);
  user.zones.push(...drawn);
  const routes = rowsOf(state, 'routes', route.userId).map((each) => ({
    ...each,
    ends: state.tracks.get(each.id)?.ends ?? ends,
  }));
  return viewerRoute(segments, route.protectionOn ? [...zones, ...frequentZones(user.zones, routes)] : []);
}

export function shareRoute(state: State, route: Route, polyline: string): void {
  const track = state.tracks.get(route.id) ?? {
    polyline,
    ends: routeEnds(decodeTrack(polyline)),
    likerIds: new Set<string>(),
  };
  state.tracks.set(route.id, { ...track, view: viewerVersion(state, route, polyline) });
}
