import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme/useTheme';

/** A stack without native headers: each screen renders its own. */
export function AppStack({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // The iOS 26 default, a back swipe from anywhere, competes with row swipes and map pans.
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}
