/** Returns the next number from 0 to 1. */
export type Random = () => number;

/** Returns a seeded linear congruential generator, so that simulations repeat exactly. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Returns a normal variate with a standard deviation of 1. */
export function drawGaussian(random: Random): number {
  return (
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())
  );
}
