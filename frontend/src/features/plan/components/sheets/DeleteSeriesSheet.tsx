import type { ReactElement } from 'react';

import {
  ActionSheet,
  type SheetAction,
} from '../../../../components/ActionSheet';
import type { Plan } from '../../../../domain/visits/plan';
import { usePlanWriter } from '../../../../domain/visits/usePlanWriter';
import { planText } from '../../../../locales/plan';
import { formatVisitCount } from '../../../../locales/visits';
import type { VisitFields } from '../../../../services/sync/recordTypes';
import { formatVisitSubject } from '../../lib/describeVisit';
import type { SeriesScope } from '../../lib/series';
import { deleteVisit } from '../../lib/visitChanges';

interface DeleteSeriesSheetProps {
  plan: Plan;
  visit: VisitFields;
  onClose: () => void;
}

export function DeleteSeriesSheet({
  plan,
  visit,
  onClose,
}: DeleteSeriesSheetProps): ReactElement {
  const saveWithUndo = usePlanWriter('visit');

  function createAction(scope: SeriesScope): SheetAction {
    const { write } = deleteVisit(plan, visit, scope);
    const visitCount = write.delete?.length ?? 0;
    return {
      label: planText.series.scope[scope],
      description: formatVisitCount(visitCount),
      icon: scope === 'single' ? 'trash-outline' : 'repeat-outline',
      tone: 'danger',
      onPress: () => saveWithUndo(write, planText.actions.deleted(visitCount)),
    };
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={planText.series.deleteTitle}
      subtitle={formatVisitSubject(visit, plan.today)}
      actions={[createAction('single'), createAction('following')]}
    />
  );
}
