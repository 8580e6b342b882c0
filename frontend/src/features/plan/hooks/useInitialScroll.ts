import { useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** The rows that fit on a small screen, and on a large one. */
const MIN_VISIBLE_ROW_COUNT = 4;
const MAX_VISIBLE_ROW_COUNT = 10;

type ScrollProps<Item> = Pick<
  FlatListProps<Item>,
  'initialNumToRender' | 'onContentSizeChange' | 'onScrollToIndexFailed'
> & {
  ref: RefObject<FlatList<Item> | null>;
};

/**
 * Returns list props that bring the row at `index` into view once, on mount.
 * `initialScrollIndex` cannot be used, because it requires rows of a known height.
 */
export function useInitialScroll<Item>(index: number): ScrollProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const [initialIndex] = useState(index);
  const isPendingRef = useRef(initialIndex >= MIN_VISIBLE_ROW_COUNT);

  function scrollToRow(): void {
    listRef.current?.scrollToIndex({
      index: initialIndex,
      viewPosition: 0.3,
      animated: false,
    });
  }

  return {
    ref: listRef,
    initialNumToRender: initialIndex + MAX_VISIBLE_ROW_COUNT,
    onContentSizeChange: () => {
      if (isPendingRef.current) {
        isPendingRef.current = false;
        // The rows report their layout in the same frame as the content, in no fixed order.
        requestAnimationFrame(scrollToRow);
      }
    },
    // If the row is still not measured, the list stays at its top.
    onScrollToIndexFailed: () => undefined,
  };
}
