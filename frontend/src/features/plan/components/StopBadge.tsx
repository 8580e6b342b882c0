import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { badgeStyles, IconBadge } from '../../../components/IconBadge';
import { VISIT_APPEARANCE } from '../../../domain/visits/visitAppearance';
import type { DisplayStatus } from '../../../domain/visits/visitStatus';
import { useTheme } from '../../../theme/useTheme';

interface StopBadgeProps {
  status: DisplayStatus;
  stopNumber: number;
}

/** The stop number of a planned visit, or the icon of any other status. */
export function StopBadge({
  status,
  stopNumber,
}: StopBadgeProps): ReactElement {
  const { colors } = useTheme();
  if (status !== 'planned') {
    const { icon, tone } = VISIT_APPEARANCE[status];
    return <IconBadge icon={icon} tone={tone} size="small" isRound />;
  }
  return (
    <View
      style={[
        badgeStyles.base,
        badgeStyles.small,
        badgeStyles.round,
        { backgroundColor: colors.brandTint },
      ]}
    >
      <AppText variant="captionStrong" color="brand">
        {stopNumber}
      </AppText>
    </View>
  );
}
