import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { PressHandler } from './Touchable';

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
  return (
    <Card onPress={onPress} style={[styles.tile, isWide && styles.wide]}>
      <IconBadge icon={icon} size="tile" />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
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
      {isWide && (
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
