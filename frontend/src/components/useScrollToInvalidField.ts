import {
  createContext,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '../theme/metrics';

/** The views of the fields that currently show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

interface InvalidFieldScroll {
  invalidFields: Set<View>;
  contentRef: RefObject<View | null>;
}

function measureTopOffset(field: View, content: View): Promise<number> {
  return new Promise((resolve) => {
    field.measureLayout(content, (_left, top) => resolve(top));
  });
}

/** Scrolls to the topmost invalid field each time `submitCount` changes. */
export function useScrollToInvalidField(
  scrollRef: RefObject<ScrollView | null>,
  submitCount: number,
): InvalidFieldScroll {
  const [invalidFields] = useState(() => new Set<View>());
  const contentRef = useRef<View>(null);

  useEffect(() => {
    async function scrollToFirstField(): Promise<void> {
      const content = contentRef.current;
      if (!content || invalidFields.size === 0) {
        return;
      }
      const offsets = await Promise.all(
        [...invalidFields].map((field) => measureTopOffset(field, content)),
      );
      scrollRef.current?.scrollTo({
        y: Math.max(Math.min(...offsets) - spacing.sm, 0),
      });
    }

    // Wait one frame: the error messages change the layout.
    const frameId = requestAnimationFrame(() => void scrollToFirstField());
    return () => cancelAnimationFrame(frameId);
  }, [invalidFields, scrollRef, submitCount]);

  return { invalidFields, contentRef };
}
