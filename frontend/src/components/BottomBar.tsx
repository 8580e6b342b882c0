import { useFocusEffect } from 'expo-router';
import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../theme/createUseStyles';
import { spacing } from '../theme/metrics';
import { useRequiredContext } from '../utils/useRequiredContext';
import {
  BOTTOM_BAR_PADDING,
  DEFAULT_BOTTOM_BAR_HEIGHT,
  ReportBottomBarHeightContext,
} from './bottomBarHeight';
import { ButtonRow } from './ButtonRow';

export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportHeight = useRequiredContext(
    ReportBottomBarHeightContext,
    'ReportBottomBarHeightContext',
  );
  const [height, setHeight] = useState(DEFAULT_BOTTOM_BAR_HEIGHT);

  useFocusEffect(
    useCallback(() => {
      reportHeight(height);
      return () => reportHeight(DEFAULT_BOTTOM_BAR_HEIGHT);
    }, [height, reportHeight]),
  );

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[
          styles.bar,
          { paddingBottom: BOTTOM_BAR_PADDING + insets.bottom },
        ]}
      >
        <View
          onLayout={({ nativeEvent }) =>
            setHeight(
              Math.round(nativeEvent.layout.height) + 2 * BOTTOM_BAR_PADDING,
            )
          }
        >
          <ButtonRow>{children}</ButtonRow>
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    paddingTop: BOTTOM_BAR_PADDING,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
