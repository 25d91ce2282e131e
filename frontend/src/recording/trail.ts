import { countPoints, joinPieces, simplifyTrack, wholeTrack, type TrackPiece } from '@odomark/core';

const MOST_POINTS = 400;
const RECENT_POINTS = 120;
const OLDER_POINTS = 180;

/** The line on the live map: the last minutes exactly and the rest in outline, so its size has a ceiling. */
export function extendTrail(trail: TrackPiece, piece: TrackPiece): TrackPiece {
  const joined = joinPieces([trail, piece]);
  if (countPoints(joined) <= MOST_POINTS) return joined;

  const open = joined.at(-1) ?? [];
  const recent = open.splice(Math.max(1, open.length - RECENT_POINTS));
  const outline = simplifyTrack(wholeTrack([joined]), OLDER_POINTS);
  const isContinued = open.length > 0 && outline.at(-1)?.at(-1) === open.at(-1);
  return joinPieces([outline, isContinued ? [recent] : [[], recent]]);
}
