const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator: the same seed gives the same numbers, from 0 up to but not including 1. */
export function seededRandom(seed: number): () => number {
  let state = ((Math.abs(seed) * 7919) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}
