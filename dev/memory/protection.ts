import {
  decodeTrack,
  frequentZones,
  recheckTrack,
  routeEnds,
  viewerRoute,
  zonesAlong,
  zonesAtEnds,
  type Route,
  type RouteEnds,
  type ViewerRoute,
} from '@odomark/core';
import { found, rowsOf } from './lookups';
import type { State } from './state';

function endsOf(state: State, userId: string): RouteEnds[] {
  return rowsOf(state, 'routes', userId).map((route) => ({
    ...route,
    ends: state.tracks.get(route.id)?.ends ?? [],
  }));
}

export function viewerVersion(state: State, route: Route, polyline: string): ViewerRoute {
  const user = found(state.users.get(route.userId));
  const segments = recheckTrack(decodeTrack(polyline));
  const ends = { ...route, ends: routeEnds(segments) };
  user.zones.push(...zonesAtEnds(user.zones, ends, Math.random).drawn);
  if (!route.protectionOn) return viewerRoute(segments, []);
  const { zones, drawn, undecided } = zonesAlong(user.zones, ends, segments, Math.random);
  user.zones.push(...drawn);
  return viewerRoute(segments, [...zones, ...frequentZones(undecided, endsOf(state, route.userId))]);
}

function hideNewlyFrequent(state: State, userId: string): void {
  const others = found(state.users.get(userId)).zones.filter((zone) => !zone.wasFrequent);
  const frequent = frequentZones(others, endsOf(state, userId));
  if (frequent.length === 0) return;
  for (const zone of frequent) zone.wasFrequent = true;
  for (const route of rowsOf(state, 'routes', userId)) {
    const track = found(state.tracks.get(route.id));
    track.view = viewerVersion(state, route, track.polyline);
  }
}

export function shareRoute(state: State, route: Route, polyline: string): void {
  const track = state.tracks.get(route.id) ?? {
    polyline,
    ends: routeEnds(recheckTrack(decodeTrack(polyline))),
    likerIds: new Set<string>(),
  };
  state.tracks.set(route.id, { ...track, view: viewerVersion(state, route, polyline) });
  hideNewlyFrequent(state, route.userId);
}
