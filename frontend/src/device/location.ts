import type { Fix } from '@odomark/core';

/** Only `granted`, which is precise and in the background too, can record. */
export type LocationPermission =
  'granted' | 'foregroundOnly' | 'approximate' | 'servicesOff' | 'denied' | 'unasked';

export interface RecordingNotice {
  title: string;
  body: string;
}

export interface LocationService {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Called once while the entry file loads, so that a launch with no screen still receives fixes. */
  onFixes(receiver: (fixes: Fix[]) => Promise<void>): void;
  start(notice: RecordingNotice): Promise<void>;
  /** Waits for fixes that have been taken but not handed over yet. Stopping throws those away. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
}
