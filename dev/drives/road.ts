import type { DriveStyle } from './kinds';
import type { Random } from './random';

/** Metres east and north of the start. */
export interface Spot {
  x: number;
  y: number;
}

const STEP_M = 10;
const START: Spot = { x: 0, y: 0 };

/** Straights and bends in turn, around a general direction that itself wanders. */
export function windingRoad(random: Random, style: DriveStyle, lengthM: number): Spot[] {
  const road = [START];
  let { x, y } = START;
  let course = random.between(0, 2 * Math.PI);
  let heading = course;
  const lay = (metres: number, turnPerM: number): void => {
    for (let laid = 0; laid < metres && (road.length - 1) * STEP_M < lengthM; laid += STEP_M) {
      heading += turnPerM * STEP_M;
      x += Math.sin(heading) * STEP_M;
      y += Math.cos(heading) * STEP_M;
      road.push({ x, y });
    }
  };
  while ((road.length - 1) * STEP_M < lengthM) {
    lay(random.between(...style.straightM), 0);
    course += random.between(-0.4, 0.4);
    const side = random.chance(0.5 + (course - heading) / 1.8) ? 1 : -1;
    const radiusM = random.between(...style.bendRadiusM);
    lay(random.between(...style.bend) * radiusM, side / radiusM);
  }
  return road;
}

/** Turns and stretches a road so that it ends at `goal`. */
export function leadTo(road: readonly Spot[], goal: Spot): Spot[] {
  const end = road.at(-1) ?? START;
  const reach = end.x ** 2 + end.y ** 2 || 1;
  const along = (goal.x * end.x + goal.y * end.y) / reach;
  const across = (goal.y * end.x - goal.x * end.y) / reach;
  return road.map(({ x, y }) => ({ x: x * along - y * across, y: x * across + y * along }));
}

export function gapM(from: Spot, to: Spot): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** A closed, uneven ring of exactly this length. */
export function ringRoad(random: Random, lengthM: number): Spot[] {
  const lobes = [2, 3, 5, 8].map((count) => ({
    count,
    depth: random.between(0.2, 0.45) / count,
    phase: random.between(0, 2 * Math.PI),
  }));
  const spotAt = (angle: number): Spot => {
    const radius = lobes.reduce(
      (sum, lobe) => sum + lobe.depth * Math.sin(lobe.count * angle + lobe.phase),
      1,
    );
    return { x: radius * Math.sin(angle), y: radius * Math.cos(angle) };
  };
  const steps = Math.ceil(lengthM / STEP_M);
  const opening = random.between(0, 2 * Math.PI);
  const first = spotAt(opening);
  const ring = Array.from({ length: steps + 1 }, (_, step) => spotAt(opening + (2 * Math.PI * step) / steps));
  const scale = lengthM / ring.reduce((sum, spot, index) => sum + gapM(ring[index - 1] ?? spot, spot), 0);
  return ring.map(({ x, y }) => ({ x: (x - first.x) * scale, y: (y - first.y) * scale }));
}
