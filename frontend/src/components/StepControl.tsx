import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme/createUseStyles';
import { radius, sizes } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepControlProps {
  valueLabel: string;
  previous: ComponentProps<typeof IconButton>;
  next: ComponentProps<typeof IconButton>;
}

/** A value between two buttons: the layout of MonthPicker and Stepper. */
export function StepControl({
  valueLabel,
  previous,
  next,
}: StepControlProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.control}>
      <IconButton variant="plain" {...previous} />
      <AppText
        aria-live="polite"
        variant="label"
        align="center"
        style={styles.value}
      >
        {valueLabel}
      </AppText>
      <IconButton variant="plain" {...next} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 28 },
}));
