import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** The spinner shows until the returned promise settles. */
export type RefreshHandler = () => unknown;

export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
  isEnabled = true,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      enabled={isEnabled}
      refreshing={isRefreshing}
      onRefresh={() => void runRefresh()}
      tintColor={colors.brandText}
      colors={[colors.brandText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
