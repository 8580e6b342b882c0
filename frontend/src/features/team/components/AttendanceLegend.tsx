import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme/metrics';
import { GRID_APPEARANCE, GRID_STATUSES } from '../lib/attendanceGrid';
import { AttendanceCell } from './AttendanceCell';

export function AttendanceLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {GRID_STATUSES.map((status) => (
        <View key={status} style={styles.entry}>
          <AttendanceCell status={status} />
          <AppText variant="small" color="secondary">
            {GRID_APPEARANCE[status].label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: 6,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
