import type { Locator, Page, Route } from '@playwright/test';
import type { TestServer, TestUser } from '../../support';
import { API_HOST } from './chromium';

/** In the page, from dev/app/remote.ts. */
declare const odomark: {
  signIn(email: string, code: string): Promise<void>;
  sync(): Promise<void>;
  openScreen(screen: string, params?: object): void;
  setOffline(offline: boolean): void;
};

const EVERY_API_REQUEST = `http://${API_HOST}/**`;

function disconnect(route: Route) {
  return route.abort('internetdisconnected');
}

/** One device: a browser profile of its own, with the app open in `page`. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly user: TestUser,
    private readonly server: TestServer,
  ) {}

  /** Signs in with a mailed code through the app's own store, without the screen. */
  async signIn(email: string) {
    await this.page.getByRole('textbox').first().waitFor();
    await this.server.guest.call('requestCode', { body: { email } });
    const code = this.server.mail.latest(email)?.code ?? '';
    await this.page.evaluate((login) => odomark.signIn(login.email, login.code), { email, code });
    await this.sync();
  }

  /** Sends what is queued and pulls what is new, as a return to the foreground does. */
  async sync() {
    await this.page.evaluate(() => odomark.sync());
  }

  /** Goes straight to a screen of the stack. */
  async open(screen: string, params?: object) {
    await this.page.evaluate((to) => odomark.openScreen(to.screen, to.params), { screen, params });
  }

  /** Aeroplane mode. The app itself still loads, as an installed one does. */
  async setOffline(offline: boolean) {
    const context = this.page.context();
    await (offline
      ? context.route(EVERY_API_REQUEST, disconnect)
      : context.unroute(EVERY_API_REQUEST, disconnect));
    await this.page.evaluate((on) => odomark.setOffline(on), offline);
  }

  /** `free` is a subscription that has just lapsed. */
  async setPlan(plan: 'gtr' | 'free') {
    await (plan === 'gtr' ? this.server.grantPlan(this.user.email) : this.server.lapsePlan(this.user.email));
    await this.sync();
  }

  async inDevPanel<Result>(act: (panel: Locator) => Promise<Result>) {
    await this.page.getByRole('button', { name: 'Open the dev panel' }).click();
    const panel = this.page.getByRole('dialog', { name: 'Dev panel' });
    const result = await act(panel);
    await panel.getByRole('button', { name: 'Close the dev panel' }).click();
    return result;
  }
}
