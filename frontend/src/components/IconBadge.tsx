import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';

export type BadgeSize = 'small' | 'tile' | 'medium' | 'large' | 'hero';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: BadgeSize;
  isRound?: boolean;
}

const ICON_SIZES: Record<BadgeSize, number> = {
  small: 18,
  tile: 20,
  medium: 20,
  large: 24,
  hero: 42,
};

export function IconBadge({
  icon,
  tone = 'brand',
  size = 'medium',
  isRound = false,
}: IconBadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[
        badgeStyles.base,
        badgeStyles[size],
        isRound && badgeStyles.round,
        { backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

export const badgeStyles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: 10 },
  tile: { width: 36, height: 36, borderRadius: radius.icon },
  medium: { width: 40, height: 40, borderRadius: radius.icon },
  large: { width: 48, height: 48, borderRadius: radius.button },
  hero: { width: 88, height: 88, borderRadius: radius.sheet },
  round: { borderRadius: radius.pill },
});
