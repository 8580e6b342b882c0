import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ATTENDANCE_APPEARANCE } from '../../../components/attendanceAppearance';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { attendanceText } from '../../../locales/attendance';
import type { LocalAttendance } from '../../../services/sync/recordTypes';
import { spacing } from '../../../theme/metrics';
import { formatDate, formatDateTime } from '../../../utils/dateFormat';
import type { BusinessDate } from '../../../utils/dates';

const NOT_MARKED_APPEARANCE = {
  label: attendanceText.notMarked,
  tone: 'brand',
  icon: 'finger-print-outline',
} as const;

interface TodayStatusCardProps {
  today: BusinessDate;
  record: LocalAttendance | null;
}

export function TodayStatusCard({
  today,
  record,
}: TodayStatusCardProps): ReactElement {
  const { label, icon, tone } = record
    ? ATTENDANCE_APPEARANCE[record.status]
    : NOT_MARKED_APPEARANCE;
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} tone={tone} size="hero" />
      <View style={styles.text}>
        <AppText variant="overline" color="secondary">
          {formatDate(today, 'weekdayDayLongMonth')}
        </AppText>
        <AppText role="heading" variant="display">
          {label}
        </AppText>
        <AppText variant="caption" color="secondary">
          {record?.markedAt
            ? attendanceText.markedAt(formatDateTime(record.markedAt, today))
            : attendanceText.notMarkedHint}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
