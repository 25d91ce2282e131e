import {
  countPoints,
  currentSpeedKmh,
  isAccurate,
  LIMITS,
  LiveTrack,
  MINUTE_MS,
  wholeTrack,
  type Fix,
  type Segment,
  type TrackPiece,
  type TrackProgress,
} from '@odomark/core';
import { BREAK } from './chunks';
import { Journal } from './journal';
import type { DriveNotice, DriveView, Reading } from './state';
import type { DriveHead, StoredDrive } from './storedDrive';
import { extendTrail } from './trail';

/** Android may restart the JavaScript engine between two fixes. That is no gap in the drive. */
const UNBROKEN_WITHIN_MS = 10_000;
const SILENT_AFTER_MS = 30_000;
const ABANDONED_AFTER_MS = 30 * MINUTE_MS;
/** Stopping this far short of the limit leaves room for points that have not settled. */
const SPARE_POINTS = 1000;

function followsOn(track: readonly Segment[], fixes: readonly Fix[]): boolean {
  const reached = track.at(-1)?.at(-1)?.[3] ?? -Infinity;
  return fixes.some(({ t }) => t > reached && t - reached <= UNBROKEN_WITHIN_MS);
}

/** One unsaved drive, from Start until it is saved or discarded. */
export class Drive {
  readonly userId: string;
  notice: DriveNotice | null = null;
  private head: DriveHead;
  private reading: Reading | null = null;
  private readonly journal: Journal;
  private readonly track: LiveTrack;
  private progress: TrackProgress;
  private trail: TrackPiece;
  private pointCount: number;
  private countedAt: number | null = null;

  /** `arriving` holds the fixes that woke the app, if any did. */
  constructor(stored: StoredDrive, arriving: readonly Fix[] = []) {
    this.userId = stored.userId;
    this.head = stored.head;
    this.journal = new Journal(stored);

    const { track, isDamaged } = this.journal.read();
    const isUnbroken = this.isRecording && followsOn(track, arriving);
    this.track = new LiveTrack(track, isUnbroken);
    this.progress = this.track.add([]);
    this.trail = extendTrail([], track);
    this.pointCount = countPoints(track);
    if (!isUnbroken) this.keep({ ...this.progress, settled: BREAK });
    if (isDamaged) this.notice = 'partlyRecovered';
    else if (this.isRecording && !isUnbroken) this.notice = 'recovered';
  }

  get isRecording(): boolean {
    return this.head.status === 'recording';
  }

  get isSilent(): boolean {
    return this.isRecording && Date.now() - (this.reading?.at ?? 0) > SILENT_AFTER_MS;
  }

  /** Killed so long ago that the user has probably arrived, and would not expect to be followed. */
  get isAbandoned(): boolean {
    const reached = this.outline().at(-1)?.at(-1)?.[3] ?? 0;
    return this.isRecording && this.reading === null && Date.now() - reached > ABANDONED_AFTER_MS;
  }

  /** How many more points fit in a route that the server will take. */
  get room(): number {
    return Math.max(
      0,
      LIMITS.trackPoints - SPARE_POINTS - this.pointCount - countPoints(this.progress.unsettled),
    );
  }

  add(fixes: readonly Fix[]): void {
    const before = this.progress.totals.recordedS;
    this.keep(this.track.add(fixes.slice(0, this.room)));

    const at = Date.now();
    const newest = fixes.reduce((a, b) => (b.t > a.t ? b : a));
    const speedKmh = currentSpeedKmh(newest, this.outline().at(-1) ?? []);
    this.reading = { at, isAccurate: isAccurate(newest), speedKmh };
    const isFirst = this.countedAt === null && this.reading.isAccurate;
    if (isFirst || this.progress.totals.recordedS !== before) this.countedAt = at;
  }

  setStatus(status: DriveHead['status']): void {
    this.keep(this.track.endSegment());
    this.reading = this.countedAt = null;
    this.head = { ...this.head, status };
    this.journal.setHead(this.head);
  }

  /** Writes what is new, and gives the drive as screens show it. */
  async commit(): Promise<DriveView> {
    await this.journal.flush();
    return {
      ...this.head,
      userId: this.userId,
      totals: this.progress.totals,
      countedAt: this.countedAt,
      reading: this.reading,
      segments: this.head.status === 'stopped' ? this.journal.read().track : this.outline(),
      notice: this.notice,
      isDiskFull: this.journal.isBehind,
    };
  }

  private keep(progress: TrackProgress): void {
    const { settled, unsettled } = progress;
    this.progress = progress;
    this.journal.append(settled, unsettled);
    this.trail = extendTrail(this.trail, settled);
    this.pointCount += countPoints(settled);
  }

  private outline(): Segment[] {
    return wholeTrack([this.trail, this.progress.unsettled]);
  }
}
