import { RECORD_KINDS, may, servedStanding, type EntryKind, type Membership } from '@odomark/core';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../support';
import { Phone } from './phone';
import { CAR } from './samples';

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

export async function share(
  owner: TestUser,
  vehicleId: string,
  member: TestUser,
  rights?: Partial<Membership>,
) {
  const body = { canRoute: true, recordsAccess: 'edit' as const, ...rights, username: member.username };
  const { id } = await owner.call('inviteMember', { params: { id: vehicleId }, body });
  await member.call('acceptMember', { params: { id } });
  return id;
}

/** A new user with a phone. */
export async function newDriver(server: TestServer) {
  const user = await server.signIn();
  return { user, phone: await Phone.signedIn(server, user.email) };
}

/** A new user with a phone and a car that has synced. */
export async function newOwner(server: TestServer) {
  const driver = await newDriver(server);
  return { ...driver, car: await driver.phone.add('vehicles', CAR) };
}

/** An owner, and a member who may edit the car's records. */
export async function newSharedCar(server: TestServer) {
  const [owner, member] = await Promise.all([newOwner(server), newDriver(server)]);
  const params = { id: await share(owner.user, owner.car, member.user) };
  await member.phone.sync();
  return {
    owner,
    member,
    car: owner.car,
    setAccess: (recordsAccess) => owner.user.call('editMember', { params, body: { recordsAccess } }),
    revoke: () => owner.user.call('removeMember', { params }),
  };
}

/** One server for the tests of a file. It is filled in before the first runs. */
export function serverForThisFile() {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer()));
  afterAll(() => server.close());
  return server;
}
