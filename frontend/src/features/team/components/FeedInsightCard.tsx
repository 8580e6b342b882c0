import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PersonRowContent } from '../../../components/PersonRowContent';
import { PhotoStrip } from '../../../components/PhotoStrip';
import { Pill } from '../../../components/Pill';
import { getInsightAppearance } from '../../../domain/insights/insightAppearance';
import type { InsightDto } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { formatDateTime } from '../../../utils/dateFormat';
import type { BusinessDate } from '../../../utils/dates';
import { joinCaption } from '../../../utils/text';
import { describeInsightFlags } from '../lib/recordCaptions';

interface FeedInsightCardProps {
  userName: string;
  insight: InsightDto;
  receivedDate: BusinessDate;
}

export const FeedInsightCard = memo(function FeedInsightCard({
  userName,
  insight,
  receivedDate,
}: FeedInsightCardProps): ReactElement {
  const { shortLabel, tone, icon } = getInsightAppearance(insight);
  const flags = describeInsightFlags(insight);

  return (
    <Card testID="feed-insight">
      <View style={styles.header}>
        <PersonRowContent
          name={userName}
          caption={joinCaption(
            formatDateTime(insight.createdAt, receivedDate),
            insight.retailerName,
          )}
          pill={<Pill label={shortLabel} tone={tone} icon={icon} />}
        />
      </View>
      <AppText>{insight.text}</AppText>
      <PhotoStrip
        key={insight.id}
        photos={insight.photoUrls.map((photoUrl) => ({ photoUrl }))}
      />
      {flags !== '' && (
        <View style={styles.flags}>
          <Icon name="information-circle-outline" size={16} color="secondary" />
          <AppText variant="caption" color="secondary" style={styles.flagText}>
            {flags}
          </AppText>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flags: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flagText: { flex: 1 },
});
