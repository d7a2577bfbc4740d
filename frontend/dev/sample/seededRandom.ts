export interface SeededRandom {
  /** Returns true with the given `probability`, from 0 to 1. */
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that a sample is the same on every load. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem(items) {
      const item = items[Math.floor(drawFraction() * items.length)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
  };
}
