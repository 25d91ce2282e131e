import { randomUUID } from 'node:crypto';
import { latestDayBegun, plusDays, problemMessage } from '@odomark/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { add, answer, at, change, creation, edit, ids } from '../support/entries';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const future = plusDays(latestDayBegun(Date.now()), 2);
let user, on;

async function ownerOfVehicle() {
  const owner = await server.signIn();
  return [owner, { vehicleId: (await add(owner, 'Vehicle')).id }];
}

beforeAll(async () => {
  [user, on] = await ownerOfVehicle();
});

describe('validation', () => {
  it.each([
    ['Expense', { amount: '0' }, 'amount', 'amountRange'],
    ['Expense', { amount: '-1' }, 'amount', 'amountRange'],
    ['Expense', { amount: '1000000' }, 'amount', 'amountRange'],
    ['Expense', { amount: 40.5 }, 'amount', 'invalid'],
    ['Expense', { currency: 'JPY' }, 'amount', 'tooManyDecimals'],
    ['Expense', { currency: 'EURO' }, 'currency', 'badCurrency'],
    ['Expense', { quantity: 0, quantityUnit: 'L' }, 'quantity', 'quantityRange'],
    ['Expense', { quantity: 30 }, 'quantityUnit', 'required'],
    ['Expense', { odometerKm: -1 }, 'odometerKm', 'odometerRange'],
    ['Expense', { date: future }, 'date', 'futureDate'],
    ['Expense', { date: '2023-02-29' }, 'date', 'badDate'],
    ['Expense', { note: 'a\0b' }, 'note', 'badCharacters'],
    ['Maintenance', { date: future }, 'date', 'futureDate'],
    ['Maintenance', { cost: '0', currency: 'EUR' }, 'cost', 'amountRange'],
    ['Maintenance', { cost: '80' }, 'currency', 'required'],
    ['Maintenance', { expenseId: '7b1d1c0e-52f4-4d0b-8c55-3e9a6f2d4b10' }, 'cost', 'required'],
    ['Document', { startDate: future }, 'startDate', 'futureDate'],
    ['Document', { startDate: '2024-05-01', expiryDate: '2024-04-30' }, 'expiryDate', 'expiryBeforeStart'],
    ['Document', { reminderDaysBefore: [366] }, 'reminderDaysBefore.0', 'leadRange'],
  ])('refuses a new or edited %s with %j, naming %s', async (name, fields, field, problem) => {
    const refusal = {
      status: 422,
      body: { code: 'invalid', fields: { [field]: problemMessage(problem, 'en') } },
    };
    const row = await add(user, name, on);
    expect(await user.attempt(`put${name}`, creation(name, { ...on, ...fields }))).toMatchObject(refusal);
    expect(await user.attempt(`edit${name}`, change(row, fields))).toMatchObject(refusal);
    expect(await user.call(`get${name}`, at(row))).toEqual(row);
  });

  it.each([
    ['Expense', { amount: '0.01' }],
    ['Expense', { amount: '999999.99' }],
    ['Expense', { amount: '12.300', currency: 'KWD' }],
    ['Expense', { odometerKm: 10_001 * 1.609344, quantity: 12 * 3.785411784, quantityUnit: 'L' }],
    ['Expense', { date: latestDayBegun(Date.now()) }],
    ['Expense', { note: `'); DROP TABLE expenses; -- "\\u0000" {$1} ⛽` }],
    ['Document', { startDate: '2024-05-01', expiryDate: '2024-05-01', reminderDaysBefore: [] }],
  ])('gives back a %s with %j as it was sent', async (name, fields) => {
    const row = await add(user, name, { ...on, ...fields });
    expect(await user.call(`get${name}`, at(row))).toEqual({ ...row, ...fields, createdBy: user.id });
  });
});

describe.each([
  ['Expense', 'listExpenses', 'date'],
  ['Maintenance', 'listMaintenance', 'date'],
  ['Document', 'listDocuments', 'expiryDate'],
])('%s', (name, list, day) => {
  it('is listed newest first, in pages that miss and repeat nothing', async () => {
    const [owner, own] = await ownerOfVehicle();
    const days = ['2024-03-01', '2024-02-01', '2024-02-01', '2024-02-01', '2024-01-01'];
    await Promise.all(days.map((value) => add(owner, name, { ...own, [day]: value })));
    const listed = [];
    let cursor;
    do {
      const page = await owner.call(list, { params: { id: own.vehicleId }, query: { limit: 2, cursor } });
      listed.push(...page.items);
      cursor = page.cursor;
    } while (cursor);
    expect(listed.map((row) => row[day])).toEqual(days);
    expect(new Set(ids(listed)).size).toBe(5);
    const damaged = { params: { id: own.vehicleId }, query: { cursor: 'yesterday' } };
    expect(await answer(owner.attempt(list, damaged))).toBe('422 invalid');
  });

  it('stays deleted', async () => {
    const row = await add(user, name, on);
    await user.call(`delete${name}`, at(row));
    expect(await answer(user.attempt(`delete${name}`, at(row)))).toBe('204');
    expect(await answer(user.attempt(`put${name}`, creation(name, on, row.id)))).toBe('404 deleted');
    expect(await answer(user.attempt(`edit${name}`, change(row, {})))).toBe('404 deleted');
    expect(await answer(user.attempt(`get${name}`, at(row)))).toBe('404 not_found');
  });

  it('cannot be taken over by naming another vehicle, even once deleted', async () => {
    const [other, theirs] = await ownerOfVehicle();
    const row = await add(user, name, on);
    const takeOver = () => answer(other.attempt(`put${name}`, creation(name, theirs, row.id)));
    expect(await takeOver()).toBe('404 not_found');
    expect((await edit(user, name, row, theirs)).vehicleId).toBe(on.vehicleId);
    await user.call(`delete${name}`, at(row));
    expect(await takeOver()).toBe('404 not_found');
  });
});

it('gives each of several users’ simultaneous writes its own answer', async () => {
  const [other, theirs] = await ownerOfVehicle();
  const tries = [
    [user, on, user.id],
    [other, on, 'not_found'],
    [other, theirs, other.id],
    [user, { ...on, date: future }, 'invalid'],
  ];
  const sent = Array.from({ length: 40 }, async (_, index) => {
    const [sender, fields, due] = tries[index % tries.length];
    const request = creation('Expense', fields);
    const { body } = await sender.attempt('putExpense', request);
    expect(body).toMatchObject(due === sender.id ? { id: request.params.id, createdBy: due } : { code: due });
  });
  await Promise.all(sent);
});

describe('a linked expense', () => {
  async function addLinked() {
    const fields = { cost: '180.00', currency: 'EUR', odometerKm: 52_000, workshop: 'Corner garage' };
    const record = await add(user, 'Maintenance', { ...on, ...fields, expenseId: randomUUID() });
    return { record, expense: await user.call('getExpense', at({ id: record.expenseId })) };
  }

  it('is made with its record, and edits of either reach the other', async () => {
    const { record, expense } = await addLinked();
    expect(expense).toMatchObject({
      category: 'repair',
      amount: '180.00',
      odometerKm: 52_000,
      maintenanceId: record.id,
    });

    await edit(user, 'Maintenance', record, { cost: '210', currency: 'CHF', description: 'Brakes' });
    expect(await user.call('getExpense', at(expense))).toMatchObject({
      amount: '210',
      currency: 'CHF',
      note: 'Brakes',
    });
    await edit(user, 'Expense', expense, { date: '2024-04-02', station: null });
    expect(await user.call('getMaintenance', at(record))).toMatchObject({
      date: '2024-04-02',
      workshop: null,
      cost: '210',
    });
  });

  it('keeps the later of two edits made on either side', async () => {
    const { record, expense } = await addLinked();
    const earlier = record.updatedAt;
    await edit(user, 'Expense', expense, { amount: '200' });
    expect((await edit(user, 'Maintenance', record, { cost: '190', updatedAt: earlier })).lostFields).toEqual(
      ['cost'],
    );
    expect((await user.call('getExpense', at(expense))).amount).toBe('200');
  });

  it.each([
    ['is deleted', (record) => user.call('deleteMaintenance', at(record))],
    ['drops the link', (record) => edit(user, 'Maintenance', record, { expenseId: null })],
    ['asks for another', (record) => edit(user, 'Maintenance', record, { expenseId: randomUUID() })],
  ])('goes when its record %s', async (_, act) => {
    const { record, expense } = await addLinked();
    await act(record);
    expect(await answer(user.attempt('editExpense', change(expense, {})))).toBe('404 deleted');
  });

  it('leaves its record, with the cost, when deleted', async () => {
    const { record, expense } = await addLinked();
    await user.call('deleteExpense', at(expense));
    expect(await user.call('getMaintenance', at(record))).toMatchObject({ expenseId: null, cost: '180.00' });
  });

  it('is never someone else’s expense, another record’s or a deleted one', async () => {
    const [other, theirs] = await ownerOfVehicle();
    const foreign = await add(other, 'Expense', theirs);
    const deleted = await add(user, 'Expense', on);
    await user.call('deleteExpense', at(deleted));
    for (const { id } of [foreign, deleted, (await addLinked()).expense]) {
      const request = creation('Maintenance', { ...on, cost: '1', currency: 'EUR', expenseId: id });
      expect((await user.attempt('putMaintenance', request)).body.fields).toHaveProperty('expenseId');
    }
    expect(await other.call('getExpense', at(foreign))).toEqual(foreign);
  });
});
