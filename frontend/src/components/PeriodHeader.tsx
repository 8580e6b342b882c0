import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type StepButton = Omit<ComponentProps<typeof IconButton>, 'icon'>;

interface PeriodHeaderProps {
  title: string;
  previous: StepButton;
  next: StepButton;
}

/** The name of a week or month, between buttons for the adjacent ones. */
export function PeriodHeader({
  title,
  previous,
  next,
}: PeriodHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back-outline" {...previous} />
      <AppText
        role="heading"
        aria-live="polite"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton icon="chevron-forward-outline" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
