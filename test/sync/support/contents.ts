import { RECORD_KINDS, may, servedStanding, type EntryKind } from '@odomark/core';
import type { TestUser } from '../../support';
import type { Phone } from './phone';

const LISTS = {
  expenses: 'listExpenses',
  maintenance: 'listMaintenance',
  documents: 'listDocuments',
} as const;

/** Rows by kind and id. */
type Entries = Record<EntryKind, Record<string, Record<string, unknown>>>;

function byId(rows) {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

async function everyPage(user: TestUser, name, id?: string) {
  const rows = [];
  let cursor: string | undefined;
  do {
    const page = await user.call(name, { params: { id }, query: { cursor, limit: 200 } });
    rows.push(...page.items);
    cursor = page.cursor ?? undefined;
  } while (cursor);
  return rows;
}

/** All that the server shows a user, from its lists and not from the change feed that phones use. */
export async function entriesOnServer(user: TestUser): Promise<Entries> {
  const vehicles = (await user.call('listVehicles')).items;
  const readable = vehicles.filter((vehicle) => may('readRecords', servedStanding(vehicle, user.id)));
  const entries = { vehicles: byId(vehicles), routes: byId(await everyPage(user, 'listRoutes')) } as Entries;
  for (const kind of RECORD_KINDS) {
    entries[kind] = byId(
      (await Promise.all(readable.map(({ id }) => everyPage(user, LISTS[kind], id)))).flat(),
    );
  }
  return entries;
}

export async function entriesOnPhone(phone: Phone): Promise<Entries> {
  await phone.run(({ view }) => view.load());
  const entries = { vehicles: byId(phone.view.state.vehicles) } as Entries;
  for (const kind of ['routes', ...RECORD_KINDS] as const) entries[kind] = byId(phone.view.list(kind));
  return entries;
}
