import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  ActionSheet,
  type SheetAction,
} from '../../../../components/ActionSheet';
import { listPlannedVisits, type Plan } from '../../../../domain/visits/plan';
import { planText } from '../../../../locales/plan';
import { formatVisitCount } from '../../../../locales/visits';
import { formatRelativeDate } from '../../../../utils/dateFormat';
import { joinCaption } from '../../../../utils/text';
import { usePlanParams } from '../../hooks/usePlanParams';
import type { OpenSheet } from '../../lib/planSheet';

const text = planText.menu;

interface PlanMenuSheetProps {
  plan: Plan;
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

export function PlanMenuSheet({
  plan,
  onOpenSheet,
  onClose,
}: PlanMenuSheetProps): ReactElement {
  const { view, date, plannableDate } = usePlanParams();
  const remainingVisits = view === 'day' ? listPlannedVisits(plan, [date]) : [];
  const dateLabel = formatRelativeDate(date, plan.today, 'weekdayDayMonth');

  const actions: (SheetAction | false)[] = [
    {
      label: text.visitedNow,
      description: text.visitedNowHint,
      icon: 'checkmark-done-outline',
      tone: 'success',
      onPress: () => onOpenSheet({ type: 'visitedNow' }),
    },
    {
      label: planText.addMany.title,
      description: text.addManyHint,
      icon: 'checkbox-outline',
      onPress: () =>
        router.navigate({
          pathname: '/plan/add-many',
          params: { date: plannableDate },
        }),
    },
    view === 'day' && {
      label: planText.map.open,
      description: dateLabel,
      icon: 'map-outline',
      onPress: () =>
        router.navigate({ pathname: '/plan/map', params: { date } }),
    },
    remainingVisits.length > 0 && {
      label: planText.reschedule.remainingTitle,
      description: joinCaption(
        formatVisitCount(remainingVisits.length),
        dateLabel,
      ),
      icon: 'arrow-redo-outline',
      tone: 'info',
      onPress: () =>
        onOpenSheet({ type: 'moveRemaining', visits: remainingVisits }),
    },
  ];
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={text.open}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
