import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureRow } from '../../../components/FigureRow';
import { PersonRowContent } from '../../../components/PersonRowContent';
import { useListRowStyles } from '../../../components/ListRow.styles';
import { Touchable } from '../../../components/Touchable';
import { useMoney } from '../../../domain/money/useMoney';
import { AchievementPill } from '../../../domain/targets/components/AchievementPill';
import type { SupervisorKpisDto } from '../../../services/api/generatedApi';
import { spacing } from '../../../theme/metrics';
import { formatPercent } from '../../../utils/percent';
import { describeKpi } from '../lib/kpis';

const ROW_KPI_NAMES = ['coverage', 'attendance', 'planAdherence'] as const;

interface SupervisorKpiRowProps {
  supervisor: SupervisorKpisDto;
  onPress: (userId: string) => void;
}

export const SupervisorKpiRow = memo(function SupervisorKpiRow({
  supervisor,
  onPress,
}: SupervisorKpiRowProps): ReactElement {
  const rowStyles = useListRowStyles();
  const formatter = useMoney();
  const target = describeKpi('target', supervisor.target, formatter);
  const figures = ROW_KPI_NAMES.map((name) => {
    const { label, percent } = describeKpi(name, supervisor[name], formatter);
    return { label, value: formatPercent(percent) };
  });

  return (
    <Touchable
      testID="supervisor-kpis"
      onPress={() => onPress(supervisor.userId)}
      pressedStyle={rowStyles.pressed}
    >
      <View style={rowStyles.row}>
        <PersonRowContent
          name={supervisor.name}
          caption={target.caption}
          pill={<AchievementPill percent={target.percent} />}
          hasChevron
        />
      </View>
      <View style={styles.figures}>
        <FigureRow figures={figures} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  figures: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
