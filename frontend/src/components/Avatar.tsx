import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { getInitials } from '../utils/personName';
import { AppText } from './AppText';
import { badgeStyles } from './IconBadge';

interface AvatarProps {
  name: string;
  size?: 'small' | 'medium' | 'large';
}

export function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        badgeStyles.base,
        badgeStyles[size],
        { backgroundColor: colors.brandTint },
      ]}
    >
      <AppText
        variant={size === 'large' ? 'heading' : 'label'}
        color="brand"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
