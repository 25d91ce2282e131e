import type { QuantityUnit } from '../model';
import { totalsByCurrency, type Money } from '../money';
import { consumptionSeries, isFill, per100Km, type DayRange } from '../stats';
import type { ImportEntry } from './entries';

/** The figures by which a user can tell that a file was read right. */
interface ImportSummary {
  fills: number;
  fuelCost: Money[];
  /** Includes the services whose cost becomes an expense. */
  otherCost: Money[];
  consumption: { unit: QuantityUnit; per100Km: number }[];
  days: DayRange | null;
}

export function summariseImport(entries: readonly ImportEntry[]): ImportSummary {
  const expenses = entries.flatMap((entry) => (entry.kind === 'expenses' ? [entry.fields] : []));
  const services = entries.filter((entry) => entry.kind === 'maintenance');
  const fills = expenses.filter(isFill);
  const costs = expenses.filter((expense) => !isFill(expense));
  const serviceCosts = services.flatMap(({ fields: { cost, currency }, withExpense }) =>
    withExpense && cost && currency ? [{ amount: cost, currency }] : [],
  );
  const days = [
    ...new Set([...expenses, ...services.map(({ fields }) => fields)].map(({ date }) => date)),
  ].sort();
  const [from, to] = [days[0], days.at(-1)];
  return {
    fills: fills.length,
    fuelCost: totalsByCurrency(fills),
    otherCost: totalsByCurrency([...costs, ...serviceCosts]),
    consumption: consumptionSeries(fills).flatMap(({ unit, intervals }) => {
      const average = per100Km(intervals);
      return average === null ? [] : [{ unit, per100Km: average }];
    }),
    days: from && to ? { from, to } : null,
  };
}
