import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { EXPO_CLI, EXPO_ENVIRONMENT, projectPath } from './expo';

interface BundlerOptions {
  port: number;
  lan: boolean;
  /** Without one, the app runs on the in-memory server. */
  serverUrl?: string;
}

export function startBundler({ port, lan, serverUrl = '' }: BundlerOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, 'start', '--port', String(port), lan ? '--lan' : '--localhost'], {
    cwd: projectPath('dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: serverUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function untilServing(port: number): Promise<void> {
  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => null))) await sleep(200);
}
