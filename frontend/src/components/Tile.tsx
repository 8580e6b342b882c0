import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { MAX_FONT_SCALE, typography } from '../theme/typography';
import { useRequiredContext } from '../utils/useRequiredContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { PressHandler } from './Touchable';

/** One line at the largest text size, plus rounding. Two lines exceed it at any text size. */
const MAX_TITLE_LINE_HEIGHT = typography.label.lineHeight * MAX_FONT_SCALE + 1;

const TileGridContext = createContext<{
  isSingleColumn: boolean;
  onTitleWrap: () => void;
} | null>(null);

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
  const { isSingleColumn, onTitleWrap } = useRequiredContext(
    TileGridContext,
    'TileGridContext',
  );
  const isFullWidth = isWide || isSingleColumn;

  function handleTitleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > MAX_TITLE_LINE_HEIGHT) {
      onTitleWrap();
    }
  }

  return (
    <Card onPress={onPress} style={[styles.tile, isFullWidth && styles.wide]}>
      <IconBadge icon={icon} size="tile" />
      <View style={styles.text}>
        <AppText variant="label" onLayout={handleTitleLayout}>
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

/** Two columns, or one when a title does not fit on a line at the phone's width and text size. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  const [isSingleColumn, setIsSingleColumn] = useState(false);
  return (
    <TileGridContext
      value={{ isSingleColumn, onTitleWrap: () => setIsSingleColumn(true) }}
    >
      <View style={styles.grid}>{children}</View>
    </TileGridContext>
  );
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
