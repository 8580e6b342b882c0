import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ContentColor, getContentColor } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the text or control around an icon carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={getContentColor(theme, color)}
    />
  );
}
