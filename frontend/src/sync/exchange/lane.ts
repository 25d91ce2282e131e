import type { DeviceTime } from '../environment';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

interface LaneWork {
  mayRun(): boolean;
  /** Does a piece of the work, and says whether there may be more. */
  step(): Promise<boolean>;
  onChange(): void;
}

/** Runs one kind of background work, one step at a time, and tries again with backoff when a step fails. */
export class Lane {
  /** Why the last step failed, until one succeeds. */
  failure: unknown;
  private failures = 0;
  private due = false;
  private running: Promise<void> | undefined;
  private cancelRetry: (() => void) | undefined;

  constructor(
    private readonly time: DeviceTime,
    private readonly work: LaneWork,
  ) {}

  /** Resolves when the work is done or has to wait. Never rejects. */
  wake(): Promise<void> {
    this.due = true;
    return (this.running ??= Promise.resolve().then(() => this.run()));
  }

  /** Drops the wait and its cause, as when the connection has changed. */
  rest(): void {
    this.cancelRetry?.();
    this.settle(undefined);
  }

  private async run(): Promise<void> {
    while (this.due && this.work.mayRun()) {
      this.due = false;
      this.cancelRetry?.();
      try {
        if (await this.work.step()) this.due = true;
        this.settle(undefined);
      } catch (error) {
        this.settle(error);
        if (this.work.mayRun()) this.cancelRetry = this.time.after(this.delayMs(), () => void this.wake());
      }
    }
    this.running = undefined;
  }

  private settle(failure: unknown): void {
    this.failures = failure === undefined ? 0 : this.failures + 1;
    this.failure = failure;
    this.work.onChange();
  }

  /** Spread out, so that phones do not all return at once after an outage. */
  private delayMs(): number {
    return Math.min(FIRST_DELAY_MS * 2 ** (this.failures - 1), LONGEST_DELAY_MS) * (1 - Math.random() / 4);
  }
}
