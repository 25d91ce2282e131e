import { useProfile } from '../store/account';
import { useRecording, type DriveView } from './state';

/** A part of the signed-in account's unsaved drive, or null where it has none. */
export function useDrive<Part>(select: (drive: DriveView) => Part): Part | null {
  const userId = useProfile()?.id;
  return useRecording(({ drive }) => (drive && drive.userId === userId ? select(drive) : null));
}
