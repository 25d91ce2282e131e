import { expect, seedRoute, seedVehicle, test } from './support';

// A browser shows no keyboard, so a lower window stands for the room that one leaves.
const ABOVE_KEYBOARD = { width: 390, height: 420 };

test('Next moves through the typed fields in reading order', async ({ phone: { page } }) => {
  await page.getByRole('textbox', { name: 'Make' }).click();
  for (const name of ['Model', 'Name', 'Odometer', 'Year', 'Plate']) {
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name })).toBeFocused();
  }
});

test('the last field of a form does not offer Next', async ({ user, openPhone }) => {
  const { id: vehicleId } = await seedVehicle(user);
  const route = await seedRoute(user);
  const phone = await openPhone(user);
  const forms = {
    VehicleForm: { id: vehicleId },
    ExpenseForm: { vehicleId },
    MaintenanceForm: { vehicleId },
    DocumentForm: { vehicleId },
    RouteForm: { id: route.id },
  };
  for (const [screen, params] of Object.entries(forms)) {
    await phone.open(screen, params);
    const last = phone.page.getByRole('textbox').last();
    await expect(last).toBeVisible();
    await expect(last, screen).not.toHaveAttribute('enterkeyhint', 'next');
    await phone.page.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(last).toBeHidden();
  }
});

test('the focused field and Save stay in view when the keyboard takes the room', async ({
  phone: { page },
}) => {
  const plate = page.getByRole('textbox', { name: 'Plate' });
  await plate.click();
  await page.setViewportSize(ABOVE_KEYBOARD);
  await expect(plate).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});

test('a refused save brings the first problem into view', async ({ phone: { page } }) => {
  await page.setViewportSize(ABOVE_KEYBOARD);
  await page.getByRole('textbox', { name: 'Year' }).fill('1066');
  await page.getByRole('textbox', { name: 'Make' }).fill('Fiat');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a year between 1885 and 2100.')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Year' })).toBeFocused();
});
