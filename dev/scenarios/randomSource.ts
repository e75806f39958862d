// The Park-Miller linear congruential generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

interface RandomSource {
  /** Includes both bounds. */
  pickInteger: (minimum: number, maximum: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns a string in the format of a version 4 UUID. */
  generateId: () => string;
}

export function createRandomSource(seed: number): RandomSource {
  let state = seed;

  function pickInteger(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((state / MODULUS) * (maximum - minimum + 1));
  }

  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    generateId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pickInteger(0, 15).toString(16)),
  };
}
