import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthPicker } from '../../../components/MonthPicker';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { targetText } from '../../../locales/targets';
import { spacing } from '../../../theme/metrics';
import type { TargetFilter } from '../useTargetFilter';

const TYPE_OPTIONS = [
  { value: 'DD', label: 'DD' },
  { value: 'SD', label: 'SD' },
] as const;

export function TargetFilterBar({
  filter,
}: {
  filter: TargetFilter;
}): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.types}>
        <SegmentedControl
          label={targetText.typeLabel}
          options={TYPE_OPTIONS}
          value={filter.type}
          onChange={filter.setType}
        />
      </View>
      <MonthPicker month={filter.month} onChange={filter.setMonth} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  types: { flex: 1 },
});
