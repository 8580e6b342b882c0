import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { ListRowContent } from '../../../components/ListRow';
import { navigateBack } from '../../../components/navigateBack';
import { Notice } from '../../../components/Notice';
import { PhotoStrip } from '../../../components/PhotoStrip';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SyncStatePill } from '../../../components/SyncStatePill';
import { useToast } from '../../../components/ToastProvider';
import { useSaveAction } from '../../../components/useSaveAction';
import { getInsightAppearance } from '../../../domain/insights/insightAppearance';
import { listRecordPhotos } from '../../../domain/photos/recordPhotos';
import { useRecordActions } from '../../../domain/records/useRecordActions';
import { commonText } from '../../../locales/common';
import { insightText } from '../../../locales/insights';
import { spacing } from '../../../theme/metrics';
import { formatDate, formatTime } from '../../../utils/dateFormat';
import { joinCaption } from '../../../utils/text';
import { InsightFailureNotice } from '../components/InsightFailureNotice';
import { InsightNotFound } from '../components/InsightNotFound';
import { InsightRetailerRow } from '../components/InsightRetailerRow';
import { LocationCaption } from '../components/LocationCaption';
import { useInsightFromUrl } from '../hooks/useInsightFromUrl';

const text = insightText.detail;

function InsightActions({ insightId }: { insightId: string }): ReactElement {
  const { deleteRecord, writeRecords } = useRecordActions();
  const runSave = useSaveAction();
  const showToast = useToast();

  async function deleteInsight(): Promise<void> {
    // Leave first: once the record is gone, this screen shows "not found".
    navigateBack();
    const undoWrite = await deleteRecord('insight', insightId);
    showToast({
      message: text.deleted,
      onUndo: () => runSave(() => writeRecords('insight', undoWrite)),
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="trash-outline"
        label={commonText.delete}
        onPress={() => runSave(deleteInsight)}
      />
      <Button
        icon="create-outline"
        label={commonText.edit}
        onPress={() => router.navigate(`/insights/${insightId}/edit`)}
      />
    </>
  );
}

export function InsightScreen(): ReactElement {
  const insight = useInsightFromUrl();
  if (!insight) {
    return <InsightNotFound />;
  }
  const { label, icon, tone } = getInsightAppearance(insight);

  return (
    <Screen
      title={text.title}
      bottomBar={
        insight.syncState !== 'synced' && (
          <InsightActions insightId={insight.id} />
        )
      }
    >
      <ScrollBody>
        <InsightFailureNotice insight={insight} />
        <Card style={styles.card}>
          <View style={styles.heading}>
            <ListRowContent
              leading={<IconBadge icon={icon} tone={tone} size="large" />}
              title={label}
              subtitle={joinCaption(
                formatDate(insight.createdAt, 'weekdayDayMonth'),
                formatTime(insight.createdAt),
              )}
              trailing={
                <SyncStatePill syncState={insight.syncState} isSyncedVisible />
              }
            />
          </View>
          <AppText selectable>{insight.text}</AppText>
          <PhotoStrip photos={listRecordPhotos(insight)} />
          <LocationCaption fixFields={insight} />
        </Card>
        {insight.retailerId !== null && (
          <InsightRetailerRow
            retailerId={insight.retailerId}
            retailerName={insight.retailerName}
          />
        )}
        {insight.syncState === 'pending' && (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            message={text.pendingMessage}
          />
        )}
        {insight.syncState === 'synced' && (
          <AppText variant="caption" color="secondary" align="center">
            {text.syncedMessage}
          </AppText>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
