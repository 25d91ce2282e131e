import { HOUR_MS, plusDays, plusMonths } from '@odomark/core';
import {
  button,
  deleteOpenRecord,
  field,
  fillIn,
  openVehicle,
  problemBeside,
  saveForm,
} from './pages/garage';
import { expect, seedDocument, seedVehicle, test } from './support';

/** A zone in which it is now about noon, so that no test meets midnight. */
function atNoon() {
  const hoursAhead = 12 - new Date().getUTCHours();
  const timezoneId = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
  const today = new Date(Date.now() + hoursAhead * HOUR_MS).toISOString().slice(0, 10);
  return { timezoneId, inDays: (days) => plusDays(today, days) };
}

function reminders(panel) {
  return panel.getByRole('group', { name: 'Reminders' }).getByRole('button');
}

function expectReminders(phone, expected) {
  return phone.inDevPanel((panel) => expect(reminders(panel)).toHaveText(expected));
}

function setPermission(phone, name) {
  return phone.inDevPanel((panel) =>
    panel.getByRole('radiogroup', { name: 'Notification permission' }).getByRole('radio', { name }).click(),
  );
}

test('Acceptance 10: Reminder', async ({ user, openPhone }) => {
  const { timezoneId, inDays } = atNoon();
  await seedVehicle(user);
  const phone = await openPhone(user, { timezoneId });
  const { page } = phone;

  await openVehicle(page, 'Golf', 'Documents');
  await button(page, 'Add document').click();
  await fillIn(page, { Provider: 'Harbour Mutual', 'Expiry date': inDays(8) });
  await page.getByRole('checkbox', { name: '30 days' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['7 days']);
  await saveForm(page);
  await expectReminders(phone, [`${inDays(1)} 09:00 · Insurance expires in 7 days`]);

  await button(page, /Harbour Mutual/).click();
  await deleteOpenRecord(page);
  await expectReminders(phone, []);
});

test('dates and lead times are checked, and an edit moves the reminders', async ({ user, openPhone }) => {
  const { timezoneId, inDays } = atNoon();
  const car = await seedVehicle(user);
  await seedDocument(user, car.id, { provider: 'Harbour Mutual', reminderDaysBefore: [7] });
  const phone = await openPhone(user, { timezoneId });
  const { page } = phone;
  await setPermission(phone, 'granted');
  await openVehicle(page, 'Golf', 'Documents');
  await button(page, /Harbour Mutual/).click();

  await fillIn(page, { 'Start date': inDays(2), 'Expiry date': inDays(1) });
  await button(page, 'Save').click();
  await expect(problemBeside(page, 'Start date')).toContainText('cannot be in the future');
  await expect(problemBeside(page, 'Expiry date')).toContainText('cannot be before the start date');
  await fillIn(page, { 'Start date': inDays(0), 'Expiry date': inDays(50), 'Another lead time': 400 });
  await button(page, 'Save').click();
  await expect(problemBeside(page, 'Another lead time')).toContainText('from 0 to 365');
  await fillIn(page, { 'Another lead time': 45 });
  await saveForm(page);

  await expectReminders(phone, [
    `${inDays(5)} 09:00 · Insurance expires in 45 days`,
    `${inDays(43)} 09:00 · Insurance expires in 7 days`,
  ]);
});

test('a tap opens the document, and renewing it early moves its reminders on a year', async ({
  user,
  openPhone,
}) => {
  const { timezoneId, inDays } = atNoon();
  const car = await seedVehicle(user);
  const phone = await openPhone(user, { timezoneId });
  const { page } = phone;
  await setPermission(phone, 'granted');
  await seedDocument(user, car.id, {
    provider: 'Harbour Mutual',
    expiryDate: inDays(20),
    reminderDaysBefore: [7],
  });
  await phone.sync();

  await phone.inDevPanel((panel) => reminders(panel).click());
  await expect(field(page, 'Provider')).toHaveValue('Harbour Mutual');
  await button(page, 'Renew').click();
  const nextExpiry = plusDays(plusMonths(inDays(21), 12), -1);
  await expect(field(page, 'Expiry date')).toHaveValue(nextExpiry);
  await saveForm(page);

  await expectReminders(phone, [`${plusDays(nextExpiry, -7)} 09:00 · Insurance expires in 7 days`]);
  await expect(button(page, /In 20 days/)).toBeHidden();
  await openVehicle(page, 'Golf', 'Documents');
  await expect(button(page, /Harbour Mutual/)).toHaveText([/Valid/, /Renewed/]);
});

test('with notifications denied, a banner lists what is overdue or due within 30 days', async ({
  user,
  openPhone,
}) => {
  const { timezoneId, inDays } = atNoon();
  const car = await seedVehicle(user);
  await seedDocument(user, car.id, { expiryDate: inDays(30) });
  await seedDocument(user, car.id, { type: 'inspection', expiryDate: inDays(-2) });
  await seedDocument(user, car.id, { type: 'other', provider: 'Parking permit', expiryDate: inDays(31) });
  const phone = await openPhone(user, { timezoneId });
  const { page } = phone;

  await setPermission(phone, 'denied');

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(button(page, /Golf · /)).toHaveText([/Inspection.*Expired/, /Insurance.*In 30 days/]);
  await button(page, 'Open Settings').click();
  await expect(page.getByRole('status', { name: 'Dev notice' })).toContainText('Settings');

  await setPermission(phone, 'granted');
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await expectReminders(phone, [
    /Parking permit expires in 30 days/,
    /Insurance expires in 7/,
    /Parking permit expires in 7/,
  ]);
});

test('a document that expires too soon for its reminders says so', async ({ user, openPhone }) => {
  const { timezoneId, inDays } = atNoon();
  await seedVehicle(user);
  const { page } = await openPhone(user, { timezoneId });
  const notice = page.getByText('The chosen reminders are already past.');

  await openVehicle(page, 'Golf', 'Documents');
  await button(page, 'Add document').click();
  await fillIn(page, { 'Expiry date': inDays(7) });
  await expect(notice).toBeVisible();
  await fillIn(page, { 'Another lead time': 6 });
  await expect(notice).toBeHidden();
});
