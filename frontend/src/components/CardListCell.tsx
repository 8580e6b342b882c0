import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme/createUseStyles';
import { radius } from '../theme/metrics';

interface CardListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card frame, so that separately virtualised rows appear as one card. */
export function CardListCell({
  isFirst,
  isLast,
  children,
}: CardListCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    // The divider is the top border: FlashList can overlap a row's bottom by a fraction of a point.
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
