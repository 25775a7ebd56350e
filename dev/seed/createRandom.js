const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Creates a Lehmer generator. The same positive `seed` always gives the same sequence. */
export function createRandom(seed) {
  let state = seed;

  /** Returns a number in [0, 1). */
  function getNextFloat() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return { getNextFloat, pickItem: items => items[Math.floor(getNextFloat() * items.length)] };
}
