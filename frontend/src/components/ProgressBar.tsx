import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme/createUseStyles';
import { radius } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  percent: number | null;
  tone: Tone;
  expectedPercent?: number | null;
}

function clampPercent(percent: number): number {
  return Math.min(Math.max(percent, 0), 100);
}

export function ProgressBar({
  label,
  percent,
  tone,
  expectedPercent = null,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const fillPercent = clampPercent(percent ?? 0);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fillPercent)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${fillPercent}%`, backgroundColor: tones[tone].fill },
        ]}
      />
      {expectedPercent !== null && (
        <View
          style={[
            styles.expectedMark,
            { left: `${clampPercent(expectedPercent)}%` },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: '100%', borderRadius: radius.pill },
  expectedMark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.textPrimary,
  },
}));
