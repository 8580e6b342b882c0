import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { listPlannedVisits, type Plan } from '../../../domain/visits/plan';
import { RescheduleSheet } from '../../../domain/visits/RescheduleSheet';
import { usePlanWriter } from '../../../domain/visits/usePlanWriter';
import { calendarText } from '../../../locales/calendar';
import { formatVisitCount } from '../../../locales/visits';
import type { LocalVisit } from '../../../services/sync/recordTypes';
import { formatPeriod, type DayOffPeriod } from '../lib/dayOffPeriods';
import { DayOffSheet } from './DayOffSheet';

const text = calendarText.actions;

export type CalendarSheet =
  | { type: 'form'; period?: DayOffPeriod }
  | { type: 'actions'; period: DayOffPeriod }
  | { type: 'moveVisits'; visits: LocalVisit[] };

interface CalendarSheetsProps {
  plan: Plan;
  sheet: CalendarSheet;
  /** Null closes the sheet. */
  onSheetChange: (sheet: CalendarSheet | null) => void;
}

export function CalendarSheets({
  plan,
  sheet,
  onSheetChange,
}: CalendarSheetsProps): ReactElement {
  const saveWithUndo = usePlanWriter('attendance');
  const closeSheet = (): void => onSheetChange(null);

  function offerToMoveVisits({ dates }: DayOffPeriod): void {
    const visits = listPlannedVisits(plan, dates);
    onSheetChange(visits.length > 0 ? { type: 'moveVisits', visits } : null);
  }

  function listActions(period: DayOffPeriod): SheetAction[] {
    const visitCount = listPlannedVisits(plan, period.dates).length;
    const actions: (SheetAction | false)[] = [
      visitCount > 0 && {
        label: text.moveVisits,
        description: formatVisitCount(visitCount),
        icon: 'arrow-redo-outline',
        tone: 'info',
        onPress: () => offerToMoveVisits(period),
      },
      {
        label: text.change,
        icon: 'create-outline',
        onPress: () => onSheetChange({ type: 'form', period }),
      },
      {
        label: text.remove,
        icon: 'trash-outline',
        tone: 'danger',
        onPress: () =>
          saveWithUndo(
            { delete: period.dates },
            text.removed(formatPeriod(period)),
          ),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  switch (sheet.type) {
    case 'form':
      return (
        <DayOffSheet
          plan={plan}
          editedPeriod={sheet.period}
          onSaved={offerToMoveVisits}
          onClose={closeSheet}
        />
      );
    case 'actions':
      return (
        <ActionSheet
          isOpen
          title={formatPeriod(sheet.period)}
          actions={listActions(sheet.period)}
          onClose={closeSheet}
        />
      );
    case 'moveVisits':
      return (
        <RescheduleSheet
          plan={plan}
          visits={sheet.visits}
          title={text.moveVisits}
          onClose={closeSheet}
        />
      );
  }
}
