import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { SyncStatePill } from '../../../../components/SyncStatePill';
import type { SyncState } from '../../../../services/sync/recordTypes';
import { spacing } from '../../../../theme/metrics';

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
      <SyncStatePill syncState={syncState} />
    </View>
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
