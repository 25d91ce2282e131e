import { useEffect } from 'react';
import { onForeground } from '../device/appState';
import { useProfile } from '../store/account';
import { loadRoutes } from '../store/entries';
import { clearSavedRecording, openRecording, reviveReceiver } from './controls';
import { useRecording } from './state';

/** Whether the account has a drive that still waits to be saved. */
async function recover(userId: string): Promise<boolean> {
  await openRecording(userId);
  const { drive } = useRecording.getState();
  if (drive?.userId !== userId) return false;

  // A kill can fall between saving the route and clearing its drive.
  const routes = drive.status === 'stopped' ? await loadRoutes().catch(() => []) : [];
  if (!routes.some((route) => route.id === drive.routeId)) return true;
  await clearSavedRecording();
  return false;
}

/** Mounted once for the whole app. `onFound` hears of an unsaved drive, at launch or sign-in. */
export function useDriveRecovery(onFound: () => void): void {
  const userId = useProfile()?.id;

  useEffect(() => {
    if (!userId) return undefined;
    void recover(userId).then((isWaiting) => isWaiting && onFound());
    return onForeground(reviveReceiver);
  }, [userId, onFound]);
}
