import { test } from 'vitest';
import { serverForFile } from '../support/serverForFile';
import { simulate } from './simulation/simulate';

/** One seed, or a range such as `1-1000`. */
const [first, last = first] = (process.env.SYNC_SEEDS || '1-12').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

const server = serverForFile();

test.concurrent.each(seeds)('three phones lose nothing and end up agreeing (seed %i)', async (seed) => {
  await simulate(server, seed).catch((error) => {
    console.error(`Seed ${seed}: ${error.message}\n${error.diary}`);
    throw error;
  });
});
