import { periodOf, shiftPeriod } from '@odomark/core';
import type { ExportOrder } from '../../store/exports';

export const ALL_VEHICLES = 'all';
export const EXPORT_PERIODS = ['all', 'thisYear', 'lastYear', 'custom'] as const;

export interface ExportValues extends Omit<ExportOrder, 'vehicleId'> {
  vehicle: string;
  period: (typeof EXPORT_PERIODS)[number];
}

export function orderOf(
  { vehicle, period, format, contents, ...custom }: ExportValues,
  today: string,
): ExportOrder {
  const thisYear = periodOf(today, 'year');
  const ranges = { all: { from: null, to: null }, thisYear, lastYear: shiftPeriod(thisYear, -1), custom };
  const { from, to } = ranges[period];
  return { vehicleId: vehicle === ALL_VEHICLES ? null : vehicle, from, to, format, contents };
}
