const ROUND_STEPS = [1, 2, 5, 10];
const GAPS = 4;

/** Round values, evenly spaced, that enclose a range. */
export function roundTicks(lowest: number, highest: number, leastStep: number): number[] {
  const rough = Math.max((highest - lowest) / GAPS, leastStep);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (ROUND_STEPS.find((factor) => factor * magnitude >= rough) ?? 10);
  const first = Math.floor(lowest / step);
  const last = Math.max(Math.ceil(highest / step), first + 1);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}
