import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import type { ContentColor } from '../theme/themes';
import { AppText } from './AppText';

export interface Figure {
  label: string;
  value: string;
  color?: ContentColor;
}

interface FigureRowProps {
  figures: readonly Figure[];
  size?: 'regular' | 'large';
}

/** A figure that does not fit moves to a new line, so no amount is truncated. */
export function FigureRow({
  figures,
  size = 'regular',
}: FigureRowProps): ReactElement {
  const isLarge = size === 'large';
  const minWidth = `${Math.floor(100 / figures.length)}%` as const;

  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          style={[styles.figure, isLarge ? styles.large : { minWidth }]}
        >
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          <AppText variant={isLarge ? 'display' : 'bodyStrong'} color={color}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginRight: -spacing.sm,
  },
  figure: { maxWidth: '100%', paddingRight: spacing.sm },
  large: { flexDirection: 'column-reverse', flexGrow: 1 },
});
