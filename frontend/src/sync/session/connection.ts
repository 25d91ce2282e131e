import {
  Refusal,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
  type PhotoTarget,
  type Session,
} from '@odomark/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Caller } from '../../api/api';
import { ApiError, isFinalRefusal } from '../../api/apiError';
import type { Environment } from '../environment';
import type { Clock } from './clock';

interface SessionEvents {
  renewed(session: Session): Promise<void>;
  ended(): void;
}

export function callerOf(env: Environment, clock: Clock, accessToken: string | null = null): Caller {
  return { accessToken, language: env.language(), onServerTime: clock.startCheck() };
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Calls the server as one signed-in user. A 401 leads to one refresh, which all calls share. */
export class Connection {
  readonly store: StoreApi<Session>;
  private refreshing: Promise<void> | undefined;
  private closed = false;

  constructor(
    private readonly env: Environment,
    private readonly clock: Clock,
    session: Session,
    private readonly events: SessionEvents,
  ) {
    this.store = createStore(() => session);
  }

  call<Name extends EndpointName>(
    name: Name,
    input: EndpointInput<Name>,
    deviceId?: string,
  ): Promise<EndpointReply<Name>> {
    return this.authorised((caller) => this.env.api.call(name, input, { ...caller, deviceId }));
  }

  uploadPhoto(target: PhotoTarget, key: string, file: Blob): Promise<void> {
    return this.authorised((caller) => this.env.api.uploadPhoto(target, key, file, caller));
  }

  close(): void {
    this.closed = true;
  }

  private caller(): Caller {
    return callerOf(this.env, this.clock, this.store.getState().accessToken);
  }

  private async authorised<Reply>(send: (caller: Caller) => Promise<Reply>, renewed = false): Promise<Reply> {
    if (this.closed) throw ApiError.from(new Refusal('unauthorized'), this.env.language());
    const caller = this.caller();
    try {
      return await send(caller);
    } catch (error) {
      if (!isUnauthorized(error) || this.closed) throw error;
      // Another call may have renewed the token while this one was on its way.
      if (caller.accessToken !== this.store.getState().accessToken) return this.authorised(send, renewed);
      if (renewed) {
        this.events.ended();
        throw error;
      }
      await (this.refreshing ??= this.refresh().finally(() => (this.refreshing = undefined)));
      return this.authorised(send, true);
    }
  }

  private async refresh(): Promise<void> {
    const body = { refreshToken: this.store.getState().refreshToken };
    try {
      const session = await this.env.api.call('refresh', { body }, callerOf(this.env, this.clock));
      await this.events.renewed(session);
      this.store.setState(session);
    } catch (error) {
      if (!isUnauthorized(error) && !isFinalRefusal(error)) throw error;
      this.events.ended();
      // The write that led here was not what the server refused, so it must stay in the queue.
      throw ApiError.from(new Refusal('unauthorized'), this.env.language());
    }
  }
}
