import type { Page } from '@playwright/test';
import { DEMO_EMAIL } from '../../../dev/demo/login';
import { expect, type Phone } from '../support';
import { translate } from './steps';
import type { View } from './views';

const TALLEST_PX = 2000;

/** Waits until nothing loads or moves. A screen that never rests, as in a drive, is taken as it is. */
async function settle(phone: Phone) {
  const { page } = phone;
  await expect(page.getByRole('progressbar', { name: await translate(phone, 'common.loading') })).toHaveCount(
    0,
  );
  await page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; stillFrames < 20 && frame < 90; frame += 1, stillFrames += 1) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

function hiddenByScrolling(page: Page) {
  return page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/** Makes the phone tall enough to show what it would scroll. Tells whether there was any. */
export async function unroll(phone: Phone) {
  const { width, height } = phone.page.viewportSize();
  const hidden = await hiddenByScrolling(phone.page);
  if (hidden === 0) return false;
  await phone.page.setViewportSize({ width, height: Math.min(TALLEST_PX, height + hidden) });
  await settle(phone);
  return true;
}

/** Shows each view in turn on a phone that starts signed out. One that fails does not stop the rest. */
export async function tour(phone: Phone, views: View[], look: (view: View) => Promise<unknown>) {
  const size = phone.page.viewportSize();
  let signedIn = false;

  async function show(view: View) {
    await phone.page.setViewportSize(size);
    await phone.page.goto('/');
    if (view.screen !== 'SignIn') {
      if (!signedIn) await phone.signIn(DEMO_EMAIL);
      signedIn = true;
      await (view.reach ? view.reach(phone) : phone.open(view.screen, view.params));
    }
    await phone.page.getByRole('heading').first().waitFor();
    await view.act?.(phone);
    await expect.poll(() => phone.page.evaluate(() => odomark.stack().shown)).toBe(view.screen);
    await settle(phone);
    await look(view);
  }

  for (const view of views) await expect.soft(show(view), view.name).resolves.toBeUndefined();
}
