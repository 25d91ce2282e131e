import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { add, answer, at, change, creation, edit, ids } from '../support/entries';
import { addMember, invitation, subscriber } from '../support/people';
import { replicaOf } from '../support/replica';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

describe('a vehicle', () => {
  it('starts private, and no body can set what the server decides', async () => {
    const user = await server.signIn();
    const vehicle = await add(user, 'Vehicle', {
      ownerId: randomUUID(),
      photoKeys: [randomUUID()],
      readOnly: true,
    });
    expect(vehicle).toMatchObject({
      profileVisibility: 'private',
      ownerId: user.id,
      photoKeys: [],
      readOnly: false,
    });
    expect((await user.call('listVehicles')).items).toEqual([vehicle]);
  });

  it('shows its plate to its owner and members only', async () => {
    const [owner, member, stranger] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
    const vehicle = await add(owner, 'Vehicle', { plate: 'AB 123', profileVisibility: 'public' });
    await addMember(owner, vehicle, member, { recordsAccess: 'none' });
    const served = await Promise.all(
      [owner, member, stranger].map((user) => user.call('getVehicle', at(vehicle))),
    );
    expect(served.map(({ plate }) => plate)).toEqual(['AB 123', 'AB 123', null]);
  });

  it('takes its records when deleted, and leaves everyone’s routes without the link', async () => {
    const [owner, member] = await Promise.all([server.signIn(), server.signIn()]);
    const vehicle = await add(owner, 'Vehicle');
    await addMember(owner, vehicle, member);
    const on = { vehicleId: vehicle.id };
    const expense = await add(owner, 'Expense', on);
    await Promise.all([add(owner, 'Maintenance', on), add(member, 'Document', on)]);
    await Promise.all([add(owner, 'Route', on), add(member, 'Route', on)]);
    const phones = await Promise.all([owner, member].map(replicaOf));

    await owner.call('deleteVehicle', at(vehicle));

    for (const phone of phones) {
      expect(await phone.pulledAccount()).toMatchObject({ vehicles: [], members: [] });
      expect([...phone.rows.values()]).toMatchObject([{ title: 'To the lake', vehicleId: null }]);
    }
    for (const table of ['expenses', 'maintenance', 'documents']) {
      expect(await server.query(`SELECT id FROM ${table} WHERE vehicle_id = $1`, [vehicle.id])).toEqual([]);
    }
    expect(await answer(owner.attempt('deleteVehicle', at(vehicle)))).toBe('204');
    expect(await answer(owner.attempt('deleteExpense', at(expense)))).toBe('204');
    expect(await answer(owner.attempt('putVehicle', creation('Vehicle', {}, vehicle.id)))).toBe(
      '404 deleted',
    );
    expect(await answer(owner.attempt('putExpense', creation('Expense', on)))).toBe('404 deleted');
    expect(await answer(owner.attempt('editExpense', change(expense, { note: 'Late' })))).toBe('404 deleted');
  });

  it('gains nothing by having the id of a user', async () => {
    const [user, other] = await Promise.all([server.signIn(), server.signIn()]);
    await other.call('deleteRoute', at(await add(other, 'Route')));
    await user.call('putVehicle', creation('Vehicle', {}, other.id));
    expect((await user.call('pull', { query: {} })).items.map(({ kind }) => kind)).toEqual(['account']);
  });
});

describe('the odometer', () => {
  it('is the highest reading, accepts a lower one, and follows a corrected typo', async () => {
    const user = await server.signIn();
    const vehicle = await add(user, 'Vehicle', { odometerKm: 139_000 });
    const phone = await replicaOf(user);
    const shown = async () => (await phone.pulledAccount()).vehicles[0].odometerKm;

    const typo = await add(user, 'Expense', { vehicleId: vehicle.id, odometerKm: 410_200 });
    const service = await add(user, 'Maintenance', { vehicleId: vehicle.id, odometerKm: 140_000 });
    expect(await shown()).toBe(410_200);
    await edit(user, 'Expense', typo, { odometerKm: 140_200 });
    expect(await shown()).toBe(140_200);
    await user.call('deleteExpense', at(typo));
    expect(await shown()).toBe(140_000);
    await user.call('deleteMaintenance', at(service));
    expect(await shown()).toBe(139_000);
    await edit(user, 'Vehicle', vehicle, { odometerKm: 13_900 });
    expect(await shown()).toBe(13_900);
  });
});

describe('the plan', () => {
  it.each([
    ['free', 0],
    ['gtr', 9],
  ])('on %s lets one of ten concurrent adds take the last place', async (plan, owned) => {
    const user = await (plan === 'gtr' ? subscriber(server) : server.signIn());
    for (let count = 0; count < owned; count++) await add(user, 'Vehicle');
    const tries = Array.from({ length: 10 }, () => answer(user.attempt('putVehicle', creation('Vehicle'))));
    expect((await Promise.all(tries)).sort()).toEqual(['200', ...Array(9).fill('403 vehicle_limit')]);
  });

  it('counts neither a repeated add nor a shared vehicle', async () => {
    const [owner, member] = await Promise.all([server.signIn(), server.signIn()]);
    await addMember(owner, await add(owner, 'Vehicle'), member);
    const request = creation('Vehicle');
    await Promise.all([member.call('putVehicle', request), member.call('putVehicle', request)]);
    expect((await member.call('listVehicles')).items).toHaveLength(2);
  });

  it('after a lapse keeps the oldest vehicle writable and the rest readable', async () => {
    const [owner, member, stranger] = await Promise.all([
      subscriber(server),
      server.signIn(),
      server.signIn(),
    ]);
    const first = await add(owner, 'Vehicle');
    const second = await add(owner, 'Vehicle', {
      profileVisibility: 'public',
      updatedAt: '2001-01-01T00:00:00Z',
    });
    const on = { vehicleId: second.id };
    const expense = await add(owner, 'Expense', on);
    const membership = await addMember(owner, second, member);
    await server.lapsePlan(owner.email);

    const stopped = [
      owner.attempt('editVehicle', change(second, { name: 'Van' })),
      owner.attempt('putExpense', creation('Expense', on)),
      member.attempt('editExpense', change(expense, { note: 'Late' })),
      owner.attempt('inviteMember', invitation(second)),
    ];
    expect(await Promise.all(stopped.map(answer))).toEqual(Array(4).fill('403 vehicle_read_only'));
    expect(await answer(owner.attempt('putVehicle', creation('Vehicle')))).toBe('403 vehicle_limit');
    expect((await member.call('getVehicle', at(second))).readOnly).toBe(true);
    expect((await stranger.call('getVehicle', at(second))).readOnly).toBe(false);
    expect(ids((await member.call('listExpenses', at(second))).items)).toEqual([expense.id]);
    expect((await add(owner, 'Route', on)).vehicleId).toBe(second.id);

    await add(owner, 'Expense', { vehicleId: first.id });
    await edit(owner, 'Vehicle', second, { profileVisibility: 'private' });
    await owner.call('removeMember', at(membership));
    await owner.call('deleteExpense', at(expense));
    await owner.call('deleteVehicle', at(first));
    expect((await edit(owner, 'Vehicle', second, { name: 'Van' })).readOnly).toBe(false);
  });
});
