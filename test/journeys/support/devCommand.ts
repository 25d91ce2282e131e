import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { projectPath } from '../../../dev/launch/expo';

export async function holdPort(port = 0) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { port: server.address().port, release: () => once(server.close(), 'close') };
}

export async function unusedPorts(count: number) {
  const held = await Promise.all(Array.from({ length: count }, () => holdPort()));
  await Promise.all(held.map(({ release }) => release()));
  return held.map(({ port }) => port);
}

/** `npm run dev` in a process group of its own, as a terminal runs it. */
export function runDevCommand(flags: string[], environment: object) {
  const child = spawn('npm', ['run', '--silent', 'dev', '--', ...flags], {
    cwd: projectPath(''),
    env: { ...process.env, ...environment },
    detached: true,
  });
  const command = {
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    async pressCtrlC() {
      if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, 'SIGINT');
      await command.exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (command.output += text));
  return command;
}
