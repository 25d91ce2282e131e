import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { projectPath, runExpo } from '../../../dev/launch/expo';
import { API_HOST } from './chromium';

/** Builds the dev app for the browser. A folder named in WEB_BUILD is kept, and reused while it holds a build. */
export default async function exportApp() {
  const kept = process.env.WEB_BUILD;
  const folder = kept ? resolve(kept) : await mkdtemp(join(tmpdir(), 'odomark-web-'));
  process.env.WEB_BUILD = folder;
  if (!existsSync(join(folder, 'index.html'))) {
    await runExpo(projectPath('dev'), ['export', '--platform', 'web', '--output-dir', folder], {
      EXPO_PUBLIC_API_URL: `http://${API_HOST}`,
    });
  }
  return async () => {
    if (!kept) await rm(folder, { recursive: true, force: true });
  };
}
