import Big from 'big.js';
import { plusDays, plusMonths } from '../calendar';
import { groupInto } from '../collections';
import type { ExpenseCategory, ExpenseFields } from '../model';
import { roundAmount, sumAmounts, totalsByCurrency, type Money } from '../money';
import { isWithin, periodSlices, type DayRange, type Period } from './period';

type Reading = Pick<ExpenseFields, 'date' | 'odometerKm'>;
type Cost = Reading & Pick<ExpenseFields, 'category' | 'amount' | 'currency'>;

/** Services lend their readings only. Their cost counts through the linked expense, and so counts once. */
interface CostRecords {
  expenses: readonly Cost[];
  maintenance: readonly Reading[];
}

export interface Spending extends Money {
  /** Null when the readings span no distance. */
  perKm: number | null;
  /** Largest first. */
  byCategory: { category: ExpenseCategory; amount: string }[];
  overTime: (DayRange & { amount: string })[];
}

function during<Dated extends Reading>(records: readonly Dated[], range: DayRange): Dated[] {
  return records.filter((record) => isWithin(record.date, range));
}

/** The highest reading in the range less the lowest. */
export function odometerSpanKm({ expenses, maintenance }: CostRecords, range: DayRange): number {
  let lowest = Infinity;
  let highest = 0;
  for (const { odometerKm } of [...during(expenses, range), ...during(maintenance, range)]) {
    if (odometerKm === null) continue;
    lowest = Math.min(lowest, odometerKm);
    highest = Math.max(highest, odometerKm);
  }
  return Math.max(0, highest - lowest);
}

/** A period's spending, one entry per currency. */
export function spendingIn(records: CostRecords, period: Period): Spending[] {
  const expenses = during(records.expenses, period);
  const spanKm = odometerSpanKm({ ...records, expenses }, period);
  const slices = periodSlices(period);
  return totalsByCurrency(expenses).map(({ currency, amount }) => {
    const own = expenses.filter((expense) => expense.currency === currency);
    const sum = (costs: readonly Cost[]): string =>
      sumAmounts(
        costs.map((cost) => cost.amount),
        currency,
      );
    return {
      currency,
      amount,
      perKm: spanKm > 0 ? Number(amount) / spanKm : null,
      byCategory: [...groupInto(own, (expense) => expense.category)]
        .map(([category, costs]) => ({ category, amount: sum(costs) }))
        .sort((a, b) => Number(b.amount) - Number(a.amount)),
      overTime: slices.map((slice) => ({ ...slice, amount: sum(during(own, slice)) })),
    };
  });
}

/** A drive's cost at the vehicle's cost per km over the last twelve months, per currency. Empty when that is unknown. */
export function estimatedDriveCost(records: CostRecords, distanceM: number, today: string): Money[] {
  const lastYear = { from: plusDays(plusMonths(today, -12), 1), to: today };
  const spanKm = odometerSpanKm(records, lastYear);
  if (spanKm === 0) return [];
  return totalsByCurrency(during(records.expenses, lastYear)).map(({ currency, amount }) => ({
    currency,
    amount: roundAmount(new Big(amount).times(distanceM).div(spanKm * 1000), currency),
  }));
}
