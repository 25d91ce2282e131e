import type { Page } from '@playwright/test';

/** Picks a picture of the screen itself from the library. */
export async function addPhoto(page: Page) {
  const buffer = await page.screenshot({ type: 'jpeg' });
  await page.getByRole('button', { name: 'Add photo' }).click();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await choosing).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
