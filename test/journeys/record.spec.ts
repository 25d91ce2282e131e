import { cleanTrack, decodeTrack, routeFigures } from '@odomark/core';
import { generateDrive, generateLoop } from '../../dev/drives';
import { addPhoto } from './pages/photos';
import {
  driveAlong,
  figure,
  openTab,
  routesOnServer,
  shown,
  startDrive,
  stopAndSave,
  tap,
  withGeolocation,
} from './pages/record';
import { expect, seedVehicle, test } from './support';

const countryRoad = () => generateDrive({ seed: 2, startAt: Date.now() - 120_000, fixes: 60 });

test.beforeEach(({ user }) => seedVehicle(user));

test('Acceptance 3: Recording', async ({ user, openPhone, server }) => {
  await server.grantPlan(user.email);
  const estate = await seedVehicle(user, { name: 'Estate' });
  const phone = await openPhone(user, withGeolocation);
  const { page } = phone;

  await openTab(page, 'Record');
  await page.getByRole('radio', { name: 'Estate' }).click();
  await tap(page, 'Start');
  await driveAlong(page, generateLoop({ seed: 3, startAt: Date.now() - 300_000, lengthM: 2000 }));
  await expect(figure(page, 'Distance')).toHaveText('1.99 km');
  await stopAndSave(page, 'Round the block');

  await expect(figure(page, 'Distance')).toHaveText('2.0 km');
  await expect(figure(page, 'Moving time')).toHaveText('3 min');
  await expect(figure(page, 'Elevation gain')).toHaveText('21 m');

  await tap(page, 'Back');
  await openTab(page, 'Routes');
  await page.getByRole('radio', { name: 'Estate' }).click();
  await expect(page.getByRole('button', { name: /Round the block.*Estate.*2\.0\skm/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Golf' }).click();
  await expect(shown(page, 'No routes match these filters')).toBeVisible();

  expect(await routesOnServer(phone)).toMatchObject([
    {
      vehicleId: estate.id,
      distanceM: expect.closeTo(2000, -2),
      visibility: 'private',
      protectionOn: true,
      protectionRadiusM: 300,
    },
  ]);
});

test('Acceptance 4: Permission', async ({ phone }) => {
  const { page } = phone;
  const setPermission = (name) =>
    phone.inDevPanel((panel) =>
      panel.getByRole('radiogroup', { name: 'Location permission' }).getByRole('radio', { name }).click(),
    );
  const start = page.getByRole('button', { name: 'Start' });

  await setPermission('denied');
  await openTab(page, 'Record');
  await expect(page.getByText('Odomark cannot record a drive without your location.')).toBeVisible();
  await expect(start).toBeDisabled();
  await tap(page, 'Open Settings');
  await expect(page.getByRole('status', { name: 'Dev notice' })).toContainText('Settings');

  await setPermission('foregroundOnly');
  await expect(shown(page, 'Allow location all the time')).toBeVisible();
  await expect(start).toBeDisabled();

  await setPermission('unasked');
  await tap(page, 'Allow location');
  await expect(start).toBeEnabled();
});

test('Acceptance 5: Photo limit', async ({ user, openPhone }) => {
  const phone = await openPhone(user, withGeolocation);
  const { page } = phone;
  async function expectFourthBlocked() {
    await tap(page, 'Add photo');
    const prompt = page.getByRole('dialog', { name: 'Photo limit reached' });
    await expect(prompt).toContainText('The free plan holds 3 photos per route.');
    await prompt.getByRole('button', { name: 'Close' }).click();
    await expect(prompt).toBeHidden();
  }

  await startDrive(page);
  await driveAlong(page, countryRoad().slice(0, 20));
  await tap(page, 'Stop');
  for (const count of [1, 2, 3]) {
    await addPhoto(page);
    await expect(page.getByRole('button', { name: `Photo 1 of ${count}`, exact: true })).toBeVisible();
  }
  await expectFourthBlocked();

  await tap(page, 'Save');
  await expect(page.getByRole('img', { name: /^Map of/ })).toBeVisible();
  await expectFourthBlocked();
  await expect.poll(async () => (await routesOnServer(phone))[0].photoKeys).toHaveLength(3);
});

for (const [name, interrupt] of Object.entries({
  async 'a pause'(page) {
    await tap(page, 'Pause');
    await expect(shown(page, 'Paused')).toBeVisible();
    await tap(page, 'Resume');
  },
  async 'a reload in mid-drive'(page) {
    await page.reload();
    await expect(page.getByText('Odomark was closed during this drive.')).toBeVisible();
  },
})) {
  test(`${name} keeps what was driven, and its gap counts as nothing`, async ({ user, openPhone }) => {
    const phone = await openPhone(user, withGeolocation);
    const { page } = phone;
    const fixes = countryRoad();
    const [before, after] = [fixes.slice(0, 20), fixes.slice(40)];
    const soFar = `${(routeFigures(cleanTrack([before])).distanceM / 1000).toFixed(2)} km`;

    await startDrive(page);
    await driveAlong(page, before);
    await expect(figure(page, 'Distance')).toHaveText(soFar);
    await interrupt(page);
    await expect(shown(page, 'Recording')).toBeVisible();
    await expect(figure(page, 'Distance')).toHaveText(soFar);
    await driveAlong(page, after);
    await stopAndSave(page, 'Two halves');

    const [route] = await routesOnServer(phone);
    const { polyline } = await user.call('getRoute', { params: { id: route.id } });
    expect(decodeTrack(polyline)).toEqual(cleanTrack([before, after]));
    expect(route.movingDurationS).toBe(76);
  });
}

test('a screen that crashes in mid-drive does not stop the recording', async ({ user, openPhone }) => {
  const phone = await openPhone(user, { ...withGeolocation, mayCrash: true });
  const { page } = phone;
  const fixes = countryRoad();
  await startDrive(page);
  await driveAlong(page, fixes.slice(0, 20));

  // With no number formatting, the next live figure throws as it is drawn.
  const fault = await page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const format = Object.getOwnPropertyDescriptor(prototype, 'format');
    delete prototype.format;
    return { mend: () => void Object.defineProperty(prototype, 'format', format) };
  });
  await driveAlong(page, fixes.slice(20, 40));
  await expect(page.getByRole('heading', { name: 'This screen hit a problem' })).toBeVisible();

  await fault.evaluate(({ mend }) => mend());
  await tap(page, 'Try again');
  await driveAlong(page, fixes.slice(40));
  await stopAndSave(page, 'Unbroken');

  const [route] = await routesOnServer(phone);
  const { polyline } = await user.call('getRoute', { params: { id: route.id } });
  expect(decodeTrack(polyline)).toEqual(cleanTrack([fixes]));
});

test('a stopped drive waits through a reload, offline, and is saved once', async ({ user, openPhone }) => {
  const phone = await openPhone(user, withGeolocation);
  const { page } = phone;
  await phone.setOffline(true);
  await startDrive(page);
  await driveAlong(page, countryRoad().slice(0, 20));
  await tap(page, 'Stop');
  await expect(page.getByRole('heading', { name: 'Save route' })).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Not saved yet')).toBeVisible();
  await tap(page, 'Save route');
  await tap(page, 'Save');
  await expect(shown(page, 'Pending')).toBeVisible();

  await page.reload();
  await openTab(page, 'Record');
  await expect(page.getByRole('button', { name: 'Start' })).toBeEnabled();
  await phone.setOffline(false);
  await expect.poll(() => routesOnServer(phone)).toHaveLength(1);
});

test('saving a short route asks first', async ({ user, openPhone }) => {
  const phone = await openPhone(user, withGeolocation);
  const { page } = phone;
  const question = page.getByRole('dialog', { name: 'Save this short route?' });
  await startDrive(page);
  await driveAlong(page, countryRoad().slice(0, 5));
  await tap(page, 'Stop');

  await tap(page, 'Save');
  await question.getByRole('button', { name: 'Cancel' }).click();
  await expect(question).toBeHidden();
  expect(await routesOnServer(phone)).toEqual([]);

  await tap(page, 'Save');
  await tap(page, 'Save anyway');
  await expect.poll(() => routesOnServer(phone)).toMatchObject([{ movingDurationS: 8 }]);
});

test('discarding asks first, and leaves nothing behind', async ({ user, openPhone }) => {
  const phone = await openPhone(user, withGeolocation);
  const { page } = phone;
  await startDrive(page);
  await driveAlong(page, countryRoad().slice(0, 5));
  await tap(page, 'Stop');
  await tap(page, 'Discard');
  await page
    .getByRole('dialog', { name: 'Discard this drive?' })
    .getByRole('button', { name: 'Discard' })
    .click();
  await expect(shown(page, 'Ready')).toBeVisible();

  await page.reload();
  await openTab(page, 'Record');
  await expect(shown(page, 'Ready')).toBeVisible();
  expect(await routesOnServer(phone)).toEqual([]);
});

test('the dev panel replays a drive through the Record screen', async ({ phone }) => {
  await phone.inDevPanel(async (panel) => {
    await panel.getByRole('radio', { name: '100' }).click();
    await panel.getByRole('button', { name: 'Replay a 2 km loop' }).click();
  });
  await startDrive(phone.page);
  await phone.inDevPanel((panel) => expect(panel.getByText('Finished a 2 km loop.')).toBeVisible());
  await stopAndSave(phone.page, 'Replayed');
  await expect(figure(phone.page, 'Distance')).toHaveText(/^(1\.9|2\.0)\skm$/);
});
