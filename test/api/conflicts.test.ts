import { DEVICE_HEADER, HOUR_MS, SEQUENCE_HEADER } from '@odomark/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { add, answer, at, change, creation, edit } from '../support/entries';
import { addMember } from '../support/people';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const hoursAgo = (hours) => ({ updatedAt: new Date(Date.now() - hours * HOUR_MS).toISOString() });
const from = (device, sequence) => ({ [DEVICE_HEADER]: device, [SEQUENCE_HEADER]: String(sequence) });
let user, vehicle;

beforeEach(async () => {
  user = await server.signIn();
  vehicle = await add(user, 'Vehicle', { profileVisibility: 'public', ...hoursAgo(100) });
});

describe('last write wins', () => {
  it('field by field, so a later rename does not undo "make private"', async () => {
    await edit(user, 'Vehicle', vehicle, { name: 'Van', ...hoursAgo(1) });
    const merged = await edit(user, 'Vehicle', vehicle, {
      name: 'Bus',
      profileVisibility: 'private',
      ...hoursAgo(2),
    });
    expect(merged).toMatchObject({ name: 'Van', profileVisibility: 'private', lostFields: ['name'] });
  });

  it('with amount and currency together', async () => {
    const expense = await add(user, 'Expense', { vehicleId: vehicle.id, ...hoursAgo(3) });
    await edit(user, 'Expense', expense, { amount: '45', ...hoursAgo(1) });
    const merged = await edit(user, 'Expense', expense, { currency: 'CHF', ...hoursAgo(2) });
    expect(merged).toMatchObject({ amount: '45', currency: 'EUR', lostFields: ['currency'] });
  });

  it('across a service and an expense that an offline phone linked to it', async () => {
    const fields = { vehicleId: vehicle.id, cost: '100', currency: 'EUR' };
    const service = await add(user, 'Maintenance', { ...fields, ...hoursAgo(4) });
    await edit(user, 'Maintenance', service, { cost: '120', ...hoursAgo(1) });
    const expense = { id: crypto.randomUUID() };
    await edit(user, 'Maintenance', service, { expenseId: expense.id, ...hoursAgo(3) });
    const merged = await edit(user, 'Expense', expense, { amount: '110', note: 'Oil', ...hoursAgo(2) });
    expect(merged).toMatchObject({ amount: '120', note: 'Oil', lostFields: ['amount'] });
    expect(await user.call('getMaintenance', at(service))).toMatchObject({ cost: '120', description: 'Oil' });
  });

  it('and a clock that runs ahead wins nothing by it', async () => {
    await edit(user, 'Vehicle', vehicle, { name: 'From tomorrow', ...hoursAgo(-24) });
    expect((await edit(user, 'Vehicle', vehicle, { name: 'Van' })).name).toBe('Van');
  });

  it('unless two edits together would break a rule', async () => {
    const document = await add(user, 'Document', { vehicleId: vehicle.id, ...hoursAgo(3) });
    await edit(user, 'Document', document, { startDate: '2024-06-01', ...hoursAgo(1) });
    const late = change(document, { expiryDate: '2024-05-01', ...hoursAgo(2) });
    expect(await answer(user.attempt('editDocument', late))).toBe('422 invalid');
  });
});

describe('a write with a device and a sequence number', () => {
  it('beats that device’s earlier write, whatever its clock did', async () => {
    await edit(user, 'Vehicle', vehicle, { name: 'First' }, from('phone', 1));
    const second = await edit(
      user,
      'Vehicle',
      vehicle,
      { name: 'Second', ...hoursAgo(24) },
      from('phone', 2),
    );
    expect(second).toMatchObject({ name: 'Second', lostFields: [] });
  });

  it('changes nothing when repeated, even if its time was clamped', async () => {
    const request = creation('Expense', { vehicleId: vehicle.id, ...hoursAgo(-24) });
    const expense = await user.call('putExpense', request, from('phone', 1));
    const edited = await edit(user, 'Expense', expense, { amount: '45' }, from('tablet', 1));
    expect(await user.call('putExpense', request, from('phone', 1))).toEqual(edited);
  });

  it('is told again that it lost', async () => {
    await edit(user, 'Vehicle', vehicle, { name: 'Van' }, from('tablet', 1));
    const send = () => edit(user, 'Vehicle', vehicle, { name: 'Bus', ...hoursAgo(1) }, from('phone', 1));
    expect([(await send()).lostFields, (await send()).lostFields]).toEqual([['name'], ['name']]);
  });

  it('is not mistaken for a repeat of another account’s on the same phone', async () => {
    const partner = await server.signIn();
    await addMember(user, vehicle, partner);
    const expense = await user.call(
      'putExpense',
      creation('Expense', { vehicleId: vehicle.id }),
      from('phone', 50),
    );
    await edit(partner, 'Expense', expense, { amount: '45' }, from('phone', 1));
    expect((await user.call('getExpense', at(expense))).amount).toBe('45');
  });
});
