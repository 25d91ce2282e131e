import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountStorage } from '../storage/accountStorage';
import { parseStored } from '../storage/values';
import { fromStored, inSendingOrder, toStored, type Draft, type QueueItem } from './item';
import { QueueIndex, type Held } from './queueIndex';

const PREFIX = 'queue/';
const SENDER_KEY = 'sender';
const ITEMS_PER_WRITE = 500;

const senderSchema = z.object({ deviceId: z.string(), sequence: z.int() });

interface QueueState {
  waiting: number;
  held: readonly Held[];
}

/** Hears of changes in what screens should show. */
interface QueueWatcher {
  added(items: readonly QueueItem[]): void;
  rearranged(): void;
}

export type Progress = (done: number, total: number) => void;

/**
 * An account's writes, one key each, from the moment they are made until a pull brings their result.
 * Each change reaches the disk before the memory. Make changes one at a time.
 */
export class Queue {
  readonly store = createStore<QueueState>(() => ({ waiting: 0, held: [] }));
  index = new QueueIndex();
  watcher: QueueWatcher | undefined;
  private items = new Map<string, QueueItem>();

  private constructor(
    private readonly storage: AccountStorage,
    readonly deviceId: string,
    private sequence: number,
  ) {}

  static async open(
    storage: AccountStorage,
    storedKeys: readonly string[],
    newId: () => string,
  ): Promise<Queue> {
    const keys = storedKeys.filter((key) => key.startsWith(PREFIX));
    const [senderText, ...texts] = await storage.read([SENDER_KEY, ...keys]);
    const items = keys.map((key, index) => fromStored(key.slice(PREFIX.length), texts[index]));
    // The server takes a number that it has seen for a repeat, so a lost counter needs a new device id.
    const sender = parseStored(senderSchema, senderText) ?? { deviceId: newId(), sequence: 0 };
    const highest = items.reduce((most, { sequence }) => Math.max(most, sequence), sender.sequence);
    const queue = new Queue(storage, sender.deviceId, highest);
    queue.rearrange(items);
    return queue;
  }

  all(): QueueItem[] {
    return [...this.items.values()];
  }

  get(id: string): QueueItem | undefined {
    return this.items.get(id);
  }

  /** Writes that the server does not have, whether they wait or need attention. */
  get unsent(): number {
    return this.items.size - this.index.sent.size;
  }

  /** The routes or photos whose files are still needed. */
  createdIds(kind: 'routes' | 'photos'): Set<string> {
    const creations = this.all().filter((item) => item.kind === kind && item.method === 'PUT');
    return new Set(creations.map(({ entryId }) => entryId));
  }

  /** Gives a write the last place. With the id of an item that is stored, saving it replaces that item. */
  number(draft: Draft, id?: string): QueueItem {
    this.sequence += 1;
    return { ...draft, sequence: this.sequence, id: id ?? String(this.sequence) };
  }

  /** Costs the same however long the queue is. */
  async append(items: readonly QueueItem[], onProgress?: Progress): Promise<void> {
    let done = 0;
    try {
      while (done < items.length) {
        const chunk = items.slice(done, done + ITEMS_PER_WRITE);
        await this.write(chunk);
        for (const item of chunk) this.index.add(item);
        done += chunk.length;
        onProgress?.(done, items.length);
      }
    } finally {
      const added = items.slice(0, done);
      if (added.every((item) => this.index.isLive(item))) this.watcher?.added(added);
      else this.rearrange(this.all());
      this.publish();
    }
  }

  async markSent(items: readonly QueueItem[]): Promise<void> {
    const sent = items.map((item) => ({ ...item, sent: true as const }));
    await this.write(sent);
    for (const item of sent) this.index.markSent(item);
    this.publish();
  }

  /** Stores items wherever their order puts them, in place of those with the same ids. */
  async put(items: readonly QueueItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.write(items);
    this.rearrange(this.all());
  }

  async remove(items: readonly QueueItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.storage.remove(items.map(({ id }) => PREFIX + id));
    for (const { id } of items) this.items.delete(id);
    this.rearrange(this.all());
  }

  private async write(items: readonly QueueItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.storage.write([
      [SENDER_KEY, { deviceId: this.deviceId, sequence: this.sequence }],
      ...items.map((item) => [PREFIX + item.id, toStored(item)] as const),
    ]);
    for (const item of items) this.items.set(item.id, item);
  }

  private rearrange(items: QueueItem[]): void {
    this.items = new Map(items.sort(inSendingOrder).map((item) => [item.id, item]));
    this.index = new QueueIndex();
    for (const item of items) this.index.add(item);
    this.watcher?.rearranged();
    if (this.index.held.size + this.store.getState().held.length > 0) {
      this.store.setState({ held: [...this.index.held.values()] });
    }
    this.publish();
  }

  private publish(): void {
    this.store.setState({ waiting: this.index.writes.size + this.index.photos.size });
  }
}
