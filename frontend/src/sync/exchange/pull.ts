import type { Change } from '@odomark/core';
import type { Parts } from '../parts';
import { isEntryItem, parentOf, type QueueItem } from '../queue/item';
import { readableVehicleIds } from '../storage/cache';
import { giveBack, vanished } from './giveBack';

/** One pass through the change feed. Pages gather in memory and land together, so screens never show half of it. */
export class Pull {
  private readonly from: string | null;
  /** The writes that were answered before this pull began, so that it shows what came of them. */
  private readonly answered: QueueItem[];
  private cursor: string | null;
  private pages: Change[][] = [];
  private reset = false;

  constructor(private readonly parts: Parts) {
    const { sent, held } = parts.queue.index;
    this.from = this.cursor = parts.cache.cursor;
    this.answered = [...sent.values(), ...[...held.values()].map(({ item }) => item)];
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
    if (hasNews || this.answered.length > 0) await view.load();
    if (cache.damaged && !whole) return;

    if (this.reset) await giveBack(this.parts, changes);
    cache.apply(changes, cursor, whole);
    if (hasNews) view.rebuild();
    await cache.save();

    await queue.put(vanished(this.parts, this.stillAnswered(), changes));
    await queue.remove(this.stillAnswered().filter(({ sent }) => sent));
    await queue.remove(this.stillAnswered().filter((item) => this.cameTrueAnyway(item)));
    await photoFiles.sweep();
  }

  private stillAnswered(): QueueItem[] {
    return this.answered.filter((item) => this.parts.queue.get(item.id) === item);
  }

  /** A refused creation whose entry is there, as after a lost reply, or a refused deletion whose entry is not. */
  private cameTrueAnyway(item: QueueItem): boolean {
    const { cache, view } = this.parts;
    if (!isEntryItem(item) || item.method === 'PATCH') return false;
    if (view.row(item.kind, item.entryId)) return item.method === 'PUT';
    return item.method === 'DELETE' && readableVehicleIds(cache.account).has(parentOf(item) ?? '');
  }
}
