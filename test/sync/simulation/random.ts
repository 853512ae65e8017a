/** A seeded generator (mulberry32). */
export function createRandom(seed) {
  let state = seed;

  function generateFloat() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  const nextInteger = (bound) => Math.floor(generateFloat() * bound);

  return {
    nextInteger,
    nextBoolean: (probability) => generateFloat() < probability,
    nextId: () => nextInteger(2 ** 32).toString(16),
    pickItem: (items) => items[nextInteger(items.length)],
  };
}
