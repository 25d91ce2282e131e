import type { Fix } from '@odomark/core';
import type { LocationPermission, LocationService } from '@odomark/frontend/src/device/location';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { playReplays, useReplay } from './replay';

/** `browser` leaves the answer to the browser's own permission. */
export type PermissionSwitch = LocationPermission | 'browser';

export const usePermissionSwitch = create<{ position: PermissionSwitch }>()(
  persist((): { position: PermissionSwitch } => ({ position: 'browser' }), { name: 'odomark.dev.location' }),
);

const BROWSER_PERMISSIONS = { granted: 'granted', denied: 'denied', prompt: 'unasked' } as const;

let receiver: ((fixes: Fix[]) => Promise<void>) | undefined;
let stopReceiving: (() => void) | undefined;

function toFix({ coords, timestamp }: GeolocationPosition): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    alt: coords.altitude,
    t: timestamp,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

async function permission(): Promise<LocationPermission> {
  const { position } = usePermissionSwitch.getState();
  if (position !== 'browser') return position;
  return BROWSER_PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

export const browserLocation: LocationService = {
  permission,

  async requestPermission() {
    const { position } = usePermissionSwitch.getState();
    if (position === 'unasked') usePermissionSwitch.setState({ position: 'granted' });
    // Asking for a position is the only way to make a browser ask. The timeout starts once it is answered.
    if (position === 'browser') {
      await new Promise((answered) =>
        navigator.geolocation.getCurrentPosition(answered, answered, { timeout: 500 }),
      );
    }
    return permission();
  },

  onFixes(given) {
    receiver = given;
  },

  async start() {
    const deliver = (fixes: Fix[]): void => void receiver?.(fixes);
    const stopReplays = playReplays(deliver);
    const watch = navigator.geolocation.watchPosition(
      (position) => {
        if (!useReplay.getState().replay) deliver([toFix(position)]);
      },
      null,
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    stopReceiving = () => {
      stopReplays();
      navigator.geolocation.clearWatch(watch);
    };
  },

  catchUp: async () => undefined,

  async stop() {
    stopReceiving?.();
    stopReceiving = undefined;
  },
};
