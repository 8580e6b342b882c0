import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme/createUseStyles';
import { radius, sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  /** The accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'brand' : 'secondary'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.input,
    backgroundColor: colors.track,
  },
  touchTarget: { flex: 1, height: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.input - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.selectedSegment },
}));
