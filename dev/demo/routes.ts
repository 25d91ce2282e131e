import { cleanTrack, dayToDate, encodeTrack, HOUR_MS, type Position, type Visibility } from '@odomark/core';
import { generateDrive, generateLoop, seededRandom, type DriveKind } from '../drives';
import { entry, type DemoEntry } from './demoUser';
import { HISTORY_DAYS, dayBefore } from './records';

const HOME: Position = [45.87, 6.08];
const WORK: Position = [45.95, 6.16];

/** A kind of drive that someone makes again and again. Every other country drive is a loop. */
export interface Habit {
  titles: string[];
  kind: DriveKind;
  from: Position;
  to?: Position;
  lengthKm?: number;
  hour: number;
  daysAgo: number[];
  visibility: Visibility;
}

function every(days: number, lastDaysAgo: number, within = HISTORY_DAYS): number[] {
  return Array.from(
    { length: Math.ceil((within - lastDaysAgo) / days) },
    (_, index) => lastDaysAgo + index * days,
  );
}

const commute = { kind: 'town', daysAgo: every(7, 4, 120), visibility: 'private' } satisfies Partial<Habit>;

export const CAR_HABITS: Habit[] = [
  {
    titles: ['Round the lake', 'Market day', 'Out to the vineyards', 'Visiting family'],
    kind: 'country',
    from: HOME,
    lengthKm: 38,
    hour: 10,
    daysAgo: every(17, 1),
    visibility: 'friends',
  },
  { ...commute, titles: ['To work'], from: HOME, to: WORK, hour: 7 },
  { ...commute, titles: ['Home from work'], from: WORK, to: HOME, hour: 17 },
  {
    titles: ['Airport run'],
    kind: 'motorway',
    from: HOME,
    to: [46.23, 6.11],
    hour: 6,
    daysAgo: every(120, 23),
    visibility: 'private',
  },
];

export const MOTORBIKE_HABITS: Habit[] = [
  {
    titles: ['Three passes', 'Up to the dam', 'Gorge road'],
    kind: 'mountain',
    from: HOME,
    lengthKm: 54,
    hour: 9,
    daysAgo: every(31, 2),
    visibility: 'public',
  },
];

export const ELECTRIC_CAR_HABITS: Habit[] = [
  {
    titles: ['Weekly shop', 'To the trailhead'],
    kind: 'town',
    from: HOME,
    lengthKm: 11,
    hour: 15,
    daysAgo: every(45, 3),
    visibility: 'private',
  },
];

export const PARTNER_HABITS: Habit[] = [
  {
    titles: ['Picnic by the river', 'The long way home'],
    kind: 'country',
    from: HOME,
    lengthKm: 27,
    hour: 13,
    daysAgo: every(12, 2, 60),
    visibility: 'friends',
  },
];

export const FRIEND_HABITS: Habit[] = [
  {
    titles: ['Twenty hairpins', 'Ridge road', 'Over the col'],
    kind: 'mountain',
    from: [45.76, 6.31],
    lengthKm: 46,
    hour: 14,
    daysAgo: every(8, 1, 60),
    visibility: 'friends',
  },
];

export const STRANGER_HABITS: Habit[] = [
  {
    titles: ['Orchard lanes', 'Old valley road'],
    kind: 'country',
    from: [45.62, 5.93],
    lengthKm: 33,
    hour: 11,
    daysAgo: every(14, 3, 60),
    visibility: 'public',
  },
];

/** The first is the latest drive of the first habit. */
export function routesOf(habits: readonly Habit[], vehicleId: string | null): DemoEntry[] {
  return habits.flatMap(({ titles, kind, from, to, lengthKm = 0, hour, daysAgo, visibility }) =>
    daysAgo.map((days, index) => {
      const seed = days * 24 + hour;
      const random = seededRandom(seed);
      const startAt = dayToDate(dayBefore(days), hour).getTime() + Math.round(random.between(0, HOUR_MS));
      const outing = { seed, startAt, kind, from, to, lengthM: lengthKm * random.between(700, 1300) };
      const fixes = kind === 'country' && index % 2 === 0 ? generateLoop(outing) : generateDrive(outing);
      const polyline = encodeTrack(cleanTrack([fixes]));
      return entry('routes', { vehicleId, title: titles[index % titles.length], visibility, polyline });
    }),
  );
}
