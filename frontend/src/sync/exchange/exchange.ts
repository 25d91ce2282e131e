import { RECORD_KINDS } from '@odomark/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { ApiError } from '../../api/apiError';
import type { Parts } from '../parts';
import { isStorageFailure } from '../storage/values';
import { Lane } from './lane';
import { Pull } from './pull';
import { sendPhoto } from './sendPhoto';
import { sendWrites } from './sendWrites';
import type { Tracks } from './tracks';

const POLL_MS = 30_000;
// Long enough for the first screen to be drawn, and short enough to be done before the first tap.
const READ_AHEAD_DELAY_MS = 400;

interface ExchangeState {
  /** Null until the device has said. */
  online: boolean | null;
  /** A pull has finished since the app started or the connection came back. */
  caughtUp: boolean;
  /** Since the app started, it has been offline or a try has failed. */
  interrupted: boolean;
  failing: boolean;
  storageFailing: boolean;
  pulls: number;
}

/** Decides when to send and pull. Records, photos and tracks each have a lane, so none holds up another. */
export class Exchange {
  readonly store = createStore<ExchangeState>(() => ({
    online: null,
    caughtUp: false,
    interrupted: false,
    failing: false,
    storageFailing: false,
    pulls: 0,
  }));
  private readonly lanes: Record<'records' | 'photos' | 'tracks', Lane>;
  private stops: (() => void)[] = [];
  private cancelPoll: (() => void) | undefined;
  private running = false;
  private foreground = true;
  private pullWanted = true;
  private pull: Pull | undefined;

  constructor(
    private readonly parts: Parts,
    private readonly tracks: Tracks,
  ) {
    const maySend = (): boolean => this.running && this.online;
    const mayFetch = (): boolean => maySend() && this.foreground && parts.view.isLoaded('routes');
    const lane = (mayRun: () => boolean, step: () => Promise<boolean>): Lane =>
      new Lane(parts.env.time, { mayRun, step, onChange: () => this.reportFailures() });
    this.lanes = {
      records: lane(maySend, () => this.exchangeRecords()),
      photos: lane(maySend, () => this.exchangePhoto()),
      tracks: lane(mayFetch, () => tracks.catchUp(mayFetch).then(() => false)),
    };
  }

  get online(): boolean {
    return this.store.getState().online === true;
  }

  start(foreground: boolean): void {
    const { network, time } = this.parts.env;
    this.running = true;
    this.stops = [
      network.watch((online) => this.setOnline(online)),
      time.after(READ_AHEAD_DELAY_MS, () => void this.readAhead()),
    ];
    this.setForeground(foreground);
  }

  stop(): void {
    this.running = false;
    this.cancelPoll?.();
    for (const stop of this.stops.splice(0)) stop();
    for (const lane of Object.values(this.lanes)) lane.rest();
  }

  setForeground(active: boolean): void {
    this.foreground = active;
    this.cancelPoll?.();
    if (!active || !this.running) return;
    this.keepPolling();
    void this.sync();
  }

  /** Sends what waits and then pulls. Resolves when that is done or has to wait; photos carry on behind it. */
  sync(): Promise<void> {
    this.pullWanted = true;
    void this.lanes.photos.wake();
    return this.lanes.records.wake();
  }

  /** Asks for a pull without cutting short a backoff. */
  private pullSoon(): void {
    this.pullWanted = true;
    if (this.lanes.records.failure === undefined) void this.lanes.records.wake();
  }

  private keepPolling(): void {
    this.parts.view.checkPlan();
    this.cancelPoll = this.parts.env.time.after(POLL_MS, () => {
      this.keepPolling();
      this.pullSoon();
    });
  }

  private setOnline(online: boolean): void {
    if (online === this.store.getState().online) return;
    this.store.setState({ online, caughtUp: false });
    for (const lane of Object.values(this.lanes)) lane.rest();
    void this.sync();
  }

  /** Reads and sorts the lists before they are opened. Records come first, since the Garage leads to them. */
  private async readAhead(): Promise<void> {
    const { view, cache } = this.parts;
    for (const kind of [...RECORD_KINDS, 'routes'] as const) {
      await view.load([kind]);
      view.list(kind);
    }
    if (cache.damaged) this.pullSoon();
    void this.lanes.tracks.wake();
  }

  private async exchangeRecords(): Promise<boolean> {
    if (this.parts.queue.index.writes.size === 0) return this.pullPage();
    try {
      await sendWrites(this.parts, this.tracks);
    } catch (error) {
      // A write that the server keeps failing on, or a full disk, must not keep other devices' changes away.
      const reachable = isStorageFailure(error) || (error instanceof ApiError && error.status === 500);
      if (reachable) while (await this.pullPage());
      throw error;
    }
    this.pullWanted = true;
    void this.lanes.photos.wake();
    return true;
  }

  private async exchangePhoto(): Promise<boolean> {
    const sent = await sendPhoto(this.parts);
    if (sent) this.pullSoon();
    return sent;
  }

  private async pullPage(): Promise<boolean> {
    if (!this.pull) {
      if (!this.pullWanted && !this.parts.cache.damaged) return false;
      this.pullWanted = false;
      this.pull = new Pull(this.parts);
    }
    if (await this.pull.advance()) {
      this.pull = undefined;
      this.store.setState(({ pulls }) => ({ caughtUp: true, pulls: pulls + 1 }));
      void this.lanes.tracks.wake();
    }
    return true;
  }

  private reportFailures(): void {
    const { records, photos } = this.lanes;
    const before = this.store.getState();
    const failing = records.failure !== undefined || photos.failure !== undefined;
    const state = {
      ...before,
      failing,
      interrupted: before.interrupted || failing || before.online === false,
      storageFailing: Object.values(this.lanes).some(({ failure }) => isStorageFailure(failure)),
    };
    if (!shallow(state, before)) this.store.setState(state);
  }
}
