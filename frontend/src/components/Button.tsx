import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createUseStyles } from '../theme/createUseStyles';
import { radius, sizes, spacing } from '../theme/metrics';
import { type ContentColor, getContentColor } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { useIsInButtonRow } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  'aria-label'?: string;
}

const CONTENT_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onBrand',
  secondary: 'brand',
  danger: 'danger',
  text: 'brand',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  'aria-label': ariaLabel,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const isInButtonRow = useIsInButtonRow();
  const contentColor = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.base,
        styles[size],
        styles[variant],
        isInButtonRow && styles.inRow,
      ]}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={getContentColor(theme, contentColor)}
        />
      )}
      {!isLoading && icon && (
        <Icon name={icon} size={18} color={contentColor} />
      )}
      <AppText
        variant={size === 'compact' ? 'label' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors, tones }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: sizes.control, borderRadius: radius.button },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.input },
  primary: { backgroundColor: colors.brand },
  secondary: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  danger: {
    borderWidth: 1,
    borderColor: tones.danger.text,
    backgroundColor: tones.danger.tint,
  },
  text: { paddingHorizontal: spacing.md },
  inRow: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
}));
