export interface NetworkMonitor {
  /** Calls back with the current state and on each change. Returns how to stop. */
  watch(listener: (online: boolean) => void): () => void;
}
