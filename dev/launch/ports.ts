import { once } from 'node:events';
import { createServer } from 'node:net';

/** The port in this setting, or its default, once it is known to be free. */
export async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${setting} must be a port number, such as ${usual}.`);
  }
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is taken. Stop what uses it, or set ${setting} to another.`);
  });
  await once(probe.close(), 'close');
  return port;
}
