import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../network';

/** Online means that our own server answers. NetInfo would otherwise ask a third party. */
export function createExpoNetwork(healthUrl: string): NetworkMonitor {
  const listeners = new Set<(online: boolean) => void>();
  let online = true;

  function report(next: boolean): boolean {
    if (next !== online) {
      online = next;
      listeners.forEach((listener) => listener(next));
    }
    return next;
  }

  // Configuring drops NetInfo's listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    useNativeReachability: false,
    // On Android, NetInfo passes on the system's verdict and says nothing when a probe contradicts it.
    reachabilityTest: async (response) => report(response.ok),
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') report(isInternetReachable);
  });

  return {
    watch(listener) {
      listeners.add(listener);
      listener(online);
      return () => listeners.delete(listener);
    },
  };
}
