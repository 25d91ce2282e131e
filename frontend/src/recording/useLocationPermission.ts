import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import type { LocationPermission } from '../device/location';
import { services } from '../device/services';

/** Null for the moment that it takes to read. Read again on each return, since it is changed in Settings. */
export function useLocationPermission(): { permission: LocationPermission | null; request(): Promise<void> } {
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  useFocusEffect(
    useCallback(() => {
      const read = (): void =>
        void services()
          .location.permission()
          .then(setPermission, () => setPermission('denied'));
      read();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') read();
      });
      return () => subscription.remove();
    }, []),
  );

  return { permission, request: () => services().location.requestPermission().then(setPermission) };
}
