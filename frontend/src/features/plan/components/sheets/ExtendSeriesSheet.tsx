import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { CheckboxRow } from '../../../../components/CheckboxRow';
import { Sheet, SheetSection } from '../../../../components/Sheet';
import { SheetList } from '../../../../components/SheetList';
import { OmissionNotice } from '../../../../domain/visits/OmissionNotice';
import type { Plan } from '../../../../domain/visits/plan';
import { usePlanForm } from '../../../../domain/visits/usePlanForm';
import { planText } from '../../../../locales/plan';
import type { VisitFields } from '../../../../services/sync/recordTypes';
import { createUseStyles } from '../../../../theme/createUseStyles';
import { spacing } from '../../../../theme/metrics';
import { formatDate } from '../../../../utils/dateFormat';
import { joinCaption } from '../../../../utils/text';
import { useKeySet } from '../../hooks/useKeySet';
import { describeAddition } from '../../lib/describeVisit';
import { getSeriesEndDate } from '../../lib/recurrence';
import { extendSeries } from '../../lib/series';

const text = planText.series;

interface ExtendSeriesProps {
  plan: Plan;
  /** The last visit of each series. */
  lastVisits: readonly VisitFields[];
  onClose: () => void;
}

export function ExtendSeriesSheet(props: ExtendSeriesProps): ReactElement {
  return (
    <Sheet
      isOpen
      onClose={props.onClose}
      size="tall"
      title={text.extend}
      subtitle={text.until(formatDate(getSeriesEndDate(props.plan.today)))}
    >
      <ExtendSeriesForm {...props} />
    </Sheet>
  );
}

function ExtendSeriesForm({
  plan: currentPlan,
  lastVisits,
  onClose,
}: ExtendSeriesProps): ReactElement {
  const styles = useStyles();
  const { plan, isSaving, submitWrite } = usePlanForm('visit', currentPlan);
  const { keys: excludedIds, toggleKey } = useKeySet();
  const change = extendSeries(
    plan,
    lastVisits.filter((visit) => !excludedIds.has(visit.id)),
  );

  return (
    <>
      <SheetList
        items={lastVisits}
        getKey={(visit) => visit.id}
        renderRow={(visit) => (
          <CheckboxRow
            title={visit.partyName}
            subtitle={joinCaption(
              text.recurrence[visit.recurrence],
              text.lastDate(formatDate(visit.date, 'weekdayDayMonth')),
            )}
            isChecked={!excludedIds.has(visit.id)}
            onChange={() => toggleKey(visit.id)}
          />
        )}
      />
      <View style={styles.footer}>
        <SheetSection>
          <OmissionNotice omissions={change.omissions} />
          <Button
            label={planText.addVisits(change.addedVisits.length)}
            isDisabled={change.addedVisits.length === 0}
            isLoading={isSaving}
            onPress={() =>
              submitWrite(change.write, describeAddition(change), onClose)
            }
          />
        </SheetSection>
      </View>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
