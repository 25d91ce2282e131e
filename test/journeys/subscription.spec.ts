import { expect, seedVehicle, test } from './support';

test.beforeEach(({ user }) => seedVehicle(user));

test('buy, add a second vehicle, lapse, see it read-only, restore', async ({ phone }) => {
  const { page, user } = phone;
  const button = (name: string) => page.getByRole('button', { name, exact: true });

  await button('Add vehicle').click();
  await button('See Odomark GTR').click();
  await expect(page.getByText(/renews automatically at €2\.99 per month/)).toBeVisible();
  await button('Subscribe').click();
  await expect(page.getByText(/Paid until/)).toBeVisible();
  expect((await user.call('getProfile', {})).plan).toBe('gtr');
  await button('Back').click();

  await button('Add vehicle').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Weekender');
  await button('Save').click();
  await expect(button('Synced')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fill up' })).toHaveCount(2);

  await phone.setPlan('free');
  await expect(page.getByText('Read-only', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Fill up' })).toHaveCount(1);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button('Subscription Free').click();
  await expect(page.getByText(/1 vehicle is read-only/)).toBeVisible();
  await button('Restore purchases').click();
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await button('Back').click();
  await page.getByRole('tab', { name: 'Garage' }).click();
  await expect(page.getByRole('button', { name: 'Fill up' })).toHaveCount(2);
});

test('a cancelled, failed or pending purchase says so and grants nothing', async ({ phone }) => {
  const { page, user } = phone;
  const notices = {
    cancelled: 'You have not been charged.',
    failed: 'could not complete the purchase',
    pending: 'waiting for approval',
  };
  await phone.open('Subscription');

  for (const [outcome, notice] of Object.entries(notices)) {
    await phone.inDevPanel((panel) => panel.getByRole('radio', { name: outcome }).click());
    await page.getByRole('button', { name: 'Subscribe' }).click();
    await expect(page.getByText(notice)).toBeVisible();
  }

  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('no subscription to restore')).toBeVisible();
  expect((await user.call('getProfile', {})).plan).toBe('free');
});
