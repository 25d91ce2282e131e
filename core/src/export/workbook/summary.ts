import { groupInto } from '../../collections';
import { EXPENSE_CATEGORIES, type QuantityUnit } from '../../model';
import { totalsByCurrency } from '../../money';
import {
  consumptionSeries,
  drivingTotals,
  isWithin,
  odometerSpanKm,
  per100Km,
  type DayRange,
} from '../../stats';
import { economyUnitFor, fromKm, toEconomy, type UnitChoices } from '../../units';
import { dayCell, durationCell, moneyCell, numberCell, type Cell, type Sheet } from '../cells';
import { rowsInScope, scopeRange, type ExportData, type ExportLists, type ExportScope } from '../selection';
import type { SheetStyle } from '../sheets';

export interface SummaryStyle extends SheetStyle {
  units: UnitChoices;
  economyLabel(series: QuantityUnit): string;
}

type Line = [figure: string, value: Cell, unit: string | null];

function spendingLines(history: ExportLists, range: DayRange, style: SummaryStyle): Line[] {
  const { headings, choiceLabel, units } = style;
  const expenses = history.expenses.filter((expense) => isWithin(expense.date, range));
  const byCategory = groupInto(expenses, (expense) => expense.category);
  const distance = fromKm(odometerSpanKm(history, range), units.distanceUnit);
  const totalLines = (label: string, costs: typeof expenses = []): Line[] =>
    totalsByCurrency(costs).map(({ amount, currency }) => [label, moneyCell(amount, currency), currency]);
  return [
    ...totalLines(headings.spent, expenses),
    ...EXPENSE_CATEGORIES.flatMap((category) =>
      totalLines(choiceLabel(`expenseCategory.${category}`), byCategory.get(category)),
    ),
    ...totalsByCurrency(distance > 0 ? expenses : []).map(({ amount, currency }): Line => [
      headings.costPerDistance,
      numberCell(Number(amount) / distance, 'thousandths'),
      `${currency}/${units.distanceUnit}`,
    ]),
  ];
}

/** An interval counts where it closes, even if the tank was last full before the range began. */
function consumptionLines(history: ExportLists, range: DayRange, style: SummaryStyle): Line[] {
  return consumptionSeries(history.expenses).flatMap(({ unit, intervals }): Line[] => {
    const average = per100Km(intervals.filter(({ closedBy }) => isWithin(closedBy.date, range)));
    if (average === null) return [];
    const economy = toEconomy(average, economyUnitFor(unit, style.units));
    return [[style.headings.consumption, numberCell(economy, 'tenths'), style.economyLabel(unit)]];
  });
}

function drivingLines(routes: ExportLists['routes'], range: DayRange, style: SummaryStyle): Line[] {
  const { headings, units } = style;
  const { trips, distanceM, movingDurationS } = drivingTotals(routes, range);
  if (trips === 0) return [];
  return [
    [headings.routes, numberCell(trips, 'whole'), null],
    [
      headings.distance,
      numberCell(fromKm(distanceM / 1000, units.distanceUnit), 'tenths'),
      units.distanceUnit,
    ],
    [headings.movingTime, durationCell(movingDurationS), null],
  ];
}

/** Each vehicle's figures over the range, by the same rules as Stats. */
export function summarySheet(data: ExportData, scope: ExportScope, style: SummaryStyle): Sheet {
  const { headings, vehicleNames } = style;
  const range = scopeRange(scope);
  const rows: Cell[][] = [];
  const add = (vehicle: string | null, lines: Line[]): void => {
    for (const line of lines) rows.push([vehicle, ...line]);
  };

  for (const end of ['from', 'to'] as const) {
    if (scope[end] !== null) add(null, [[headings[end], dayCell(scope[end]), null]]);
  }
  for (const [vehicleId, name] of vehicleNames) {
    if (scope.vehicleId !== null && vehicleId !== scope.vehicleId) continue;
    const history = rowsInScope(data, { vehicleId, from: null, to: null });
    add(name, spendingLines(history, range, style));
    add(name, consumptionLines(history, range, style));
    add(name, drivingLines(history.routes, range, style));
  }
  if (scope.vehicleId === null) {
    const withoutVehicle = data.routes.filter((route) => !vehicleNames.has(route.vehicleId));
    add(null, drivingLines(withoutVehicle, range, style));
  }
  return {
    name: headings.summary,
    headings: [headings.vehicle, headings.figure, headings.value, headings.unit],
    rows,
  };
}
