import { cleanTrack, LIMITS, writeGpx } from '@odomark/core';
import type { Page } from '@playwright/test';
import { generateLoop } from '../../dev/drives';
import { button, choice } from './pages/garage';
import { expect, seedExpense, seedVehicle, test } from './support';

async function pickFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

test('another app’s file is previewed and imported, and a second time adds nothing', async ({
  user,
  openPhone,
}) => {
  const file = `## Log
Data,Odo (km),Fuel (litres),Full,Price (optional)
2025-03-30 09:00,11500,35,1,61.25
2025-03-20 09:00,11000,34,1,59.50
2025-03-10 09:00,10500,36,1,0
2025-03-01 09:00,10000,40,1,70.00
## Costs
CostTitle,Date,Odo,CostTypeID,Cost
Oil change,2025-03-15 09:00,10700,1,89.90`;
  const car = await seedVehicle(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await phone.open('Import');

  await pickFile(page, 'vehicle-1.csv', file);
  await expect(page.getByText('Fuelio export')).toBeVisible();
  await expect(page.getByText(/^7\.0.L\/100.km$/)).toBeVisible();
  await expect(page.getByText('Line 5', { exact: true })).toBeVisible();
  await button(page, 'Import 4 entries').click();
  await expect(page.getByText('4 entries imported')).toBeVisible();

  await pickFile(page, 'vehicle-1 (copy).csv', file);
  await expect(page.getByText('This file has nothing new to add.')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();

  await phone.sync();
  const { items } = await user.call('listExpenses', { params: { id: car.id }, query: {} });
  expect(items).toMatchObject([
    { amount: '61.25', missedFill: false },
    { amount: '59.50', missedFill: true },
    { amount: '89.90', maintenanceId: expect.any(String) },
    { amount: '70.00' },
  ]);
});

test('a fill-up that is left out marks the next, which was logged in Odomark', async ({
  user,
  openPhone,
}) => {
  const car = await seedVehicle(user);
  const { id } = await seedExpense(user, car.id, {
    category: 'fuel',
    date: '2025-03-20',
    odometerKm: 11_000,
    quantity: 35,
    quantityUnit: 'L',
    fullTank: true,
  });
  const phone = await openPhone(user);
  await phone.open('Import');

  await pickFile(
    phone.page,
    'old.csv',
    'Date,Odometer,Litres,Total\n2025-03-01,10000,40,70\n2025-03-10,10500,35,0',
  );
  await button(phone.page, 'Import 1 entry').click();
  await expect.poll(async () => (await user.call('getExpense', { params: { id } })).missedFill).toBe(true);
});

test('a spreadsheet is mapped by hand and its questions answered, offline', async ({ user, openPhone }) => {
  const car = await seedVehicle(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await phone.setOffline(true);
  await phone.open('Import', { vehicleId: car.id });

  await pickFile(
    page,
    'tankboek.csv',
    'Wanneer;Teller;Liters;Betaald\n01/02/2025;20.000;40,0;72,40\n09/02/2025;20.400;45,46;80,15',
  );
  await expect(page.getByText('Choose the column that holds the total cost.')).toBeVisible();
  for (const [column, field] of Object.entries({ Teller: 'Odometer', Betaald: 'Total cost' })) {
    await button(page, new RegExp(`^${column}`)).click();
    await page.getByRole('dialog', { name: column }).getByRole('radio', { name: field }).click();
  }
  await expect(page.getByText('Line 2 has “01/02/2025”.')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await choice(page, 'The day').click();
  await choice(page, 'Miles').click();
  await expect(page.getByText(/^7\.1.L\/100.km$/)).toBeVisible();
  await button(page, 'Import 2 entries').click();

  await button(page, 'Show them').click();
  await expect(page.getByText('February 2025')).toBeVisible();
  await expect(page.getByText('€80.15')).toBeVisible();
});

test('a GPX track becomes a private route, once', async ({ user, openPhone }) => {
  const fixes = generateLoop({ seed: 4, startAt: Date.parse('2025-06-01T08:00:00Z'), lengthM: 2000 });
  const file = writeGpx('Sunday loop', cleanTrack([fixes]));
  await seedVehicle(user);
  await user.call('editProfile', {
    body: { defaultVisibility: 'public', updatedAt: new Date().toISOString() },
  });
  const phone = await openPhone(user);
  const { page } = phone;

  await phone.open('Import');
  await pickFile(page, 'loop.gpx', file);
  await button(page, 'Import 1 route').click();
  await button(page, 'Show them').click();
  await expect(button(page, /Sunday loop/)).toContainText('Private');

  await phone.open('Import');
  await pickFile(page, 'loop.gpx', file);
  await expect(page.getByText('Already in Odomark.')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
});

test('a file over 20 MB is refused, and another can be chosen', async ({ user, openPhone }) => {
  await seedVehicle(user);
  const phone = await openPhone(user);
  await phone.open('Import');

  await pickFile(phone.page, 'huge.csv', Buffer.alloc(LIMITS.importBytes + 1));
  await expect(phone.page.getByRole('alert')).toContainText('larger than 20 MB');
  await pickFile(phone.page, 'fees.csv', 'Date,Cost\n2025-01-01,4.50');
  await expect(button(phone.page, 'Import 1 entry')).toBeEnabled();
});
