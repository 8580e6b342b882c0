import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { SyncStatePill } from '../../../../components/SyncStatePill';
import { useIsOnline } from '../../../../domain/connectivity/useConnectivity';
import type { SyncState } from '../../../../services/sync/recordTypes';
import { spacing } from '../../../../theme/metrics';

const PENDING_PILL_DELAY_MS = 2000;

interface VisitCaptionProps {
  caption: string;
  syncState: SyncState;
}

export function VisitCaption({
  caption,
  syncState,
}: VisitCaptionProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText
        variant="caption"
        color="secondary"
        numberOfLines={2}
        style={styles.caption}
      >
        {caption}
      </AppText>
      {syncState === 'pending' ? (
        <PendingPill />
      ) : (
        <SyncStatePill syncState={syncState} />
      )}
    </View>
  );
}

/** Online it appears after a delay, so that a prompt upload does not resize the row twice. */
function PendingPill(): ReactElement | null {
  const isOnline = useIsOnline();
  const [isDelayOver, setIsDelayOver] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsDelayOver(true),
      PENDING_PILL_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return isOnline && !isDelayOver ? null : (
    <SyncStatePill syncState="pending" />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  caption: { flexShrink: 1 },
});
