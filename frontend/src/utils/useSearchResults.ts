import { useDeferredValue, useMemo } from 'react';
import { createSearchIndex, filterBySearch } from './search';

/**
 * Filters `items` without blocking typing. The index is built on the first keystroke and reused
 * for the following ones, so `items` and `getText` must keep their identity between renders.
 */
export function useSearchResults<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  query: string,
): readonly Item[] {
  const deferredQuery = useDeferredValue(query.trim());
  const isSearching = deferredQuery !== '';
  const index = useMemo(
    () => (isSearching ? createSearchIndex(items, getText) : null),
    [isSearching, items, getText],
  );
  return useMemo(
    () => (index ? filterBySearch(index, deferredQuery) : items),
    [index, deferredQuery, items],
  );
}
