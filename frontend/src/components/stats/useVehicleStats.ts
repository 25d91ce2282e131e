import {
  consumptionSeries,
  drivingTotals,
  isWithin,
  localDay,
  per100Km,
  spendingIn,
  type ConsumptionInterval,
  type DayRange,
  type DrivingTotals,
  type Period,
  type QuantityUnit,
  type Spending,
  type Vehicle,
} from '@odomark/core';
import { useMemo } from 'react';
import { useLoaded, useRecords, useRoutes } from '../../store/entries';

export interface Consumption {
  unit: QuantityUnit;
  inPeriod: number | null;
  overall: number | null;
  trend: ConsumptionInterval[];
}

export interface PeriodStats {
  spending: Spending[];
  consumption: Consumption[];
  driving: DrivingTotals;
}

interface VehicleStats {
  /** From the first entry's day to the last's. Null with no entries. */
  history: DayRange | null;
  during(period: Period): PeriodStats;
}

// A month holds too few tanks to show a trend, so its chart reaches back.
const TANKS_IN_MONTH_TREND = 12;

function trendIn(intervals: ConsumptionInterval[], period: Period): ConsumptionInterval[] {
  if (period.unit === 'year') return intervals.filter(({ closedBy }) => isWithin(closedBy.date, period));
  return intervals.filter(({ closedBy }) => closedBy.date <= period.to).slice(-TANKS_IN_MONTH_TREND);
}

/** Null until the records have been read. */
export function useVehicleStats({ id, fuelType }: Vehicle): VehicleStats | null {
  const expenses = useRecords('expenses', id);
  const maintenance = useRecords('maintenance', id);
  const allRoutes = useRoutes();
  const loaded = [useLoaded('expenses'), useLoaded('maintenance'), useLoaded('routes')].every(Boolean);

  return useMemo(() => {
    if (!loaded) return null;
    const routes = allRoutes.filter((route) => route.vehicleId === id);
    const series = consumptionSeries(expenses);
    if (series.length === 0) series.push({ unit: fuelType === 'electric' ? 'kWh' : 'L', intervals: [] });
    const days = [0, -1]
      .flatMap((end) => {
        const route = routes.at(end);
        return [
          expenses.at(end)?.date,
          maintenance.at(end)?.date,
          route && localDay(new Date(route.startedAt)),
        ];
      })
      .filter((day) => day !== undefined)
      .sort();
    const [from, to] = [days[0], days.at(-1)];

    return {
      history: from && to ? { from, to } : null,
      during: (period) => ({
        spending: spendingIn({ expenses, maintenance }, period),
        driving: drivingTotals(routes, period),
        consumption: series.map(({ unit, intervals }) => ({
          unit,
          inPeriod: per100Km(intervals.filter(({ closedBy }) => isWithin(closedBy.date, period))),
          overall: per100Km(intervals),
          trend: trendIn(intervals, period),
        })),
      }),
    };
  }, [loaded, expenses, maintenance, allRoutes, id, fuelType]);
}
