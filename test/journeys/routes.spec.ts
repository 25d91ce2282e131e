import { readFile } from 'node:fs/promises';
import { localDay, plusDays, readGpx, routeFigures } from '@odomark/core';
import { generateDrive } from '../../dev/drives';
import { figure, openTab, routesOnServer, shown, tap } from './pages/record';
import { addMember, expect, seedExpense, seedRoute, seedVehicle, test } from './support';

const cards = (page) => page.getByRole('button', { name: /Distance.*Duration/ });

async function openRoute({ page }) {
  await openTab(page, 'Routes');
  await cards(page).click();
  await expect(page.getByRole('img', { name: /^Elevation\. Between/ })).toBeVisible();
}

let car;
test.beforeEach(async ({ user }) => {
  car = await seedVehicle(user);
});

test('an empty list leads to Record', async ({ phone: { page } }) => {
  await openTab(page, 'Routes');
  await expect(shown(page, 'No routes yet. Start recording.')).toBeVisible();
  await tap(page, 'Record a drive');
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('the list filters by vehicle and by visibility', async ({ user, openPhone }) => {
  await seedRoute(user, { title: 'Commute', vehicleId: car.id });
  await seedRoute(user, { title: 'Lakeside', vehicleId: car.id, visibility: 'friends' });
  await seedRoute(user, { title: 'Hire car', visibility: 'friends' });
  const { page } = await openPhone(user);
  await openTab(page, 'Routes');
  await expect(cards(page)).toHaveCount(3);

  await page.getByRole('radio', { name: 'Friends' }).click();
  await expect(cards(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'Golf' }).click();
  await expect(cards(page)).toHaveText([/Lakeside/]);
  await page.getByRole('radio', { name: 'Public' }).click();
  await tap(page, 'Show all routes');
  await expect(cards(page)).toHaveCount(3);
});

test('a long list reaches its oldest route', async ({ user, openPhone }) => {
  for (let day = 1; day <= 70; day++) {
    await seedRoute(
      user,
      { title: `Day ${day}` },
      generateDrive({ seed: 1, startAt: Date.UTC(2025, 0, day), fixes: 30 }),
    );
  }
  const { page } = await openPhone(user);
  await openTab(page, 'Routes');
  await shown(page, 'Day 70').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 8000);
    expect(await shown(page, 'Day 1').isVisible()).toBe(true);
  }).toPass();
});

test('a route is edited, then deleted', async ({ user, openPhone }) => {
  await seedRoute(user, { vehicleId: car.id });
  const phone = await openPhone(user);
  const { page } = phone;
  await openRoute(phone);

  await tap(page, 'Edit route');
  await page.getByRole('textbox', { name: 'Title' }).fill('  ');
  await tap(page, 'Save');
  await expect(page.getByText('This is required.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Over the pass');
  await page.getByRole('radio', { name: 'Friends' }).click();
  await page.getByRole('radio', { name: '1,000 m' }).click();
  await tap(page, 'Save');
  await expect(shown(page, 'Protected · 1,000 m')).toBeVisible();
  await tap(page, 'Back');
  await expect(cards(page)).toHaveText([/Over the pass.*Friends/]);
  expect(await routesOnServer(phone)).toMatchObject([
    { title: 'Over the pass', visibility: 'friends', protectionRadiusM: 1000 },
  ]);

  await cards(page).click();
  await tap(page, 'Delete route');
  await tap(page, 'Delete');
  await expect(shown(page, 'No routes yet. Start recording.')).toBeVisible();
  expect(await routesOnServer(phone)).toEqual([]);
});

test('the preview shows what a stranger is served, and follows an edit', async ({
  user,
  openPhone,
  server,
}) => {
  const route = await seedRoute(user, { visibility: 'public' });
  const served = await (await server.signIn()).call('getRoute', { params: { id: route.id } });
  const kilometres = ({ distanceM }) => `${(distanceM / 1000).toFixed(1)} km`;
  expect(served.distanceM).toBeLessThan(route.distanceM - 600);
  const phone = await openPhone(user);
  const { page } = phone;
  await openRoute(phone);

  await page.getByRole('button', { name: 'What others see' }).click();
  await expect(figure(page, 'Distance')).toHaveText(kilometres(served));

  await tap(page, 'Edit route');
  await page.getByRole('switch', { name: 'Route protection' }).click();
  await expect(shown(page, /which may be your home/)).toBeVisible();
  await page.getByRole('radio', { name: 'Private' }).click();
  await tap(page, 'Save');
  await expect(shown(page, /This route is private/)).toBeVisible();
  await expect(figure(page, 'Distance')).toHaveText(kilometres(route));
});

test('a route exports as GPX with the same figures', async ({ user, openPhone }) => {
  const route = await seedRoute(user);
  const phone = await openPhone(user);
  await openRoute(phone);

  const download = phone.page.waitForEvent('download');
  await phone.page.getByRole('button', { name: 'Export as GPX' }).click();
  const [{ name, segments }] = readGpx(await readFile(await (await download).path(), 'utf8'));
  expect(route).toMatchObject({ title: name, ...routeFigures(segments) });
});

test('a drive’s cost is shown only to those who may read the vehicle’s records', async ({
  user,
  openPhone,
  server,
}) => {
  await seedExpense(user, car.id, {
    amount: '100',
    odometerKm: 1000,
    date: plusDays(localDay(Date.now()), -30),
  });
  await seedExpense(user, car.id, {
    amount: '150',
    odometerKm: 2000,
    date: plusDays(localDay(Date.now()), -2),
  });
  const driver = await server.signIn();
  await addMember(user, car, driver, { canRoute: true, recordsAccess: 'none' });
  const { distanceM } = await seedRoute(user, { vehicleId: car.id });
  await seedRoute(driver, { vehicleId: car.id });

  const owners = await openPhone(user);
  await openRoute(owners);
  await expect(shown(owners.page, 'Estimated cost')).toBeVisible();
  await expect(shown(owners.page, `€${(distanceM / 4000).toFixed(2)}`)).toBeVisible();

  const drivers = await openPhone(driver);
  await openRoute(drivers);
  await expect(drivers.page.getByText('Estimated cost')).toHaveCount(0);
});

test('the map zooms, pans and comes back', async ({ user, openPhone }) => {
  await seedRoute(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await openRoute(phone);
  const map = page.getByRole('img', { name: 'Map of Morning drive' });
  const line = () => map.getByTestId('route-line').evaluate((path: SVGPathElement) => path.getBBox().x);
  const [framed, scale] = [await line(), await page.getByTestId('map-scale').innerText()];

  await map.hover({ position: { x: 100, y: 100 } });
  await page.mouse.down();
  for (const x of [110, 120, 140]) await map.hover({ position: { x, y: 100 } });
  await page.mouse.up();
  await expect.poll(line).toBeCloseTo(framed + 40, 0);

  await tap(page, 'Zoom in');
  await tap(page, 'Zoom in');
  await expect(page.getByTestId('map-scale')).not.toHaveText(scale);

  await tap(page, 'Recentre the map');
  await expect.poll(line).toBe(framed);
});

test('signing out removes the pictures of routes, though Routes was never opened', async ({
  user,
  openPhone,
}) => {
  const { page } = await openPhone(user);
  const onFiles = (method, ...values) =>
    page.evaluate(
      async (call) => {
        const resultOf = (request) =>
          new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await resultOf(indexedDB.open('odomark-files'));
        return resultOf(
          database
            .transaction('files', 'readwrite')
            .objectStore('files')
            [call.method](...call.values),
        );
      },
      { method, values },
    );
  await onFiles('put', 'a map', 'snapshots/earlier.light.jpg');
  expect(await onFiles('count')).toBe(1);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => onFiles('count')).toBe(0);
});
