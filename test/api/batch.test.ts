import { randomUUID } from 'node:crypto';
import { DEVICE_HEADER, LIMITS, SEQUENCE_HEADER, refusalMessage } from '@odomark/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { add, answer, BODIES, now } from '../support/entries';
import { replicaOf } from '../support/replica';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const PHONE = { [DEVICE_HEADER]: 'phone' };

const put = (path, body) => ({ method: 'PUT', path, body });
const patch = (path, body) => ({ method: 'PATCH', path, body });
const remove = (path) => ({ method: 'DELETE', path });

async function sendBatch(user, writes, headers = PHONE) {
  const items = writes.map((write, sequence) => ({ updatedAt: now(), sequence, ...write }));
  return (await user.call('sendBatch', { body: { items } }, headers)).items;
}

async function sendSingly(user, writes) {
  const results = [];
  for (const [sequence, { method, path, body, updatedAt }] of writes.entries()) {
    const response = await user.fetch(path, {
      method,
      headers: {
        ...PHONE,
        [SEQUENCE_HEADER]: String(sequence),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify({ updatedAt, ...body }),
    });
    results.push({ status: response.status, body: response.status === 204 ? null : await response.json() });
  }
  return results;
}

describe('a batch', () => {
  it('applies every kind of write in order, carries on after a refusal, and can be repeated', async () => {
    const user = await server.signIn();
    const [vehicleId, expenseId, routeId, documentId] = Array.from({ length: 4 }, () => randomUUID());
    const writes = [
      put(`/vehicles/${vehicleId}`, BODIES.Vehicle),
      put(`/expenses/${expenseId}`, { ...BODIES.Expense, vehicleId }),
      patch(`/expenses/${expenseId}`, { amount: '0' }),
      patch(`/expenses/${expenseId}`, { odometerKm: 900 }),
      put(`/vehicles/${randomUUID()}`, BODIES.Vehicle),
      put(`/routes/${routeId}`, { ...BODIES.Route, vehicleId }),
      patch('/me', { distanceUnit: 'mi' }),
      put(`/documents/${documentId}`, { ...BODIES.Document, vehicleId }),
      remove(`/documents/${documentId}`),
    ];
    const results = await sendBatch(user, writes);
    expect(results.map(({ status }) => status)).toEqual([200, 200, 422, 200, 403, 200, 200, 200, 204]);

    const phone = await replicaOf(user);
    expect(phone.account).toMatchObject({ profile: { distanceUnit: 'mi' }, vehicles: [{ odometerKm: 900 }] });
    expect([...phone.rows.keys()]).toEqual([`routes/${routeId}`, `expenses/${expenseId}`]);
    await sendBatch(user, writes);
    expect(await phone.pull()).toEqual([]);
  });

  it('takes only what a queue can hold, and refuses in the caller’s language', async () => {
    const user = await server.signIn();
    const writes = [
      remove('/me'),
      remove('/auth/session'),
      put(`/blocks/${randomUUID()}`),
      put('/expenses/1', {}),
    ];
    const refusal = { status: 404, body: { code: 'not_found', message: refusalMessage('not_found', 'de') } };
    expect(await sendBatch(user, writes, { 'accept-language': 'de' })).toEqual(Array(4).fill(refusal));
  });

  it('is refused whole past its length limit', async () => {
    const user = await server.signIn();
    const { id: vehicleId } = await add(user, 'Vehicle');
    const items = Array.from({ length: LIMITS.batchItems + 1 }, () =>
      put(`/expenses/${randomUUID()}`, { ...BODIES.Expense, vehicleId, updatedAt: now() }),
    );
    expect(await answer(user.attempt('sendBatch', { body: { items } }))).toBe('422 invalid');
    expect((await replicaOf(user)).rows.size).toBe(0);
  });

  it('answers and stores just what the same writes would one by one', async () => {
    const names = ['VEHICLE', 'EXPENSE_A', 'EXPENSE_B', 'EXPENSE_C', 'SERVICE_A', 'SERVICE_B'];
    const expenseId = fc.constantFrom(...names.slice(1, 4));
    const expense = expenseId.map((id) => `/expenses/${id}`);
    const service = fc.constantFrom(...names.slice(4)).map((id) => `/maintenance/${id}`);
    const amount = fc.nat(9).map(String);
    const link = fc.option(expenseId);
    const on = { vehicleId: 'VEHICLE', currency: 'EUR' };
    const write = fc.oneof(
      fc
        .tuple(expense, amount)
        .map(([path, value]) => put(path, { ...BODIES.Expense, ...on, amount: value })),
      fc
        .tuple(service, amount, link)
        .map(([path, cost, id]) => put(path, { ...BODIES.Maintenance, ...on, cost, expenseId: id })),
      fc.tuple(expense, amount).map(([path, value]) => patch(path, { amount: value })),
      fc.tuple(service, link).map(([path, id]) => patch(path, { expenseId: id })),
      fc.oneof(expense, service).map(remove),
    );

    // Ids differ between the two accounts, and a deletion takes the time of its arrival.
    async function outcome(writes, send) {
      const user = await server.signIn();
      const real = names.map(() => randomUUID());
      const swap = (value, from, to) =>
        JSON.parse(
          from.reduce((text, name, index) => text.replaceAll(name, to[index]), JSON.stringify(value)),
          (key, field) => (key === 'updatedAt' || key === 'createdBy' ? undefined : field),
        );
      const all = swap([put('/vehicles/VEHICLE', BODIES.Vehicle), ...writes], names, real);
      const results = await send(
        user,
        all.map((each) => ({ ...each, updatedAt: '2024-05-01T08:00:00Z' })),
      );
      return swap([results.slice(1), Object.fromEntries((await replicaOf(user)).rows)], real, names);
    }

    await fc.assert(
      fc.asyncProperty(fc.array(write, { minLength: 12, maxLength: 20 }), async (writes) => {
        expect(await outcome(writes, sendBatch)).toEqual(await outcome(writes, sendSingly));
      }),
      { seed: 5, numRuns: 15 },
    );
  });
});
