import { DAY_MS, LIMITS } from '@odomark/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { add, answer, at } from '../support/entries';
import { addMember, invitation, subscriber } from '../support/people';
import { replicaOf } from '../support/replica';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
let owner, guest, vehicle;

const invite = (fields) => owner.call('inviteMember', invitation(vehicle, fields));
const tryInvite = (fields) => answer(owner.attempt('inviteMember', invitation(vehicle, fields)));
const byCode = ({ inviteCode }) => ({ params: { code: inviteCode } });
const members = async () => (await owner.call('listMembers', at(vehicle))).items;
const expire = ({ id }) =>
  server.query(`UPDATE members SET expires_at = now() - interval '1 minute' WHERE id = $1`, [id]);

beforeEach(async () => {
  [owner, guest] = await Promise.all([server.signIn(), server.signIn()]);
  vehicle = await add(owner, 'Vehicle');
});

describe('an invite by username', () => {
  it('reaches the invitee, and opens nothing until it is accepted', async () => {
    await add(owner, 'Expense', { vehicleId: vehicle.id });
    const phone = await replicaOf(guest);
    const pending = await invite({ username: guest.username.toUpperCase(), recordsAccess: 'view' });
    expect(await phone.pulledAccount()).toMatchObject({
      vehicles: [],
      members: [{ vehicleName: 'Estate', inviteCode: null }],
    });
    expect(phone.rows.size).toBe(0);
    expect(await answer(guest.attempt('getVehicle', at(vehicle)))).toBe('404 not_found');

    await guest.call('acceptMember', at(pending));
    expect((await phone.pulledAccount()).vehicles).toMatchObject([
      { membership: { canRoute: true, recordsAccess: 'view' } },
    ]);
    expect(phone.rows.size).toBe(1);
  });

  it('cannot be accepted once declined, withdrawn or expired, and can then be sent again', async () => {
    const endings = [
      (row) => guest.call('removeMember', at(row)),
      (row) => owner.call('removeMember', at(row)),
      expire,
    ];
    for (const end of endings) {
      const pending = await invite({ username: guest.username });
      await end(pending);
      expect(await answer(guest.attempt('acceptMember', at(pending)))).toBe('404 invite_unusable');
    }
    await addMember(owner, vehicle, guest);
    expect(await members()).toMatchObject([{ status: 'accepted', user: { id: guest.id } }]);
  });

  it('must give some right, to someone who has none yet', async () => {
    expect(await tryInvite({ canRoute: false, recordsAccess: 'none' })).toBe('422 invalid');
    expect(await tryInvite({ username: owner.username })).toBe('422 invalid');
    const member = await addMember(owner, vehicle, guest, { recordsAccess: 'none' });
    expect(await tryInvite({ username: guest.username })).toBe('422 already_member');
    expect(await answer(owner.attempt('editMember', { ...at(member), body: { canRoute: false } }))).toBe(
      '422 invalid',
    );
  });
});

describe('an invite by link', () => {
  it('lasts seven days', async () => {
    const link = await invite();
    expect(link.inviteUrl).toMatch(new RegExp(`/invite/${link.inviteCode}$`));
    expect(Date.parse(link.expiresAt) - Date.parse(link.createdAt)).toBe(7 * DAY_MS);
    expect(await guest.call('getInvite', byCode(link))).toMatchObject({
      vehicleName: 'Estate',
      owner: { id: owner.id },
    });
    await expire(link);
    expect(await answer(guest.attempt('getInvite', byCode(link)))).toBe('404 invite_unusable');
    expect(await answer(guest.attempt('acceptInvite', byCode(link)))).toBe('404 invite_unusable');
  });

  it('admits one of several who open it at once, who may repeat the call but not return by it', async () => {
    const link = await invite();
    const users = [guest, ...(await Promise.all([server.signIn(), server.signIn()]))];
    const accept = (user) => answer(user.attempt('acceptInvite', byCode(link)));
    const answers = await Promise.all(users.map(accept));
    expect([...answers].sort()).toEqual(['200', '404 invite_unusable', '404 invite_unusable']);

    const winner = users[answers.indexOf('200')];
    expect(await accept(winner)).toBe('200');
    expect(await members()).toMatchObject([{ userId: winner.id, inviteCode: null, inviteUrl: null }]);
    await owner.call('removeMember', at(link));
    expect(await accept(winner)).toBe('404 invite_unusable');
  });

  it('replaces an unanswered invite to the same person', async () => {
    await server.grantPlan(owner.email);
    await invite({ username: guest.username });
    await guest.call('acceptInvite', byCode(await invite({ recordsAccess: 'view' })));
    expect(await members()).toMatchObject([{ status: 'accepted', recordsAccess: 'view' }]);
  });
});

describe('the collaborator limit', () => {
  it.each([
    ['free', 0],
    ['gtr', 9],
  ])(
    'on %s counts pending invites, and lets one of ten concurrent ones take the last place',
    async (plan, taken) => {
      if (plan === 'gtr') await server.grantPlan(owner.email);
      for (let count = 0; count < taken; count++) await invite();
      const answers = await Promise.all(Array.from({ length: 10 }, () => tryInvite()));
      expect(answers.sort()).toEqual(['200', ...Array(9).fill('403 collaborator_limit')]);
    },
  );

  it('frees the place of an expired or declined link, and of a member who leaves', async () => {
    await expire(await invite());
    await guest.call('declineInvite', byCode(await invite()));
    await guest.call('removeMember', at(await addMember(owner, vehicle, guest)));
    expect(await tryInvite()).toBe('200');
  });
});

it('a user joins no more vehicles than the cursor in one request line can follow', async () => {
  const invites = [await invite({ username: guest.username })];
  while (invites.length <= LIMITS.sharedVehicles) {
    const lender = await subscriber(server);
    const lend = async () =>
      lender.call('inviteMember', invitation(await add(lender, 'Vehicle'), { username: guest.username }));
    invites.push(...(await Promise.all(Array.from({ length: 10 }, lend))));
  }
  const answers = await Promise.all(invites.map((each) => answer(guest.attempt('acceptMember', at(each)))));
  expect(answers.sort()).toEqual([...Array(LIMITS.sharedVehicles).fill('200'), '403 shared_vehicles_full']);

  await server.grantPlan(guest.email);
  await Promise.all(Array.from({ length: 10 }, () => add(guest, 'Vehicle')));
  await server.query(`UPDATE change_counters SET seq = 999999999, eras = '{"0a1b2c3d": 999999999}'`);
  expect((await replicaOf(guest)).cursor.length).toBeLessThan(8000);
});
