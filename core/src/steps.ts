/** Long work that pauses now and then with the share done, from 0 to 1, so that a screen can draw. */
export type Steps<Result> = Generator<number, Result>;

const ITEMS_PER_STEP = 250;

export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(map(item));
    if (results.length % ITEMS_PER_STEP === 0) yield results.length / items.length;
  }
  return results;
}

/** Runs one stage of a job as the stretch of its progress between two shares. */
export function* stage<Result>(from: number, to: number, steps: Steps<Result>): Steps<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

export function finishSteps<Result>(steps: Steps<Result>): Result {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
  }
}
