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
export function drivingTotals(routes: readonly Drive[], { from, to }: DayRange): DrivingTotals {
  const opens = dayToDate(from, 0).getTime();
  const closes = dayToDate(plusDays(to, 1), 0).getTime();
  const totals = { distanceM: 0, movingDurationS: 0, trips: 0 };
  for (const { startedAt, distanceM, movingDurationS } of routes) {
    const began = Date.parse(startedAt);
    if (began < opens || began >= closes) continue;
    totals.distanceM += distanceM;
    totals.movingDurationS += movingDurationS;
    totals.trips += 1;
  }
  return totals;
}
