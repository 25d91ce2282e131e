export interface Random {
  between(low: number, high: number): number;
  chance(probability: number): boolean;
}

const MODULUS = 2 ** 31 - 1;

/** The same seed gives the same numbers everywhere (a Lehmer generator). */
export function seededRandom(seed: number): Random {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const next = (): number => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
  // Neighbouring seeds begin with neighbouring numbers.
  for (let skipped = 0; skipped < 4; skipped += 1) next();
  return {
    between: (low, high) => low + (high - low) * next(),
    chance: (probability) => next() < probability,
  };
}
