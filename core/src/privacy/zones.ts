import { distanceM, METRES_PER_DEGREE, travel, type CheckedTrack, type Place, type Position } from '../track';
import { badTrack } from '../track/codec';

// As shares of the protection radius R. An end lies at most 0.5 R from its zone's centre, so a zone
// of 1.5 R hides everything within R of that end and nothing beyond 2 R.
const CENTRE_WITHIN = 0.35;
const REUSED_WITHIN = 0.5;
const HIDDEN_WITHIN = 1.5;

/** A zone where this many of a user's routes begin or end is cut from all their protected routes. */
export const FREQUENT_ZONE_ROUTES = 3;

/** A hidden circle. Its centre is deliberately not the place that it hides, and is sent to nobody. */
export interface Zone {
  lat: number;
  lon: number;
  protectionRadiusM: number;
  /** Stays set when the routes that made it frequent are deleted. */
  wasFrequent?: boolean;
}

export function hiddenRadiusM(zone: Zone): number {
  return zone.protectionRadiusM * HIDDEN_WITHIN;
}

/** How far a zone reaches from its centre, in degrees of latitude, with a metre to spare. */
export function latReach(zone: Zone): number {
  return (hiddenRadiusM(zone) + 1) / METRES_PER_DEGREE;
}

/** The same in degrees of longitude, on its side nearer the pole. */
export function lonReach(zone: Zone): number {
  return latReach(zone) / Math.cos((Math.min(90, Math.abs(zone.lat) + latReach(zone)) * Math.PI) / 180);
}

export function hides(zone: Zone, place: Place): boolean {
  return distanceM([zone.lat, zone.lon], place) <= hiddenRadiusM(zone);
}

export function routeEnds(track: CheckedTrack): [start: Position, end: Position] {
  const start = track[0]?.[0];
  const end = track.at(-1)?.at(-1);
  if (!start || !end) throw badTrack();
  return [
    [start[0], start[1]],
    [end[0], end[1]],
  ];
}

/** The nearest zone that may serve this end. Fresh zones around one house would average out to it. */
export function findZone<Z extends Zone>(zones: readonly Z[], end: Place, radiusM: number): Z | undefined {
  const away = (zone: Zone): number => distanceM([zone.lat, zone.lon], end);
  return zones
    .filter((zone) => zone.protectionRadiusM === radiusM && away(zone) <= radiusM * REUSED_WITHIN)
    .sort((a, b) => away(a) - away(b))[0];
}

/** `random` gives numbers from 0 up to 1, and must be unguessable. */
export function drawZone(end: Place, radiusM: number, random: () => number): Zone {
  // The square root spreads centres evenly over the disc instead of crowding its middle.
  const [lat, lon] = travel(end, 2 * Math.PI * random(), radiusM * CENTRE_WITHIN * Math.sqrt(random()));
  return { lat, lon, protectionRadiusM: radiusM };
}
