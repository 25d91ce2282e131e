import { problemMessage } from '@odomark/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { add, answer, at, ids } from '../support/entries';
import { addMember, befriend, invitation } from '../support/people';
import { replicaOf } from '../support/replica';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const ask = (user, { username }) => user.attempt('requestFriend', { body: { username } });
const friendshipsOf = async (user) => (await user.call('listFriendships')).items;
const find = async (user, username) => (await user.call('findUsers', { query: { username } })).items;
let one, other;

beforeEach(async () => {
  [one, other] = await Promise.all([server.signIn(), server.signIn()]);
});

describe('finding people', () => {
  it('matches the start of a username, in any letter case, with no wildcards', async () => {
    const third = await server.signIn();
    await other.call('editProfile', { body: { username: 'Hill_rider2' } });
    await third.call('editProfile', { body: { username: 'hill_rider' } });
    expect(ids(await find(one, 'HILL_RIDER'))).toEqual([third.id, other.id]);
    expect(await find(one, 'h_ll')).toEqual([]);
  });

  it('shows on their page what the viewer may see', async () => {
    const vehicle = await add(other, 'Vehicle', { profileVisibility: 'friends' });
    await Promise.all(
      ['private', 'friends', 'public'].map((visibility) => add(other, 'Route', { visibility })),
    );
    const page = async () => [
      ids((await one.call('getUser', at(other))).vehicles),
      (await one.call('listUserRoutes', at(other))).items.map(({ visibility }) => visibility).sort(),
    ];
    await ask(one, other);
    expect(await page()).toEqual([[], ['public']]);
    await befriend(one, other);
    expect(await page()).toEqual([[vehicle.id], ['friends', 'public']]);
  });
});

describe('a friend request', () => {
  it('reaches the other’s phone, and only they can accept it', async () => {
    const phone = await replicaOf(other);
    const { body: request } = await ask(one, other);
    expect((await ask(one, other)).body).toEqual(request);
    expect((await phone.pulledAccount()).friendships).toMatchObject([
      { status: 'pending', user: { id: one.id } },
    ]);
    const accept = { ...at(request), body: { status: 'accepted' } };
    expect(await answer(one.attempt('answerFriend', accept))).toBe('403 forbidden');
    await other.call('answerFriend', accept);
    expect(await friendshipsOf(one)).toMatchObject([{ status: 'accepted', user: { id: other.id } }]);
  });

  it('can be declined, asked again and cancelled', async () => {
    const { body: request } = await ask(one, other);
    await other.call('answerFriend', { ...at(request), body: { status: 'declined' } });
    expect([await friendshipsOf(one), await friendshipsOf(other)]).toEqual([[], []]);
    const { body: again } = await ask(other, one);
    expect(again).toMatchObject({ status: 'pending', requesterId: other.id });
    await other.call('removeFriend', at(again));
    expect(await friendshipsOf(one)).toEqual([]);
  });

  it('made by both at once becomes one friendship', async () => {
    await Promise.all([ask(one, other), ask(other, one)]);
    expect(await friendshipsOf(one)).toMatchObject([{ status: 'accepted' }]);
  });

  it('names what is wrong with the username', async () => {
    expect((await ask(one, one)).body.fields).toEqual({ username: problemMessage('yourself', 'en') });
    expect((await ask(one, { username: 'nobody' })).body.fields).toEqual({
      username: problemMessage('unknownUser', 'en'),
    });
  });
});

describe('a block', () => {
  it('ends the friendship and both memberships, and hides each from the other until it is lifted', async () => {
    const vehicles = await Promise.all([one, other].map((user) => add(user, 'Vehicle')));
    await befriend(one, other);
    await Promise.all([addMember(one, vehicles[0], other), addMember(other, vehicles[1], one)]);
    const phones = await Promise.all([one, other].map(replicaOf));

    await one.call('blockUser', at(other));

    const ended = { friendships: [], members: [], vehicles: [{ membership: null }] };
    expect(await phones[0].pulledAccount()).toMatchObject({ ...ended, blocked: [{ id: other.id }] });
    expect(await phones[1].pulledAccount()).toMatchObject({ ...ended, blocked: [] });
    for (const [user, hidden, vehicle] of [
      [one, other, vehicles[1]],
      [other, one, vehicles[0]],
    ]) {
      const { inviteCode: code } = await hidden.call('inviteMember', invitation(vehicle));
      expect(await find(user, hidden.username)).toEqual([]);
      expect(await answer(user.attempt('getUser', at(hidden)))).toBe('404 not_found');
      expect((await ask(user, hidden)).body).toEqual((await ask(user, { username: 'nobody' })).body);
      expect(await answer(user.attempt('acceptInvite', { params: { code } }))).toBe('404 invite_unusable');
    }

    await other.call('unblockUser', at(one));
    expect(await find(other, one.username)).toEqual([]);
    await one.call('unblockUser', at(other));
    expect(ids(await find(other, one.username))).toEqual([one.id]);
    expect(await phones[0].pulledAccount()).toMatchObject({ friendships: [], blocked: [] });
  });
});

describe('a report', () => {
  it('is filed once for each subject, and for a user even after a block', async () => {
    const route = await add(other, 'Route', { visibility: 'public' });
    const report = (subject, { id }) =>
      one.call('report', { body: { subject, subjectId: id, reason: 'spam' } });
    await report('route', route);
    await report('route', route);
    await one.call('blockUser', at(other));
    await report('user', other);
    const filed = await server.query('SELECT route_id FROM reports WHERE user_id = $1 ORDER BY 1', [
      other.id,
    ]);
    expect(filed).toEqual([{ route_id: route.id }, { route_id: null }]);
  });
});
