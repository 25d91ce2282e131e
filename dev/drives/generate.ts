import {
  distanceM,
  KMH_PER_MPS,
  METRES_PER_DEGREE,
  offsetM,
  wrapLongitude,
  type Fix,
  type Position,
} from '@odomark/core';
import { driveAlong, FIX_EVERY_S } from './driver';
import { DRIVE_STYLES, type DriveKind, type DriveStyle } from './kinds';
import { seededRandom, type Random } from './random';
import { leadTo, ringRoad, windingRoad, type Spot } from './road';

const DEFAULT_START: Position = [46.62, 7.06];
const DEFAULT_LENGTH_M = 12_000;
/** About how much longer a road is than the straight line between its ends. */
const DETOUR = 1.3;

interface Outing {
  seed: number;
  /** Epoch milliseconds. */
  startAt: number;
  from?: Position;
  kind?: DriveKind;
}

interface DriveOptions extends Outing {
  to?: Position;
  lengthM?: number;
  /** Ends the drive after exactly this many fixes. */
  fixes?: number;
}

function terrainM({ x, y }: Spot, { hillsM }: DriveStyle): number {
  const hills = Math.sin(x / 1900 + 1) + Math.sin(y / 2300 + 2) + 0.2 * Math.sin((x + y) / 700);
  return 620 + hillsM * hills + 6 * Math.sin(x / 170) + 6 * Math.cos(y / 210);
}

/** What a receiver reports along the road. Its error wanders, as a real one's does. */
function receive(random: Random, style: DriveStyle, road: readonly Spot[], outing: Outing): Fix[] {
  const { startAt, from = DEFAULT_START } = outing;
  const metresPerDegreeEast = offsetM(from, [from[0], from[1] + 1]).x;
  const wander = (error: number): number => 0.85 * error + random.between(-0.9, 0.9);
  let [east, north, up] = [0, 0, 0];
  return driveAlong(random, style, road).map((moment, index) => {
    [east, north, up] = [wander(east), wander(north), wander(up)];
    return {
      lat: from[0] + (moment.y + north) / METRES_PER_DEGREE,
      lon: wrapLongitude(from[1] + (moment.x + east) / metresPerDegreeEast),
      alt: terrainM(moment, style) + up,
      t: startAt + index * FIX_EVERY_S * 1000,
      accuracyM: random.between(3, 9),
      speedMps: moment.speedMps,
    };
  });
}

export function generateDrive(options: DriveOptions): Fix[] {
  const { seed, from = DEFAULT_START, to, lengthM = DEFAULT_LENGTH_M, fixes, kind = 'country' } = options;
  const [random, style] = [seededRandom(seed), DRIVE_STYLES[kind]];
  const furthestPerFixM = (1.1 * FIX_EVERY_S * style.cruiseKmh) / KMH_PER_MPS;
  const road = to
    ? leadTo(windingRoad(random, style, distanceM(from, to) * DETOUR), offsetM(from, to))
    : windingRoad(random, style, fixes === undefined ? lengthM : fixes * furthestPerFixM);
  return receive(random, style, road, options).slice(0, fixes);
}

/** A drive of `lengthM` that ends where it began. */
export function generateLoop(options: Outing & { lengthM: number }): Fix[] {
  const random = seededRandom(options.seed);
  return receive(random, DRIVE_STYLES[options.kind ?? 'town'], ringRoad(random, options.lengthM), options);
}
