import { decodeTrack, distanceM } from '@odomark/core';
import type { Page } from '@playwright/test';
import { button, choice, field } from './pages/garage';
import { befriend, expect, seedDocument, seedExpense, seedRoute, seedVehicle, test } from './support';

async function openFeed(page: Page) {
  await page.getByRole('tab', { name: 'Routes' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
}

async function openFriends(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, /^Friends/).click();
}

test('Acceptance 6: Protection', async ({ user, server, openPhone }) => {
  const route = await seedRoute(user, { title: 'Coast road' });
  const owner = await openPhone(user);
  await owner.open('RouteForm', { id: route.id });
  await choice(owner.page, 'Public').last().click();
  await expect(owner.page.getByRole('switch', { name: 'Route protection' })).toBeChecked();
  await expect(choice(owner.page, '300 m')).toBeChecked();
  await button(owner.page, 'Save').click();
  await expect.poll(async () => (await user.call('getRoute', { params: route })).visibility).toBe('public');

  const { page } = await openPhone(await server.signIn());
  await button(page, 'Close').click();
  await openFeed(page);
  const served = page.waitForResponse(
    (response) => response.url().endsWith(`/routes/${route.id}`) && response.status() === 200,
  );
  await button(page, /Coast road/).click();
  await expect(page.getByText('The start and end of this route are hidden.')).toBeVisible();

  const seen = decodeTrack((await (await served).json()).polyline).flat();
  const driven = decodeTrack((await user.call('getRoute', { params: route })).polyline).flat();
  expect(distanceM(seen[0], driven[0])).toBeGreaterThan(300);
  expect(distanceM(seen.at(-1), driven.at(-1))).toBeGreaterThan(300);
});

test('Acceptance 8: Private records', async ({ user, server, openPhone }) => {
  const car = await seedVehicle(user, { profileVisibility: 'public', plate: 'OD 123' });
  await Promise.all([seedExpense(user, car.id), seedDocument(user, car.id)]);
  const friend = await server.signIn();
  await befriend(friend, user);

  const { page } = await openPhone(friend);
  await button(page, 'Close').click();
  await openFriends(page);
  await button(page, new RegExp(user.username)).click();
  await button(page, /Golf/).click();
  await expect(page.getByText('Odometer', { exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: /Expenses|Documents/ })).toHaveCount(0);
  await expect(page.getByText('OD 123')).toHaveCount(0);
});

test('two people become friends, and an unfriend clears the route from the other phone', async ({
  user,
  server,
  openPhone,
}) => {
  const other = await server.signIn();
  await Promise.all([
    seedVehicle(user),
    seedVehicle(other),
    seedRoute(other, { title: 'Lake loop', visibility: 'friends' }),
  ]);
  const [asking, asked] = [await openPhone(user), await openPhone(other)];

  await openFriends(asking.page);
  await field(asking.page, 'Find by username').fill(` @${other.username.toUpperCase()}`);
  await button(asking.page, 'Add friend').click();
  await expect(button(asking.page, 'Cancel request')).toBeVisible();

  await asked.sync();
  await expect(asked.page.getByRole('tab', { name: 'Profile' })).toContainText('1');
  await openFriends(asked.page);
  await button(asked.page, 'Accept').click();
  await expect(button(asked.page, 'Unfriend')).toBeVisible();

  await button(asking.page, 'Back').click();
  await openFeed(asking.page);
  await choice(asking.page, 'Friends').click();
  await button(asking.page, 'Like, 0 likes').click();
  await expect(button(asking.page, 'Unlike, 1 like')).toBeVisible();
  await button(asking.page, /Lake loop/).click();
  await expect(asking.page.getByRole('heading', { name: 'Lake loop' })).toBeVisible();

  await button(asked.page, 'Unfriend').click();
  await button(asked.page, 'Remove friend').click();
  await expect(asked.page.getByText('No friends yet')).toBeVisible();
  await asking.sync();
  await expect(asking.page.getByText('Not available')).toBeVisible();
  await expect(asking.page.getByText('Lake loop')).toHaveCount(0);
});

test('a route is reported, and its author blocked and unblocked', async ({ user, server, openPhone }) => {
  const author = await server.signIn();
  await Promise.all([
    seedVehicle(user),
    seedRoute(author, { title: 'Ring road race', visibility: 'public' }),
  ]);
  const { page } = await openPhone(user);
  await openFeed(page);
  await button(page, /Ring road race/).click();

  await button(page, 'Report or block').click();
  await button(page, 'Report this route').click();
  await page.getByRole('button', { name: 'Reason' }).click();
  await choice(page, 'Dangerous driving').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();
  expect(await server.query('SELECT reason FROM reports WHERE reporter_id = $1', [user.id])).toEqual([
    { reason: 'dangerous' },
  ]);

  await button(page, 'Report or block').click();
  await button(page, `Block ${author.username}`).click();
  await button(page, 'Block').click();
  await expect(page.getByText('Ring road race')).toHaveCount(0);

  await openFriends(page);
  await button(page, 'Unblock').click();
  await expect(button(page, 'Unblock')).toBeHidden();
});

test('the feed says when it is offline, and comes back with the connection', async ({ user, openPhone }) => {
  await seedVehicle(user);
  const phone = await openPhone(user);
  const { page } = phone;
  await phone.setOffline(true);
  await openFeed(page);
  await choice(page, 'Friends').click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
  await phone.setOffline(false);
  await expect(page.getByText('Nothing shared yet')).toBeVisible();
});

test('Friends asks a new user for a name, until they have chosen one', async ({ phone: { page, user } }) => {
  const username = user.username.replace('driver', 'rider');
  await button(page, 'Close').click();
  await openFriends(page);
  await button(page, 'Choose a username').click();
  await field(page, 'Username').fill(username);
  await button(page, 'Save').click();

  await expect(page.getByText(`tell your friends yours: ${username}`)).toBeVisible();
  await expect(page.getByText('Choose a username')).toBeHidden();
});
