import { endpoints, type Endpoint, type EndpointName } from '@odomark/core';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { uploadPhoto, type TestUser } from '../support';
import { add, BODIES, now } from '../support/entries';
import { befriend, invitation, subscriber } from '../support/people';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const RUNS = 40;

const AWKWARD = [
  ...[null, true, [], {}, [null], [[]], { length: 1e9 }, { toString: 1 }],
  ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    "'; --",
    '%',
    '\\',
    '$1',
    '{',
    'constructor',
    'NaN',
    '1e400',
    '-0',
    'x'.repeat(5000),
  ],
  ...['0000-00-00', '2024-02-30', '1900-01-01', '2999-12-31T23:59:59+23:59', '1900-01-01T00:00:00.1234567Z'],
  ...['00000000-0000-0000-0000-000000000000', '0.0000000001', '999999.999'],
];
const awkward = fc.constantFrom<unknown>(...AWKWARD);
const likeCursor = fc
  .array(awkward, { maxLength: 3 })
  .map((parts) => Buffer.from(JSON.stringify(parts)).toString('base64url').slice(0, 500));
const anything = fc.oneof(
  { weight: 5, arbitrary: awkward },
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  likeCursor,
);

let user: TestUser;
/** Real ids by the first part of a path, and a valid value for every field, so that input gets past the first check. */
let idAt: Record<string, string>;
let valid: Record<string, unknown>;

beforeAll(async () => {
  user = await subscriber(server);
  const other = await server.signIn();
  const vehicle = await add(user, 'Vehicle');
  const idOfNew = async (name: string) => (await add(user, name, { vehicleId: vehicle.id })).id;
  const invite = await user.call('inviteMember', invitation(vehicle));
  idAt = {
    vehicles: vehicle.id,
    routes: await idOfNew('Route'),
    expenses: await idOfNew('Expense'),
    maintenance: await idOfNew('Maintenance'),
    documents: await idOfNew('Document'),
    photos: await uploadPhoto(user, { kind: 'avatar' }),
    friendships: (await befriend(other, user)).id,
    members: invite.id,
    users: other.id,
    blocks: other.id,
  };
  valid = {
    ...{ email: user.email, code: '123456', verifier: 'v', provider: 'google', returnUrl: 'odomark://' },
    ...{ challenge: 'a'.repeat(64), platform: 'android', receipt: '1', username: other.username },
    ...{ subject: 'user', subjectId: other.id, reason: 'spam', vehicleId: vehicle.id, updatedAt: now() },
    ...invitation(vehicle).body,
  };
});

/** The valid values of a schema's fields, with up to two of them replaced. */
function spoilt(schema: Endpoint['body'], values: Record<string, unknown>, value = anything) {
  const fields = Object.keys((schema as { shape?: object } | undefined)?.shape ?? { unexpected: true });
  const base = Object.fromEntries(fields.map((field) => [field, values[field]]));
  return fc.dictionary(fc.constantFrom(...fields), value, { maxKeys: 2 }).map((bad) => ({ ...base, ...bad }));
}

function bodyFor(name: EndpointName) {
  return spoilt((endpoints[name] as Endpoint).body, { ...valid, ...BODIES[name.replace(/^(put|edit)/, '')] });
}

function batch() {
  const writes = NAMES.filter((name) => /^(put|edit)/.test(name)).map((name) => {
    const { method, path } = endpoints[name];
    const paths = fc.constantFrom(path.replace(':id', idAt[path.split('/')[1]]), path, '/batch');
    return fc.record({
      method: fc.constant(method),
      path: paths,
      body: bodyFor(name),
      sequence: fc.maxSafeNat(),
    });
  });
  return fc.record({ items: fc.array(fc.oneof(...writes), { maxLength: 6 }) });
}

function inputFor(name: EndpointName) {
  const { method, path, params, query }: Endpoint = endpoints[name];
  const asText = anything.map((value) =>
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );
  const body = fc.oneof({ weight: 8, arbitrary: name === 'sendBatch' ? batch() : bodyFor(name) }, anything);
  const realParams = { id: idAt[path.split('/')[1]], code: 'code' };
  return fc.record({
    params: fc.oneof({ weight: 3, arbitrary: fc.constant(realParams) }, spoilt(params, realParams, asText)),
    query: spoilt(query, valid, asText),
    body: method === 'GET' ? fc.constant(undefined) : body,
  });
}

// Whatever deletes goes last, and the vehicle and the account last of all.
const lateness = (name: EndpointName) =>
  Number(endpoints[name].method === 'DELETE') + ['deleteVehicle', 'signOut', 'deleteAccount'].indexOf(name);
const NAMES = (Object.keys(endpoints) as EndpointName[]).sort((a, b) => lateness(a) - lateness(b));

it.each(NAMES)('%s answers generated bad input without failing', async (name) => {
  const caller = name === 'signOut' ? await server.signIn(user.email) : user;
  const answered = fc.asyncProperty(inputFor(name), async (input) => {
    const response = await caller.send(name, input);
    const body = await response.text();
    expect(response.status).toBeLessThan(500);
    if (!response.ok)
      expect(JSON.parse(body)).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  });
  await fc.assert(answered, { seed: 7, numRuns: RUNS, endOnFailure: true });
});
