import { useRef, useState } from 'react';
import { showFailure } from './failure';

interface RunningAction {
  run(): void;
  busy: boolean;
}

/** Keeps an async action from running twice at once, and tells the user when it fails. */
export function useAction(action: (() => unknown) | undefined): RunningAction {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function mark(isRunning: boolean): void {
    running.current = isRunning;
    setBusy(isRunning);
  }

  function run(): void {
    if (running.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    mark(true);
    void result.catch(showFailure).finally(() => mark(false));
  }

  return { run, busy };
}
