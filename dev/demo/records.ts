import { randomUUID } from 'node:crypto';
import { dayToDate, localDay, plusDays, plusMonths } from '@odomark/core';
import { seededRandom } from '../drives';
import { entry, type DemoEntry } from './demoUser';
import type { VehicleStory } from './vehicles';

export const HISTORY_DAYS = 730;

const CURRENCY = 'EUR';

export function dayBefore(daysAgo: number): string {
  return plusDays(localDay(Date.now()), -daysAgo);
}

function odometerOn({ fields, kmPerDay }: VehicleStory, daysAgo: number): number {
  const day = HISTORY_DAYS - daysAgo;
  // Busy weeks and quiet ones, never backwards.
  return Math.round(fields.odometerKm + kmPerDay * (day + 3 * Math.sin(day / 19)));
}

function fills(story: VehicleStory, vehicleId: string): DemoEntry[] {
  const { everyDays, per100Km, unitPrice, stations } = story.fills;
  const electric = story.fields.fuelType === 'electric';
  const random = seededRandom(story.fields.odometerKm);
  const entries: DemoEntry[] = [];
  for (let daysAgo = 1, gap = 0; daysAgo < HISTORY_DAYS; daysAgo += gap) {
    gap = Math.round(everyDays * random.between(0.8, 1.1));
    const date = dayBefore(daysAgo);
    const odometerKm = odometerOn(story, daysAgo);
    const winter = Math.cos((dayToDate(date).getMonth() / 6) * Math.PI) * (electric ? 0.14 : 0.05);
    const drivenKm = odometerKm - odometerOn(story, daysAgo + gap);
    const quantity = Math.round(drivenKm * per100Km * (winter + random.between(0.96, 1.04))) / 100;
    const price = unitPrice * (1 + 0.05 * Math.sin(daysAgo / 70));
    entries.push(
      entry('expenses', {
        vehicleId,
        date,
        odometerKm,
        quantity,
        category: electric ? 'charging' : 'fuel',
        quantityUnit: electric ? 'kWh' : 'L',
        amount: (quantity * price).toFixed(2),
        currency: CURRENCY,
        fullTank: true,
        station: stations[Math.floor(random.between(0, stations.length))],
      }),
    );
  }
  return entries;
}

function costs(story: VehicleStory, vehicleId: string): DemoEntry[] {
  return story.costs.flatMap(({ lastDaysAgo, everyDays, amount, ...fields }) =>
    Array.from({ length: Math.ceil((HISTORY_DAYS - lastDaysAgo) / everyDays) }, (_, index) => {
      const date = dayBefore(lastDaysAgo + index * everyDays);
      return entry('expenses', { ...fields, vehicleId, date, amount: String(amount), currency: CURRENCY });
    }),
  );
}

function work(story: VehicleStory, vehicleId: string): DemoEntry[] {
  return story.work.flatMap(({ daysAgo, ...fields }) => {
    const times: DemoEntry[] = [];
    for (const days of daysAgo) {
      times.push(
        entry('maintenance', {
          ...fields,
          vehicleId,
          date: dayBefore(days),
          odometerKm: odometerOn(story, days),
          currency: CURRENCY,
          expenseId: randomUUID(),
          previousId: times.at(-1)?.id ?? null,
        }),
      );
    }
    return times;
  });
}

function documents(story: VehicleStory, vehicleId: string): DemoEntry[] {
  return story.documents.map(({ daysLeft, months, ...fields }) => {
    const expiryDate = dayBefore(-daysLeft);
    return entry('documents', {
      ...fields,
      vehicleId,
      expiryDate,
      startDate: plusMonths(expiryDate, -months),
    });
  });
}

export function recordsOf(story: VehicleStory, vehicleId: string): DemoEntry[] {
  return [fills, costs, work, documents].flatMap((make) => make(story, vehicleId));
}
