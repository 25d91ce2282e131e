import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { EntryKind } from '@odomark/core';
import type { SaveOptions } from '../../../frontend/src/sync/actions/drafts';
import { deleteEntry, saveEntry, saveRoute } from '../../../frontend/src/sync/actions/entries';
import type { Engine } from '../../../frontend/src/sync/engine';
import { Sessions } from '../../../frontend/src/sync/session/sessions';
import type { TestServer } from '../../support';
import { Disk, Life } from './disk';
import { Line } from './line';
import { drive } from './samples';
import { Timers } from './timers';

export class Killed extends Error {}

/** The app's real data layer on a phone that a test controls. Each method returns once the app has come to rest. */
export class Phone {
  readonly disk = new Disk();
  readonly line: Line;
  clockErrorMs = 0;
  sessions: Sessions;
  private life = new Life();
  private timers = new Timers();
  private networkListeners = new Set<(online: boolean) => void>();

  constructor(private server: TestServer) {
    this.line = new Line(server.url);
  }

  static async signedIn(server: TestServer, email: string) {
    const phone = new Phone(server);
    await phone.launch();
    await phone.signIn(email);
    return phone;
  }

  get engine() {
    return this.sessions.engine;
  }

  get view() {
    return this.engine.view;
  }

  get attention() {
    return this.engine.queue.store.getState().held;
  }

  get killed() {
    return this.life.killed;
  }

  moveTo(server: TestServer) {
    this.server = server;
    this.line.leadTo(server.url);
  }

  /** Kills the app if it is running, and starts it. */
  async launch() {
    this.life.killed = true;
    const [life, timers, listeners] = [new Life(), new Timers(), new Set<(online: boolean) => void>()];
    [this.life, this.timers, this.networkListeners] = [life, timers, listeners];
    this.sessions = new Sessions({
      ...this.disk.servicesFor(life),
      api: this.line.apiFor(life),
      network: {
        watch: (listener) => {
          listeners.add(listener);
          listener(this.line.online);
          return () => listeners.delete(listener);
        },
      },
      time: { now: () => Date.now() + this.clockErrorMs, after: timers.after },
      newId: randomUUID,
      language: () => 'en',
    });
    await this.run(() => this.sessions.restore());
  }

  async signIn(email: string) {
    const { session } = await this.server.signIn(email);
    await this.run(() => this.sessions.signIn(session));
  }

  signOut() {
    return this.run(() => this.sessions.signOut());
  }

  async setOnline(online: boolean) {
    this.line.online = online;
    for (const listener of this.networkListeners) listener(online);
    await this.wait(0);
  }

  /** Lets this much time pass on the app's timers. */
  async wait(ms: number) {
    this.timers.advance(ms);
    do {
      await Promise.allSettled(this.line.inFlight);
      await setImmediate();
    } while (this.line.inFlight.size > 0 || this.timers.advance(0));
  }

  /** Throws `Killed` if the app died first. */
  async run<Result>(action: (engine: Engine) => Promise<Result>) {
    let finished = false;
    const outcome = action(this.engine).finally(() => (finished = true));
    outcome.catch(() => {});
    await this.wait(0);
    // A form waits a second for a slow reply, and sign-out two.
    if (!finished && !this.killed) await this.wait(2000);
    if (!finished) throw this.killed ? new Killed() : new Error('The action never finished.');
    return outcome;
  }

  /** Also reads every list from the disk. */
  sync() {
    void this.engine.exchange.sync();
    return this.run(({ view }) => view.load());
  }

  async add(kind: EntryKind, fields, segments = drive()) {
    const id = randomUUID();
    await this.run((engine) =>
      kind === 'routes' ? saveRoute(engine, id, fields, segments) : saveEntry(engine, kind, id, fields),
    );
    return id;
  }

  edit(kind: EntryKind, id: string, fields, options?: SaveOptions) {
    return this.run((engine) => saveEntry(engine, kind, id, fields, options));
  }

  delete(kind: EntryKind, id: string) {
    return this.run((engine) => deleteEntry(engine, kind, id));
  }
}
