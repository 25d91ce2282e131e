import { once } from 'node:events';
import { createReadStream, existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';

const TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

/** The file of the build at this address. Any other address is a link into the app. */
function builtFile(url: string) {
  const folder = process.env.WEB_BUILD!;
  const file = join(folder, new URL(url, 'http://localhost').pathname);
  return extname(file) && existsSync(file) ? file : join(folder, 'index.html');
}

export async function startAppServer() {
  const server = createServer((request, response) => {
    const file = builtFile(request.url ?? '/');
    response.setHeader('content-type', TYPES[extname(file)] ?? 'application/octet-stream');
    createReadStream(file).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
