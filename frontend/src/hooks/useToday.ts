import { useSyncExternalStore } from 'react';
import { watchAppState } from '../device/appState';
import { today } from '../store/clock';

/** Today, also for a screen that stayed mounted overnight. */
export function useToday(): string {
  return useSyncExternalStore(watchAppState, today);
}
