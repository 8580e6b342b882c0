import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LocationNotice } from '../../../components/LocationNotice';
import { MarkPresentButton } from '../../../components/MarkPresentButton';
import { Notice } from '../../../components/Notice';
import { SkeletonCard } from '../../../components/Skeleton';
import { useAttendanceOnDate } from '../../../domain/attendance/useAttendance';
import { useCurrentLocation } from '../../../domain/location/useCurrentLocation';
import type { VisitProgress } from '../../../domain/visits/visitStatus';
import { attendanceText } from '../../../locales/attendance';
import { commonText } from '../../../locales/common';
import { getErrorMessage } from '../../../locales/errors';
import { homeText } from '../../../locales/home';
import { sizes, spacing } from '../../../theme/metrics';
import type { BusinessDate } from '../../../utils/dates';
import type { HomeQueries } from '../hooks/useHomeQueries';
import { AttendancePill } from './AttendancePill';
import { VisitProgressSection } from './VisitProgressSection';

interface TodayCardProps extends Pick<HomeQueries, 'attendance' | 'visits'> {
  today: BusinessDate;
}

function getVisitsTitle(
  progress: VisitProgress | undefined,
  hasDayStarted: boolean,
): string {
  if (!progress) {
    return homeText.visits.unknown;
  }
  if (progress.totalCount === 0) {
    return homeText.visits.none;
  }
  return hasDayStarted
    ? homeText.visits.progress(progress.doneCount, progress.totalCount)
    : homeText.visits.planned(progress.totalCount);
}

export function TodayCard({
  attendance,
  visits,
  today,
}: TodayCardProps): ReactElement {
  const record = useAttendanceOnDate(today);
  // Requesting the fix here also makes it ready before Mark present is tapped.
  const { access } = useCurrentLocation({ shouldAsk: false });
  const progress = visits.data?.progress;
  const hasDayStarted =
    record?.status === 'present' || Boolean(progress?.doneCount);

  if (attendance.isLoading) {
    return <SkeletonCard />;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {getVisitsTitle(progress, hasDayStarted)}
        </AppText>
        {attendance.data && <AttendancePill record={record} />}
      </View>
      {hasDayStarted && visits.data && (
        <VisitProgressSection dayVisits={visits.data} />
      )}
      {!record && <MarkPresentButton skipPosition="below" />}
      {!record && access !== 'undetermined' && (
        <LocationNotice reason={attendanceText.location.reason} />
      )}
      {!visits.data && visits.error && (
        <Notice
          tone="warning"
          message={getErrorMessage(visits.error)}
          action={{ label: commonText.tryAgain, onPress: visits.refresh }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  // The pill's touch target extends into the card's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  title: { paddingVertical: spacing.sm },
});
