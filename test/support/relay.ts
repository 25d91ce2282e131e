import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const POSTGRES_PORT = 5432;

interface Relay {
  /** The target's address, by way of the relay. */
  url: string;
  /** Drops every connection and refuses new ones. */
  cut(): void;
  mend(): void;
  close(): Promise<void>;
}

/** A TCP proxy on loopback, so that a test can take a service away from one server without stopping it. */
export async function startRelay(targetUrl: string, dial?: () => Socket): Promise<Relay> {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  const server = createServer({ noDelay: true }, (socket) => {
    if (isCut) return void socket.resetAndDestroy();
    sockets.add(socket);
    const target =
      dial?.() ?? connect({ host: hostname, port: Number(port || POSTGRES_PORT), noDelay: true });
    pipeline(socket, target, socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function cut(): void {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${(server.address() as AddressInfo).port}` })
      .href,
    cut,
    mend() {
      isCut = false;
    },
    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
