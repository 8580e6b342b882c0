import type { VisitFields } from '../../services/sync/recordTypes';
import type { BusinessDate, Timestamp } from '../../utils/dates';
import { createPlannedVisit } from './createPlannedVisit';
import type { Plan } from './plan';
import { PlanEditor, type PlanChange } from './PlanEditor';

interface RescheduleRequest {
  visits: readonly VisitFields[];
  date: BusinessDate;
  /** Whether visits that exceed the day's capacity go to the following working days. */
  shouldOverflow: boolean;
  statusChangedAt: Timestamp;
}

/** Each visit gets a planned copy on the new date. A visit whose copy is refused stays planned. */
export function rescheduleVisits(
  plan: Plan,
  { visits, date, shouldOverflow, statusChangedAt }: RescheduleRequest,
): PlanChange {
  const editor = new PlanEditor(plan);
  for (const visit of visits) {
    const newDate = shouldOverflow
      ? editor.findDateWithCapacity(date, visit.partyId)
      : date;
    if (editor.addVisit(createPlannedVisit(visit, newDate))) {
      editor.updateVisit(visit, {
        status: 'rescheduled',
        rescheduledToDate: newDate,
        statusChangedAt,
      });
    }
  }
  return editor.buildChange();
}
