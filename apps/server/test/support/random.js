/** A seeded replacement for Math.random: the Park–Miller generator. */
export function createRandom(seed = 20270310) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
