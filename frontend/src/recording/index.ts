export * from './controls';
export { elapsedSecondsAt, signalAt } from './live';
export { useRecording, type DriveView } from './state';
export { useDrive } from './useDrive';
export { useDriveRecovery } from './useDriveRecovery';
export { useLocationPermission } from './useLocationPermission';
