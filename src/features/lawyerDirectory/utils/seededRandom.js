export const SEED_SIZE_BYTES = 16;

/**
 * Returns a function that yields uniform numbers in [0, 1), from the sfc32 generator.
 * @param {Uint8Array} seed `SEED_SIZE_BYTES` random bytes.
 */
export function createSeededRandom(seed) {
  let [a, b, c, counter] = new Uint32Array(Uint8Array.from(seed).buffer);

  return function getRandomNumber() {
    const output = (a + b + counter) >>> 0;
    counter = (counter + 1) >>> 0;
    a = b ^ (b >>> 9);
    b = (c + (c << 3)) >>> 0;
    c = (((c << 21) | (c >>> 11)) + output) >>> 0;
    return output / 2 ** 32;
  };
}
