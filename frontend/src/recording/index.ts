export * from './controls';
export { useRecording, type DriveView } from './state';
