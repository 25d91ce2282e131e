import type { Page } from '@playwright/test';
import axeCore from 'axe-core';
import { expect } from '../support';
import { test, unroll } from './tour';
import { demoViews } from './views';

const CONTROLS = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);

/** axe-core passes over text beneath another box, even a clear one, and would judge screens that are covered. */
function hideWhatIsUnseen() {
  const clear = [...document.querySelectorAll('div:empty')].filter(
    (box) => getComputedStyle(box).backgroundColor === 'rgba(0, 0, 0, 0)',
  );
  const covered = document.querySelectorAll('[aria-hidden=true]:has([role=heading])');
  for (const { style } of [...clear, ...covered]) style.visibility = 'hidden';
}

async function seriousViolations(page: Page) {
  await page.evaluate(axeCore.source);
  await page.evaluate(hideWhatIsUnseen);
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

  expect(new Set(demoViews(demo).map(({ screen }) => screen))).toEqual(new Set(await screens()));
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen passes axe-core and has 44-point targets in the ${colorScheme} theme`, ({ tour }) =>
    tour({ colorScheme }, async (phone, name) => {
      await unroll(phone);
      expect.soft(await seriousViolations(phone.page), `axe-core on ${name}`).toEqual([]);
      expect.soft(await smallTargets(phone.page), `small targets on ${name}`).toEqual([]);
    }));
}

test('the checks notice faint text and a small target', async ({ phone: { page } }) => {
  await page
    .getByRole('heading', { name: 'Add vehicle' })
    .evaluate(({ style }) => (style.color = 'lightgrey'));
  await page.getByRole('textbox', { name: 'Make' }).evaluate(({ style }) => (style.maxHeight = '40px'));

  expect(await seriousViolations(page)).toEqual([expect.stringMatching(/^color-contrast/)]);
  expect(await smallTargets(page)).toEqual([expect.stringMatching(/^Make: \d+x40$/)]);
});
