import { useSyncExternalStore } from 'react';
import { isOnScreen, watchAppState } from '../device/appState';
import { useProfile } from '../store/account';
import { useRecording, type DriveView } from './state';

/** Android queues every update to an app that is off screen, and would replay hours of them on its return. */
function watchWhileSeen(redraw: () => void): () => void {
  const stops = [useRecording.subscribe(() => isOnScreen() && redraw()), watchAppState(redraw)];
  return () => stops.forEach((stop) => stop());
}

/** A part of the signed-in account's unsaved drive, or null where it has none. */
export function useDrive<Part>(select: (drive: DriveView) => Part): Part | null {
  const userId = useProfile()?.id;
  return useSyncExternalStore(watchWhileSeen, () => {
    const { drive } = useRecording.getState();
    return drive && drive.userId === userId ? select(drive) : null;
  });
}
