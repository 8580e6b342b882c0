import { createContext } from 'react';

import { sizes, spacing } from '../theme/metrics';

export const BOTTOM_BAR_PADDING = spacing.md;

/** With one row of buttons, excluding the bottom inset. */
export const DEFAULT_BOTTOM_BAR_HEIGHT = sizes.control + 2 * BOTTOM_BAR_PADDING;

/** The focused screen's bottom bar reports its height here, so that a toast stays above it. */
export const ReportBottomBarHeightContext = createContext<
  ((height: number) => void) | null
>(null);
