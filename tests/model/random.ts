import { createSeededRandom } from '../../dev/seededRandom';

export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Both limits are included. */
  pickInteger(min: number, max: number): number;
  pickBoolean(probability: number): boolean;
  /** Returns undefined when `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const getFraction = createSeededRandom(seed);
  const pickInteger = (min: number, max: number) => min + Math.floor(getFraction() * (max - min + 1));
  return {
    getFraction,
    pickInteger,
    pickBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
  };
}
