export interface SeededRandom {
  /** Returns an integer from `min` to `max`, both included. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Creates a Lehmer generator, so that sample and benchmark data are the same on every run. `seed` is positive. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;
  function pickInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
  };
}
