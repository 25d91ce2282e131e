import {
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
  type Session,
} from '@odomark/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { openEngine, type Engine } from '../engine';
import { waitAtMost, type Environment } from '../environment';
import { onDisk, parseStored } from '../storage/values';
import { Clock } from './clock';
import { Connection, callerOf } from './connection';
import { eraseAccount, forgetAccounts } from './forget';

const EXPIRED_KEY = 'expired-sign-in';
const GOODBYE_WAIT_MS = 2000;

const expiredSchema = z.object({ userId: z.string(), email: z.string().nullable(), unsent: z.int() });

export interface SessionState {
  status: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  /** The sign-in that ended by itself. Its data stays until that account, or another, signs in. */
  expired: z.infer<typeof expiredSchema> | null;
  /** The sign-in that has just happened created the account. */
  newAccount: boolean;
  engine: Engine | null;
}

export const STARTING: SessionState = { status: 'starting', expired: null, newAccount: false, engine: null };

/** Who is signed in on this phone. It opens an engine for them, and clears up after them. */
export class Sessions {
  readonly store = createStore(() => STARTING);
  readonly clock: Clock;
  private readonly lock = new Mutex();
  private foreground = true;
  private holds = 0;
  private heldExpiry: (() => void) | undefined;

  constructor(private readonly env: Environment) {
    this.clock = new Clock(env);
  }

  get engine(): Engine | null {
    return this.store.getState().engine;
  }

  /** Needs no network. */
  async restore(): Promise<void> {
    await this.lock
      .runExclusive(() => this.resume())
      .catch(() => this.store.setState({ status: 'unreadable' }));
  }

  /** A call that needs no sign-in. */
  call<Name extends EndpointName>(name: Name, input: EndpointInput<Name>): Promise<EndpointReply<Name>> {
    return this.env.api.call(name, input, callerOf(this.env, this.clock));
  }

  signIn({ newAccount, ...session }: Session): Promise<void> {
    return this.lock.runExclusive(async () => {
      await this.engine?.close();
      await forgetAccounts(this.env, session.user.id);
      await onDisk(this.env.secret.write(JSON.stringify(session)));
      await onDisk(this.env.keyValue.removeMany([EXPIRED_KEY]));
      await this.open(session, newAccount);
    });
  }

  async signOut(): Promise<void> {
    const { engine } = this;
    if (!engine) return;
    engine.exchange.stop();
    if (engine.exchange.online) {
      await waitAtMost(this.env.time, GOODBYE_WAIT_MS, engine.connection.call('signOut', {}));
    }
    await this.leave(engine, () => forgetAccounts(this.env));
  }

  async deleteAccount(engine: Engine): Promise<void> {
    await engine.connection.call('deleteAccount', {});
    await this.leave(engine, () => eraseAccount(engine.storage));
  }

  setForeground(active: boolean): void {
    this.foreground = active;
    this.engine?.exchange.setForeground(active);
  }

  /** Until released, a sign-in that ends leaves its engine open to take writes. Returns the release. */
  hold(): () => void {
    this.holds += 1;
    return () => {
      this.holds -= 1;
      this.expireUnlessHeld();
    };
  }

  private expireUnlessHeld(): void {
    if (this.holds > 0) return;
    this.heldExpiry?.();
    this.heldExpiry = undefined;
  }

  private async resume(): Promise<void> {
    const [secret, [expiredText]] = await Promise.all([
      this.env.secret.read(),
      this.env.keyValue.getMany([EXPIRED_KEY]),
      this.clock.restore(),
    ]);
    const session = parseStored(endpoints.signIn.reply, secret);
    if (session) return this.open(session);

    const expired = parseStored(expiredSchema, expiredText) ?? null;
    // Finishes a sign-out that a kill cut short.
    await forgetAccounts(this.env, expired?.userId);
    this.store.setState({ status: 'signedOut', expired });
  }

  private async open(session: Session, newAccount = false): Promise<void> {
    // With no room to note these, the app carries on from memory and at worst asks for a sign-in again.
    const whileCurrent = (task: (engine: Engine) => Promise<void>): Promise<void> =>
      this.lock
        .runExclusive(() => (this.engine?.connection === connection ? task(this.engine) : undefined))
        .catch(() => undefined);
    const connection: Connection = new Connection(this.env, this.clock, session, {
      renewed: (renewed) => whileCurrent(() => this.env.secret.write(JSON.stringify(renewed))),
      ended: () => {
        connection.close();
        if (this.engine?.connection !== connection) return;
        this.heldExpiry = () => void whileCurrent((engine) => this.expire(engine));
        this.expireUnlessHeld();
      },
    });
    const engine = await openEngine(this.env, this.clock, connection);
    this.store.setState({ status: 'signedIn', expired: null, newAccount, engine });
    engine.exchange.start(this.foreground);
  }

  private async expire(engine: Engine): Promise<void> {
    await engine.close();
    const { id: userId, email } = engine.view.state.profile;
    const expired = { userId, email, unsent: engine.queue.unsent };
    this.store.setState({ status: 'signedOut', expired, engine: null });
    await this.env.keyValue.setMany([[EXPIRED_KEY, JSON.stringify(expired)]]);
    await this.env.secret.clear();
  }

  private leave(engine: Engine, clearUp: () => Promise<void>): Promise<void> {
    return this.lock.runExclusive(async () => {
      await engine.close();
      try {
        await onDisk(this.env.secret.clear());
        await onDisk(this.env.keyValue.removeMany([EXPIRED_KEY]));
        await clearUp();
      } finally {
        this.store.setState({ status: 'signedOut', expired: null, engine: null });
      }
    });
  }
}
