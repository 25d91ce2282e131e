import { TRACK_RULES } from './rules';
import type { Fix } from './types';

export function areDaysApart(a: number, b: number): boolean {
  return Math.abs(a - b) > TRACK_RULES.strayAfterMs;
}

/** Sorts fixes by time. Lone stray dates go first, or sorting would gather them into a trip of their own. */
export function inOrder(arrived: readonly Fix[]): Fix[] {
  const dated = arrived.filter((fix) => Number.isFinite(fix.t));
  const kept: Fix[] = [];
  dated.forEach((fix, index) => {
    const [before = fix, after = fix] = [kept[kept.length - 1], dated[index + 1]];
    const isStray = areDaysApart(before.t, fix.t) && areDaysApart(fix.t, after.t);
    if (!isStray) kept.push(fix);
  });
  return kept.sort((a, b) => a.t - b.t);
}
