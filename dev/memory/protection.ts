import {
  decodeTrack,
  frequentZones,
  recheckTrack,
  routeEnds,
  viewerRoute,
  zonesAtEnds,
  zonesPassed,
  type Route,
  type ViewerRoute,
} from '@odomark/core';
import { found, rowsOf } from './lookups';
import type { State } from './state';

export function viewerVersion(state: State, route: Route, polyline: string): ViewerRoute {
  const user = found(state.users.get(route.userId));
  const segments = recheckTrack(decodeTrack(polyline));
  const ends = routeEnds(segments);
  const { zones, drawn } = zonesAtEnds(user.zones, { ...route, ends }, Math.random);
  user.zones.push(...drawn);
  const routes = rowsOf(state, 'routes', route.userId).map((each) => ({
    ...each,
    ends: state.tracks.get(each.id)?.ends ?? ends,
  }));
  const frequent = frequentZones(zonesPassed(segments, user.zones), routes);
  return viewerRoute(segments, route.protectionOn ? [...zones, ...frequent] : []);
}

export function shareRoute(state: State, route: Route, polyline: string): void {
  const track = state.tracks.get(route.id) ?? {
    polyline,
    ends: routeEnds(recheckTrack(decodeTrack(polyline))),
    likerIds: new Set<string>(),
  };
  state.tracks.set(route.id, { ...track, view: viewerVersion(state, route, polyline) });
}
