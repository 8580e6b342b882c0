import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createUseStyles } from '../theme/createUseStyles';
import { radius, spacing } from '../theme/metrics';
import { type PressHandler, Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  'aria-label'?: string;
}

export function Card({
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) {
    return (
      <Touchable
        {...viewProps}
        onPress={onPress}
        style={[styles.card, style]}
      />
    );
  }
  return (
    <View
      {...viewProps}
      role={viewProps['aria-label'] ? 'group' : undefined}
      style={[styles.card, style]}
    />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
