import { dayToDate, plusDays } from '../calendar';
import type { RouteFigures } from '../model';
import type { DayRange } from './period';

export interface DrivingTotals {
  distanceM: number;
  movingDurationS: number;
  trips: number;
}

type Drive = Pick<RouteFigures, 'startedAt' | 'distanceM' | 'movingDurationS'>;

/** A drive belongs to the day on which it began, by this device's clock. */
export function drivesWithin<Row extends Drive>(routes: readonly Row[], { from, to }: DayRange): Row[] {
  const opens = dayToDate(from, 0).getTime();
  const closes = dayToDate(plusDays(to, 1), 0).getTime();
  return routes.filter(({ startedAt }) => {
    const began = Date.parse(startedAt);
    return began >= opens && began < closes;
  });
}

export function drivingTotals(routes: readonly Drive[], range: DayRange): DrivingTotals {
  const totals = { distanceM: 0, movingDurationS: 0, trips: 0 };
  for (const { distanceM, movingDurationS } of drivesWithin(routes, range)) {
    totals.distanceM += distanceM;
    totals.movingDurationS += movingDurationS;
    totals.trips += 1;
  }
  return totals;
}
