import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../theme/createUseStyles';
import { sizes, spacing } from '../theme/metrics';
import { ButtonRow } from './ButtonRow';

/** With one row of buttons, excluding the bottom inset. */
export const BOTTOM_BAR_HEIGHT = sizes.control + 2 * spacing.md;

export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, { paddingBottom: spacing.md + insets.bottom }]}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
