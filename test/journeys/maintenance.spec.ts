import {
  addFillUp,
  button,
  deleteOpenRecord,
  field,
  fillIn,
  openTab,
  openVehicle,
  problemBeside,
  saveForm,
} from './pages/garage';
import { expect, seedVehicle, test } from './support';

test('a linked expense counts once, and stays in step through edits and deletion', async ({
  user,
  openPhone,
}) => {
  await seedVehicle(user);
  const { page } = await openPhone(user);
  const month = page.getByRole('heading', { name: 'May 2025' });
  await openVehicle(page, 'Golf', 'Maintenance');

  await button(page, 'Add maintenance').click();
  await fillIn(page, {
    Date: '2025-05-06',
    Description: 'Front brakes',
    Workshop: 'Quay Motors',
    Cost: '310,40',
  });
  await saveForm(page);
  await openTab(page, 'Expenses');
  await expect(month).toContainText('€310.40');

  await button(page, /Repair · Quay Motors/).click();
  await fillIn(page, { Amount: '295' });
  await saveForm(page);
  await openTab(page, 'Maintenance');
  await button(page, /Front brakes.*€295.00/).click();
  await fillIn(page, { Cost: '280' });
  await saveForm(page);
  await openTab(page, 'Expenses');
  await expect(month).toContainText('€280.00');

  await openTab(page, 'Maintenance');
  await button(page, /Front brakes/).click();
  await deleteOpenRecord(page);
  await openTab(page, 'Expenses');
  await expect(page.getByRole('heading', { name: 'No expenses yet' })).toBeVisible();
});

test('a repeating service falls due with the odometer, and starts again once it is done', async ({
  user,
  openPhone,
}) => {
  await seedVehicle(user);
  const { page } = await openPhone(user);
  await openVehicle(page, 'Golf', 'Maintenance');

  await button(page, 'Add maintenance').click();
  await fillIn(page, { Description: 'Oil change', 'After distance': '15,000', 'After time': 12, Cost: 0 });
  await button(page, 'Save').click();
  await expect(problemBeside(page, 'Odometer')).toHaveText('This is required.');
  await fillIn(page, { Odometer: 40_000 });
  await button(page, 'Save').click();
  await expect(problemBeside(page, 'Cost')).toContainText('above 0');
  await fillIn(page, { Cost: '' });
  await saveForm(page);
  await expect(page.getByText('At 55,000 km or on')).toBeVisible();

  await button(page, 'Back').click();
  await addFillUp(page, { odometer: 54_600 });
  await button(page, /Oil change.*In 400 km/).click();
  await button(page, 'Log as done: Oil change').click();
  await expect(field(page, 'After distance')).toHaveValue('15000');
  await fillIn(page, { Odometer: 54_700, Description: 'Oil change and wipers' });
  await saveForm(page);

  await expect(page.getByText(/At [\d,]+ km or on/)).toHaveText([/At 69,700 km/]);
});
