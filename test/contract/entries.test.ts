import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { picture } from '../support';
import { seedDocument, seedExpense, seedMaintenance, seedRoute, seedVehicle } from '../support/seeds';
import { at, describeOnBothServers, memoryBackend, outcome, signInTo } from './servers';

describeOnBothServers((signIn) => {
  async function ownerWithCar() {
    const user = await signIn();
    return { user, car: await seedVehicle(user, { odometerKm: 1000 }) };
  }

  it('names each invalid field', async () => {
    const { user, car } = await ownerWithCar();
    const { status, fields } = await seedExpense(user, car.id, { amount: '0', quantity: -1 }).catch(
      (error) => error,
    );
    expect([status, Object.keys(fields)]).toEqual([422, ['amount', 'quantity']]);
  });

  it('derives the odometer, so that a corrected typo corrects it', async () => {
    const { user, car } = await ownerWithCar();
    const expense = await seedExpense(user, car.id, { odometerKm: 410_200 });
    await user.call('editExpense', at(expense, { odometerKm: 140_200 }));
    expect(await user.call('getVehicle', at(car))).toMatchObject({
      odometerKm: 140_200,
      enteredOdometerKm: 1000,
    });
  });

  it('lets the last write win field by field, and tells the loser', async () => {
    const { user, car } = await ownerWithCar();
    const expense = await seedExpense(user, car.id, { updatedAt: '2026-01-01T00:00:00.000Z' });
    await user.call('editExpense', at(expense, { note: 'later', updatedAt: '2026-01-03T00:00:00.000Z' }));
    const reply = await user.call(
      'editExpense',
      at(expense, { note: 'earlier', station: 'Quay', updatedAt: '2026-01-02T00:00:00.000Z' }),
    );
    expect(reply).toMatchObject({ note: 'later', station: 'Quay', lostFields: ['note'] });
  });

  it('keeps a linked expense in step, and what is deleted deleted', async () => {
    const { user, car } = await ownerWithCar();
    const linked = { id: randomUUID() };
    const service = await seedMaintenance(user, car.id, {
      cost: '100',
      currency: 'EUR',
      expenseId: linked.id,
    });
    await user.call('editMaintenance', at(service, { cost: '120.50', currency: 'EUR' }));
    expect(await user.call('getExpense', at(linked))).toMatchObject({
      amount: '120.50',
      maintenanceId: service.id,
    });
    await user.call('deleteMaintenance', at(service));
    expect(await outcome(user.call('editExpense', at(linked, { note: 'back?' })))).toBe('404 deleted');
  });

  it('deletes a vehicle’s records and unlinks its routes', async () => {
    const { user, car } = await ownerWithCar();
    const [document, route] = [
      await seedDocument(user, car.id),
      await seedRoute(user, { vehicleId: car.id }),
    ];
    await user.call('deleteVehicle', at(car));
    expect(await outcome(user.call('getDocument', at(document)))).toBe('404 not_found');
    expect(await user.call('getRoute', at(route))).toMatchObject({
      vehicleId: null,
      distanceM: route.distanceM,
    });
  });

  it('pages a list newest first', async () => {
    const { user, car } = await ownerWithCar();
    for (const date of ['2026-01-02', '2026-01-03', '2026-01-01']) await seedExpense(user, car.id, { date });
    const first = await user.call('listExpenses', { ...at(car), query: { limit: 2 } });
    const second = await user.call('listExpenses', { ...at(car), query: { limit: 2, cursor: first.cursor } });
    expect([...first.items, ...second.items].map(({ date }) => date.slice(8))).toEqual(['03', '02', '01']);
    expect(second.cursor).toBeNull();
  });

  it('answers each write of a batch, and a repeat brings the pull nothing new', async () => {
    const { user, car } = await ownerWithCar();
    const expense = await seedExpense(user, car.id);
    const start = await user.call('pull');
    const write = (method, body, sequence) => ({
      method,
      path: `/expenses/${expense.id}`,
      body,
      sequence,
      updatedAt: new Date().toISOString(),
    });
    const body = {
      items: [
        write('PATCH', { amount: '0' }, 1),
        write('PATCH', { note: 'Quay' }, 2),
        write('DELETE', null, 3),
      ],
    };
    const device = { deviceId: randomUUID() };

    expect((await user.call('sendBatch', { body }, device)).items.map(({ status }) => status)).toEqual([
      422, 200, 204,
    ]);
    const after = await user.call('pull', { query: { cursor: start.cursor } });
    expect(after.items).toEqual([{ kind: 'expenses', id: expense.id, row: null }]);
    await user.call('sendBatch', { body }, device);
    expect(await user.call('pull', { query: { cursor: after.cursor } })).toMatchObject({
      items: [],
      reset: false,
    });
  });

  it('starts afresh from a cursor that it does not know', async () => {
    const { user } = await ownerWithCar();
    expect(await user.call('pull', { query: { cursor: 'elsewhere' } })).toMatchObject({
      reset: true,
      items: [{ kind: 'account' }],
    });
  });

  it('takes a photo once, and three on a free route', async () => {
    const user = await signIn();
    const route = await seedRoute(user);
    const file = new Blob([await picture().jpeg().toBuffer()]);
    const upload = (key) => user.upload({ kind: 'routes', id: route.id }, key, file);
    const keys = [randomUUID(), randomUUID(), randomUUID()];
    for (const key of [...keys, keys[0]]) await upload(key);
    expect(await outcome(upload(randomUUID()))).toBe('403 photo_limit');
    await user.call('deletePhoto', at({ id: keys[0] }));
    expect((await user.call('getRoute', at(route))).photoKeys).toEqual(keys.slice(1));
  });
});

it.each([
  ['timeout', '0 no_answer'],
  ['403', '403 forbidden'],
])('the in-memory server’s switch forces a %s and stores nothing', async (forced, expected) => {
  let fault = 'none';
  const user = await signInTo(memoryBackend(() => fault));
  fault = forced;
  expect(await outcome(seedVehicle(user))).toBe(expected);
  fault = 'none';
  expect((await user.call('listVehicles')).items).toEqual([]);
});
