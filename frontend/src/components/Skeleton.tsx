import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { commonText } from '../locales/common';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { useListRowStyles } from './ListRow.styles';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius.icon,
        backgroundColor: colors.track,
      }}
    />
  );
}

export function SkeletonRows({
  rowCount = 7,
}: {
  rowCount?: number;
}): ReactElement {
  const rowStyles = useListRowStyles();
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <SkeletonBlock width={40} height={40} />
          <View style={styles.lines}>
            <SkeletonBlock
              width={index % 2 === 0 ? '68%' : '54%'}
              height={14}
            />
            <SkeletonBlock width="40%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

export function SkeletonCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock width="60%" height={30} />
      <SkeletonBlock height={8} />
      <SkeletonBlock width="75%" height={14} />
    </Card>
  );
}

export function SkeletonBody({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={commonText.loading}
      style={[styles.body, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonList(): ReactElement {
  return (
    <SkeletonBody>
      <SkeletonRows />
    </SkeletonBody>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
  card: { gap: 14 },
  lines: { flex: 1, gap: spacing.sm },
});
