import { countPoints, joinPieces, simplifyTrack, wholeTrack, type TrackPiece } from '@odomark/core';

const MOST_POINTS = 280;
const OUTLINE_POINTS = 180;

/** The settled part of the line on the live map. It is thinned as it grows, so its size has a ceiling. */
export function extendTrail(trail: TrackPiece, piece: TrackPiece): TrackPiece {
  const joined = joinPieces([trail, piece]);
  if (countPoints(joined) <= MOST_POINTS) return joined;

  const outline = simplifyTrack(wholeTrack([joined]), OUTLINE_POINTS);
  const isContinued = outline.at(-1)?.at(-1) === joined.at(-1)?.at(-1);
  return isContinued ? outline : [...outline, []];
}
