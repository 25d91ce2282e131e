import { groupInto } from '../collections';
import { zonesPassed } from '../privacy/cut';
import { tellingPauses } from '../privacy/pauses';
import { FREQUENT_ZONE_ROUTES, drawZone, findZone, hiddenRadiusM, type Zone } from '../privacy/zones';
import { METRES_PER_DEGREE, distanceM, type Position, type Segment } from '../track';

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

/**
 * The zones to cut from a protected track, given the user's `stored` ones with those at its ends. `drawn` must be
 * stored too. It passes the `undecided` as well, which are cut only if they are frequent now.
 */
export function zonesAlong(
  stored: readonly Zone[],
  route: RouteEnds,
  track: readonly Segment[],
  random: () => number,
): { zones: Zone[]; drawn: Zone[]; undecided: Zone[] } {
  const passed = zonesPassed(track, stored);
  const atEnds = route.ends.flatMap((end) => findZone(stored, end, route.protectionRadiusM) ?? []);
  const atPauses = zonesAtEnds(passed, { ...route, ends: tellingPauses(track, atEnds, passed) }, random);
  // A wider zone must still be in use, so that a wide choice can be taken back.
  const familiar = passed.filter(
    (zone) => zone.wasFrequent && zone.protectionRadiusM <= route.protectionRadiusM,
  );
  const zones = new Set([...atEnds, ...atPauses.zones, ...familiar]);
  return { zones: [...zones], drawn: atPauses.drawn, undecided: passed.filter((zone) => !zones.has(zone)) };
}

function isFrequent(zone: Zone, bands: Map<number, Visit[]>): boolean {
  const centre: Position = [zone.lat, zone.lon];
  const radiusM = hiddenRadiusM(zone);
  const routes = new Set<RouteEnds>();
  // A zone that was only ever previewed serves no route.
  let servesRoute = false;
  for (let band = bandOf(zone.lat, -radiusM); band <= bandOf(zone.lat, radiusM); band++) {
    for (const { route, end } of bands.get(band) ?? []) {
      // A route counts toward no wider zone than its own, or one wide choice would widen every later route's.
      if (route.protectionRadiusM < zone.protectionRadiusM || distanceM(centre, end) > radiusM) continue;
      servesRoute ||= findZone([zone], end, route.protectionRadiusM) !== undefined;
      if (routes.add(route).size >= FREQUENT_ZONE_ROUTES && servesRoute) return true;
    }
  }
  return false;
}

/** The zones, such as home and work, in which several of a user's routes begin or end. Private routes count. */
export function frequentZones<Z extends Zone>(stored: readonly Z[], routes: readonly RouteEnds[]): Z[] {
  const visits = routes.flatMap((route) => route.ends.map((end) => ({ route, end })));
  const bands = groupInto(visits, ({ end }) => bandOf(end[0]));
  return stored.filter((zone) => isFrequent(zone, bands));
}
