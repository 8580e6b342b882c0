import type { ReactElement } from 'react';

import { createUseStyles } from '../theme/createUseStyles';
import { radius, sizes } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'button',
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'brand' : 'primary';
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.brandText,
    backgroundColor: colors.brandTint,
  },
  label: { flexShrink: 1 },
}));
