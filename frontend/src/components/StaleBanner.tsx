import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useToday } from '../domain/clock/useToday';
import { commonText } from '../locales/common';
import type { QueryResult } from '../services/api/queryResult';
import { createUseStyles } from '../theme/createUseStyles';
import { radius, spacing } from '../theme/metrics';
import { formatDateTime } from '../utils/dateFormat';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StaleBannerProps {
  query: Pick<QueryResult<unknown>, 'error' | 'updatedAt'>;
  style?: StyleProp<ViewStyle>;
}

/** Says why the data on screen may be out of date. Renders nothing after a successful request. */
export function StaleBanner({
  query: { error, updatedAt },
  style,
}: StaleBannerProps): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  if (!error) {
    return null;
  }
  const isOffline = error.code === 'OFFLINE';
  const cause = isOffline
    ? commonText.read.offline
    : commonText.read.refreshFailed;

  return (
    <View aria-live="polite" style={[styles.banner, style]}>
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        size={18}
        color="secondary"
      />
      <AppText variant="fieldLabel" color="secondary" style={styles.message}>
        {updatedAt === null
          ? cause
          : commonText.read.staleSince(cause, formatDateTime(updatedAt, today))}
      </AppText>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.track,
  },
  message: { flex: 1 },
}));
