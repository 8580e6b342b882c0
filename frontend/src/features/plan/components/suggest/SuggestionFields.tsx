import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../../../components/Field';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Stepper } from '../../../../components/Stepper';
import type { Plan } from '../../../../domain/visits/plan';
import { planText } from '../../../../locales/plan';
import { MAX_VISITS_PER_DAY } from '../../../../services/api/inputLimits';
import { sizes, spacing } from '../../../../theme/metrics';
import { PLAN_VIEW_OPTIONS } from '../../lib/planParams';
import type { SuggestionSettings } from '../../lib/suggest/settings';
import { PlanDateField } from '../PlanDateField';

const text = planText.suggest;

interface SuggestionFieldsProps {
  plan: Plan;
  settings: SuggestionSettings;
  onChange: (changes: Partial<SuggestionSettings>) => void;
}

export function SuggestionFields({
  plan,
  settings,
  onChange,
}: SuggestionFieldsProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label={text.periodLabel}
        options={PLAN_VIEW_OPTIONS}
        value={settings.period}
        onChange={(period) => onChange({ period })}
      />
      <View style={styles.row}>
        <View style={styles.date}>
          <PlanDateField
            plan={plan}
            label={text.startDate}
            value={settings.startDate}
            onChange={(startDate) => onChange({ startDate })}
          />
        </View>
        <View style={styles.visitsPerDay}>
          <Field label={text.visitsPerDay}>
            <View style={styles.stepper}>
              <Stepper
                label={text.visitsPerDay}
                value={settings.visitsPerDay}
                min={1}
                max={MAX_VISITS_PER_DAY}
                onChange={(visitsPerDay) => onChange({ visitsPerDay })}
              />
            </View>
          </Field>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  date: { flex: 1 },
  visitsPerDay: { width: 124 },
  stepper: { justifyContent: 'center', height: sizes.control },
});
