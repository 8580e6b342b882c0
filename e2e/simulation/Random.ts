import { createSeededRandom } from '../../frontend/src/utils/seededRandom';

export class Random {
  readonly getValue: () => number;

  constructor(seed: number) {
    this.getValue = createSeededRandom(seed);
    // The first value is near 0 for every small seed.
    this.getValue();
  }

  /** Both bounds are included. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getValue() * (max - min + 1));
  }

  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(0, items.length - 1)];
  }

  pickWeighted<Name extends string>(weights: Record<Name, number>): Name {
    const names = (Object.keys(weights) as Name[]).flatMap((name) =>
      Array<Name>(weights[name]).fill(name),
    );
    return this.pickItem(names as [Name, ...Name[]]);
  }
}
