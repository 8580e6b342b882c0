import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ListRowContent } from '../../../components/ListRow';
import { SyncStatePill } from '../../../components/SyncStatePill';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../domain/clock/useToday';
import { getInsightAppearance } from '../../../domain/insights/insightAppearance';
import { listRecordPhotos } from '../../../domain/photos/recordPhotos';
import { photoText } from '../../../locales/photos';
import type { LocalInsight } from '../../../services/sync/recordTypes';
import { spacing } from '../../../theme/metrics';
import { formatDateTime } from '../../../utils/dateFormat';
import { joinCaption } from '../../../utils/text';
import { InsightFailureNotice } from './InsightFailureNotice';

export const InsightRow = memo(function InsightRow({
  insight,
}: {
  insight: LocalInsight;
}): ReactElement {
  const today = useToday();
  const { label, icon, tone } = getInsightAppearance(insight);
  const photoCount = listRecordPhotos(insight).length;

  return (
    <>
      <Touchable
        style={styles.row}
        onPress={() => router.navigate(`/insights/${insight.id}`)}
      >
        <View style={styles.heading}>
          <ListRowContent
            leading={<IconBadge icon={icon} tone={tone} />}
            title={insight.retailerName ?? label}
            subtitle={insight.retailerName && label}
            trailing={
              <SyncStatePill syncState={insight.syncState} isSyncedVisible />
            }
          />
        </View>
        <AppText numberOfLines={2}>{insight.text}</AppText>
        <AppText variant="caption" color="secondary">
          {joinCaption(
            formatDateTime(insight.createdAt, today),
            photoCount > 0 && photoText.count(photoCount),
          )}
        </AppText>
      </Touchable>
      {insight.failure && (
        <View style={styles.failure}>
          <InsightFailureNotice insight={insight} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
