import { groupInto } from '../collections';
import { QUANTITY_UNITS, type ExpenseFields, type QuantityUnit } from '../model';

export type Fill = Pick<
  ExpenseFields,
  'category' | 'date' | 'odometerKm' | 'quantity' | 'quantityUnit' | 'fullTank' | 'missedFill'
>;

/** From one full tank to the next. */
export interface ConsumptionInterval<Entry extends Fill = Fill> {
  closedBy: Entry;
  distanceKm: number;
  quantity: number;
}

interface ConsumptionSeries<Entry extends Fill = Fill> {
  unit: QuantityUnit;
  /** Oldest first. */
  intervals: ConsumptionInterval<Entry>[];
}

export function isFill({ category }: Pick<Fill, 'category'>): boolean {
  return category === 'fuel' || category === 'charging';
}

/** Total quantity over total distance, never a mean of ratios. Null with no interval. */
export function per100Km(intervals: readonly ConsumptionInterval[]): number | null {
  let quantity = 0;
  let distanceKm = 0;
  for (const interval of intervals) {
    quantity += interval.quantity;
    distanceKm += interval.distanceKm;
  }
  return distanceKm > 0 ? (quantity * 100) / distanceKm : null;
}

/** One vehicle's full-to-full intervals: a series for each unit that it is filled in. Takes expenses in any order. */
export function consumptionSeries<Entry extends Fill>(
  expenses: readonly Entry[],
): ConsumptionSeries<Entry>[] {
  const byUnit = groupInto(expenses.filter(isFill), (fill) => fill.quantityUnit);
  const unmeasured = byUnit.get(null) ?? [];
  const hasTwoTanks = byUnit.has('L') && byUnit.has('kg');
  return QUANTITY_UNITS.flatMap((unit) => {
    const fills = byUnit.get(unit);
    if (!fills) return [];
    const possiblyOwn = unmeasured.filter((fill) => (fill.category === 'charging') === (unit === 'kWh'));
    const fillsTank = (fill: Entry): boolean => fill.fullTank && (fill.quantityUnit !== null || !hasTwoTanks);
    return [{ unit, intervals: intervalsOf(inDrivingOrder([...fills, ...possiblyOwn]), fillsTank) }];
  });
}

/** By date, then reading. A fill with no reading goes before its day's last reading, unless that opens the series. */
function inDrivingOrder<Entry extends Fill>(fills: Entry[]): Entry[] {
  const readingOf = (fill: Entry): number => fill.odometerKm ?? Number.MAX_VALUE;
  fills.sort((a, b) => {
    if (a.date !== b.date) return a.date < b.date ? -1 : 1;
    return readingOf(a) - readingOf(b) || Number(a.fullTank) - Number(b.fullTank);
  });
  const firstRead = fills.findIndex((fill) => fill.odometerKm !== null);
  for (let index = firstRead + 2; index < fills.length; index += 1) {
    const [before, fill] = [fills[index - 1], fills[index]] as [Entry, Entry];
    if (fill.odometerKm === null && before.odometerKm !== null && before.date === fill.date) {
      fills[index - 1] = fill;
      fills[index] = before;
    }
  }
  return fills;
}

/** The fills after one full tank with a reading, up to and including the next. */
interface Leg<Entry> {
  closedBy: Entry;
  endKm: number;
  /** Null where a fill was missed or not measured. */
  quantity: number | null;
}

function legsOf<Entry extends Fill>(fills: Entry[], fillsTank: (fill: Entry) => boolean): Leg<Entry>[] {
  const legs: Leg<Entry>[] = [];
  let quantity: number | null = 0;
  for (const fill of fills) {
    quantity = fill.missedFill ? null : plus(quantity, fill.quantity);
    if (fill.odometerKm === null || !fillsTank(fill)) continue;
    if (endsNowhere(legs, fill.odometerKm)) quantity = plus(quantity, legs.pop()?.quantity ?? null);
    legs.push({ closedBy: fill, endKm: fill.odometerKm, quantity });
    quantity = 0;
  }
  return legs;
}

/** The last leg joins the next when the tank was topped up on the spot, or its reading is a lone slip backwards. */
function endsNowhere(legs: Leg<unknown>[], nextKm: number): boolean {
  const endKm = legs.at(-1)?.endKm ?? NaN;
  const startKm = legs.at(-2)?.endKm ?? NaN;
  return endKm === nextKm || (endKm < startKm && startKm < nextKm);
}

/** The next two readings carry on from the one before this, and neither reaches it. */
function slipsForwards(legs: Leg<unknown>[], index: number): boolean {
  const km = (step: number): number => legs[index + step]?.endKm ?? NaN;
  return km(2) < km(0) && km(-1) < km(1) && km(1) < km(2);
}

function plus(a: number | null, b: number | null): number | null {
  return a === null || b === null ? null : a + b;
}

function intervalsOf<Entry extends Fill>(
  fills: Entry[],
  fillsTank: (fill: Entry) => boolean,
): ConsumptionInterval<Entry>[] {
  const intervals: ConsumptionInterval<Entry>[] = [];
  const legs = legsOf(fills, fillsTank);
  let startKm = Infinity;
  let quantity: number | null = 0;
  legs.forEach(({ closedBy, endKm, quantity: filled }, index) => {
    quantity = plus(quantity, filled);
    if (slipsForwards(legs, index)) return;
    if (quantity !== null && endKm > startKm)
      intervals.push({ closedBy, distanceKm: endKm - startKm, quantity });
    startKm = endKm;
    quantity = 0;
  });
  return intervals;
}
