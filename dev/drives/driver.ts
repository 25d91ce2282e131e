import { KMH_PER_MPS } from '@odomark/core';
import type { DriveStyle } from './kinds';
import type { Random } from './random';
import { gapM, type Spot } from './road';

export const FIX_EVERY_S = 2;

const CRAWL_MPS = 1.5;
const ACCELERATION = 1.4;
const CORNERING = 2.6;

interface Moment extends Spot {
  speedMps: number;
}

interface Waypoint extends Moment {
  waitS: number;
}

function cornerSpeed(before: Spot, spot: Spot, after: Spot): number {
  const twiceArea = Math.abs(
    (spot.x - before.x) * (after.y - spot.y) - (spot.y - before.y) * (after.x - spot.x),
  );
  const radiusM = (gapM(before, spot) * gapM(spot, after) * gapM(before, after)) / (2 * twiceArea);
  return Math.sqrt(CORNERING * radiusM) || CRAWL_MPS;
}

function limitAcceleration(waypoints: readonly Waypoint[]): void {
  waypoints.forEach((waypoint, index) => {
    const before = waypoints[index - 1] ?? waypoint;
    const reachable = Math.sqrt(before.speedMps ** 2 + 2 * ACCELERATION * gapM(before, waypoint));
    waypoint.speedMps = Math.min(waypoint.speedMps, reachable);
  });
}

function planSpeeds(random: Random, style: DriveStyle, road: readonly Spot[]): Waypoint[] {
  const mood = random.between(0, 2 * Math.PI);
  const waypoints = road.map((spot, index): Waypoint => {
    const { x, y } = spot;
    const [before, after] = [road[index - 1], road[index + 1]];
    if (!before || !after) return { x, y, speedMps: CRAWL_MPS, waitS: 0 };
    if (random.chance(gapM(before, spot) / style.stopEveryM)) {
      return { x, y, speedMps: CRAWL_MPS, waitS: random.between(8, 45) };
    }
    const cruise = (style.cruiseKmh / KMH_PER_MPS) * (0.95 + 0.09 * Math.sin(index / 130 + mood));
    return { x, y, speedMps: Math.min(cruise, cornerSpeed(before, spot, after)), waitS: 0 };
  });
  limitAcceleration(waypoints);
  limitAcceleration([...waypoints].reverse());
  return waypoints;
}

/** Where a driver who slows for bends and waits at lights is at each fix, from the first spot to the last. */
export function driveAlong(random: Random, style: DriveStyle, road: readonly Spot[]): Moment[] {
  const waypoints = planSpeeds(random, style, road);
  const moments: Moment[] = [];
  const nextFixS = (): number => moments.length * FIX_EVERY_S;
  let clockS = 0;
  waypoints.forEach((from, index) => {
    const to = waypoints[index + 1];
    if (!to) return void moments.push(from);
    clockS += from.waitS;
    while (nextFixS() < clockS) moments.push({ ...from, speedMps: 0 });
    const speedMps = (from.speedMps + to.speedMps) / 2;
    const legS = gapM(from, to) / speedMps;
    while (nextFixS() < clockS + legS) {
      const share = (nextFixS() - clockS) / legS;
      moments.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share, speedMps });
    }
    clockS += legS;
  });
  return moments;
}
