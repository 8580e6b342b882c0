import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ContentColor, getContentColor } from '../theme/themes';
import {
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { bindUnitsToNumbers } from '../utils/text';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'primary',
  align,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: getContentColor(theme, color), textAlign: align },
        style,
      ]}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? bindUnitsToNumbers(child) : child,
      )}
    </Text>
  );
}
