import { router } from 'expo-router';

import type { SheetAction } from '../../../components/ActionSheet';
import { toFixFields } from '../../../domain/location/toFixFields';
import { useOpenDirections } from '../../../domain/map/useOpenDirections';
import { useFindParty } from '../../../domain/territory/useFindParty';
import type { Plan } from '../../../domain/visits/plan';
import { usePlanWriter } from '../../../domain/visits/usePlanWriter';
import { isPlanned } from '../../../domain/visits/visitStatus';
import { commonText } from '../../../locales/common';
import { planText } from '../../../locales/plan';
import type { LocalVisit } from '../../../services/sync/recordTypes';
import { formatDate } from '../../../utils/dateFormat';
import { hasCoordinates } from '../../../utils/geo';
import { showPlanView } from '../lib/planNavigation';
import type { OpenSheet } from '../lib/planSheet';
import { listEndingSeries, listFollowingVisits } from '../lib/series';
import { canEditVisit, canMarkDone } from '../lib/statusRules';
import { deleteVisit } from '../lib/visitChanges';
import { useMarkDone } from './useMarkDone';

const text = planText.actions;

/** The actions that the rules allow for `visit`. */
export function useVisitActions(
  plan: Plan,
  visit: LocalVisit,
  openSheet: OpenSheet,
): SheetAction[] {
  const { markDone } = useMarkDone();
  const saveWithUndo = usePlanWriter('visit');
  const openDirections = useOpenDirections();
  const party = useFindParty()(visit.partyType, visit.partyId);
  const { status, rescheduledToDate } = visit;
  const isEditable = canEditVisit(visit, plan.today);
  const endingSeries = listEndingSeries(plan).filter(
    (lastVisit) => lastVisit.seriesId === visit.seriesId,
  );

  async function reopenVisit(): Promise<void> {
    const changes = {
      status: 'planned' as const,
      reason: null,
      statusChangedAt: null,
      ...toFixFields(null),
    };
    await saveWithUndo(
      { update: [{ key: visit.id, changes }] },
      text.reopened(visit.partyName),
    );
  }

  async function startDeletion(): Promise<void> {
    if (listFollowingVisits(plan, visit).length > 0) {
      openSheet({ type: 'deleteSeries', visit });
    } else {
      await saveWithUndo(
        deleteVisit(plan, visit, 'single').write,
        text.deleted(1),
      );
    }
  }

  const actions: (SheetAction | false)[] = [
    canMarkDone(visit, plan.today) && {
      label: text.markDone,
      icon: 'checkmark-outline',
      tone: 'success',
      onPress: () => markDone(visit),
    },
    isPlanned(visit) && {
      label: text.skip,
      icon: 'play-skip-forward-outline',
      tone: 'warning',
      onPress: () => openSheet({ type: 'skip', visit }),
    },
    isPlanned(visit) && {
      label: text.reschedule,
      icon: 'calendar-outline',
      tone: 'info',
      onPress: () => openSheet({ type: 'reschedule', visit }),
    },
    (status === 'done' || status === 'skipped') && {
      label: text.reopen[status],
      icon: 'arrow-undo-outline',
      onPress: reopenVisit,
    },
    rescheduledToDate !== null && {
      label: text.openDate(formatDate(rescheduledToDate, 'weekdayDayMonth')),
      icon: 'calendar-outline',
      onPress: () => showPlanView('day', rescheduledToDate),
    },
    party !== null &&
      hasCoordinates(party) && {
        label: commonText.navigate,
        icon: 'navigate-outline',
        onPress: () => openDirections(party),
      },
    party?.type === 'retailer' && {
      label: text.openRetailer,
      icon: 'storefront-outline',
      onPress: () => router.navigate(`/retailers/${party.id}`),
    },
    endingSeries.length > 0 && {
      label: planText.series.extend,
      icon: 'repeat-outline',
      onPress: () => openSheet({ type: 'extendSeries', visits: endingSeries }),
    },
    isEditable && {
      label: commonText.edit,
      icon: 'create-outline',
      onPress: () => openSheet({ type: 'edit', visit }),
    },
    isEditable && {
      label: commonText.delete,
      icon: 'trash-outline',
      tone: 'danger',
      onPress: startDeletion,
    },
  ];
  return actions.filter((action) => action !== false);
}
