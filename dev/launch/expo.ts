import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** With these, Expo's commands need no network. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function projectPath(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url).href);
}

/** Runs an Expo command to its end. A failure carries what it printed. */
export async function runExpo(folder: string, args: string[], environment: object = {}): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: folder,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1', NODE_ENV: 'production', ...environment },
  });
}
