import {
  findDistanceKm,
  type Coordinates,
  type OptionalCoordinates,
} from './geo';
import { compareNames } from './text';

export interface WithDistance<Item> {
  item: Item;
  /** Unrounded. Null without a fix, or when the item has no coordinates. */
  distanceKm: number | null;
}

interface Named {
  name: string;
}

/** Nearest first. Entries without a distance go last; they and ties are ordered by name. */
export function compareNearestFirst(
  entryA: WithDistance<Named>,
  entryB: WithDistance<Named>,
): number {
  if (entryA.distanceKm === entryB.distanceKm) {
    return compareNames(entryA.item.name, entryB.item.name);
  }
  return (entryA.distanceKm ?? Infinity) < (entryB.distanceKm ?? Infinity)
    ? -1
    : 1;
}

/** With a null `origin` the result is in name order. */
export function sortNearestFirst<Item extends Named & OptionalCoordinates>(
  items: readonly Item[],
  origin: Coordinates | null,
): WithDistance<Item>[] {
  return items
    .map((item) => ({ item, distanceKm: findDistanceKm(origin, item) }))
    .sort(compareNearestFirst);
}
