import type { Segment, TrackTotals } from '@odomark/core';
import { create } from 'zustand';
import type { DriveHead } from './storedDrive';

/** What the receiver last said. `at` is by the phone's clock. */
export interface Reading {
  at: number;
  isAccurate: boolean;
  speedKmh: number;
}

export type DriveNotice = 'recovered' | 'partlyRecovered' | 'receiverFailed' | 'longestReached';

export interface DriveView extends DriveHead {
  userId: string;
  totals: TrackTotals;
  /** When, by the phone's clock, this segment last added to `totals.recordedS`. */
  countedAt: number | null;
  reading: Reading | null;
  /** An outline while the drive is under way, and the whole track once it has stopped. */
  segments: readonly Segment[];
  notice: DriveNotice | null;
  isDiskFull: boolean;
}

interface RecordingState {
  /** The account whose stored drive has been looked for. */
  openedFor: string | null;
  isUnreadable: boolean;
  drive: DriveView | null;
}

export const useRecording = create<RecordingState>(() => ({
  openedFor: null,
  isUnreadable: false,
  drive: null,
}));
