import { z } from 'zod';
import type { Environment } from '../environment';
import { parseStored } from '../storage/values';

const OFFSET_KEY = 'clock-offset';
// A smaller difference is more likely the reply's time on the way than the clock's fault.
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

  readonly correct = (serverMs: number): void => {
    if (Math.abs(serverMs - this.now()) <= TOLERANCE_MS) return;
    this.offsetMs = serverMs - this.env.time.now();
    // If this is not saved, the first reply after the next launch corrects the clock again.
    this.env.keyValue.setMany([[OFFSET_KEY, String(this.offsetMs)]]).catch(() => undefined);
  };

  /** The time for a write. An edit is later than the row that its author saw, whatever the clocks say. */
  stampAfter(row?: { updatedAt: string }): string {
    return new Date(Math.max(this.now(), row ? Date.parse(row.updatedAt) + 1 : 0)).toISOString();
  }
}
