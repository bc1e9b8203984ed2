import sortBy from 'lodash/sortBy';

/** Returns a number in [0, 1). */
export type Random = () => number;

const MODULUS = 2 ** 32;

/** A Weyl sequence through an integer hash, so that consecutive seeds give unrelated sequences. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
    return ((hash ^ (hash >>> 15)) >>> 0) / MODULUS;
  };
}

export function createSeed(random: Random): number {
  return Math.floor(random() * MODULUS);
}

export function pickNumber(random: Random, min: number, max: number): number {
  return min + random() * (max - min);
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}

/** lodash's own `shuffle` reads `Math.random`, which cannot be seeded. */
export function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  return sortBy(items, () => random());
}
