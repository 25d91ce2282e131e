import { refusalMessage } from '@odomark/core';
import { useShallow } from 'zustand/react/shallow';
import type { Engine } from '../sync/engine';
import { useEngine, useLive, type LiveState } from './live';

interface SyncStatus {
  /** `waiting`: online, but the last try failed and another will follow. */
  state: 'offline' | 'syncing' | 'waiting' | 'done';
  unsent: number;
  storageProblem: string | null;
}

function stateOf({ exchange, queue }: Engine): SyncStatus['state'] {
  const { online, failing, caughtUp } = exchange.store.getState();
  if (online === false) return 'offline';
  if (failing) return 'waiting';
  return caughtUp && queue.store.getState().waiting === 0 ? 'done' : 'syncing';
}

function statusOf({ engine, language }: LiveState): SyncStatus {
  if (!engine) return { state: 'done', unsent: 0, storageProblem: null };
  const { storageFailing } = engine.exchange.store.getState();
  const problem = storageFailing ? 'storage_failed' : engine.cache.damaged ? 'storage_damaged' : null;
  return {
    state: stateOf(engine),
    unsent: engine.queue.store.getState().waiting,
    storageProblem: problem && refusalMessage(problem, language),
  };
}

export function useSyncStatus(): SyncStatus {
  return useLive(useShallow(statusOf));
}

/** Until this is true, an empty garage may only not have arrived yet. */
export function useFirstPullDone(): boolean {
  return useEngine(({ cache }) => cache.pulled, false);
}
