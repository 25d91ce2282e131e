import { join } from 'node:path';
import { projectPath } from '../../../dev/launch/expo';
import { expect, test } from '../support';
import { tour, unroll } from './tour';
import { viewsOf } from './views';

const FOLDER = process.env.SCREENSHOT_DIR || projectPath('screenshots');
const WANTED = new RegExp(process.env.SCREENS ?? '');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const LOCALES = { en: 'en-IE', de: 'de-DE' };

for (const colorScheme of ['light', 'dark'] as const) {
  for (const viewport of VIEWPORTS) {
    for (const [language, locale] of Object.entries(LOCALES)) {
      const variant = `${colorScheme}-${viewport.width}-${language}`;

      test(variant, async ({ demo, openPhone }) => {
        test.setTimeout(900_000);
        const views = viewsOf(demo).filter(({ name }) => WANTED.test(name));
        expect(views.length, 'screens that match SCREENS').toBeGreaterThan(0);
        const phone = await openPhone(null, { colorScheme, viewport, locale, deviceScaleFactor: 2 });
        const save = (name) =>
          phone.page.screenshot({
            path: join(FOLDER, variant, `${name}.png`),
            style: '#dev-handle { display: none }',
          });

        await tour(phone, views, async ({ name }) => {
          await save(name);
          if (await unroll(phone)) await save(`${name}.whole`);
        });
      });
    }
  }
}
