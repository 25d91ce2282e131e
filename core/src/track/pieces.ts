import type { Point, Segment } from './types';

/**
 * A slice of a growing track. Its first list continues the last list of the piece before it, so an
 * empty list at either end marks a break between segments.
 */
export type TrackPiece = readonly Segment[];

export function joinPieces(pieces: readonly TrackPiece[]): Point[][] {
  let open: Point[] = [];
  const joined = [open];
  for (const piece of pieces) {
    piece.forEach((points, index) => {
      if (index > 0 && (open.length > 0 || joined.length === 1)) joined.push((open = []));
      for (const point of points) open.push(point);
    });
  }
  return joined;
}

export function wholeTrack(pieces: readonly TrackPiece[]): Segment[] {
  return joinPieces(pieces).filter((segment) => segment.length > 0);
}
