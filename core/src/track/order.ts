import { TRACK_RULES } from './rules';

export function areDaysApart(a: number, b: number): boolean {
  return Math.abs(a - b) > TRACK_RULES.strayAfterMs;
}

/** Sorts fixes by time. Lone stray dates go first, or sorting would gather them into a trip of their own. */
export function inOrder<Timed>(arrived: readonly Timed[], timeOf: (fix: Timed) => number): Timed[] {
  const dated = arrived.filter((fix) => Number.isFinite(timeOf(fix)));
  const kept: Timed[] = [];
  dated.forEach((fix, index) => {
    const isStray =
      areDaysApart(timeOf(kept[kept.length - 1] ?? fix), timeOf(fix)) &&
      areDaysApart(timeOf(fix), timeOf(dated[index + 1] ?? fix));
    if (!isStray) kept.push(fix);
  });
  return kept.sort((a, b) => timeOf(a) - timeOf(b));
}
