/** Wraps `index`, which may be negative, around the length of `items`. */
export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}
