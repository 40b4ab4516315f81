import type { RandomSource } from '../src/domain/sampling';

const MODULUS = 2_147_483_647;

/** A Lehmer generator: the same `seed`, a positive integer, gives the same sequence. */
export function createSeededRandom(seed: number): RandomSource {
  if (!Number.isInteger(seed) || seed < 1 || seed >= MODULUS) {
    throw new Error(`seed is ${seed}; expected an integer from 1 to ${MODULUS - 1}`);
  }
  let state = seed;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
