import DataLoader from 'dataloader';
import type { EntityManager } from 'typeorm';

const TRIPS_AT_ONCE = 3;

function gatheringLoader<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
  maxBatchSize: number,
): DataLoader<Input, Output> {
  const waiting: (() => void)[] = [];
  let underWay = 0;
  function startNext(): void {
    if (underWay === TRIPS_AT_ONCE || waiting.length === 0) return;
    underWay += 1;
    waiting.shift()?.();
  }
  function finish(): void {
    underWay -= 1;
    startNext();
  }
  return new DataLoader((inputs) => run(inputs).finally(finish), {
    cache: false,
    maxBatchSize,
    batchScheduleFn(start) {
      waiting.push(start);
      setImmediate(startNext);
    },
  });
}

/**
 * Lets calls that arrive together, or while earlier ones are under way, share one trip to the database.
 * `run` answers each in order, with an error for one that fails alone. It always starts after they
 * arrived, and nothing is kept.
 */
export function together<Input, Output>(
  run: (db: EntityManager, inputs: readonly Input[]) => Promise<(Output | Error)[]>,
  maxBatchSize: number,
): (db: EntityManager, input: Input) => Promise<Output> {
  const loaders = new WeakMap<EntityManager, DataLoader<Input, Output>>();
  return (db, input) => {
    const loader =
      loaders.get(db) ?? gatheringLoader<Input, Output>((inputs) => run(db, inputs), maxBatchSize);
    loaders.set(db, loader);
    return loader.load(input);
  };
}
