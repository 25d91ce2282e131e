import type { ServerConfig } from '@odomark/core';
import { useEffect } from 'react';
import { services } from '../device/services';
import { loadServerConfig, useSession } from '../store/session';

/** The server's sign-in providers and legal pages. Null until it has answered; asked again on each reconnection. */
export function useServerConfig(): ServerConfig | null {
  const config = useSession((session) => session.config);
  const missing = config === null;

  useEffect(() => {
    if (!missing) return undefined;
    return services().network.watch((online) => {
      if (online) loadServerConfig().catch(() => undefined);
    });
  }, [missing]);

  return config;
}
