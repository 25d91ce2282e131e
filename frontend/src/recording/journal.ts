import { countPoints, joinPieces, wholeTrack, type Segment, type TrackPiece } from '@odomark/core';
import { services } from '../device/services';
import { BREAK, decodeChunk, encodeChunk } from './chunks';
import { chunkKey, DRIVER_KEY, headKey, type DriveHead, type StoredDrive } from './storedDrive';

const POINTS_PER_CHUNK = 100;

/**
 * A drive on disk. Only the newest chunk is ever rewritten, so a write costs the same in any hour.
 * What the disk refuses stays in memory and is offered again at each flush.
 */
export class Journal {
  private readonly userId: string;
  private readonly routeId: string;
  private readonly sealed: (string | null)[];
  private readonly unwritten = new Map<string, string>();
  private open: TrackPiece = [[]];

  constructor({ userId, head, chunks }: StoredDrive) {
    this.userId = userId;
    this.routeId = head.routeId;
    this.sealed = [...chunks];
  }

  get isBehind(): boolean {
    return this.unwritten.size > 0;
  }

  read(): { track: Segment[]; isDamaged: boolean } {
    const pieces = this.sealed.map(decodeChunk);
    return {
      track: wholeTrack([...pieces.map((piece) => piece ?? BREAK), this.open]),
      isDamaged: pieces.includes(null),
    };
  }

  setHead(head: DriveHead): void {
    this.unwritten.set(headKey(this.userId), JSON.stringify(head));
    if (head.status === 'recording') this.unwritten.set(DRIVER_KEY, this.userId);
  }

  append(settled: TrackPiece, unsettled: TrackPiece = []): void {
    this.open = joinPieces([this.open, settled]);
    if (countPoints(this.open) >= POINTS_PER_CHUNK) {
      this.sealed.push(this.stage(this.open));
      this.open = [[]];
    }
    this.stage(joinPieces([this.open, unsettled]));
  }

  async flush(): Promise<void> {
    for (const entry of this.unwritten) {
      try {
        await services().keyValue.setMany([entry]);
      } catch {
        return;
      }
      this.unwritten.delete(entry[0]);
    }
  }

  private stage(piece: TrackPiece): string {
    const text = encodeChunk(piece);
    this.unwritten.set(chunkKey(this.userId, this.routeId, this.sealed.length), text);
    return text;
  }
}
