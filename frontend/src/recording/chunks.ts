import { decodeTrack, encodeTrack, type TrackPiece } from '@odomark/core';

/** Ends the segment before it and adds nothing. */
export const BREAK: TrackPiece = [[], []];

export function encodeChunk(piece: TrackPiece): string {
  return JSON.stringify(piece.map((points) => encodeTrack([points])));
}

/** Null where the chunk is missing or damaged. */
export function decodeChunk(text: string | null): TrackPiece | null {
  try {
    return (JSON.parse(text ?? '') as string[]).map((part) => decodeTrack(part).flat());
  } catch {
    return null;
  }
}
