import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { PressHandler } from './Touchable';

/** At a font scale of 1. Below it, a title does not fit in half of the screen. */
const MIN_TWO_COLUMN_WIDTH = 320;

interface TileProps {
  icon: IconName;
  title: string;
  caption?: string;
  captionTone?: Tone;
  onPress: PressHandler;
  isWide?: boolean;
}

export function Tile({
  icon,
  title,
  caption,
  captionTone,
  onPress,
  isWide = false,
}: TileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isFullWidth = isWide || width / fontScale < MIN_TWO_COLUMN_WIDTH;

  return (
    <Card onPress={onPress} style={[styles.tile, isFullWidth && styles.wide]}>
      <IconBadge icon={icon} size="tile" />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText
            variant={captionTone ? 'smallStrong' : 'small'}
            color={captionTone ?? 'secondary'}
            numberOfLines={2}
          >
            {caption}
          </AppText>
        )}
      </View>
      {isFullWidth && (
        <Icon name="chevron-forward-outline" size={18} color="secondary" />
      )}
    </Card>
  );
}

export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexBasis: '45%',
    flexGrow: 1,
    gap: 10,
    padding: 10,
    paddingRight: 6,
    borderRadius: radius.tile,
  },
  wide: { flexBasis: '100%' },
  text: { flex: 1 },
});
