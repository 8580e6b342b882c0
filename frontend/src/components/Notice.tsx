import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: PressHandler };
}

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { tones } = useTheme();
  const hasTitle = title !== undefined;
  const actionButton = action && (
    <Touchable
      onPress={action.onPress}
      style={[
        styles.action,
        hasTitle ? styles.actionBelow : styles.actionBeside,
      ]}
    >
      <AppText variant="label" color={tone} style={styles.actionLabel}>
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'}
        size={18}
        color={tone}
      />
      <View style={styles.text}>
        <AppText variant="captionStrong" color={tone}>
          {title ?? message}
        </AppText>
        {hasTitle && <AppText variant="caption">{message}</AppText>}
        {hasTitle && actionButton}
      </View>
      {!hasTitle && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.input,
  },
  text: { flex: 1, gap: spacing.xxs },
  // The touch target extends into the notice's padding.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionBelow: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionBeside: {
    alignSelf: 'center',
    maxWidth: '40%',
    marginVertical: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
