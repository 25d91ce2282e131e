import { createdBy, parentOf, type Hold, type QueueItem } from './item';

/** An item in Needs attention, and the later writes that cannot go without it. */
export interface Held {
  item: QueueItem;
  hold: Hold;
  dependants: QueueItem[];
}

/**
 * Sorts the queue's items by what happens to them next. Dependants are worked out here and never stored,
 * so that holding or releasing a whole chain is one write.
 */
export class QueueIndex {
  readonly writes = new Map<string, QueueItem>();
  readonly photos = new Map<string, QueueItem>();
  readonly sent = new Map<string, QueueItem>();
  readonly held = new Map<string, Held>();
  private readonly heldCreators = new Map<string | undefined, Held>();
  private readonly waitingCounts = new Map<string, number>();

  /** Call in sending order. */
  add(item: QueueItem): void {
    if (item.sent) {
      this.sent.set(item.id, item);
      return;
    }
    let held = this.heldCreators.get(item.entryId) ?? this.heldCreators.get(parentOf(item));
    if (held) held.dependants.push(item);
    else if (item.hold) this.held.set(item.id, (held = { item, hold: item.hold, dependants: [] }));

    if (held) {
      for (const id of createdBy(item)) this.heldCreators.set(id, held);
    } else {
      this.laneOf(item).set(item.id, item);
      this.count(item, 1);
    }
  }

  markSent(item: QueueItem): void {
    if (this.laneOf(item).delete(item.id)) this.count(item, -1);
    this.sent.set(item.id, item);
  }

  isWaiting(item: QueueItem): boolean {
    return this.laneOf(item).has(item.id);
  }

  /** Whether screens show its effect. */
  isLive(item: QueueItem): boolean {
    return this.isWaiting(item) || this.sent.has(item.id);
  }

  isPending(entryId: string): boolean {
    return (this.waitingCounts.get(entryId) ?? 0) > 0;
  }

  private laneOf({ kind }: QueueItem): Map<string, QueueItem> {
    return kind === 'photos' ? this.photos : this.writes;
  }

  private count({ entryId }: QueueItem, step: number): void {
    this.waitingCounts.set(entryId, (this.waitingCounts.get(entryId) ?? 0) + step);
  }
}
