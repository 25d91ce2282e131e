import { z } from 'zod';
import type { Environment } from '../environment';
import { parseStored } from '../storage/values';

const OFFSET_KEY = 'clock-offset';
const TOLERANCE_MS = 2000;

/** The device's clock, corrected by the server's. The correction is remembered for when there is no signal. */
export class Clock {
  private offsetMs = 0;

  constructor(private readonly env: Environment) {}

  async restore(): Promise<void> {
    const [text] = await this.env.keyValue.getMany([OFFSET_KEY]);
    this.offsetMs = parseStored(z.number(), text) ?? 0;
  }

  readonly now = (): number => this.env.time.now() + this.offsetMs;

  /**
   * Call as a request leaves, and give the result the reply's time. All that this proves is that it lay between
   * leaving and arriving, and those are hours apart when the phone has put the app to sleep.
   */
  startCheck(): (serverMs: number) => void {
    const leftMs = this.env.time.now();
    return (serverMs) => {
      const [least, most] = [serverMs - this.env.time.now(), serverMs - leftMs];
      const offsetMs = Math.max(least, Math.min(this.offsetMs, most));
      if (Math.abs(offsetMs - this.offsetMs) <= TOLERANCE_MS) return;
      this.offsetMs = offsetMs;
      // If this is not saved, the first reply after the next launch corrects the clock again.
      this.env.keyValue.setMany([[OFFSET_KEY, String(offsetMs)]]).catch(() => undefined);
    };
  }

  /** The time for a write. An edit is later than the row that its author saw, whatever the clocks say. */
  stampAfter(row?: { updatedAt: string }): string {
    return new Date(Math.max(this.now(), row ? Date.parse(row.updatedAt) + 1 : 0)).toISOString();
  }
}
