import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { onForeground } from '../device/appState';
import type { LocationPermission } from '../device/location';
import { services } from '../device/services';
import { askForReminders } from '../reminders/permission';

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
      const stop = onForeground(read);
      // Android's quick settings switch location on without the app ever leaving the foreground.
      const shade = Platform.OS === 'android' ? AppState.addEventListener('focus', read) : null;
      return () => {
        stop();
        shade?.remove();
      };
    }, []),
  );

  async function request(): Promise<void> {
    const answer = await services().location.requestPermission();
    setPermission(answer);
    // From Android 13, the notice that a drive is being recorded stays hidden unless notifications are allowed.
    if (Platform.OS === 'android' && answer !== 'denied') await askForReminders();
  }

  return { permission, request };
}
