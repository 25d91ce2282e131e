import type { Fix } from '@odomark/core';
import { expect, type Page } from '@playwright/test';
import type { Phone } from '../support';

/** Options for `openPhone`. The browser dates each position as the test says, so a drive takes no real time. */
export const withGeolocation = {
  permissions: ['geolocation'],
  prepare: (page: Page) =>
    page.addInitScript(() => {
      Object.defineProperty(GeolocationPosition.prototype, 'timestamp', {
        get: () => (globalThis.lastReadFix = globalThis.fixTime ?? NaN),
      });
    }),
};

/** Moves the browser's geolocation from fix to fix, each time that the app has read the last. */
export async function driveAlong(page: Page, fixes: readonly Fix[]) {
  const devTools = await page.context().newCDPSession(page);
  for (const { lat, lon, alt, t, accuracyM, speedMps } of fixes) {
    await page.evaluate((time) => (globalThis.fixTime = time), t);
    const position = { latitude: lat, longitude: lon, altitude: alt, accuracy: accuracyM, speed: speedMps };
    await devTools.send('Emulation.setGeolocationOverride', position);
    await page.waitForFunction((time) => globalThis.lastReadFix === time, t);
  }
}

export function tap(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: 'Record' | 'Routes') {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** The value beneath a label, on a tile or a card. */
export function figure(page: Page, label: string) {
  return shown(page, label).locator('xpath=following::*[1]');
}

export async function startDrive(page: Page) {
  await openTab(page, 'Record');
  await tap(page, 'Start');
  await expect(shown(page, 'Recording')).toBeVisible();
}

export async function stopAndSave(page: Page, title: string) {
  await tap(page, 'Stop');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await tap(page, 'Save');
  await expect(page.getByRole('img', { name: `Map of ${title}` })).toBeVisible();
}

/** The user's routes as the server holds them, once the phone has sent everything. */
export async function routesOnServer(phone: Phone) {
  await phone.sync();
  const { items } = await phone.user.call('pull', { query: {} });
  return items.flatMap((item) => (item.kind === 'routes' && item.row ? [item.row] : []));
}
