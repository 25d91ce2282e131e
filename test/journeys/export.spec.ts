import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import readExcelFile from 'read-excel-file/node';
import { button, choice } from './pages/garage';
import { expect, seedExpense, seedVehicle, test } from './support';

async function exportedFile(page: Page, label: string) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await download).path());
}

test('Acceptance 11: Export', async ({ user, openPhone }) => {
  const car = await seedVehicle(user);
  await seedExpense(user, car.id, {
    category: 'fuel',
    date: '2025-03-01',
    amount: '61.25',
    currency: 'EUR',
    odometerKm: 10_500,
  });
  await seedExpense(user, car.id, {
    category: 'parking',
    date: '2025-03-04',
    amount: '500',
    currency: 'JPY',
    odometerKm: 10_620,
  });
  const { page } = await openPhone(user);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Export').click();
  const lines = (await exportedFile(page, 'Export CSV')).toString().trim().split('\r\n');
  expect(lines.map((line) => line.split(',').slice(0, 5))).toEqual([
    ['Date', 'Category', 'Amount', 'Currency', 'Odometer (km)'],
    ['2025-03-01', 'fuel', '61.25', 'EUR', '10500'],
    ['2025-03-04', 'parking', '500', 'JPY', '10620'],
  ]);

  await choice(page, 'Excel').click();
  await expect(button(page, 'See Odomark GTR')).toBeVisible();
});

test('a subscriber exports a range of days to Excel, with no connection', async ({ user, openPhone }) => {
  const car = await seedVehicle(user);
  await seedExpense(user, car.id, { date: '2025-02-28', amount: '10.00' });
  await seedExpense(user, car.id, { date: '2025-03-01', amount: '20.50' });
  const phone = await openPhone(user);
  const { page } = phone;
  await phone.setPlan('gtr');
  await phone.setOffline(true);

  await phone.open('Export', { vehicleId: car.id });
  await choice(page, 'Excel').click();
  await choice(page, 'Choose dates').click();
  await page.getByLabel('From', { exact: true }).fill('2025-03-01');
  const [, expenses] = await readExcelFile(await exportedFile(page, 'Export Excel'));
  expect(expenses.data.map((row) => row[2])).toEqual(['Amount', 20.5]);
});
