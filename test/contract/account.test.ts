import { expect, it } from 'vitest';
import { addMember } from '../support/people';
import { seedExpense, seedVehicle } from '../support/seeds';
import { at, describeOnBothServers, outcome } from './servers';

describeOnBothServers((signIn) => {
  it('knows an address again, and takes a code once', async () => {
    const first = await signIn();
    const second = await signIn(first.email);
    expect([first.session.newAccount, Boolean(second.session.newAccount), second.id]).toEqual([
      true,
      false,
      first.id,
    ]);
    expect(await outcome(first.call('signIn', { body: { email: second.email, code: second.code } }))).toBe(
      '422 wrong_code',
    );
  });

  it('refreshes a sign-in until it is ended', async () => {
    const user = await signIn();
    const { accessToken, refreshToken } = await user.call('refresh', { body: user.session });
    await user.call('signOut', {}, { accessToken });
    expect(await outcome(user.call('getProfile', {}, { accessToken }))).toBe('401 unauthorized');
    expect(await outcome(user.call('refresh', { body: { refreshToken } }))).toBe('401 unauthorized');
  });

  it('names a taken username, in the caller’s language', async () => {
    const [first, second] = [await signIn(), await signIn()];
    await expect(
      second.call('editProfile', { body: { username: first.username.toUpperCase() } }, { language: 'de' }),
    ).rejects.toMatchObject({
      status: 422,
      fields: { username: 'Dieser Benutzername ist vergeben.' },
    });
  });

  it('holds the vehicle limit, and after a lapse keeps the oldest vehicle writable', async () => {
    const user = await signIn();
    const oldest = await seedVehicle(user, { updatedAt: '2026-01-01T00:00:00.000Z' });
    expect(await outcome(seedVehicle(user))).toBe('403 vehicle_limit');
    await user.control('grantPlan');
    const newer = await seedVehicle(user);
    await user.control('lapsePlan');
    expect(await outcome(seedExpense(user, oldest.id))).toBe('accepted');
    expect(await outcome(seedExpense(user, newer.id))).toBe('403 vehicle_read_only');
    expect(await outcome(user.call('deleteVehicle', at(newer)))).toBe('accepted');
  });

  it('removes a deleted account, and keeps its records on other people’s vehicles with no author', async () => {
    const [owner, editor] = [await signIn(), await signIn()];
    const car = await seedVehicle(owner);
    await addMember(owner, car, editor, { canRoute: false, recordsAccess: 'edit' });
    const expense = await seedExpense(editor, car.id);
    await editor.call('deleteAccount');
    expect(await outcome(editor.call('getProfile'))).toBe('401 unauthorized');
    expect(await outcome(owner.call('getUser', at(editor)))).toBe('404 not_found');
    expect(await owner.call('getExpense', at(expense))).toMatchObject({ createdBy: null });
  });
});
