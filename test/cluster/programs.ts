import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';

// What these helpers make lasts until the end of the test that called them.

export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'odomark-cluster-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts a program from PATH and waits until `probe` stops throwing. */
export async function startProgram(
  name: string,
  flags: string[],
  folder: string,
  probe: () => Promise<unknown>,
): Promise<void> {
  const child = spawn(name, flags, {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder, TMPDIR: folder },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  await once(child, 'spawn').catch(() => Promise.reject(new Error(`This test needs ${name} on PATH.`)));
  const gone = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await gone;
  });
  await Promise.race([
    vi.waitFor(probe, { timeout: 120_000, interval: 250 }),
    gone.then(() => Promise.reject(new Error(`${name} stopped:\n${output}`))),
  ]);
}
