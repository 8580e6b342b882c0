import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { useBodyPadding } from './useBodyPadding';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export function ScrollBody({
  onRefresh,
  children,
}: ScrollBodyProps): ReactElement {
  const bodyPadding = useBodyPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, bodyPadding]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
