import { groupInto } from '../collections';
import type { ExpenseFields } from '../model';
import { isFill } from '../stats';
import { ofKind, type Candidate, type ExistingRecords } from './candidates';

type FillRow = Candidate<'expenses'>;

/** A fill's place in time, as well as it is known. It is either a row of the file or an existing expense. */
interface Stop {
  date: string;
  km: number;
  fields: ExpenseFields;
  row?: FillRow;
  existingId?: string;
}

/** Trip meters and odometers are read at slightly different moments, and rounded. */
const TRIP_SLACK_KM = 10;
const TRIP_SLACK_SHARE = 0.05;

function inDrivingOrder(a: Stop, b: Stop): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.km - b.km;
}

/** A row with no usable date or reading takes that of the fill before it in the file. */
function stopsOf(rows: FillRow[], today: string): Stop[] {
  const dateOf = ({ entry }: FillRow): string => (entry.fields.date <= today ? entry.fields.date : '');
  const dates = rows.map(dateOf).filter(Boolean);
  const isNewestFirst = (dates[0] ?? '') > (dates.at(-1) ?? '');
  let date = '';
  let km = 0;
  const stops = (isNewestFirst ? [...rows].reverse() : rows).map((row) => {
    date = dateOf(row) || date;
    km = row.entry.fields.odometerKm ?? km;
    return { date, km, fields: row.entry.fields, row };
  });
  return stops.sort(inDrivingOrder);
}

/** Where the odometer has gone further than the trip meter, there were fills that nobody logged. */
function markUnloggedDistance(stops: Stop[]): void {
  let lastKm = Infinity;
  let loggedKm = 0;
  for (const { fields, row } of stops) {
    loggedKm += row?.tripKm || Infinity;
    if (fields.odometerKm === null) continue;
    const slack = Math.max(TRIP_SLACK_KM, loggedKm * TRIP_SLACK_SHARE);
    if (fields.odometerKm - lastKm > loggedKm + slack) fields.missedFill = true;
    lastKm = fields.odometerKm;
    loggedKm = 0;
  }
}

/** Two tanks in one unit share a series, so only the busier one may open and close its intervals. */
function measureByMainTank(tanks: FillRow[][]): void {
  const [, ...others] = tanks.sort((a, b) => b.length - a.length);
  for (const { entry } of others.flat()) entry.fields.fullTank = false;
}

function boughtFuel({ draft, fault }: FillRow): boolean {
  const isCounted = fault?.reason === 'duplicate' || fault?.reason === 'repeated';
  return (
    !isCounted && fault?.reason !== 'income' && /[1-9]/.test(`${draft.quantity ?? ''}${draft.amount ?? ''}`)
  );
}

/** Marks the fill after each one that is left out. Gives the ids of those that are in the vehicle already. */
function markAfterLeftOut(stops: Stop[]): string[] {
  const placeOf = ({ fields }: Stop): string => `${fields.date} ${fields.odometerKm?.toFixed(0)}`;
  const kept = new Set(stops.filter(({ row }) => !row?.fault).map(placeOf));
  const existingIds: string[] = [];
  let followsGap = false;
  for (const stop of stops) {
    if (stop.row?.fault) {
      // A kept fill at the same place is this one, entered again properly.
      followsGap ||= boughtFuel(stop.row) && !kept.has(placeOf(stop));
    } else if (followsGap) {
      followsGap = false;
      if (stop.existingId === undefined) stop.fields.missedFill = true;
      else if (!stop.fields.missedFill) existingIds.push(stop.existingId);
    }
  }
  return existingIds;
}

function tankOf({ draft }: FillRow): string {
  return draft.tank ?? (draft.fuelKind === 'lpg' ? 'lpg' : 'main');
}

/**
 * Sets the flags that keep consumption right where the file's fills are not the whole story.
 * Gives the ids of existing fills that now follow a gap.
 */
export function markGaps(
  candidates: readonly Candidate[],
  existing: ExistingRecords,
  today: string,
): string[] {
  const fills = ofKind('expenses', candidates).filter(({ entry }) => isFill(entry.fields));
  const existingFills = groupInto(existing.expenses.filter(isFill), (fill) => fill.quantityUnit);
  const usualUnit = fills.find(({ entry }) => entry.fields.quantityUnit)?.entry.fields.quantityUnit ?? null;

  return [...groupInto(fills, ({ entry }) => entry.fields.quantityUnit ?? usualUnit)].flatMap(
    ([unit, rows]) => {
      const tanks = [...groupInto(rows, tankOf).values()];
      measureByMainTank(tanks);
      for (const tank of tanks) {
        const logged = tank.filter(({ fault }) => fault?.reason !== 'repeated');
        if (tank.some(({ tripKm }) => tripKm)) markUnloggedDistance(stopsOf(logged, today));
      }
      if (!rows.some((row) => row.fault && boughtFuel(row))) return [];
      const existingStops = (existingFills.get(unit) ?? []).map((fields): Stop => ({
        date: fields.date,
        km: fields.odometerKm ?? Number.MAX_VALUE,
        fields,
        existingId: fields.id,
      }));
      return markAfterLeftOut([...existingStops, ...stopsOf(rows, today)].sort(inDrivingOrder));
    },
  );
}
