import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { datePickerText } from '../locales/datePicker';
import { dateText } from '../locales/dates';
import { createUseStyles } from '../theme/createUseStyles';
import { radius, sizes, spacing } from '../theme/metrics';
import type { Tone } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { formatDate } from '../utils/dateFormat';
import type { BusinessDate } from '../utils/dates';
import { joinCaption } from '../utils/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Seven columns leave no width for a larger caption. */
const MAX_CAPTION_SCALE = 1.1;

export interface DayAppearance {
  /** Colours the background and the text. */
  tone?: Tone;
  /** A background for a day without a `tone`. */
  backgroundColor?: string;
  caption?: string;
  captionIcon?: IconName;
  /** Follows the date in the accessible name. */
  description?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

interface MonthGridCellProps extends DayAppearance {
  date: BusinessDate;
  isToday: boolean;
  onPress: (date: BusinessDate) => void;
}

export function MonthGridCell({
  date,
  isToday,
  onPress,
  tone,
  backgroundColor,
  caption,
  captionIcon,
  description,
  isSelected = false,
  isDisabled,
}: MonthGridCellProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const color = isSelected ? 'onBrand' : (tone ?? 'primary');

  return (
    <Touchable
      aria-label={joinCaption(
        formatDate(date, 'weekdayDayLongMonth'),
        isToday && dateText.today,
        description,
        isSelected && datePickerText.selected,
      )}
      isDisabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: tone ? tones[tone].tint : backgroundColor },
          isSelected && styles.selected,
        ]}
      >
        {isToday && (
          <View style={[StyleSheet.absoluteFill, styles.todayRing]} />
        )}
        <AppText variant="bodyStrong" color={color}>
          {formatDate(date, 'day')}
        </AppText>
        {caption !== undefined && (
          <View style={styles.caption}>
            {captionIcon && <Icon name={captionIcon} size={11} color={color} />}
            <AppText
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CAPTION_SCALE}
            >
              {caption}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  touchTarget: { padding: spacing.xxs },
  cell: {
    minHeight: sizes.touchTarget - 2 * spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 5,
    borderRadius: radius.icon,
  },
  selected: { backgroundColor: colors.brand },
  todayRing: {
    borderWidth: 2,
    borderColor: colors.brandText,
    borderRadius: radius.icon,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 18,
  },
}));
