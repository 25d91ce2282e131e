/** Timers that fire only when a test says that time has passed. */
export class Timers {
  private elapsedMs = 0;
  private readonly pending = new Set<{ at: number; task(): void }>();

  readonly after = (delayMs: number, task: () => void) => {
    const timer = { at: this.elapsedMs + delayMs, task };
    this.pending.add(timer);
    return () => void this.pending.delete(timer);
  };

  /** Returns whether any fired. */
  advance(ms: number) {
    this.elapsedMs += ms;
    const due = [...this.pending].filter(({ at }) => at <= this.elapsedMs);
    for (const timer of due) if (this.pending.delete(timer)) timer.task();
    return due.length > 0;
  }
}
