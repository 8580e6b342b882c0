import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Stepper } from '../../../components/Stepper';
import { spacing } from '../../../theme/metrics';

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  hint: string;
}

export function StepperRow({
  hint,
  ...stepperProps
}: StepperRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="fieldLabel" color="secondary">
          {stepperProps.label}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {hint}
        </AppText>
      </View>
      <Stepper {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
