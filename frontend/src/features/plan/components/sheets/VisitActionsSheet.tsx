import type { ReactElement } from 'react';

import { ActionSheet } from '../../../../components/ActionSheet';
import { useFindParty } from '../../../../domain/territory/useFindParty';
import type { Plan } from '../../../../domain/visits/plan';
import { getDisplayStatus } from '../../../../domain/visits/visitStatus';
import { visitText } from '../../../../locales/visits';
import type { LocalVisit } from '../../../../services/sync/recordTypes';
import { formatRelativeDate } from '../../../../utils/dateFormat';
import { joinCaption } from '../../../../utils/text';
import { useVisitActions } from '../../hooks/useVisitActions';
import type { OpenSheet } from '../../lib/planSheet';

interface VisitActionsSheetProps {
  plan: Plan;
  visit: LocalVisit;
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

export function VisitActionsSheet({
  plan,
  visit,
  onOpenSheet,
  onClose,
}: VisitActionsSheetProps): ReactElement {
  const actions = useVisitActions(plan, visit, onOpenSheet);
  const party = useFindParty()(visit.partyType, visit.partyId);
  const subtitle = joinCaption(
    visitText.status[getDisplayStatus(visit, plan.today)],
    formatRelativeDate(visit.date, plan.today, 'weekdayDayMonth'),
    party?.address,
  );
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={visit.partyName}
      subtitle={subtitle}
      actions={actions}
    />
  );
}
