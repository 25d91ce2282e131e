import type { Change } from '@odomark/core';
import type { Parts } from '../parts';
import { isEntryItem, type QueueItem } from '../queue/item';
import { giveBack, vanished } from './giveBack';

/** One pass through the change feed. Pages gather in memory and land together, so screens never show half of it. */
export class Pull {
  private readonly from: string | null;
  /** Acknowledged before this pull began, so it brings their results. */
  private readonly covered: QueueItem[];
  private cursor: string | null;
  private pages: Change[][] = [];
  private reset = false;

  constructor(private readonly parts: Parts) {
    this.from = this.cursor = parts.cache.cursor;
    this.covered = [...parts.queue.index.sent.values()];
  }

  /** Fetches a page, and returns whether it was the last. After a failure it carries on where it was. */
  async advance(): Promise<boolean> {
    const { connection, cache, view, inTurn } = this.parts;
    const page = await connection.call('pull', { query: { cursor: this.cursor ?? undefined } });
    if (page.reset) [this.reset, this.pages] = [true, []];
    this.pages.push(page.items);
    this.cursor = page.cursor;
    if (!page.more) {
      await inTurn(() => this.land(this.pages.flat(), page.cursor));
      return true;
    }

    // On a new phone, the garage need not wait for ten years of records.
    const account = page.items.findLast((change) => change.kind === 'account');
    if (account && !cache.pulled) {
      cache.setAccount(account.row);
      view.rebuild();
    }
    return false;
  }

  private async land(changes: readonly Change[], cursor: string): Promise<void> {
    const { cache, queue, view, photoFiles } = this.parts;
    const whole = this.reset || this.from === null;
    const hasNews = whole || changes.length > 0;
    if (hasNews) await view.load();
    if (cache.damaged && !whole) return;

    if (this.reset) await giveBack(this.parts, changes);
    cache.apply(changes, cursor, whole);
    if (hasNews) view.rebuild();
    await cache.save();
    const acknowledged = (): QueueItem[] => this.covered.filter(({ id }) => queue.get(id)?.sent);
    await queue.put(vanished(this.parts, acknowledged(), changes));
    await queue.remove([...acknowledged(), ...this.createdAfterAll()]);
    await photoFiles.sweep();
  }

  /** A creation whose reply was lost can be refused when it is repeated, though the server has the entry. */
  private createdAfterAll(): QueueItem[] {
    const { queue, view } = this.parts;
    return [...queue.index.held.values()]
      .map(({ item }) => item)
      .filter((item) => item.method === 'PUT' && isEntryItem(item) && view.row(item.kind, item.entryId));
  }
}
