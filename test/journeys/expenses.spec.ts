import {
  addFillUp,
  button,
  choice,
  deleteOpenRecord,
  field,
  fillIn,
  openVehicle,
  problemBeside,
  saveForm,
  vehicleCard,
} from './pages/garage';
import { addMember, expect, seedExpense, seedVehicle, test } from './support';

test('each validation rule is named beside its field, and nothing typed is lost', async ({
  user,
  openPhone,
}) => {
  await seedVehicle(user);
  const { page } = await openPhone(user);
  await openVehicle(page, 'Golf', 'Expenses');
  await button(page, 'Add expense').click();
  const good = { Odometer: '5200', Date: '2025-01-11', Quantity: '30', Total: '999999.99', Note: 'Kept' };
  await fillIn(page, good);

  for (const [label, typed, problem] of [
    ['Total', '', 'This is required.'],
    ['Total', '0', 'above 0 and below 1,000,000'],
    ['Total', '-4', 'above 0 and below 1,000,000'],
    ['Total', '1000000', 'above 0 and below 1,000,000'],
    ['Total', '12.3456', 'Too many decimals'],
    ['Total', 'forty', 'Enter a number, with no letters or symbols.'],
    ['Quantity', '0', 'quantity above 0'],
    ['Odometer', '-1', 'between 0 and'],
    ['Date', '2099-01-01', 'cannot be in the future'],
  ]) {
    await fillIn(page, { [label]: typed });
    await button(page, 'Save').click();
    await expect(problemBeside(page, label)).toContainText(problem);
    await expect(field(page, label)).toHaveValue(typed);
    await fillIn(page, { [label]: good[label] });
  }

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await saveForm(page);
  await expect(button(page, /€999,999.99/)).toContainText('11 Jan · 5,200 km · Kept');
});

test('a lower reading warns and still saves, a back-dated one does not, and a typo can be corrected', async ({
  user,
  openPhone,
}) => {
  const car = await seedVehicle(user);
  await seedExpense(user, car.id, { date: '2025-01-11', odometerKm: 5200 });
  const { page } = await openPhone(user);
  const warning = page.getByText('Lower than the previous reading (5,200 km on 11 Jan 2025)');

  await button(page, 'Fill up: Golf').click();
  await fillIn(page, { Odometer: 57_000, Date: '2025-01-20' });
  await expect(page.getByText('Far above the previous reading (5,200 km on 11 Jan 2025)')).toBeVisible();
  await fillIn(page, { Odometer: 5100, Total: 40 });
  await expect(warning).toBeVisible();
  await fillIn(page, { Date: '2025-01-10' });
  await expect(warning).toBeHidden();
  await fillIn(page, { Date: '2025-01-12' });
  await expect(warning).toBeVisible();
  await saveForm(page);
  await expect(vehicleCard(page, 'Golf')).toContainText('5,200 km');

  await addFillUp(page, { odometer: '410,200' });
  await expect(vehicleCard(page, 'Golf')).toContainText('410,200 km');
  await openVehicle(page, 'Golf', 'Expenses');
  await expect(button(page, /5,100 km/)).toBeVisible();
  await button(page, /410,200 km/).click();
  await fillIn(page, { Odometer: '140200' });
  await saveForm(page);
  await button(page, 'Back').click();
  await expect(vehicleCard(page, 'Golf')).toContainText('140,200 km');
});

test('a month adds up decimal commas, and keeps each currency apart', async ({ user, openPhone }) => {
  await seedVehicle(user);
  const { page } = await openPhone(user);
  await openVehicle(page, 'Golf', 'Expenses');
  await addFillUp(page, { date: '2025-03-01', total: '40,50' });
  await addFillUp(page, { date: '2025-03-02', total: '30,25' });

  await button(page, 'Add expense').click();
  await choice(page, 'Parking').click();
  await button(page, 'Currency, EUR').click();
  await choice(page, 'JPY Japanese yen · ¥').click();
  await fillIn(page, { Date: '2025-03-03', Amount: '5,000' });
  await saveForm(page);

  await expect(page.getByRole('heading', { name: 'March 2025' })).toHaveText(/€70\.75 \+ (JP)?¥5,000$/);
});

test('a day saved at UTC-4 is the same day at UTC+13', async ({ user, openPhone }) => {
  await seedVehicle(user);
  const west = await openPhone(user, { timezoneId: 'America/Puerto_Rico' });
  await addFillUp(west.page, { date: '2025-09-08' });
  await west.sync();

  const { page } = await openPhone(user, { timezoneId: 'Pacific/Tongatapu' });
  await openVehicle(page, 'Golf', 'Expenses');
  await button(page, /\b8 Sep/).click();
  await expect(field(page, 'Date')).toHaveValue('2025-09-08');
});

test('the list filters, searches, reaches its oldest entry and shows a deletion', async ({
  user,
  openPhone,
}) => {
  const car = await seedVehicle(user);
  await seedExpense(user, car.id, {
    category: 'tax',
    date: '2020-01-01',
    amount: '180',
    note: 'Péage du tunnel',
  });
  for (let count = 0; count < 70; count++) await seedExpense(user, car.id, { date: '2025-02-01' });
  const { page } = await openPhone(user);
  await openVehicle(page, 'Golf', 'Expenses');
  const february = page.getByRole('heading', { name: 'February 2025' });
  const toll = button(page, /Péage du tunnel/);
  await expect(february).toContainText('€315.00');

  await choice(page, 'Tax').click();
  await expect(toll).toBeVisible();
  await expect(february).toBeHidden();
  await choice(page, 'Parking').click();
  await fillIn(page, { 'Search expenses': 'TUNNEL peage' });
  await expect(page.getByRole('heading', { name: 'No expense matches' })).toBeVisible();
  await choice(page, 'All').click();
  await expect(button(page, /€/)).toHaveText([/Péage du tunnel/]);
  await button(page, 'Clear').click();

  await button(page, /€4.50/).first().click();
  await deleteOpenRecord(page);
  await expect(february).toContainText('€310.50');

  await february.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await toll.isVisible()).toBe(true);
  }).toPass();
});

test('a refused expense opens with what was entered, and can be sent again', async ({
  user,
  server,
  openPhone,
}) => {
  const car = await seedVehicle(user);
  const editor = await server.signIn();
  const { id } = await addMember(user, car, editor, { canRoute: true, recordsAccess: 'edit' });
  const allow = (recordsAccess) =>
    user.call('editMember', { params: { id }, body: { canRoute: true, recordsAccess } });
  const phone = await openPhone(editor);
  const { page } = phone;

  await phone.setOffline(true);
  await openVehicle(page, 'Golf', 'Expenses');
  await addFillUp(page, { odometer: 7300, quantity: 31, total: '55.80' });
  await expect(button(page, /€55.80/)).toContainText('Pending');
  await button(page, 'Back').click();
  await allow('view');
  await phone.setOffline(false);
  await button(page, '1 change needs attention').click();
  await allow('edit');
  await phone.sync();

  await button(page, /^Edit/).click();
  await expect(field(page, 'Odometer')).toHaveValue('7300');
  await saveForm(page);
  await phone.sync();
  const { items } = await user.call('listExpenses', { params: { id: car.id }, query: {} });
  expect(items).toMatchObject([{ odometerKm: 7300, quantity: 31, amount: '55.80' }]);
});
