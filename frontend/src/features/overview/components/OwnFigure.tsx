import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Pill';
import { useMoney } from '../../../domain/money/useMoney';
import { useCurrentUser } from '../../../domain/session/useSession';
import { overviewText } from '../../../locales/overview';
import type { RatioDto } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { formatPercent } from '../../../utils/percent';
import { describeKpi, type KpiName } from '../lib/kpis';

/** The supervisor's own figure, or the total of the manager's team, shown beside the region's. */
export function OwnFigure({
  name,
  ratio,
}: {
  name: KpiName;
  ratio: RatioDto;
}): ReactElement {
  const { role } = useCurrentUser();
  const { percent, fraction } = describeKpi(name, ratio, useMoney());
  return (
    <View style={styles.row}>
      <Pill label={overviewText.ownFigure[role](formatPercent(percent))} />
      <AppText variant="small" color="secondary">
        {fraction}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xxs,
    marginTop: 6,
  },
});
