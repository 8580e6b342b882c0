import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import type { PressHandler } from '../../../components/Touchable';
import { createUseStyles } from '../../../theme/createUseStyles';
import { spacing } from '../../../theme/metrics';

interface ErrorPageProps {
  icon: IconName;
  text: { title: string; message: string; action: string };
  onAction: PressHandler;
  secondaryButton?: ReactNode;
}

/** Needs none of the root layout's providers, so it also renders when one of them has failed. */
export function ErrorPage({
  icon,
  text,
  onAction,
  secondaryButton,
}: ErrorPageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <EmptyState icon={icon} title={text.title} message={text.message} />
      {secondaryButton}
      <Button label={text.action} onPress={onAction} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  page: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
}));
