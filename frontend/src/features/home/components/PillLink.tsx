import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../theme/metrics';

export function PillLink({
  href,
  ...pillProps
}: ComponentProps<typeof Pill> & { href: string }): ReactElement {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.touchTarget}>
      <Pill {...pillProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
