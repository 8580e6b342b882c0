import type { ReactElement } from 'react';

import { createUseStyles } from '../theme/createUseStyles';
import { radius, sizes } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  variant?: 'outlined' | 'plain';
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isSelected = false,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isOutlined = variant === 'outlined';
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.base,
        isOutlined && styles.outlined,
        isSelected && styles.selected,
      ]}
    >
      <Icon name={icon} color={isOutlined ? 'brand' : 'primary'} />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.brandText,
    backgroundColor: colors.brandTint,
  },
}));
