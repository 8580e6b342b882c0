import { createContext, useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/metrics';

export const HasBottomBarContext = createContext(false);

/** The content padding of a screen's scroll view. A bottom bar covers the bottom inset itself. */
export function useBodyPadding(): {
  paddingHorizontal: number;
  paddingBottom: number;
} {
  const hasBottomBar = useContext(HasBottomBarContext);
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (hasBottomBar ? 0 : insets.bottom);
  return useMemo(
    () => ({ paddingHorizontal: spacing.lg, paddingBottom }),
    [paddingBottom],
  );
}
