import { addFillUp, addVehicle, button, openTab, openVehicle } from './pages/garage';
import { expect, seedExpense, seedVehicle, test } from './support';

test('Acceptance 7: Consumption', async ({ phone, openPhone }) => {
  const { page, user } = phone;
  await addVehicle(page, { name: 'Golf' });
  await openVehicle(page, 'Golf', 'Expenses');
  await addFillUp(page, { odometer: 10_000, quantity: 40 });
  await openTab(page, 'Stats');
  await expect(page.getByText('Log two full tanks')).toBeVisible();
  await expect(page.getByText('—')).toBeVisible();
  await expect(page.getByText('Cost per km')).toBeHidden();

  await openTab(page, 'Expenses');
  await addFillUp(page, { odometer: 10_500, quantity: 35 });
  await openTab(page, 'Stats');
  await expect(page.getByText('7.0 L/100 km').first()).toBeVisible();

  await phone.sync();
  const second = await openPhone(user);
  await openVehicle(second.page, 'Golf', 'Stats');
  await expect(second.page.getByRole('img', { name: /Consumption trend.*7\.0 L\/100 km/ })).toBeVisible();
});

test('Stats keeps currencies apart, steps through periods and gives a value on a tap', async ({
  user,
  openPhone,
}) => {
  const { id } = await seedVehicle(user);
  await seedExpense(user, id, { date: '2025-01-10', amount: '12.34' });
  await seedExpense(user, id, { date: '2025-03-01', amount: '50', odometerKm: 1000 });
  await seedExpense(user, id, { date: '2025-03-20', amount: '5000', currency: 'JPY', odometerKm: 1500 });
  const { page } = await openPhone(user);
  await openVehicle(page, 'Golf', 'Stats');
  for (const figure of ['March 2025', '€50.00', 'JP¥5,000', '€0.10', 'JP¥10']) {
    await expect(page.getByText(figure, { exact: true }).first()).toBeVisible();
  }

  await button(page, 'Previous month').click();
  await expect(page.getByText('No expenses in this period')).toBeVisible();

  await page.getByRole('tab', { name: 'Year' }).click();
  await expect(page.getByText('€62.34').first()).toBeVisible();
  await expect(button(page, 'Previous year')).toBeDisabled();
  await expect(page.getByText('€12.34')).toBeHidden();
  await page.getByRole('img', { name: 'Spend over time (EUR)' }).click({ position: { x: 32, y: 100 } });
  await expect(page.getByText('€12.34')).toBeVisible();
});
