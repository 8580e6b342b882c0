import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../locales/common';
import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { PressHandler } from './Touchable';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: PressHandler; icon?: IconName };
  /** Without an `action`, offers Refresh: for data that only others can add. */
  onRefresh?: PressHandler;
  /** For one section of a screen rather than its whole body. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  onRefresh,
  action = onRefresh && {
    label: commonText.refresh,
    icon: 'refresh-outline',
    onPress: onRefresh,
  },
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, !isCompact && styles.fullHeight]}>
      <IconBadge icon={icon} tone={tone} size={isCompact ? 'large' : 'hero'} />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          color="title"
          align="center"
        >
          {title}
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color="secondary"
          align="center"
        >
          {message}
        </AppText>
      </View>
      {action && <Button variant="secondary" size="compact" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    padding: spacing.lg,
  },
  fullHeight: { flexGrow: 1, paddingVertical: spacing.xl },
  text: { gap: 6, maxWidth: 300 },
});
