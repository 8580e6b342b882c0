import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '../theme/createUseStyles';
import { spacing } from '../theme/metrics';
import { BottomBar } from './BottomBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { HasBottomBarContext } from './useBodyPadding';

interface ScreenProps extends ScreenHeaderProps {
  /** Fixed content under the header, such as tabs or filters. */
  toolbar?: ReactNode;
  /** The main buttons, kept above the safe area and the keyboard. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

export function Screen({
  toolbar,
  bottomBar,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasBottomBar = Boolean(bottomBar);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <ScreenHeader {...headerProps} />
        {toolbar}
      </View>
      <HasBottomBarContext value={hasBottomBar}>
        <View style={styles.body}>{children}</View>
      </HasBottomBarContext>
      {hasBottomBar && <BottomBar>{bottomBar}</BottomBar>}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  body: { flex: 1 },
}));
