import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../../theme/createUseStyles';
import { radius } from '../../theme/metrics';

const MIN_MAP_HEIGHT = 120;

export interface MapCardProps {
  /** Without a height the card fills its parent. */
  mapHeight?: number;
  /** Below the map rather than over it: the map provider's logo and legal link must stay visible. */
  footer?: ReactNode;
  /** The map. Without it, the card holds only the footer. */
  children?: ReactNode;
}

export function MapCard({
  mapHeight,
  footer,
  children,
}: MapCardProps): ReactElement {
  const styles = useStyles();
  const isFilling = Boolean(children) && mapHeight === undefined;
  return (
    <View style={[styles.card, isFilling && styles.fill]}>
      {children && (
        <View style={isFilling ? styles.fill : { height: mapHeight }}>
          {children}
        </View>
      )}
      {footer}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1, minHeight: MIN_MAP_HEIGHT },
}));
