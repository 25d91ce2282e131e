import { randomUUID } from 'node:crypto';
import { LIMITS } from '@odomark/core';
import { describe, expect, it } from 'vitest';
import { add, at, BODIES, change, creation, edit, ids, now } from '../support/entries';
import { addMember, befriend, invitation, subscriber } from '../support/people';
import { Replica, replicaOf } from '../support/replica';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

async function expectFresh(phone) {
  await phone.pull();
  const fresh = await replicaOf(phone.user);
  expect(phone.account).toEqual(fresh.account);
  expect(Object.fromEntries(phone.rows)).toEqual(Object.fromEntries(fresh.rows));
}

describe('the pull', () => {
  it('sends each change once, deletions included, and then nothing', async () => {
    const user = await server.signIn();
    const on = { vehicleId: (await add(user, 'Vehicle')).id };
    const [kept, dropped] = [await add(user, 'Expense', on), await add(user, 'Document', on)];
    const phone = await replicaOf(user);
    expect([...phone.rows.values()]).toEqual([kept, dropped]);

    await edit(user, 'Expense', kept, { note: 'Motorway' });
    await user.call('deleteDocument', at(dropped));
    expect(await phone.pull()).toMatchObject([
      { kind: 'expenses', row: { note: 'Motorway' } },
      { kind: 'documents', id: dropped.id, row: null },
    ]);
    expect(await phone.pull()).toEqual([]);
    expect(phone.resets).toBe(0);
  });

  it('pages a long history, and misses nothing that changes between pages', async () => {
    const user = await subscriber(server);
    const vehicles = [await add(user, 'Vehicle'), await add(user, 'Vehicle')];
    for (const { id: vehicleId } of [...vehicles, ...vehicles, vehicles[0]]) {
      const body = { ...BODIES.Expense, vehicleId, updatedAt: now() };
      const item = () => ({ method: 'PUT', path: `/expenses/${randomUUID()}`, body });
      await user.call('sendBatch', { body: { items: Array.from({ length: LIMITS.batchItems }, item) } });
    }
    const phone = new Replica(user);
    expect((await phone.pullPage()).more).toBe(true);
    const [edited, deleted] = phone.list('expenses');
    await edit(user, 'Expense', edited, { amount: '1' });
    await user.call('deleteExpense', at(deleted));
    await expectFresh(phone);
    expect(phone.rows.size).toBe(5 * LIMITS.batchItems - 1);
  });

  it('brings a vehicle’s whole history each time that access is gained', async () => {
    const [owner, member] = await Promise.all([server.signIn(), server.signIn()]);
    const vehicle = await add(owner, 'Vehicle');
    await Promise.all(
      ['Expense', 'Maintenance', 'Document'].map((name) => add(owner, name, { vehicleId: vehicle.id })),
    );
    const membership = await addMember(owner, vehicle, member, { recordsAccess: 'none' });
    const phone = await replicaOf(member);
    const held = [phone.rows.size];
    for (const recordsAccess of ['view', 'none', 'edit']) {
      await owner.call('editMember', { ...at(membership), body: { recordsAccess } });
      await phone.pull();
      held.push(phone.rows.size);
    }
    expect(held).toEqual([0, 3, 0, 3]);
  });

  it('sends the account again whenever anything in it has changed', async () => {
    const owner = await subscriber(server);
    const [member, invitee, friend, blocker] = await Promise.all(
      Array.from({ length: 4 }, () => server.signIn()),
    );
    const [first, second] = [await add(owner, 'Vehicle'), await add(owner, 'Vehicle')];
    const phones = await Promise.all([owner, member, invitee, friend, blocker].map(replicaOf));
    const rename = (user) => user.call('editProfile', { body: { username: `new${user.username}` } });
    const steps = [
      () => addMember(owner, second, member),
      () => owner.call('inviteMember', invitation(second, { username: invitee.username })),
      () => befriend(friend, owner),
      () => blocker.call('blockUser', at(owner)),
      () => edit(owner, 'Vehicle', second, { name: 'Van' }),
      () => add(member, 'Expense', { vehicleId: second.id, odometerKm: 700 }),
      () => rename(owner),
      () => rename(invitee),
      // As when the day comes, with no call to the server.
      () =>
        server.query(`UPDATE users SET plan_expires_at = now() - interval '1 minute' WHERE id = $1`, [
          owner.id,
        ]),
      () => owner.call('deleteVehicle', at(first)),
      () => phones.splice(1, 1)[0].user.call('deleteAccount'),
      () => phones.shift().user.call('deleteAccount'),
    ];
    for (const step of steps) {
      await step();
      await Promise.all(phones.map(expectFresh));
    }
  });

  it('starts afresh from a cursor that is damaged or someone else’s', async () => {
    const [user, other] = await Promise.all([server.signIn(), server.signIn()]);
    await add(other, 'Expense', { vehicleId: (await add(other, 'Vehicle')).id });
    const route = await add(user, 'Route');
    for (const cursor of ['nonsense', 'a_b.c', (await replicaOf(other)).cursor]) {
      const { reset, items } = await user.call('pull', { query: { cursor } });
      expect([reset, ids(items)]).toEqual([true, [user.id, route.id]]);
    }
  });
});

describe('under concurrent commits', () => {
  it('a pulling phone skips no row, and no request deadlocks', async () => {
    const users = await Promise.all(Array.from({ length: 3 }, () => subscriber(server)));
    const vehicles = await Promise.all(users.map((user) => add(user, 'Vehicle')));
    for (const [index, owner] of users.entries()) {
      await befriend(owner, users[(index + 1) % 3]);
      for (const user of users) if (user !== owner) await addMember(owner, vehicles[index], user);
    }
    const phones = await Promise.all(users.map(replicaOf));
    const acknowledged = [];

    async function addRecords(user, round) {
      const order = round % 2 ? vehicles : [...vehicles].reverse();
      const items = order.map(({ id: vehicleId }) => {
        const { params, body } = creation('Expense', { vehicleId, odometerKm: round });
        return { method: 'PUT', path: `/expenses/${params.id}`, body };
      });
      acknowledged.push(
        ...(await user.call('sendBatch', { body: { items } })).items.map(({ body }) => body.id),
      );
    }
    async function lendAndScrap(user, borrower) {
      const spare = await add(user, 'Vehicle');
      await addMember(user, spare, borrower);
      await Promise.all([
        add(borrower, 'Route', { vehicleId: spare.id }),
        user.call('deleteVehicle', at(spare)),
      ]);
    }
    async function work(user, index) {
      for (let round = 0; round < 12; round++) {
        await Promise.all([
          addRecords(user, round + index),
          lendAndScrap(user, users[(index + 1) % 3]),
          user.call('editProfile', change(user, { distanceUnit: round % 2 ? 'km' : 'mi' })),
        ]);
      }
    }

    let isWriting = true;
    const writing = Promise.all(users.map(work)).finally(() => (isWriting = false));
    const pulling = phones.map(async (phone) => {
      while (isWriting) await phone.pull();
    });
    await Promise.all([writing, ...pulling]);

    for (const phone of phones) {
      await expectFresh(phone);
      expect(ids(phone.list('expenses')).sort()).toEqual(acknowledged.sort());
      expect(phone.list('routes').map(({ vehicleId }) => vehicleId)).toEqual(Array(12).fill(null));
      expect(phone.resets).toBe(0);
    }
  });
});
