import { DAY_MS } from '@odomark/core';
import { generateDrive } from '../../dev/drives';
import { expect, seedRoute, seedVehicle, test } from './support';

const ROUTES = 60;

test('a list under another screen mounts no more rows, and is out of sight', async ({ openPhone, user }) => {
  await seedVehicle(user);
  const fixes = generateDrive({ seed: 1, startAt: Date.now() - DAY_MS, fixes: 30 });
  for (let count = 0; count < ROUTES; count++) await seedRoute(user, { title: 'Errand' }, fixes);
  const phone = await openPhone(user);
  const { page } = phone;
  const rows = page.getByText('Errand');

  await page.getByRole('tab', { name: 'Routes' }).click();
  await expect(rows.first()).toBeVisible();
  await phone.open('Units');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(page.getByRole('radio', { name: 'Miles' })).toBeChecked();

  await expect(rows.first()).toBeHidden();
  expect(await rows.count()).toBeLessThan(ROUTES / 2);
});
