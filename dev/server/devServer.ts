import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import {
  buildServer,
  createLogger,
  openServices,
  readSettings,
  startScheduler,
  type Environment,
  type Services,
} from '@odomark/backend';
import { createControls, registerControls, registerShop, type Controls } from './controls';
import { ensureDatabase } from './database';
import { startIdentityProvider, type IdentityProvider } from './identityProvider';
import { legalLinks, registerLegalPages } from './legalPages';
import { startMailCatcher, type CaughtMail, type MailCatcher } from './mailCatcher';
import { startStores, type Stores } from './stores/stores';

export interface DevServerOptions {
  /** 0 takes a free one. */
  port: number;
  databaseUrl: string;
  photoDir: string;
  /** Serves the local network, for a phone. Anyone on it can then read the sign-in codes. */
  lan?: boolean;
  /** Whether jobs run on their schedule, as they do unless this is false. */
  jobs?: boolean;
  /** Settings that replace the ones chosen here. */
  environment?: Environment;
  onMail?(mail: CaughtMail): void;
  onLog?(line: string): void;
}

export interface DevServer extends Controls {
  /** Without `/api`. */
  url: string;
  services: Services;
  mail: MailCatcher;
  provider: IdentityProvider;
  stores: Stores;
  close(): Promise<void>;
}

/** Every test and every account comes from one address, so the limits on rate are out of the way. */
export const DEV_ENVIRONMENT = {
  PUBLIC_URL: 'http://127.0.0.1',
  SESSION_SECRET: 'a secret for development and nothing else',
  MAIL_FROM: 'Odomark <hello@odomark.test>',
  LOG_LEVEL: 'warn',
  REQUESTS_PER_MINUTE: '100000000',
  CODES_PER_ADDRESS: '100000',
  CODES_PER_IP: '100000',
};

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('This computer is on no network that a phone could join.');
  return found.address;
}

/** The real server, with local stand-ins at the addresses of the outside services. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const closers: (() => unknown)[] = [];
  async function close(): Promise<void> {
    while (closers.length > 0) await closers.pop()?.();
  }

  try {
    const host = options.lan ? lanAddress() : '127.0.0.1';
    await ensureDatabase(options.databaseUrl);
    const [mail, provider, stores] = await Promise.all([
      startMailCatcher(options.onMail),
      startIdentityProvider(host),
      startStores(),
    ]);
    closers.push(mail.close, provider.close, stores.close);

    const settings = readSettings({
      ...DEV_ENVIRONMENT,
      ...provider.environment,
      ...stores.environment,
      DATABASE_URL: options.databaseUrl,
      PHOTO_DIR: options.photoDir,
      SMTP_URL: mail.url,
      ...options.environment,
    });
    const log = createLogger(settings.logLevel, options.onLog && { write: options.onLog });
    const services = await openServices(settings, log);
    closers.push(() => services.dataSource.destroy());
    if (options.jobs ?? true) closers.push((await startScheduler(services)).stop);

    const controls = createControls(services);
    const app = await buildServer(services);
    closers.push(() => app.close());
    registerControls(app, controls, mail);
    registerShop(app, stores);
    registerLegalPages(app);
    await app.listen({ port: options.port, host: options.lan ? '0.0.0.0' : host });
    // The port is known only now.
    settings.publicUrl = `http://${host}:${(app.server.address() as AddressInfo).port}`;
    Object.assign(settings, { ...legalLinks(settings.publicUrl), ...settings });
    return { ...controls, url: settings.publicUrl, services, mail, provider, stores, close };
  } catch (error) {
    await close();
    throw error;
  }
}
