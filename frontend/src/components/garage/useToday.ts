import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { today } from '../../store/clock';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Today, also for a screen that stayed mounted overnight. */
export function useToday(): string {
  return useSyncExternalStore(onAppStateChange, today);
}
