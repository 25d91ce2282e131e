import { groupInto } from '../collections';
import { FREQUENT_ZONE_ROUTES, drawZone, findZone, hiddenRadiusM, type Zone } from '../privacy/zones';
import { METRES_PER_DEGREE, distanceM, type Position } from '../track';

// Ends are looked up by bands of latitude, so that years of routes are not all measured against every zone.
const BAND_M = 250;

export interface RouteEnds {
  ends: readonly Position[];
  protectionRadiusM: number;
}

interface Visit {
  route: RouteEnds;
  end: Position;
}

function bandOf(lat: number, northM: number = 0): number {
  return Math.floor((lat * METRES_PER_DEGREE + northM) / BAND_M);
}

/** The zones that hide a route's ends. `drawn` are those of them that are new, and must be stored. */
export function zonesAtEnds(
  stored: readonly Zone[],
  { ends, protectionRadiusM }: RouteEnds,
  random: () => number,
): { zones: Zone[]; drawn: Zone[] } {
  const drawn: Zone[] = [];
  const zones = ends.map((end) => {
    const found = findZone([...stored, ...drawn], end, protectionRadiusM);
    const zone = found ?? drawZone(end, protectionRadiusM, random);
    if (!found) drawn.push(zone);
    return zone;
  });
  return { zones, drawn };
}

function isFrequent(zone: Zone, nearby: readonly Visit[]): boolean {
  // A route counts toward no wider zone than its own, or one wide choice would widen every later route's.
  const inside = nearby.filter(
    ({ route, end }) =>
      route.protectionRadiusM >= zone.protectionRadiusM &&
      distanceM([zone.lat, zone.lon], end) <= hiddenRadiusM(zone),
  );
  if (new Set(inside.map(({ route }) => route)).size < FREQUENT_ZONE_ROUTES) return false;
  // A zone that was only ever previewed serves no route.
  return inside.some(({ route, end }) => findZone([zone], end, route.protectionRadiusM));
}

/** The zones, such as home and work, in which several of a user's routes begin or end. Private routes count. */
export function frequentZones(stored: readonly Zone[], routes: readonly RouteEnds[]): Zone[] {
  const visits = routes.flatMap((route) => route.ends.map((end) => ({ route, end })));
  const bands = groupInto(visits, ({ end }) => bandOf(end[0]));
  return stored.filter((zone) => {
    const reach = hiddenRadiusM(zone);
    const first = bandOf(zone.lat, -reach);
    const length = bandOf(zone.lat, reach) - first + 1;
    return isFrequent(zone, Array.from({ length }, (_, step) => bands.get(first + step) ?? []).flat());
  });
}
