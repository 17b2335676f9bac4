const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Creates a seeded Lehmer generator, so that training is reproducible. `seed` is a positive integer. */
export function createRandom(seed) {
  let state = seed;

  function nextFloat() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const nextInteger = upperBound => Math.floor(nextFloat() * upperBound);

  return {
    nextFloat,
    nextInteger,
    nextBoolean: probability => nextFloat() < probability,
    pickItem: items => items[nextInteger(items.length)],
    shuffleItems: items =>
      items
        .map(item => ({ item, sortKey: nextFloat() }))
        .sort((a, b) => a.sortKey - b.sortKey)
        .map(({ item }) => item),
  };
}
