import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Timestamp } from '../utils/dates';
import { AppText } from './AppText';
import { LastUpdated } from './LastUpdated';
import { MonthPicker } from './MonthPicker';

interface MonthToolbarProps extends ComponentProps<typeof MonthPicker> {
  /** Whose figures the screen shows. */
  subject: string;
  updatedAt: Timestamp | null;
}

export function MonthToolbar({
  subject,
  updatedAt,
  ...pickerProps
}: MonthToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View style={styles.subject}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {subject}
        </AppText>
        <LastUpdated updatedAt={updatedAt} />
      </View>
      <MonthPicker {...pickerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subject: { flex: 1 },
});
