import type { BrowserContextOptions, Page } from '@playwright/test';
import { test as base, expect, seedVehicle, type Phone } from '../support';
import { translate } from './steps';
import { SIGNED_OUT_VIEWS, demoViews, newcomerViews, type View } from './views';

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

async function show(phone: Phone, view: View) {
  await phone.page.goto('/');
  if (view.reach) await view.reach(phone);
  else if (phone.user) await phone.open(view.screen, view.params);
  await expect.poll(() => phone.page.evaluate(() => odomark.stack().shown)).toBe(view.screen);
  await view.act?.(phone);
  await settle(phone);
}

interface Tour {
  /** Shows each view whose name matches, on phones with these options. One that fails does not stop the rest. */
  tour(
    options: BrowserContextOptions,
    look: (phone: Phone, name: string) => Promise<unknown>,
    only?: RegExp,
  ): Promise<void>;
}

export const test = base.extend<Tour>({
  async tour({ server, demo, user, openPhone }, use, testInfo) {
    testInfo.setTimeout(900_000);
    const legs = [
      [null, SIGNED_OUT_VIEWS],
      [user, newcomerViews((await seedVehicle(user)).id)],
      [await server.signIn(demo.email), demoViews(demo)],
    ];
    await use(async (options, look, only = /./) => {
      let shown = 0;
      for (const [account, views] of legs) {
        const phone = await openPhone(account, options);
        const size = phone.page.viewportSize();
        for (const view of views.filter(({ name }) => only.test(name))) {
          const visit = show(phone, view).then(() => look(phone, view.name));
          await expect.soft(visit, view.name).resolves.toBeUndefined();
          await phone.page.setViewportSize(size);
          shown += 1;
        }
      }
      expect(shown, `views that match ${only}`).toBeGreaterThan(0);
    });
  },
});
