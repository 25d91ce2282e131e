import { expect, type Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function choice(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

/** The message in the same frame as a field: the innermost one that holds both, and no other field. */
export function problemBeside(page: Page, label: string) {
  const frames = page
    .locator('div')
    .filter({ has: field(page, label) })
    .filter({ has: page.getByRole('alert') });
  return frames
    .last()
    .filter({ hasNot: page.getByRole('textbox').nth(1) })
    .getByRole('alert');
}

/** Types into fields by their labels, passing over those with no value. */
export async function fillIn(page: Page, values: Record<string, string | number | undefined>) {
  for (const [label, value] of Object.entries(values)) {
    if (value !== undefined) await field(page, label).fill(String(value));
  }
}

export async function saveForm(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function deleteOpenRecord(page: Page) {
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('tablist', { name: 'Vehicle sections' })).toBeVisible();
}

interface NewVehicle {
  name: string;
  make?: string;
  model?: string;
  odometer?: string | number;
  fuel?: string;
}

/** From the Garage, or from the form that a first launch opens. Ends in the Garage. */
export async function addVehicle(page: Page, { name, make, model, odometer, fuel }: NewVehicle) {
  await field(page, 'Name').or(button(page, 'Add vehicle')).waitFor();
  if (!(await field(page, 'Name').isVisible())) await button(page, 'Add vehicle').click();
  await fillIn(page, { Name: name, Make: make, Model: model, Odometer: odometer });
  if (fuel) await choice(page, fuel).click();
  await saveForm(page);
}

export function vehicleCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** From the Garage. */
export async function openVehicle(page: Page, name: string, tab?: string) {
  await vehicleCard(page, name).getByRole('button').first().click();
  if (tab) await openTab(page, tab);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tablist', { name: 'Vehicle sections' }).getByRole('tab', { name }).click();
}

type FillUp = Partial<Record<'odometer' | 'quantity' | 'total' | 'date' | 'station', string | number>> & {
  partial?: boolean;
  afterMissed?: boolean;
};

/** From a vehicle's Expenses, or from a Garage with one vehicle. Ends where it began. */
export async function addFillUp(
  page: Page,
  { odometer, quantity, total = 60, date, station, ...fill }: FillUp,
) {
  await button(page, /^(Add expense|Fill up: .*)$/).click();
  await fillIn(page, { Odometer: odometer, Date: date, Quantity: quantity, Total: total, Station: station });
  if (fill.partial) await page.getByRole('switch', { name: 'Full tank' }).click();
  if (fill.afterMissed) await page.getByRole('switch', { name: 'I missed a fill-up' }).click();
  await saveForm(page);
}
