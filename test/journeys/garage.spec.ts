import {
  addVehicle,
  button,
  choice,
  field,
  fillIn,
  openTab,
  openVehicle,
  problemBeside,
  saveForm,
  vehicleCard,
} from './pages/garage';
import { addPhoto } from './pages/photos';
import {
  addMember,
  expect,
  seedDocument,
  seedExpense,
  seedMaintenance,
  seedRoute,
  seedVehicle,
  test,
} from './support';

test('Acceptance 1: Empty start', async ({ phone: { page } }) => {
  await expect(page.getByRole('heading', { name: 'Add vehicle' })).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Your garage is empty' })).toBeVisible();
  await expect(button(page, 'Add vehicle')).toBeVisible();

  await addVehicle(page, { name: 'Golf', make: 'Volkswagen', odometer: '48200' });

  await expect(vehicleCard(page, 'Golf')).toContainText('Owned');
  await expect(vehicleCard(page, 'Golf')).toContainText('48,200 km');
  await page.getByRole('tab', { name: 'Record' }).click();
  await expect(choice(page, 'Golf')).toBeChecked();
});

test('Acceptance 2: Vehicle limit', async ({ user, openPhone }) => {
  await seedVehicle(user);
  const phone = await openPhone(user);
  const { page } = phone;

  await button(page, 'Add vehicle').click();

  await expect(page.getByRole('dialog').getByRole('button', { name: 'See Odomark GTR' })).toBeVisible();
  await expect(field(page, 'Name')).toBeHidden();
  await page.reload();
  await expect(page.getByText('1 vehicle', { exact: true })).toBeVisible();
});

test('a motorbike keeps every field and its photos, and bad input is named beside its field', async ({
  phone,
  user,
  openPhone,
}) => {
  const { page } = phone;
  await fillIn(page, { Year: '1066', Odometer: '-5', Plate: 'B-MW 1250' });
  await button(page, 'Save').click();
  await expect(problemBeside(page, 'Name')).toHaveText('This is required.');
  await expect(problemBeside(page, 'Year')).toContainText('between 1885 and 2100');
  await expect(problemBeside(page, 'Odometer')).toContainText('between 0 and');

  await choice(page, 'Motorbike').click();
  await fillIn(page, { Make: 'BMW', Model: 'R 1250', Year: '2021', Odometer: '12,400' });
  await addPhoto(page);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await addPhoto(page);
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await saveForm(page);
  await expect(button(page, 'Synced')).toBeVisible();

  const { page: other } = await openPhone(user);
  await expect(vehicleCard(other, 'BMW R 1250')).toContainText(
    /Motorbike · 2021.*Petrol.*B-MW 1250.*12,400 km/,
  );
  await openVehicle(other, 'BMW R 1250');
  await button(other, 'View full screen').first().click();
  const viewer = other.getByRole('dialog', { name: 'Photos' });
  await viewer.getByRole('button', { name: 'Next photo' }).click();
  await expect(viewer).toContainText('2 / 2');
  await expect(viewer.locator('img').last()).toHaveJSProperty('naturalWidth', 390);
  await viewer.getByRole('button', { name: 'Close' }).click();

  await button(other, 'Edit vehicle').click();
  await button(other, 'Remove photo 2').click();
  await other.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(button(other, 'Photo 1 of 1')).toBeVisible();
  await fillIn(other, { Name: 'Boxer' });
  await saveForm(other);
  await expect(other.getByRole('heading', { name: 'Boxer' })).toBeVisible();
});

test('deleting a vehicle says what goes, and its routes stay', async ({ user, openPhone }) => {
  const car = await seedVehicle(user);
  const expense = await seedExpense(user, car.id);
  await seedExpense(user, car.id);
  await seedDocument(user, car.id);
  const route = await seedRoute(user, { vehicleId: car.id });
  const phone = await openPhone(user);
  const { page } = phone;

  await openVehicle(page, 'Golf');
  await button(page, 'Delete vehicle').click();
  const question = page.getByRole('dialog', { name: 'Delete Golf?' });
  await expect(question).toContainText(/2 expenses\s+• 1 document\s+Its routes stay/);
  await question.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'Your garage is empty' })).toBeVisible();
  await phone.sync();
  await expect(user.call('getExpense', { params: { id: expense.id } })).rejects.toMatchObject({
    status: 404,
  });
  expect(await user.call('getRoute', { params: { id: route.id } })).toMatchObject({ vehicleId: null });
});

test('a view-only member reads every kind of record and finds no edit control', async ({
  user,
  server,
  openPhone,
}) => {
  const car = await seedVehicle(user);
  await seedExpense(user, car.id, { station: 'Harbour car park' });
  await seedMaintenance(user, car.id, { workshop: 'Quay Motors', repeatMonths: 12 });
  await seedDocument(user, car.id, { number: 'P-4471' });
  const member = await server.signIn();
  await addMember(user, car, member, { canRoute: false, recordsAccess: 'view' });
  const { page } = await openPhone(member);
  const editControls = button(
    page,
    /^(Add (expense|maintenance|document|photo)|Edit|Delete|Save|Renew|Log as done|Import|Fill up)/,
  );

  await expect(vehicleCard(page, 'Golf')).toContainText('Shared');
  await expect(editControls).toHaveCount(0);
  await openVehicle(page, 'Golf');
  await expect(button(page, 'Export records')).toBeVisible();
  await expect(editControls).toHaveCount(0);

  for (const [tab, words] of [
    ['Expenses', 'Harbour car park'],
    ['Maintenance', 'Quay Motors'],
    ['Documents', 'P-4471'],
  ]) {
    await openTab(page, tab);
    await expect(button(page, new RegExp(words))).toBeVisible();
    await expect(editControls).toHaveCount(0);
    await button(page, new RegExp(words)).click();
    await expect(page.getByRole('tablist')).toBeHidden();
    await expect(page.getByText(words, { exact: true }).filter({ visible: true })).toBeVisible();
    await expect(editControls.or(page.getByRole('textbox'))).toHaveCount(0);
    await button(page, 'Back').click();
  }
});

test('after a lapse the second vehicle is read-only, and can still be made private', async ({
  user,
  server,
  openPhone,
}) => {
  await server.grantPlan(user.email);
  await seedVehicle(user);
  const second = await seedVehicle(user, { name: 'Zoe', profileVisibility: 'public' });
  await server.lapsePlan(user.email);
  const { page } = await openPhone(user);

  await expect(vehicleCard(page, 'Zoe')).toContainText('Read-only');
  await expect(button(page, /^Fill up/)).toHaveAccessibleName('Fill up: Golf');
  await openVehicle(page, 'Zoe');
  await button(page, 'Make private').click();

  await expect(button(page, 'Edit vehicle')).toBeHidden();
  await expect
    .poll(() => user.call('getVehicle', { params: { id: second.id } }))
    .toMatchObject({ profileVisibility: 'private' });
});
