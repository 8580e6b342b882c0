import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { ProgressBar } from '../../../../components/ProgressBar';
import { SkeletonRows } from '../../../../components/Skeleton';
import { planText } from '../../../../locales/plan';
import { territoryText } from '../../../../locales/territory';
import { spacing } from '../../../../theme/metrics';

const text = planText.suggest;

interface EmptyDraftProps {
  hasRetailers: boolean;
  hasOpenDates: boolean;
  visitsPerDay: number;
}

export function DraftProgress({ percent }: { percent: number }): ReactElement {
  return (
    <View style={styles.progress}>
      <Card>
        <AppText variant="bodyStrong">{text.drafting}</AppText>
        <ProgressBar label={text.drafting} tone="info" percent={percent} />
      </Card>
      <SkeletonRows rowCount={4} />
    </View>
  );
}

export function EmptyDraft({
  hasRetailers,
  hasOpenDates,
  visitsPerDay,
}: EmptyDraftProps): ReactElement {
  if (!hasRetailers) {
    return (
      <EmptyState
        icon="storefront-outline"
        {...territoryText.empty.retailers}
      />
    );
  }
  if (!hasOpenDates) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={text.noDaysTitle}
        message={text.noDaysMessage(visitsPerDay)}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={text.noneDueTitle}
      message={text.noneDueMessage}
    />
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
});
