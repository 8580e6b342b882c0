import seedrandom from 'seedrandom';
import { getCyclicItem } from './getCyclicItem';

export interface Random {
  /** From `min` up to, but not including, `max`. */
  nextFloat: (min: number, max: number) => number;
  /** Both ends are included. */
  nextInteger: (min: number, max: number) => number;
  nextBoolean: (probability: number) => boolean;
  nextUuid: () => string;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Distinct items, in random order. */
  pickItems: <Item>(items: readonly Item[], count: number) => Item[];
}

/** The same `seed` always yields the same sequence. */
export function createRandom(seed: string): Random {
  const generator = seedrandom(seed);
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(generator() * (max - min + 1));

  return {
    nextFloat: (min, max) => min + generator() * (max - min),
    nextInteger,
    nextBoolean: (probability) => generator() < probability,
    nextUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        nextInteger(0, 15).toString(16),
      ),
    pickItem: (items) => getCyclicItem(items, nextInteger(0, items.length - 1)),
    pickItems: (items, count) =>
      items
        .map((item) => ({ item, sortKey: generator() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
