import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** A build holds the server's address. Chromium maps this one to a free port, so one build serves every run. */
export const API_HOST = 'api.localhost';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = NAMES.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to the program.');
  return found;
}

/** Launch options for a Chromium that reaches this computer and nothing else. */
export function chromiumFor(serverUrl: string) {
  const rules = [
    `MAP ${API_HOST} ${new URL(serverUrl).host}`,
    'MAP * ~NOTFOUND',
    'EXCLUDE 127.0.0.1',
    'EXCLUDE localhost',
  ];
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${rules.join(',')}`,
      '--no-proxy-server',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
    ],
  };
}
