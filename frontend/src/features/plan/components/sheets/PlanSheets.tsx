import type { ReactElement } from 'react';

import { PartyPicker } from '../../../../domain/territory/PartyPicker';
import type { Plan } from '../../../../domain/visits/plan';
import { RescheduleSheet } from '../../../../domain/visits/RescheduleSheet';
import { planText } from '../../../../locales/plan';
import type { BusinessDate } from '../../../../utils/dates';
import { useMarkDone } from '../../hooks/useMarkDone';
import { usePlanParams } from '../../hooks/usePlanParams';
import { formatVisitSubject } from '../../lib/describeVisit';
import { showPlanView } from '../../lib/planNavigation';
import type { OpenSheet, PlanSheet } from '../../lib/planSheet';
import { DeleteSeriesSheet } from './DeleteSeriesSheet';
import { ExtendSeriesSheet } from './ExtendSeriesSheet';
import { PlanMenuSheet } from './PlanMenuSheet';
import { SkipSheet } from './SkipSheet';
import { VisitActionsSheet } from './VisitActionsSheet';
import { VisitFormSheet } from './VisitFormSheet';

interface PlanSheetsProps {
  plan: Plan;
  sheet: PlanSheet;
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

export function PlanSheets({
  plan,
  sheet,
  onOpenSheet,
  onClose,
}: PlanSheetsProps): ReactElement {
  const { view, plannableDate } = usePlanParams();
  const { markVisitedNow } = useMarkDone();

  function showSavedDate(date: BusinessDate): void {
    onClose();
    showPlanView(view, date);
  }

  switch (sheet.type) {
    case 'menu':
      return (
        <PlanMenuSheet
          plan={plan}
          onOpenSheet={onOpenSheet}
          onClose={onClose}
        />
      );
    case 'actions':
      return (
        <VisitActionsSheet
          plan={plan}
          visit={sheet.visit}
          onOpenSheet={onOpenSheet}
          onClose={onClose}
        />
      );
    case 'add':
      return (
        <VisitFormSheet
          plan={plan}
          initialDate={plannableDate}
          initialParty={sheet.party}
          onSaved={showSavedDate}
          onClose={onClose}
        />
      );
    case 'edit': {
      const { date, partyType, partyId, partyName } = sheet.visit;
      return (
        <VisitFormSheet
          plan={plan}
          editedVisit={sheet.visit}
          initialDate={date}
          initialParty={{ partyType, partyId, partyName }}
          onSaved={showSavedDate}
          onClose={onClose}
        />
      );
    }
    case 'skip':
      return (
        <SkipSheet
          visit={sheet.visit}
          subtitle={formatVisitSubject(sheet.visit, plan.today)}
          onClose={onClose}
        />
      );
    case 'reschedule':
      return (
        <RescheduleSheet
          plan={plan}
          visits={[sheet.visit]}
          title={planText.reschedule.title}
          onClose={onClose}
        />
      );
    case 'moveRemaining':
      return (
        <RescheduleSheet
          plan={plan}
          visits={sheet.visits}
          title={planText.reschedule.remainingTitle}
          onClose={onClose}
        />
      );
    case 'deleteSeries':
      return (
        <DeleteSeriesSheet plan={plan} visit={sheet.visit} onClose={onClose} />
      );
    case 'extendSeries':
      return (
        <ExtendSeriesSheet
          plan={plan}
          lastVisits={sheet.visits}
          onClose={onClose}
        />
      );
    case 'visitedNow':
      return (
        <PartyPicker
          title={planText.menu.visitedNowTitle}
          isOpen
          hasStockists
          onClose={onClose}
          onSelect={(party) => {
            showPlanView('day', plan.today);
            void markVisitedNow(plan, party);
          }}
        />
      );
  }
}
