import type { Page } from '@playwright/test';
import axeCore from 'axe-core';
import { expect, test } from '../support';
import { tour, unroll } from './tour';
import { viewsOf } from './views';

const CONTROLS = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);

async function seriousViolations(page: Page) {
  await page.evaluate(axeCore.source);
  const { violations } = await page.evaluate(() =>
    axe.run({ exclude: '#dev-handle' }, { resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

function smallTargets(page: Page) {
  return page.locator([...CONTROLS, 'input', 'textarea'].join()).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true], #dev-handle'))
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map(
        (control) =>
          `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
      ),
  );
}

test('the tour has a view of every screen', async ({ demo, phone }) => {
  const screens = () => phone.page.evaluate(() => odomark.stack().screens);
  await expect.poll(screens).toContain('Tabs');

  expect(new Set(viewsOf(demo).map(({ screen }) => screen))).toEqual(
    new Set(['SignIn', ...(await screens())]),
  );
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen passes axe-core and has 44-point targets in the ${colorScheme} theme`, async ({
    demo,
    openPhone,
  }) => {
    test.setTimeout(900_000);
    const phone = await openPhone(null, { colorScheme });

    await tour(phone, viewsOf(demo), async ({ name }) => {
      await unroll(phone);
      expect.soft(await seriousViolations(phone.page), `axe-core on ${name}`).toEqual([]);
      expect.soft(await smallTargets(phone.page), `small targets on ${name}`).toEqual([]);
    });
  });
}
