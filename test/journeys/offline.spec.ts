import type { Page } from '@playwright/test';
import { generateDrive } from '../../dev/drives';
import {
  addFillUp,
  addVehicle,
  button,
  field,
  fillIn,
  openVehicle,
  saveForm,
  vehicleCard,
} from './pages/garage';
import { addPhoto } from './pages/photos';
import { driveAlong, openTab, shown, startDrive, stopAndSave, tap, withGeolocation } from './pages/record';
import { addMember, expect, seedExpense, seedVehicle, test } from './support';

const expenseOf = (page: Page, amount: string) => button(page, new RegExp(`€${amount}`));

async function signInAgain(page: Page, server, { email }) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.mail.latest(email).code);
  await expect(button(page, 'Synced')).toBeVisible();
}

async function amountsOnServer(user, { id }) {
  const { items } = await user.call('listExpenses', { params: { id }, query: {} });
  return items.map(({ amount }) => Number(amount)).sort();
}

test('Acceptance 12: Offline entry', async ({ user, openPhone }) => {
  await seedVehicle(user);
  const phone = await openPhone(user);
  const tablet = await openPhone(user, { prepare: (page) => page.clock.install() });
  for (const { page } of [phone, tablet]) await openVehicle(page, 'Golf', 'Expenses');

  await phone.setOffline(true);
  await addFillUp(phone.page, { odometer: 10_000, quantity: 35, total: '61.25' });
  await expect(expenseOf(phone.page, '61.25')).toContainText('Pending');
  await tablet.sync();
  await expect(expenseOf(tablet.page, '61.25')).toBeHidden();

  await phone.setOffline(false);
  await expect(expenseOf(phone.page, '61.25')).not.toContainText('Pending');
  await tablet.page.clock.fastForward(30_000);
  await expect(expenseOf(tablet.page, '61.25')).toBeVisible();
});

test('a vehicle, an expense, a route and a photo made offline survive a reload, and then sync', async ({
  user,
  openPhone,
}) => {
  const phone = await openPhone(user, withGeolocation);
  const { page } = phone;
  await phone.setOffline(true);
  await addVehicle(page, { name: 'Camper' });
  await addFillUp(page, { odometer: 48_200, quantity: 50, total: '88.40' });
  await startDrive(page);
  await driveAlong(page, generateDrive({ seed: 2, startAt: Date.now() - 120_000, fixes: 30 }));
  await stopAndSave(page, 'To the coast');
  await addPhoto(page);
  await expect(shown(page, '1 photo is waiting to upload.')).toBeVisible();

  await page.reload();
  await expect(button(page, /Offline/)).toBeVisible();
  await expect(vehicleCard(page, 'Camper')).toContainText('48,200 km');
  await expect(vehicleCard(page, 'Camper')).toContainText('Pending');
  await openTab(page, 'Routes');
  await button(page, /To the coast/).click();
  await expect(page.getByRole('img', { name: 'Map of To the coast' })).toBeVisible();
  await expect(shown(page, '1 photo is waiting to upload.')).toBeVisible();
  expect((await user.call('listVehicles')).items).toEqual([]);

  await phone.setOffline(false);
  await expect(shown(page, '1 photo is waiting to upload.')).toBeHidden();
  await tap(page, 'Back');
  await expect(button(page, 'Synced')).toBeVisible();
  const [camper] = (await user.call('listVehicles')).items;
  const [route] = (await user.call('listRoutes', { query: {} })).items;
  expect(await amountsOnServer(user, camper)).toEqual([88.4]);
  expect(route).toMatchObject({ title: 'To the coast', vehicleId: camper.id });
  expect((await user.fetch(`/photos/${route.photoKeys[0]}?size=full`)).status).toBe(200);
});

test('a sign-in that expires with a full queue loses nothing', async ({ user, openPhone, server }) => {
  const car = await seedVehicle(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await phone.setOffline(true);
  for (const total of [41, 42, 43]) await addFillUp(page, { quantity: 25, total });
  await server.endSignIns(user.email);

  await phone.setOffline(false);
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await page.reload();
  await expect(page.getByText('3 unsent changes are safe on this phone.')).toBeVisible();

  await signInAgain(page, server, user);
  expect(await amountsOnServer(await server.signIn(user.email), car)).toEqual([41, 42, 43]);
});

test('a sign-in that expires under a half-typed form waits for it to be saved', async ({
  user,
  openPhone,
  server,
}) => {
  const car = await seedVehicle(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await button(page, 'Fill up: Golf').click();
  await fillIn(page, { Total: 44 });
  await server.endSignIns(user.email);
  await phone.sync();

  await fillIn(page, { Quantity: 25 });
  await saveForm(page);
  await expect(page.getByText('1 unsent change is safe on this phone.')).toBeVisible();

  await signInAgain(page, server, user);
  expect(await amountsOnServer(await server.signIn(user.email), car)).toEqual([44]);
});

test('edit rights revoked while the editor is offline lead to Needs attention', async ({
  user,
  openPhone,
  server,
}) => {
  const owner = await server.signIn();
  const car = await seedVehicle(owner);
  const { id } = await addMember(owner, car, user, { canRoute: true, recordsAccess: 'edit' });
  const setAccess = (recordsAccess) => owner.call('editMember', { params: { id }, body: { recordsAccess } });
  const phone = await openPhone(user);
  const { page } = phone;
  await phone.setOffline(true);
  for (const total of [41, 42, 43]) await addFillUp(page, { quantity: 25, total, station: `Pump ${total}` });
  await setAccess('view');

  await phone.setOffline(false);
  await button(page, '3 changes need attention').click();
  await expect(shown(page, 'Pump 41')).toBeVisible();
  await expect(shown(page, 'You do not have permission to do this.').first()).toBeVisible();
  expect(await amountsOnServer(owner, car)).toEqual([]);

  await setAccess('edit');
  await button(page, 'Sync now').click();
  const onCardOf = (station: string, name: string) =>
    page
      .locator('div')
      .filter({ hasText: station })
      .filter({ has: button(page, name) })
      .last()
      .getByRole('button', { name });
  await onCardOf('Pump 41', 'Try again').click();
  await onCardOf('Pump 42', 'Edit').click();
  await expect(field(page, 'Station')).toHaveValue('Pump 42');
  await fillIn(page, { Total: 52 });
  await saveForm(page);
  await onCardOf('Pump 43', 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Nothing needs attention' })).toBeVisible();
  await expect.poll(() => amountsOnServer(owner, car)).toEqual([41, 52]);
});

test('an edit that lost to a later one is shown, and its author can put it back', async ({
  user,
  openPhone,
}) => {
  const car = await seedVehicle(user);
  const { id } = await seedExpense(user, car.id);
  const phone = await openPhone(user);
  const { page } = phone;
  await phone.setOffline(true);
  await openVehicle(page, 'Golf', 'Expenses');
  await expenseOf(page, '4.50').click();
  await fillIn(page, { Note: 'Airport' });
  await saveForm(page);
  await user.call('editExpense', {
    params: { id },
    body: { note: 'Harbour', updatedAt: new Date().toISOString() },
  });

  await phone.setOffline(false);
  await expect(expenseOf(page, '4.50')).toContainText('Harbour');
  await tap(page, 'Back');
  await button(page, '1 change needs attention').click();
  await expect(shown(page, 'A later change from another device replaced this edit.')).toBeVisible();
  await button(page, 'Use my version').click();
  await expect.poll(() => user.call('getExpense', { params: { id } })).toMatchObject({ note: 'Airport' });
});
