import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useMoney } from '../../../domain/money/useMoney';
import type { RatioDto } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { describeKpi, type KpiName } from '../lib/kpis';
import { OwnFigure } from './OwnFigure';
import { ProgressRing } from './ProgressRing';

interface KpiCardProps {
  name: KpiName;
  regionRatio: RatioDto;
  ownRatio: RatioDto;
}

export function KpiCard({
  name,
  regionRatio,
  ownRatio,
}: KpiCardProps): ReactElement {
  const { label, percent, tone, caption } = describeKpi(
    name,
    regionRatio,
    useMoney(),
  );
  return (
    <Card aria-label={label} style={styles.card}>
      <ProgressRing percent={percent} tone={tone} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {label}
        </AppText>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
        <OwnFigure name={name} ratio={ownRatio} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
