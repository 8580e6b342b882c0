import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SplitRow } from '../../../components/SplitRow';
import { targetText } from '../../../locales/targets';
import type { CategoryTargetDto } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { formatPercent } from '../../../utils/percent';
import { useMoney } from '../../money/useMoney';
import {
  calculateAchievementPercent,
  getAchievementTone,
} from '../achievement';

const BAR_HEIGHT = 14;
const BAR_RADIUS = 5;
/** A category too small to see on the shared scale is enlarged to this share of the width. */
const MIN_BAR_SHARE = 0.05;

/** All bars share one money scale, so the longest empty track is the largest gap. */
export function CategoryChart({
  categories,
}: {
  categories: readonly CategoryTargetDto[];
}): ReactElement {
  const scaleMaxValue = Math.max(
    ...categories.flatMap(({ targetValue, achievedValue }) => [
      targetValue,
      achievedValue,
    ]),
  );
  return (
    <Card style={styles.chart}>
      <AppText role="heading" variant="heading">
        {targetText.distributor.categories}
      </AppText>
      {categories.map((values) => (
        <CategoryBar
          key={values.category}
          values={values}
          scaleMaxValue={scaleMaxValue}
        />
      ))}
    </Card>
  );
}

interface CategoryBarProps {
  values: CategoryTargetDto;
  scaleMaxValue: number;
}

function CategoryBar({
  values,
  scaleMaxValue,
}: CategoryBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const { formatMoney, formatCompactMoney } = useMoney();
  const { category, targetValue, achievedValue } = values;
  const percent = calculateAchievementPercent(values);
  const tone = getAchievementTone(percent);
  const barValue = Math.max(targetValue, achievedValue);
  const fullWidthValue = Math.min(scaleMaxValue, barValue / MIN_BAR_SHARE);
  const formatBarWidth = (value: number): string =>
    `${((Math.max(value, 0) / fullWidthValue) * 100).toFixed(2)}%`;
  const label =
    percent === null
      ? targetText.distributor.categoryWithoutTarget(
          category,
          formatMoney(achievedValue),
        )
      : targetText.distributor.categoryValues(
          category,
          formatMoney(achievedValue),
          formatMoney(targetValue),
          formatPercent(percent),
        );

  return (
    <View accessible role="img" aria-label={label} style={styles.category}>
      <SplitRow>
        <AppText variant="bodyStrong" style={styles.name}>
          {category}
        </AppText>
        <View style={styles.values}>
          <AppText variant="caption" color="secondary">
            {targetText.achievedOfTarget(
              formatCompactMoney(achievedValue),
              formatCompactMoney(targetValue),
            )}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={tone}
            align="right"
            style={styles.percent}
          >
            {formatPercent(percent)}
          </AppText>
        </View>
      </SplitRow>
      {barValue > 0 && (
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect
            width={formatBarWidth(targetValue)}
            height={BAR_HEIGHT}
            rx={BAR_RADIUS}
            fill={colors.track}
          />
          <Rect
            width={formatBarWidth(achievedValue)}
            height={BAR_HEIGHT}
            rx={BAR_RADIUS}
            fill={tones[tone].fill}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  category: { gap: spacing.xs },
  name: { flexShrink: 1 },
  values: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    marginLeft: 'auto',
  },
  percent: { minWidth: 54 },
});
