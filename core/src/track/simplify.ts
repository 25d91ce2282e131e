import simplify from 'simplify-js';
import { offsetM } from './geo';
import type { Segment } from './types';

/** The simplifier is quadratic at worst, so it is shown only this many points for each that it may keep. */
const CANDIDATES_PER_POINT = 10;
const FINEST_TOLERANCE_M = 1;

export function countPoints(segments: readonly (readonly unknown[])[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

function longest(segments: readonly Segment[], most: number): readonly Segment[] {
  const chosen = new Set([...segments].sort((a, b) => b.length - a.length).slice(0, most));
  return segments.filter((segment) => chosen.has(segment));
}

/** The track's shape in at most `most` of its own points. */
export function simplifyTrack(segments: readonly Segment[], most: number): readonly Segment[] {
  const count = countPoints(segments);
  const origin = segments[0]?.[0];
  if (count <= most || !origin) return segments;

  const stride = Math.ceil(count / (most * CANDIDATES_PER_POINT));
  let lines = longest(segments, Math.floor(most / 2)).map((segment) =>
    segment
      .filter((_, index) => index % stride === 0 || index === segment.length - 1)
      .map((point) => ({ point, ...offsetM(origin, point) })),
  );
  for (let toleranceM = FINEST_TOLERANCE_M; countPoints(lines) > most; toleranceM *= 1.5) {
    // The library returns the very objects that it was given.
    lines = lines.map((line) => simplify(line, toleranceM) as typeof line);
  }
  return lines.map((line) => line.map(({ point }) => point));
}
