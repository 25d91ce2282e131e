import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, seedVehicle, test } from './support';

test.beforeEach(({ user }) => seedVehicle(user, { odometerKm: 16_093.44 }));

async function pressInProfile(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name }).click();
}

async function saveUsername(page: Page, username: string) {
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('a username that is malformed or taken is refused beside its field', async ({
  phone: { page, user },
  server,
}) => {
  const other = await server.signIn();
  const wanted = `rider_${user.id.slice(0, 8)}`;
  await pressInProfile(page, 'Edit username');

  await saveUsername(page, 'no');
  await expect(page.getByRole('alert')).toContainText('Use 3 to 20 letters');
  await saveUsername(page, other.username);
  await expect(page.getByRole('alert')).toHaveText('That username is taken.');
  await saveUsername(page, wanted);

  await expect(page.getByText(wanted)).toBeVisible();
  await expect.poll(async () => (await user.call('getProfile', {})).username).toBe(wanted);
});

test('a change refused later waits in Needs attention, to be retried, corrected or discarded', async ({
  phone,
  server,
}) => {
  const { page, user } = phone;
  const other = await server.signIn();
  const wanted = `rider_${user.id.slice(0, 8)}`;

  async function takeNameOffline() {
    await phone.setOffline(true);
    await pressInProfile(page, 'Edit username');
    await saveUsername(page, other.username);
    await expect(page.getByRole('button', { name: 'Offline' })).toBeVisible();
    await phone.setOffline(false);
    await page.getByRole('button', { name: '1 change needs attention' }).click();
    await expect(page.getByText(other.username)).toBeVisible();
    await expect(page.getByText('That username is taken.')).toBeVisible();
  }

  await takeNameOffline();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing needs attention' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await takeNameOffline();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await saveUsername(page, wanted);
  await expect(page.getByRole('heading', { name: 'Nothing needs attention' })).toBeVisible();
  await expect.poll(async () => (await user.call('getProfile', {})).username).toBe(wanted);
  await page.getByRole('button', { name: 'Back' }).click();

  await takeNameOffline();
  await other.call('editProfile', { body: { username: `moved_${other.id.slice(0, 8)}` } });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(async () => (await user.call('getProfile', {})).username).toBe(other.username);
});

test('the language follows the device until one is chosen, and the choice reaches other devices', async ({
  openPhone,
  user,
}) => {
  const phone = await openPhone(user, { locale: 'fr-FR' });
  await phone.page.getByRole('tab', { name: 'Profil' }).click();
  await phone.page.getByRole('button', { name: 'Langue' }).click();
  await phone.page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(phone.page.getByRole('button', { name: 'Abmelden' })).toBeVisible();
  await phone.sync();

  const second = await openPhone(user);
  await expect(second.page.getByRole('tab', { name: 'Fahrten' })).toBeVisible();
});

test('a preset sets all units, and each can then be chosen apart', async ({ phone: { page, user } }) => {
  await pressInProfile(page, 'Units');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(page.getByRole('radio', { name: 'US gallons' })).toBeChecked();
  await page.getByRole('radio', { name: 'Litres' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Default visibility' }).click();
  await page.getByRole('radio', { name: /^Friends/ }).click();

  await page.getByRole('tab', { name: 'Garage' }).click();
  await expect(page.getByText('10,000')).toBeVisible();
  await expect
    .poll(() => user.call('getProfile', {}))
    .toMatchObject({
      distanceUnit: 'mi',
      volumeUnit: 'L',
      economyUnit: 'usMpg',
      defaultVisibility: 'friends',
    });
});

test('a profile photo is added and removed', async ({ phone: { page, user } }) => {
  const avatarKey = async () => (await user.call('getProfile', {})).avatarKey;
  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

  await pressInProfile(page, 'Add a profile photo');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect.poll(avatarKey).not.toBeNull();

  await page.getByRole('button', { name: 'Change the profile photo' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await expect.poll(avatarKey).toBeNull();
});

test('a waiting friend request marks the tab and the Friends row', async ({ phone, server }) => {
  await (await server.signIn()).call('requestFriend', { body: { username: phone.user.username } });
  await phone.sync();
  await phone.page.getByRole('tab', { name: 'Profile, 1 request waiting' }).click();
  await expect(phone.page.getByRole('button', { name: 'Friends 1 request waiting' })).toBeVisible();
});

test('signing out warns of unsent work, which is sent at the next sign-in', async ({ phone }) => {
  const { page, user } = phone;
  await phone.setOffline(true);
  await pressInProfile(page, 'Default visibility');
  await page.getByRole('radio', { name: /^Public/ }).click();
  await expect(page.getByRole('button', { name: 'Default visibility Public' })).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toContainText('1 change has not been sent.');
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  await phone.setOffline(false);
  await phone.signIn(user.email);
  await expect.poll(() => user.call('getProfile', {})).toMatchObject({ defaultVisibility: 'public' });
});

test('deleting the account needs a connection, ends every sign-in and leaves nothing to return to', async ({
  phone,
  server,
}) => {
  const { page, user } = phone;

  async function confirmDeletion() {
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await page.getByRole('button', { name: 'Delete for good' }).click();
  }

  await pressInProfile(page, 'Delete account');
  await phone.setOffline(true);
  await confirmDeletion();
  await expect(page.getByRole('status')).toContainText('connection');
  expect((await user.attempt('getProfile', {})).status).toBe(200);

  await phone.setOffline(false);
  await confirmDeletion();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await user.attempt('getProfile', {})).status).toBe(401);

  const again = await server.signIn(user.email);
  expect(again.id).not.toBe(user.id);
  expect((await again.call('listVehicles', {})).items).toEqual([]);
});
