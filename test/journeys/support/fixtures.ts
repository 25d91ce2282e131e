import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { seedDemo, type Demo } from '../../../dev/demo/seedDemo';
import { startTestServer, type TestServer, type TestUser } from '../../support';
import { startAppServer } from './appServer';
import { chromiumFor } from './chromium';
import { Phone } from './phone';

interface PhoneOptions extends BrowserContextOptions {
  /** Where the app is opened, as by a link. */
  path?: string;
  /** Runs before the app loads, to set a clock for example. */
  prepare?(page: Page): Promise<unknown>;
  /** For a journey that crashes a screen on purpose. */
  mayCrash?: boolean;
}

interface TestFixtures {
  /** A new account with a client for the API, to seed or check what the server holds. */
  user: TestUser;
  /** Opens the app on one more device, signed in unless `user` is null. */
  openPhone(user: TestUser | null, options?: PhoneOptions): Promise<Phone>;
  /** The phone of `user`, signed in. */
  phone: Phone;
}

interface WorkerFixtures {
  appUrl: string;
  server: TestServer;
  /** The demo account. The worker's tests share it, so they leave it as it is. */
  demo: Demo;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  appUrl: [
    async ({}, use) => {
      const appServer = await startAppServer();
      await use(appServer.url);
      appServer.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  launchOptions: [({ server }, use) => use(chromiumFor(server.url)), { scope: 'worker' }],

  demo: [async ({ server }, use) => use(await seedDemo(server)), { scope: 'worker' }],

  user: async ({ server }, use) => use(await server.signIn()),

  async openPhone({ browser, server, appUrl }, use) {
    const contexts = [];
    const uncaught = [];
    await use(async (user, { path = '/', prepare, mayCrash, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: appUrl, ...options });
      contexts.push(context);
      context.on('weberror', (failure) => uncaught.push(failure.error().stack || failure.error().message));
      context.on('console', (message) => {
        // React logs an error that it hands to a boundary, with its stack.
        const crashed = message.type() === 'error' && /\n\s+at /.test(message.text());
        if (crashed && !mayCrash) uncaught.push(message.text());
      });
      const phone = new Phone(await context.newPage(), user, server);
      await prepare?.(phone.page);
      await phone.page.goto(path);
      if (user) await phone.signIn(user.email);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },

  phone: async ({ openPhone, user }, use) => use(await openPhone(user)),
});
