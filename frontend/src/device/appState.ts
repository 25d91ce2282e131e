import { AppState, type AppStateStatus } from 'react-native';

export function isOnScreen(): boolean {
  return AppState.currentState !== 'background';
}

/** Returns how to stop. */
export function watchAppState(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function onForeground(listener: () => unknown): () => void {
  return watchAppState((state) => state === 'active' && listener());
}
