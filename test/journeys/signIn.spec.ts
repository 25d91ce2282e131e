import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TestServer } from '../support';
import { expect, seedVehicle, test } from './support';

const newAddress = () => `${randomUUID()}@example.com`;

async function askForCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function signIn(page: Page, server: TestServer, email: string) {
  await askForCode(page, email);
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(server.mail.latest(email).code);
}

test('a new user signs in by a mailed code, is led to Add Vehicle, and can close it', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone(null);
  await signIn(page, server, newAddress());

  await expect(page.getByRole('heading', { name: 'Add vehicle' })).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Your garage is empty' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Synced' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Your garage is empty' })).toBeVisible();
});

test('a bad address, no connection and a wrong code are each explained', async ({
  openPhone,
  server,
  user,
}) => {
  await seedVehicle(user);
  const phone = await openPhone(null, { prepare: (page) => page.clock.install() });
  const { page } = phone;

  await askForCode(page, 'nobody@');
  await expect(page.getByRole('alert')).toHaveText('Enter a valid e-mail address.');

  await phone.setOffline(true);
  await askForCode(page, ` ${user.email.toUpperCase()} `);
  await expect(page.getByRole('alert')).toContainText('connection');
  await phone.setOffline(false);
  await page.getByRole('button', { name: 'Send code' }).click();

  const field = page.getByRole('textbox', { name: 'Code' });
  await expect(field).toBeFocused();
  await field.fill(server.mail.latest(user.email).code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');

  await page.clock.fastForward(30_000);
  await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
  await expect(field).toHaveValue('');
  await field.fill(server.mail.latest(user.email).code.replace(/\d{3}/, '$& '));
  await expect(page.getByText('1 vehicle')).toBeVisible();
});

test('a new account takes the units of its region, and an existing one keeps its own', async ({
  openPhone,
  server,
  user,
}) => {
  const email = newAddress();
  const british = await openPhone(null, { locale: 'en-GB' });
  await signIn(british.page, server, email);
  await british.page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(british.page.getByRole('button', { name: 'Synced' })).toBeVisible();
  expect((await server.signIn(email)).session.user).toMatchObject({
    distanceUnit: 'mi',
    volumeUnit: 'L',
    economyUnit: 'ukMpg',
  });

  await openPhone(user, { locale: 'en-US' });
  expect(await user.call('getProfile', {})).toMatchObject({ units: 'metric', distanceUnit: 'km' });
});

for (const provider of ['Google', 'Apple']) {
  test(`signing in with ${provider} joins the account of the same verified address`, async ({
    openPhone,
    user,
  }) => {
    await seedVehicle(user);
    const { page } = await openPhone(null);

    const opened = page.waitForEvent('popup');
    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    const popUp = await opened;
    await popUp.getByLabel('E-mail').fill(user.email);
    await popUp.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });

    await expect(page.getByText('1 vehicle')).toBeVisible();
  });
}

test('an invite link survives the first sign-in', async ({ openPhone, server, user: owner }) => {
  const vehicle = await seedVehicle(owner, { name: 'Camper' });
  const { inviteCode } = await owner.call('inviteMember', {
    params: { id: vehicle.id },
    body: { canRoute: true, recordsAccess: 'none' },
  });
  const phone = await openPhone(null, { path: `/invite/${inviteCode}` });
  await signIn(phone.page, server, newAddress());

  await expect(phone.page.getByText('Camper')).toBeVisible();
  await phone.sync();
  await expect(phone.page.getByRole('button', { name: 'Accept' })).toBeVisible();
});
