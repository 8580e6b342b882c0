import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import type { Tone } from '../../../theme/themes';
import { useTheme } from '../../../theme/useTheme';
import { formatPercent } from '../../../utils/percent';

const SIZE = 94;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface ProgressRingProps {
  percent: number | null;
  tone: Tone;
}

export function ProgressRing({
  percent,
  tone,
}: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.surfaceVariant} />
        {percent !== null && percent > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={tones[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText
        variant="heading"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatPercent(percent)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    justifyContent: 'center',
    padding: STROKE_WIDTH,
  },
});
