import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryResult } from '../services/api/queryResult';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { LastUpdated } from './LastUpdated';
import { MonthPicker } from './MonthPicker';

interface MonthToolbarProps extends ComponentProps<typeof MonthPicker> {
  /** Whose figures the screen shows. */
  subject: string;
  query: QueryResult<unknown>;
}

export function MonthToolbar({
  subject,
  query,
  ...pickerProps
}: MonthToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View style={styles.subject}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {subject}
        </AppText>
        <LastUpdated query={query} />
      </View>
      <MonthPicker {...pickerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subject: { flex: 1 },
});
