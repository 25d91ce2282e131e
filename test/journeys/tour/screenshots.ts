import { join } from 'node:path';
import { projectPath } from '../../../dev/launch/expo';
import { test, unroll } from './tour';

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

      const save = (page, name) =>
        page.screenshot({
          path: join(FOLDER, variant, `${name}.png`),
          style: '#dev-handle { display: none }',
        });

      test(variant, ({ tour }) =>
        tour(
          { colorScheme, viewport, locale, deviceScaleFactor: 2 },
          async (phone, name) => {
            await save(phone.page, name);
            if (await unroll(phone)) await save(phone.page, `${name}.whole`);
          },
          WANTED,
        ),
      );
    }
  }
}
