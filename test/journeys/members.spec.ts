import { button, choice, field, openTab, openVehicle, problemBeside, vehicleCard } from './pages/garage';
import { addMember, expect, seedExpense, seedVehicle, test } from './support';

test('Acceptance 9: Collaborator rights', async ({ user, server, openPhone }) => {
  await seedExpense(user, (await seedVehicle(user)).id, { amount: '17.25' });
  const driver = await server.signIn();
  const owner = await openPhone(user);
  await openVehicle(owner.page, 'Golf', 'Members');
  await button(owner.page, 'Invite someone').click();
  await field(owner.page, 'Username').fill('nobody.here');
  await button(owner.page, 'Send invitation').click();
  await expect(problemBeside(owner.page, 'Username')).toHaveText('Nobody has that username.');
  await field(owner.page, 'Username').fill(driver.username);
  await button(owner.page, 'Send invitation').click();
  await expect(owner.page.getByText('Places in use: 1 of 1')).toBeVisible();

  const member = await openPhone(driver);
  const { page } = member;
  await button(page, 'Accept').click();
  await expect(vehicleCard(page, 'Golf')).toContainText('Shared');
  await page.getByRole('tab', { name: 'Record' }).click();
  await expect(choice(page, 'Golf')).toBeChecked();
  await page.getByRole('tab', { name: 'Garage' }).click();
  await openVehicle(page, 'Golf');
  await expect(button(page, 'Leave this vehicle')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Expenses' })).toBeHidden();

  await button(owner.page, 'Change rights').click();
  await choice(owner.page, 'View').click();
  await button(owner.page, 'Save').click();
  await expect(owner.page.getByText('View records')).toBeVisible();

  await member.sync();
  await openTab(page, 'Expenses');
  await expect(button(page, /17\.25/)).toBeVisible();
  await expect(button(page, 'Add expense')).toBeHidden();
  await button(page, /17\.25/).click();
  await expect(page.getByRole('tab', { name: 'Expenses' })).toBeHidden();
  await expect(button(page, /^(Save|Delete)$/)).toHaveCount(0);
});

test('an invite link takes a place, survives sign-in, and the member can leave', async ({
  user,
  openPhone,
}) => {
  await seedVehicle(user);
  const owner = await openPhone(user);
  await openVehicle(owner.page, 'Golf', 'Members');
  await button(owner.page, 'Invite someone').click();
  await owner.page.getByRole('tab', { name: 'By link' }).click();
  await button(owner.page, 'Create and share link').click();
  const notice = owner.page.getByRole('status', { name: 'Dev notice' }).filter({ hasText: '/invite/' });
  const [path] = /\/invite\/\w+/.exec(await notice.innerText());
  await button(owner.page, 'Invite someone').click();
  await expect(button(owner.page, 'See Odomark GTR')).toBeVisible();

  const guest = await openPhone(null, { path });
  const { page } = guest;
  await guest.signIn(`guest-${user.id}@example.com`);
  await button(page, 'Accept').click();
  await expect(vehicleCard(page, 'Golf')).toBeVisible();
  await page.goto(path);
  await expect(page.getByText('the vehicle is in your Garage')).toBeVisible();
  await button(page, 'Go to Garage').click();
  await openVehicle(page, 'Golf');
  await button(page, 'Leave this vehicle').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave this vehicle' }).click();
  await expect(button(page, 'Add vehicle')).toBeVisible();
  await expect(vehicleCard(page, 'Golf')).toBeHidden();
});

test('a revoke takes the vehicle off the member’s phone', async ({ user, server, openPhone }) => {
  const editor = await server.signIn();
  await addMember(user, await seedVehicle(user), editor, { canRoute: false, recordsAccess: 'edit' });
  const [owner, member] = [await openPhone(user), await openPhone(editor)];
  await expect(vehicleCard(member.page, 'Golf')).toBeVisible();

  await openVehicle(owner.page, 'Golf', 'Members');
  await button(owner.page, 'Revoke').click();
  await owner.page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(owner.page.getByText('Share this vehicle')).toBeVisible();
  await member.sync();
  await expect(vehicleCard(member.page, 'Golf')).toBeHidden();
});

test('on a shared vehicle, each sees which expenses the other logged', async ({
  user,
  server,
  openPhone,
}) => {
  const partner = await server.signIn();
  const car = await seedVehicle(user);
  await addMember(user, car, partner, { canRoute: true, recordsAccess: 'edit' });
  await seedExpense(user, car.id, { amount: '11.00' });
  await seedExpense(partner, car.id, { amount: '22.00' });

  for (const [reader, other, own, theirs] of [
    [user, partner, /€11/, /€22/],
    [partner, user, /€22/, /€11/],
  ] as const) {
    const { page } = await openPhone(reader);
    await openVehicle(page, 'Golf', 'Expenses');
    await expect(button(page, theirs)).toContainText(`@${other.username}`);
    await expect(button(page, own)).not.toContainText('@');
  }
});
