import { addFillUp, button, choice, field, fillIn, openVehicle, saveForm, vehicleCard } from './pages/garage';
import { expect, seedDocument, seedExpense, seedRoute, seedVehicle, test } from './support';

const KEYBOARD_HEIGHT = 300;
const FULL_TANK = { category: 'fuel', quantity: 35, quantityUnit: 'L', fullTank: true, amount: '60.00' };

async function savedExpenses(phone, car) {
  await phone.sync();
  return (await phone.user.call('listExpenses', { params: { id: car.id }, query: {} })).items;
}

function chooseUnits(user, units) {
  return user.call('editProfile', { body: { ...units, updatedAt: new Date().toISOString() } });
}

test('from launch, a fill-up takes 4 taps, 3 numbers and no scrolling, with the keyboard up', async ({
  user,
  openPhone,
}) => {
  const car = await seedVehicle(user);
  await seedExpense(user, car.id, {
    ...FULL_TANK,
    date: '2025-01-05',
    odometerKm: 10_000,
    currency: 'CHF',
    station: 'Bergtank',
  });
  for (const day of ['01', '02', '03', '04'])
    await seedDocument(user, car.id, { expiryDate: `2025-01-${day}` });
  const phone = await openPhone(user);
  const { page } = phone;
  await page.reload();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  const effort = await page.evaluateHandle(() => {
    const counts = { taps: 0, scrolls: 0 };
    addEventListener('pointerdown', () => counts.taps++, true);
    addEventListener('scroll', () => counts.scrolls++, true);
    return counts;
  });
  async function tap(target) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.click();
  }

  await tap(button(page, 'Fill up: Golf'));
  await expect(field(page, 'Odometer')).toBeFocused();
  await page.setViewportSize({ width: 390, height: 844 - KEYBOARD_HEIGHT });
  await page.keyboard.type('10500');
  await tap(field(page, 'Quantity'));
  await page.keyboard.type('35');
  await tap(field(page, 'Total'));
  await page.keyboard.type('62.95');
  await tap(button(page, 'Save'));

  await expect(page.getByText('Expense saved · 7.0 L/100 km')).toBeVisible();
  await expect(vehicleCard(page, 'Golf')).toContainText('10,500 km');
  expect(await effort.jsonValue()).toEqual({ taps: 4, scrolls: 0 });
  expect(await savedExpenses(phone, car)).toContainEqual(
    expect.objectContaining({
      ...FULL_TANK,
      odometerKm: 10_500,
      amount: '62.95',
      currency: 'CHF',
      station: 'Bergtank',
    }),
  );
});

test('any two of quantity, price and total give the third, and a typed quantity stays', async ({
  user,
  openPhone,
}) => {
  await seedVehicle(user);
  const { page } = await openPhone(user);
  await button(page, 'Fill up: Golf').click();

  await fillIn(page, { Total: '72', 'Price per L': '1,80' });
  await expect(field(page, 'Quantity')).toHaveValue('40');
  await fillIn(page, { Quantity: '36' });
  await expect(field(page, 'Price per L')).toHaveValue('2.000');
  await fillIn(page, { 'Price per L': '1.799' });
  await expect(field(page, 'Total')).toHaveValue('64.76');
  await fillIn(page, { Total: '63' });
  await expect(field(page, 'Price per L')).toHaveValue('1.750');
  await expect(field(page, 'Quantity')).toHaveValue('36');
});

test('a price typed in pence, as the pump shows it, is read as pence', async ({ user, openPhone }) => {
  await seedVehicle(user);
  const { page } = await openPhone(user, { locale: 'en-GB' });
  await button(page, 'Fill up: Golf').click();

  await fillIn(page, { Total: '56.76', 'Price per L': '141.9' });
  await expect(field(page, 'Quantity')).toHaveValue('40');
  await expect(page.getByText('Read as £1.419')).toBeVisible();

  await button(page, 'Currency, GBP').click();
  await page.getByRole('dialog').getByLabel('Search').fill('icelandic krona');
  await choice(page, 'ISK Icelandic króna · kr').click();
  await expect(field(page, 'Quantity')).toHaveValue('0.4');
  await expect(page.getByText('Read as')).toBeHidden();
});

test('a free charge is refused with the way to keep the consumption right', async ({ user, openPhone }) => {
  await seedVehicle(user, { fuelType: 'electric' });
  const { page } = await openPhone(user);
  await button(page, /^Charge/).click();
  await fillIn(page, { Quantity: '40', Total: '0,00' });
  await expect(page.getByText('If it was free')).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByText('If it was free')).toContainText('“I missed a charge before this”');
});

test('partial fills, missed fills, fills with no reading and a day entered backwards', async ({
  user,
  openPhone,
}) => {
  await seedVehicle(user);
  const { page } = await openPhone(user, { viewport: { width: 390, height: 1600 } });
  await openVehicle(page, 'Golf', 'Expenses');

  await addFillUp(page, { date: '2025-01-01', odometer: 1000, quantity: 35 });
  await addFillUp(page, { date: '2025-01-02', odometer: 1200, quantity: 10, partial: true });
  await addFillUp(page, { date: '2025-01-03', odometer: 1500, quantity: 25 });
  await addFillUp(page, { date: '2025-01-04', odometer: 2500, quantity: 35, afterMissed: true });
  await addFillUp(page, { date: '2025-01-05', quantity: 20 });
  await addFillUp(page, { date: '2025-01-06', odometer: 3100, quantity: 22 });
  await addFillUp(page, { date: '2025-01-07', odometer: 3900, quantity: 24 });
  await addFillUp(page, { date: '2025-01-07', odometer: 3500, quantity: 28 });

  await expect(button(page, /1,200 km/)).toContainText('Partial');
  await expect(button(page, /1,500 km/)).toContainText('7.0 L/100 km');
  await expect(button(page, /2,500 km/)).not.toContainText('L/100 km');
  await expect(button(page, /3,100 km/)).toContainText('7.0 L/100 km');
  await expect(button(page, /3,500 km/)).toContainText('7.0 L/100 km');
  await expect(button(page, /3,900 km/)).toContainText('6.0 L/100 km');
});

for (const { habit, units, miles, quantity, shown } of [
  {
    habit: 'UK habits',
    units: { volumeUnit: 'L', economyUnit: 'ukMpg' },
    miles: 400,
    quantity: '45.4609',
    shown: /\/L.*40\.0 mpg/,
  },
  {
    habit: 'US gallons',
    units: { volumeUnit: 'usGal', economyUnit: 'usMpg' },
    miles: 300,
    quantity: '12',
    shown: /\/gal.*25\.0 mpg/,
  },
]) {
  test(`${habit}: figures come back as they were typed`, async ({ user, openPhone }) => {
    await chooseUnits(user, { distanceUnit: 'mi', ...units });
    await seedVehicle(user);
    const { page } = await openPhone(user);
    await openVehicle(page, 'Golf', 'Expenses');

    await addFillUp(page, { odometer: 10_001, quantity: 9 });
    await addFillUp(page, { odometer: 10_001 + miles, quantity });

    await button(page, shown).click();
    await expect(field(page, 'Odometer')).toHaveValue(String(10_001 + miles));
    await expect(field(page, 'Quantity')).toHaveValue(quantity);
  });
}

test('values that the user did not touch are saved unchanged, whatever units show them', async ({
  user,
  openPhone,
}) => {
  await chooseUnits(user, { distanceUnit: 'mi', volumeUnit: 'usGal' });
  const car = await seedVehicle(user);
  const figures = { ...FULL_TANK, odometerKm: 10_001, quantity: 41.37, amount: '70.01' };
  await seedExpense(user, car.id, figures);
  const phone = await openPhone(user);

  await openVehicle(phone.page, 'Golf', 'Expenses');
  await button(phone.page, /€70.01/).click();
  await fillIn(phone.page, { Note: 'Motorway' });
  await saveForm(phone.page);

  expect(await savedExpenses(phone, car)).toMatchObject([{ ...figures, note: 'Motorway' }]);
});

test('a plug-in hybrid keeps litres and kilowatt-hours apart', async ({ user, openPhone }) => {
  const car = await seedVehicle(user, { fuelType: 'hybrid' });
  const start = { ...FULL_TANK, date: '2025-01-01', odometerKm: 1000 };
  await seedExpense(user, car.id, { ...start, station: 'Bergtank' });
  await seedExpense(user, car.id, {
    ...start,
    category: 'charging',
    quantityUnit: 'kWh',
    station: 'Wallbox',
  });
  const { page } = await openPhone(user);
  await openVehicle(page, 'Golf', 'Expenses');

  await button(page, 'Add expense').click();
  await choice(page, 'Charging').click();
  await expect(field(page, 'Charger')).toHaveValue('Wallbox');
  await expect(page.getByRole('switch', { name: 'Charged to the usual level' })).toBeChecked();
  await fillIn(page, { Odometer: 1100, Quantity: 12, 'Price per kWh': '0.30' });
  await saveForm(page);
  await addFillUp(page, { odometer: 1500, quantity: 20 });

  await expect(button(page, /€3.60/)).toContainText('12.0 kWh/100 km');
  await expect(button(page, /1,500 km/)).toContainText('4.0 L/100 km');
});

test('the form hints at the odometer from the drives since, and leaves the field empty', async ({
  user,
  openPhone,
}) => {
  const car = await seedVehicle(user, { fuelType: 'electric' });
  await seedExpense(user, car.id, { date: '2025-01-05', odometerKm: 500 });
  const km = Math.round((await seedRoute(user, { vehicleId: car.id })).distanceM / 1000);
  const { page } = await openPhone(user);

  await button(page, 'Charge: Golf').click();

  await expect(page.getByText(`About ${500 + km} km, with ${km} km of drives since`)).toBeVisible();
  await expect(field(page, 'Odometer')).toHaveValue('');
});
