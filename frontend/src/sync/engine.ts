import { Refusal } from '@odomark/core';
import { Mutex } from 'async-mutex';
import type { Environment } from './environment';
import { Exchange } from './exchange/exchange';
import { Tracks } from './exchange/tracks';
import type { Parts } from './parts';
import { Queue } from './queue/queue';
import type { Clock } from './session/clock';
import type { Connection } from './session/connection';
import { AccountStorage } from './storage/accountStorage';
import { Cache } from './storage/cache';
import { migrate } from './storage/format';
import { PhotoFiles } from './storage/photoFiles';
import { View } from './view/view';

/** One signed-in account's data on this phone, kept in step with the server. */
export interface Engine extends Parts {
  tracks: Tracks;
  exchange: Exchange;
  /** Resolves once nothing more will be written or sent. */
  close(): Promise<void>;
}

/** Reads only the account and the queue, so it takes as long after ten years as on the first day. */
export async function openEngine(env: Environment, clock: Clock, connection: Connection): Promise<Engine> {
  const { user } = connection.store.getState();
  const storage = new AccountStorage(env, user.id);
  await migrate(storage);
  const keys = await storage.keys();
  const [cache, queue] = await Promise.all([
    Cache.open(storage, keys, user),
    Queue.open(storage, keys, env.newId),
  ]);
  const photoFiles = await PhotoFiles.open(env.files, storage.photos, queue);
  const view = new View(cache, queue, clock.now);
  // An unsent edit may have lowered an odometer, and only the records can say to what.
  if (queue.all().some((item) => item.entry && queue.index.isLive(item))) {
    await view.load(['expenses', 'maintenance']);
  }

  const lock = new Mutex();
  let closed = false;
  const inTurn: Parts['inTurn'] = (change) =>
    lock.runExclusive(() => (closed ? Promise.reject(new Refusal('unauthorized')) : change()));

  const parts = { env, clock, connection, storage, cache, queue, view, photoFiles, inTurn };
  const tracks = new Tracks(parts);
  const exchange = new Exchange(parts, tracks);

  async function close(): Promise<void> {
    exchange.stop();
    connection.close();
    await lock.runExclusive(() => (closed = true));
  }

  return { ...parts, tracks, exchange, close };
}
