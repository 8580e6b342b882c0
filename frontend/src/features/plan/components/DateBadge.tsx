import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useToday } from '../../../domain/clock/useToday';
import { createUseStyles } from '../../../theme/createUseStyles';
import { radius, sizes } from '../../../theme/metrics';
import { formatDate } from '../../../utils/dateFormat';
import type { BusinessDate } from '../../../utils/dates';

interface DateBadgeProps {
  date: BusinessDate;
  isSelected: boolean;
}

/** A weekday above its day of the month. Today has a ring. */
export function DateBadge({ date, isSelected }: DateBadgeProps): ReactElement {
  const styles = useStyles();
  const isToday = useToday() === date;
  const color = isSelected ? 'onBrand' : 'primary';
  return (
    <View
      style={[
        styles.badge,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="small" color={color}>
        {formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="bodyStrong" color={color}>
        {formatDate(date, 'day')}
      </AppText>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    minHeight: sizes.control,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.input,
  },
  today: { borderColor: colors.brandText },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
